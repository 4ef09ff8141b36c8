import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { palette, space, textSizes } from '@/constants/tokens';
import { useEquationRenderings } from '@/hooks/math/useEquationRenderings';
import { getEquationKey } from '@/lib/richText/assets';
import type { EquationNode } from '@/lib/richText/types';

import { EquationSvg } from './EquationSvg';
import { KeyboardChip } from './KeyboardChip';

const MAX_EQUATION_SIZE = { maxWidth: 180, maxHeight: 28 };

export interface RecentEquationsProps {
  equations: EquationNode['attrs'][];
  isDisabled: boolean;
  onSelect: (latex: string) => void;
}

/** A clock icon and one chip per recently inserted equation, for a row of chips. */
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
      <View accessible role="img" aria-label={t('recent')} style={styles.icon}>
        <Icon name="time-outline" color={palette.muted} />
      </View>
      {equations.map((equation) => {
        const rendering = renderings[getEquationKey(equation)];
        if (rendering?.status !== 'rendered') return null;
        return (
          <KeyboardChip
            key={equation.latex}
            label={t('recentEquation', { latex: equation.latex })}
            isDisabled={isDisabled}
            onPress={() => onSelect(equation.latex)}
          >
            <EquationSvg
              rendering={rendering}
              fontSize={textSizes.body.fontSize}
              {...MAX_EQUATION_SIZE}
            />
          </KeyboardChip>
        );
      })}
    </>
  );
});

const styles = StyleSheet.create({
  icon: { marginLeft: space.sm, marginRight: space.xxs },
});
