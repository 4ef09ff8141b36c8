import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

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
  marginRight: number;
  appearance: TextAppearance;
}

/** An equation as one item of a baseline-aligned row. */
export function InlineEquation({
  latex,
  rendering,
  isOnOwnLine,
  maxWidth,
  marginRight,
  appearance,
}: InlineEquationProps): ReactNode {
  const { t } = useTranslation('math');
  const { fontSize, color } = appearance;

  if (!rendering) {
    const size = {
      width: clamp(latex.length / 4, 1, 8) * fontSize,
      height: 0.7 * fontSize,
      marginRight,
    };
    return <View accessible role="img" aria-label={latex} style={[styles.placeholder, size]} />;
  }
  if (rendering.status === 'unsupported') {
    return (
      <SerifText
        aria-label={t('unsupportedEquation', { latex })}
        appearance={{ fontSize, color: tones.warning.accent }}
        numberOfLines={1}
        style={[styles.unsupported, { marginRight }]}
      >
        <Icon name="warning" size="sm" color={tones.warning.accent} /> {latex}
      </SerifText>
    );
  }

  const emSize = Math.min(fontSize, maxWidth / rendering.widthEm);
  const gap = isOnOwnLine ? space.xs : 1;
  // A view with no child in the flow has its bottom edge as its baseline, in Yoga as in CSS. So
  // the view ends at the equation's baseline, and the artwork overflows into its bottom margin.
  const frame: ViewStyle = {
    width: isOnOwnLine ? '100%' : rendering.widthEm * emSize,
    height: Math.max(rendering.heightEm - rendering.depthEm, 0) * emSize,
    marginTop: gap,
    marginRight,
    marginBottom: rendering.depthEm * emSize + gap,
  };
  return (
    <View accessible role="img" aria-label={latex} style={frame}>
      <View style={styles.artwork}>
        <EquationSvg rendering={rendering} fontSize={emSize} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    position: 'absolute',
    top: 0,
    width: '100%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  placeholder: { borderRadius: space.xs, backgroundColor: palette.inset },
  unsupported: { maxWidth: '100%', backgroundColor: tones.warning.tint },
});
