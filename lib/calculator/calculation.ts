import { i18n } from '@/lib/i18n';

import {
  compileExpression,
  ExpressionSyntaxError,
  type ExpressionOptions,
} from './compileExpression';

const DISPLAY_DIGIT_COUNT = 12;
const MIN_PLAIN_MAGNITUDE = 1e-6;

/** Returns NaN for a domain error or overflow, and `null` when `source` does not parse. */
export function evaluateExpression(source: string, options: ExpressionOptions): number | null {
  try {
    return compileExpression(source, options)();
  } catch (error) {
    if (error instanceof ExpressionSyntaxError) return null;
    throw error;
  }
}

/** Formats a result of `evaluateExpression` as the display shows it, such as 0.5 or 6.022E23. */
export function formatResult(value: number | null): string {
  if (value === null || Number.isNaN(value)) return i18n.t('tools:calculator.error');
  const roundedValue = Number(value.toPrecision(DISPLAY_DIGIT_COUNT));
  const magnitude = Math.abs(roundedValue);
  const isPlain =
    magnitude === 0 || (magnitude >= MIN_PLAIN_MAGNITUDE && magnitude < 10 ** DISPLAY_DIGIT_COUNT);
  return isPlain ? String(roundedValue) : roundedValue.toExponential().replace(/e\+?/, 'E');
}
