import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton, type ActionButtonProps } from '@/components/ui/ActionButton';
import { CaptionedText } from '@/components/ui/CaptionedText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { cardSurfaceStyle } from '@/components/ui/SurfaceCard';
import { space, tones, type ToneName } from '@/constants/tokens';

/** Above this scale the text needs the icon's width. */
const MAX_ICON_FONT_SCALE = 1.15;

export interface PromptCardProps {
  icon: IconName;
  tone: ToneName;
  title: string;
  caption: string;
  action?: Pick<ActionButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
}

/** A compact card that suggests one action. */
export function PromptCard({ icon, tone, title, caption, action }: PromptCardProps): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.card}>
      {fontScale <= MAX_ICON_FONT_SCALE && (
        <Icon name={icon} size="lg" color={tones[tone].accent} />
      )}
      <CaptionedText text={title} numberOfLines={1} caption={caption} />
      {action && <ActionButton {...action} variant="tinted" isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardSurfaceStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginTop: space.xs,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
