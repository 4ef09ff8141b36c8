import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, sizes, space, textSizes } from '@/constants/tokens';
import { useEquationRenderings } from '@/hooks/math/useEquationRenderings';
import { getEquationKey } from '@/lib/richText/assets';
import type { EquationNode } from '@/lib/richText/types';

import { EquationSvg } from './EquationSvg';

const MAX_EQUATION_SIZE = { maxWidth: 180, maxHeight: 34 };

export interface RecentEquationsProps {
  equations: EquationNode['attrs'][];
  isDisabled: boolean;
  onSelect: (latex: string) => void;
}

/** A caption and one chip per recently inserted equation, for a row of chips. */
export const RecentEquations = memo(function RecentEquations({
  equations,
  isDisabled,
  onSelect,
}: RecentEquationsProps): ReactNode {
  const { t } = useTranslation('math');
  const renderings = useEquationRenderings(equations);
  if (equations.length === 0) return null;

  return (
    <>
      <AppText size="caption" color={palette.muted} style={styles.caption}>
        {t('recent')}
      </AppText>
      {equations.map((equation) => {
        const rendering = renderings[getEquationKey(equation)];
        if (rendering?.status !== 'rendered') return null;
        return (
          <Touchable
            key={equation.latex}
            aria-label={t('recentEquation', { latex: equation.latex })}
            disabled={isDisabled}
            onPress={() => onSelect(equation.latex)}
            style={styles.chip}
          >
            <EquationSvg
              rendering={rendering}
              fontSize={textSizes.body.fontSize}
              {...MAX_EQUATION_SIZE}
            />
          </Touchable>
        );
      })}
    </>
  );
});

const styles = StyleSheet.create({
  caption: { paddingLeft: space.sm, borderLeftWidth: 1, borderLeftColor: palette.insetStrong },
  chip: {
    height: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
});
