import { i18n } from '@/lib/i18n';

import { removeBinaryNoise } from './arithmetic';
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

/** Rounds half up in decimal: `toPrecision` alone would round a tie by its binary noise. */
function roundForDisplay(value: number): number {
  const [mantissa, exponent] = Math.abs(removeBinaryNoise(value)).toExponential().split('e');
  const shift = DISPLAY_DIGIT_COUNT - 1;
  const digits = Math.round(Number(`${mantissa}e${shift}`));
  return Math.sign(value) * Number(`${digits}e${Number(exponent) - shift}`);
}

/** Formats a result of `evaluateExpression` as the display shows it, such as 0.5 or 6.022E23. */
export function formatResult(value: number | null): string {
  if (value === null || Number.isNaN(value)) return i18n.t('tools:calculator.error');
  const roundedValue = roundForDisplay(value);
  const magnitude = Math.abs(roundedValue);
  const isPlain =
    magnitude === 0 || (magnitude >= MIN_PLAIN_MAGNITUDE && magnitude < 10 ** DISPLAY_DIGIT_COUNT);
  return isPlain ? String(roundedValue) : roundedValue.toExponential().replace(/e\+?/, 'E');
}
