import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTone } from '@/components/ui/theme';
import { palette, space, tones } from '@/constants/tokens';
import {
  formatCalculation,
  getResultText,
  type CalculatorState,
} from '@/lib/calculator/calculatorState';
import type { AngleMode } from '@/lib/calculator/functions';

const RESULT_FONT_SIZE = 48;
/** The most characters that fit a small phone at the full font size. */
const FULL_SIZE_RESULT_LENGTH = 11;
const FULL_SIZE_EXPRESSION_LENGTH = 22;
const CURSOR_WIDTH = 2;

export interface CalculatorDisplayProps {
  state: CalculatorState;
  angleMode: AngleMode;
  onMoveCursor: (cursorIndex: number) => void;
}

/** The previous calculation, the expression with its cursor, and the live result. */
export function CalculatorDisplay({
  state,
  angleMode,
  onMoveCursor,
}: CalculatorDisplayProps): ReactNode {
  const { t } = useTranslation('tools');
  const { accent } = useTone();
  const scrollViewRef = useRef<ScrollView>(null);
  const { terms, cursorIndex, status, history } = state;
  const expression = terms.join('');
  const result = getResultText(state, angleMode);
  const previous = history[status === 'evaluated' ? 1 : 0];
  const resultColor = {
    editing: palette.muted,
    evaluated: palette.text,
    failed: tones.danger.accent,
  }[status];

  const termViews = terms.map((term, index) => (
    <AppText
      key={index}
      size={expression.length > FULL_SIZE_EXPRESSION_LENGTH ? 'title' : 'display'}
      color={status === 'evaluated' ? palette.muted : palette.text}
      suppressHighlighting
      onPress={() => onMoveCursor(index + 1)}
      style={term.startsWith(' ') && styles.operator}
    >
      {term.trim()}
    </AppText>
  ));

  return (
    <View style={styles.display}>
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={() =>
          cursorIndex === terms.length && scrollViewRef.current?.scrollToEnd()
        }
        contentContainerStyle={styles.lines}
      >
        {previous && (
          <AppText color={palette.muted} align="right" numberOfLines={1} ellipsizeMode="head">
            {formatCalculation(previous)}
          </AppText>
        )}
        <View
          accessible
          role="math"
          aria-label={t('calculator.expression', { expression })}
          style={styles.expression}
        >
          {termViews.slice(0, cursorIndex)}
          {status !== 'evaluated' && <View style={[styles.cursor, { backgroundColor: accent }]} />}
          {termViews.slice(cursorIndex)}
        </View>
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
  expression: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  operator: { paddingHorizontal: space.sm },
  cursor: { width: CURSOR_WIDTH, minHeight: space.xl, marginHorizontal: -CURSOR_WIDTH / 2 },
  result: { height: 64, lineHeight: 64 },
});
