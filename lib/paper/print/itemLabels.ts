import type { LabelLanguage } from '@/lib/paper/paper';
import type { Question } from '@/lib/paper/question';
import { formatListNumber } from '@/lib/richText/listLabels';
import type { NumberStyle } from '@/lib/richText/types';

import type { PrintContext } from './printContext';

export function formatBracketedLabel(index: number, style: NumberStyle): string {
  return `(${formatListNumber(index + 1, style)})`;
}

export function formatOptionLabel(index: number, { layout }: PrintContext): string {
  return formatBracketedLabel(index, layout.optionLabelStyle);
}

/** The alphabet of parts and the left match column. */
export function getLetterStyle(language: LabelLanguage): NumberStyle {
  return language === 'hi' ? 'devanagariAlpha' : 'lowerAlpha';
}

export function formatLetterLabel(index: number, language: LabelLanguage): string {
  return formatBracketedLabel(index, getLetterStyle(language));
}

/** Labels sub-parts and the right match column. */
export function formatRomanLabel(index: number): string {
  return formatBracketedLabel(index, 'lowerRoman');
}

export function getPartNumberStyle(partDepth: number, language: LabelLanguage): NumberStyle {
  return partDepth === 0 ? getLetterStyle(language) : 'lowerRoman';
}

/** Formats the label of a part, (a), or of a sub-part at `partDepth` 1, (i). */
export function formatPartLabel(
  index: number,
  partDepth: number,
  language: LabelLanguage = 'en',
): string {
  return formatBracketedLabel(index, getPartNumberStyle(partDepth, language));
}

export interface LabeledQuestion {
  /** "7" or "36(c)". Alternatives share their label. */
  label: string;
  question: Question;
}

/** Lists `question`, or the parts and alternatives under it that are not groups themselves. */
export function listLabeledLeaves(
  { label, question }: LabeledQuestion,
  language: LabelLanguage,
  partDepth = 0,
): LabeledQuestion[] {
  if (question.alternatives.length > 0) {
    return question.alternatives.flatMap((alternative) =>
      listLabeledLeaves({ label, question: alternative }, language, partDepth),
    );
  }
  if (question.parts.length === 0) return [{ label, question }];
  return question.parts.flatMap((part, index) => {
    const partLabel = label + formatPartLabel(index, partDepth, language);
    return listLabeledLeaves({ label: partLabel, question: part }, language, partDepth + 1);
  });
}

/** Lists of this length reach "(vii)", the first label that needs more than the usual width. */
const LONG_LIST_LENGTH = 7;
const LONG_LIST_WIDTH_SCALE = 1.4;

export function calculateLabelWidthPt(itemCount: number, { labelWidthPt }: PrintContext): number {
  return itemCount >= LONG_LIST_LENGTH
    ? Math.round(labelWidthPt * LONG_LIST_WIDTH_SCALE)
    : labelWidthPt;
}
