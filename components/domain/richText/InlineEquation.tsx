import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EquationSvg } from '@/components/domain/math/EquationSvg';
import { Icon } from '@/components/ui/Icon';
import { palette, space, tones } from '@/constants/tokens';
import { clamp } from '@/lib/common/numbers';
import type { EquationRendering } from '@/lib/richText/assets';

import { SerifText } from './SerifText';
import type { TextAppearance } from './textStyles';

export interface InlineEquationProps {
  latex: string;
  /** Absent while the equation is being rendered. */
  rendering: EquationRendering | undefined;
  isOnOwnLine: boolean;
  maxWidth: number;
  appearance: TextAppearance;
}

/** An equation as one item of a baseline-aligned row. */
export function InlineEquation({
  latex,
  rendering,
  isOnOwnLine,
  maxWidth,
  appearance,
}: InlineEquationProps): ReactNode {
  const { t } = useTranslation('math');
  const { fontSize, color } = appearance;

  if (!rendering) {
    const size = { width: clamp(latex.length / 4, 1, 8) * fontSize, height: 0.7 * fontSize };
    return <View accessible role="img" aria-label={latex} style={[styles.placeholder, size]} />;
  }
  if (rendering.status === 'unsupported') {
    return (
      <SerifText
        aria-label={t('unsupportedEquation', { latex })}
        appearance={{ fontSize, color: tones.warning.accent }}
        numberOfLines={1}
        style={styles.unsupported}
      >
        <Icon name="warning" size="sm" color={tones.warning.accent} /> {latex}
      </SerifText>
    );
  }

  const emSize = Math.min(fontSize, maxWidth / rendering.widthEm);
  const size = { width: rendering.widthEm * emSize, height: rendering.heightEm * emSize };
  return (
    <View
      accessible
      role="img"
      aria-label={latex}
      style={[styles.equation, size, isOnOwnLine && styles.ownLine]}
    >
      {/* A view's baseline is the bottom edge of its first child in the flow. */}
      <View style={{ height: size.height - rendering.depthEm * emSize }} />
      <View style={[StyleSheet.absoluteFill, styles.artwork]}>
        <EquationSvg rendering={rendering} fontSize={emSize} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  equation: { marginVertical: 1, pointerEvents: 'box-only' },
  ownLine: { width: '100%', marginVertical: space.xs },
  artwork: { alignItems: 'center' },
  placeholder: { borderRadius: space.xs, backgroundColor: palette.inset },
  unsupported: { maxWidth: '100%', backgroundColor: tones.warning.tint },
});
