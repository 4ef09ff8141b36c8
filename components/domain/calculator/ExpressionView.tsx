import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTone } from '@/components/ui/theme';
import { palette, space } from '@/constants/tokens';
import { groupTermIndexes, type CalculatorState } from '@/lib/calculator/calculatorState';

/** The most characters that fit a small phone at the full font size. */
const FULL_SIZE_LENGTH = 22;
const CURSOR_WIDTH = 2;

export interface ExpressionViewProps {
  state: CalculatorState;
  onMoveCursor: (cursorIndex: number) => void;
}

/** The expression with its cursor. It wraps before an operator rather than inside a number. */
export function ExpressionView({
  state: { terms, cursorIndex, status },
  onMoveCursor,
}: ExpressionViewProps): ReactNode {
  const { t } = useTranslation('tools');
  const { accent } = useTone();
  const expression = terms.join('');
  const cursor = status !== 'evaluated' && (
    <View style={[styles.cursor, { backgroundColor: accent }]} />
  );

  function renderTerm(index: number): ReactNode {
    const term = terms[index] ?? '';
    return (
      <Fragment key={index}>
        <AppText
          size={expression.length > FULL_SIZE_LENGTH ? 'title' : 'display'}
          color={status === 'evaluated' ? palette.muted : palette.text}
          suppressHighlighting
          onPress={() => onMoveCursor(index + 1)}
          style={term.startsWith(' ') && styles.operator}
        >
          {term.trim()}
        </AppText>
        {cursorIndex === index + 1 && cursor}
      </Fragment>
    );
  }

  return (
    <View
      accessible
      role="math"
      aria-label={t('calculator.expression', { expression })}
      style={styles.terms}
    >
      {cursorIndex === 0 && cursor}
      {groupTermIndexes(terms).map((indexes) => (
        <View key={indexes[0]} style={styles.terms}>
          {indexes.map(renderTerm)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  operator: { paddingHorizontal: space.sm },
  cursor: { width: CURSOR_WIDTH, minHeight: space.xl, marginHorizontal: -CURSOR_WIDTH / 2 },
});
