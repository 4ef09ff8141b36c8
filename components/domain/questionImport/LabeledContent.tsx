import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SerifText } from '@/components/domain/richText/SerifText';
import { MAX_FONT_SCALE } from '@/components/ui/AppText';
import { palette, space, textSizes } from '@/constants/tokens';

/** Fits "(b)" and "(iii)", so that the texts after them line up. */
const LABEL_WIDTH_EM = 1.5;

export interface LabeledContentProps {
  label: string;
  size?: keyof typeof textSizes;
  /** For content of one line, which a fraction may make tall. */
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An option or a part, with its label hanging before it as in print. */
export function LabeledContent({
  label,
  size = 'large',
  isCentered,
  style,
  children,
}: LabeledContentProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const fontSize = textSizes[size].fontSize * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View style={[styles.row, isCentered && styles.centered, style]}>
      <SerifText
        appearance={{ fontSize, color: palette.muted }}
        style={{ minWidth: LABEL_WIDTH_EM * fontSize }}
      >
        {label}
      </SerifText>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  centered: { alignItems: 'center' },
  content: { flex: 1 },
});
