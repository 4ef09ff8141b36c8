import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, radii, sizes, space } from '@/constants/tokens';
import { useCalculatorStore } from '@/hooks/calculator/calculatorStore';
import {
  commitCalculation,
  deleteTerm,
  insertTerm,
  replaceTerms,
} from '@/lib/calculator/calculatorState';
import type { AngleMode } from '@/lib/calculator/functions';
import { buildKeypadRows, type CalculatorKey } from '@/lib/calculator/keypad';

import { CalculatorKeyButton } from './CalculatorKeyButton';

const KEY_GAP = 6;
const ROW_SHARE_OF_WINDOW = 0.062;

export interface CalculatorKeypadProps {
  angleMode: AngleMode;
  isHyperbolic: boolean;
}

/** The keys. They write to the store without reading it, so typing does not render them again. */
export const CalculatorKeypad = memo(function CalculatorKeypad({
  angleMode,
  isHyperbolic,
}: CalculatorKeypadProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [isSecondary, setIsSecondary] = useState(false);
  const rowHeight = Math.max(sizes.touchTarget, Math.round(height * ROW_SHARE_OF_WINDOW));

  function pressKey(key: CalculatorKey): void {
    setIsSecondary(key.command === 'secondary' && !isSecondary);
    useCalculatorStore.setState((state) => {
      switch (key.command) {
        case undefined:
          return insertTerm(state, key.term);
        case 'backspace':
          return deleteTerm(state);
        case 'clear':
          return replaceTerms(state, []);
        case 'equals':
          return commitCalculation(state, angleMode);
        case 'secondary':
          return state;
      }
    });
  }

  // The negative margin extends the background under the home bar.
  return (
    <View
      style={[
        styles.keypad,
        width > sizes.contentMaxWidth && styles.inset,
        { marginBottom: -bottom, paddingBottom: bottom + space.sm },
      ]}
    >
      {buildKeypadRows({ isSecondary, isHyperbolic }).map((keys, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { height: rowHeight }]}>
          {keys.map((key, columnIndex) => (
            <CalculatorKeyButton
              key={columnIndex}
              calculatorKey={key}
              isChecked={key.command === 'secondary' ? isSecondary : undefined}
              onPress={() => pressKey(key)}
            />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: {
    gap: KEY_GAP,
    padding: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.inset,
  },
  inset: { borderTopWidth: 0, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  row: { flexDirection: 'row', gap: KEY_GAP },
});
