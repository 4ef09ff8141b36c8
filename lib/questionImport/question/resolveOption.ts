/** Reads which option an answer names, by label, by text or by both. Anything ambiguous names none. */
import type { DraftOption } from '@/lib/questionImport/draft/draft';
import {
  findItemLabels,
  ITEM_SYMBOL,
  parseItemSymbol,
  type ItemNumber,
} from '@/lib/questionImport/labels/itemLabel';
import { hasText, joinTexts, sliceLine, type Line } from '@/lib/questionImport/text/line';
import { compilePatterns, getFirstCapture, joinPatterns } from '@/lib/questionImport/text/patterns';
import { writePlainText } from '@/lib/questionImport/text/writeLines';

import type { ResolvedAnswer } from './resolveAnswers';

const LABEL_FORMS = joinPatterns([
  String.raw`(?:[Oo]ption|OPTION|[Cc]hoice|विकल्प)[ _]?[[(]?(${ITEM_SYMBOL})(?![a-z])[\])]?`,
  String.raw`[[(] ?(${ITEM_SYMBOL}) ?[\])]`,
  String.raw`(${ITEM_SYMBOL})(?:$|\)|[.:,।](?= |$)|(?= [(–—-]))`, // "A." but not "A rocky planet"
]);
const OPTION_LABEL = new RegExp(String.raw`^${LABEL_FORMS}[\s.:,–—]*(?:- )?`);
const OPTION_SYMBOL = String.raw`\(?[a-eकखगघ1-5](?![\w\u0900-\u097F])`;
/** What follows the first label in "a and c" and "(a), (c)". */
const SECOND_LABEL = compilePatterns(
  [`^(?:and|or|&|/|और|या|तथा) ?${OPTION_SYMBOL}`, String.raw`^${OPTION_SYMBOL}\)?(?:$|,| and )`],
  'i',
);
const NEGATION = /^(?:is (?:wrong|incorrect|not)\b|(?:सही )?नहीं|गलत है)/i;
const NUMERIC_CONTENT = /[\d\uFFFC]/;

function normalizeText(lines: Line[]): string {
  return writePlainText(lines).replace(/[\s$]|[.।]$/g, '');
}

/** Letter case counts only where it tells options apart, as in "Co" and "CO". */
function findOptionByText(line: Line, options: DraftOption[], ignoresCase = true): number | null {
  const text = normalizeText([line]);
  if (text === '') return null;
  const texts = options.map((option) => normalizeText(option.lines));
  const isMatch = (other: string): boolean =>
    ignoresCase && !texts.includes(text)
      ? other.toLowerCase() === text.toLowerCase()
      : other === text;
  return texts.filter(isMatch).length === 1 ? texts.findIndex(isMatch) : null;
}

/** A digit names a lettered option only when no option could be that number itself. */
function findOptionByLabel({ style, value }: ItemNumber, options: DraftOption[]): number | null {
  const couldBeValue =
    style === 'decimal' &&
    options.some(
      ({ label, lines }) => label.style !== style && NUMERIC_CONTENT.test(joinTexts(lines)),
    );
  const index = options.findIndex(({ label }) => label.value === value);
  return couldBeValue || index < 0 ? null : index;
}

/** True when `remainder` denies the option at `index`, or ends with another's label and text. */
function contradictsOption(remainder: Line[], options: DraftOption[], index: number): boolean {
  const line = remainder.find(hasText);
  if (!line) return false;
  if (NEGATION.test(line.text)) return true;
  return findItemLabels(line.text).some((label) => {
    const otherIndex = findOptionByLabel(label, options) ?? index;
    return (
      otherIndex !== index && otherIndex === findOptionByText(sliceLine(line, label.end), options)
    );
  });
}

export function resolveOption(
  [line, ...otherLines]: Line[],
  options: DraftOption[],
): ResolvedAnswer<number> | null {
  if (!line) return null;
  const match = OPTION_LABEL.exec(line.text);
  const symbol = getFirstCapture(match);
  const number = parseItemSymbol(symbol);
  const labelIndex = number && findOptionByLabel(number, options);
  if (!match || labelIndex === null) {
    const value = findOptionByText(line, options);
    return value === null ? null : { value, remainder: otherLines };
  }
  const rest = sliceLine(line, match[0].length);
  // A symbol without brackets may start an option's text: "C. V. Raman" is not option C.
  const wholeTextIndex = line.text.startsWith(symbol)
    ? findOptionByText(line, options, false)
    : null;
  if (wholeTextIndex !== null && hasText(rest))
    return { value: wholeTextIndex, remainder: otherLines };

  const textIndex = wholeTextIndex ?? findOptionByText(rest, options);
  const namesOtherOption =
    textIndex === null ? SECOND_LABEL.test(rest.text) : textIndex !== labelIndex;
  const remainder = textIndex === null ? [rest, ...otherLines] : otherLines;
  if (namesOtherOption || contradictsOption(remainder, options, labelIndex)) return null;
  return { value: labelIndex, remainder };
}
