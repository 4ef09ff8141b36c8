import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { palette, space, tones } from '@/constants/tokens';
import {
  formatCalculation,
  getResultText,
  type CalculatorState,
} from '@/lib/calculator/calculatorState';
import type { AngleMode } from '@/lib/calculator/functions';

import { ExpressionView } from './ExpressionView';

const RESULT_FONT_SIZE = 48;
/** The most characters that fit a small phone at the full font size. */
const FULL_SIZE_RESULT_LENGTH = 11;
/** A taller window shows one more calculation for each `HEIGHT_PER_CALCULATION`. */
const SMALL_WINDOW_HEIGHT = 640;
const HEIGHT_PER_CALCULATION = 100;

export interface CalculatorDisplayProps {
  state: CalculatorState;
  angleMode: AngleMode;
  onMoveCursor: (cursorIndex: number) => void;
}

/** The previous calculations, the expression and the live result. */
export function CalculatorDisplay({
  state,
  angleMode,
  onMoveCursor,
}: CalculatorDisplayProps): ReactNode {
  const { t } = useTranslation('tools');
  const { height } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const { terms, cursorIndex, status, history } = state;
  const result = getResultText(state, angleMode);
  const extraCount = Math.max(
    0,
    Math.floor((height - SMALL_WINDOW_HEIGHT) / HEIGHT_PER_CALCULATION),
  );
  const previousCalculations = history
    .slice(status === 'evaluated' ? 1 : 0)
    .slice(0, 1 + extraCount)
    .reverse();
  const resultColor = {
    editing: palette.muted,
    evaluated: palette.text,
    failed: tones.danger.accent,
  }[status];

  return (
    <View style={styles.display}>
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={() =>
          cursorIndex === terms.length && scrollViewRef.current?.scrollToEnd()
        }
        contentContainerStyle={styles.lines}
      >
        {previousCalculations.map((calculation, index) => (
          <AppText
            key={index}
            color={palette.muted}
            align="right"
            numberOfLines={1}
            ellipsizeMode="head"
          >
            {formatCalculation(calculation)}
          </AppText>
        ))}
        <ExpressionView state={state} onMoveCursor={onMoveCursor} />
      </ScrollView>
      <AppText
        role="status"
        aria-live="polite"
        aria-label={t('calculator.result', { result })}
        selectable
        allowFontScaling={false}
        weight="medium"
        align="right"
        color={resultColor}
        style={[
          styles.result,
          { fontSize: RESULT_FONT_SIZE * Math.min(1, FULL_SIZE_RESULT_LENGTH / result.length) },
        ]}
      >
        {result}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
  lines: { flexGrow: 1, justifyContent: 'flex-end', gap: space.md, paddingRight: space.xxs },
  result: { height: 64, lineHeight: 64 },
});
