import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { NoticeBanner, type NoticeBannerProps } from '@/components/ui/NoticeBanner';
import { palette, space } from '@/constants/tokens';
import { joinDetails } from '@/lib/common/joinDetails';

import { entryCardStyle } from './entryCardStyle';
import { EntryHeader, type EntryHeaderProps } from './EntryHeader';

export interface TextCardProps extends EntryHeaderProps {
  icon: IconName;
  /** What Add will do with the text. */
  caption: string | null;
  notice?: NoticeBannerProps;
}

/** The card of text that is not a question: the paper's heading, or directions. */
export function TextCard({
  icon,
  name,
  caption,
  notice,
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
      {notice && <NoticeBanner {...notice} style={styles.notice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1 },
  notice: { marginTop: space.sm },
});
