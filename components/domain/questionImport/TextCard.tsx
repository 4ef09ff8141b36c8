import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { palette, space } from '@/constants/tokens';
import { joinDetails } from '@/lib/common/joinDetails';

import { entryCardStyle } from './entryCardStyle';
import { EntryHeader, type EntryHeaderProps } from './EntryHeader';

export interface TextCardProps extends EntryHeaderProps {
  icon: IconName;
  /** What Add will do with the text. */
  caption: string | null;
  warning?: string;
}

/** The card of text that is not a question: the paper's heading, or directions. */
export function TextCard({
  icon,
  name,
  caption,
  warning,
  onOpenMenu,
  children,
}: TextCardProps): ReactNode {
  return (
    <View style={entryCardStyle}>
      <EntryHeader name={name} onOpenMenu={onOpenMenu}>
        <Icon name={icon} size="sm" color={palette.muted} />
        <AppText size="caption" color={palette.muted} style={styles.caption}>
          {joinDetails([name, caption])}
        </AppText>
      </EntryHeader>
      {children}
      {!!warning && <NoticeBanner message={warning} style={styles.warning} />}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1 },
  warning: { marginTop: space.sm },
});
