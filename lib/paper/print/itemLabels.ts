import { formatListNumber } from '@/lib/richText/listLabels';
import type { NumberStyle } from '@/lib/richText/types';

import type { PrintContext } from './printContext';

export function formatBracketedLabel(index: number, style: NumberStyle): string {
  return `(${formatListNumber(index + 1, style)})`;
}

export function formatOptionLabel(index: number, { layout }: PrintContext): string {
  return formatBracketedLabel(index, layout.optionLabelStyle);
}

/** Labels parts and the left match column. */
export function formatLetterLabel(index: number, { layout }: PrintContext): string {
  return formatBracketedLabel(
    index,
    layout.labelLanguage === 'hi' ? 'devanagariAlpha' : 'lowerAlpha',
  );
}

/** Labels sub-parts and the right match column. */
export function formatRomanLabel(index: number): string {
  return formatBracketedLabel(index, 'lowerRoman');
}

export function formatPartLabel(index: number, partDepth: number, context: PrintContext): string {
  return partDepth === 0 ? formatLetterLabel(index, context) : formatRomanLabel(index);
}

/** Lists of this length reach "(vii)", the first label that needs more than the usual width. */
const LONG_LIST_LENGTH = 7;
const LONG_LIST_WIDTH_SCALE = 1.4;

export function calculateLabelWidthPt(itemCount: number, { labelWidthPt }: PrintContext): number {
  return itemCount >= LONG_LIST_LENGTH
    ? Math.round(labelWidthPt * LONG_LIST_WIDTH_SCALE)
    : labelWidthPt;
}
