import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { palette, type ToneName } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { useTone } from './theme';

const SIZE = 150;

export interface IllustrationProps {
  /** Drawn on the page in place of the triangle. */
  icon?: IconName;
  tone?: ToneName;
}

/** Two sheets of paper on a tinted disc, for empty and error states. */
export function Illustration({ icon, tone }: IllustrationProps): ReactNode {
  const { accent, tint } = useTone(tone);

  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={75} cy={75} r={74} fill={tint} />
        <Rect
          x={28}
          y={25}
          width={76}
          height={102}
          rx={8}
          fill={accent}
          opacity={0.24}
          transform="rotate(-9 66 76)"
        />
        <Rect
          x={41}
          y={21}
          width={80}
          height={106}
          rx={8}
          fill={palette.surface}
          stroke={accent}
          strokeWidth={2}
        />
        <Path d="M63 39h36" stroke={accent} strokeWidth={5} />
        <Path
          d="M54 57h54M54 69h39M92 93h16M92 105h16"
          stroke={accent}
          strokeWidth={4}
          opacity={0.3}
        />
        {!icon && <Path d="M54 85v26h26z" stroke={accent} strokeWidth={2} />}
      </Svg>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size="xl" color={accent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', left: 53, top: 84 },
});
