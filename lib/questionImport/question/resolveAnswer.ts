/** Reads which option or truth value an answer names. Anything ambiguous names none. */
import type { Draft, DraftOption } from './draft';
import type { Answer } from '../labels/answerLabel';
import { findItemLabels, ITEM_SYMBOL, parseItemSymbol, type ItemNumber } from '../labels/itemLabel';
import { isSeparator } from '../labels/wording';
import { joinTexts, sliceLine, type Line } from '../text/line';
import { writePlainText } from '../text/writeLines';

export interface ResolvedAnswer<Value> {
  value: Value;
  /** What the answer says besides. */
  remainder: Line[];
}

const ANSWER_LABEL = new RegExp(
  `^(?:(?:[Oo]ption|OPTION|[Cc]hoice|विकल्प)[ _]?[[(]?(${ITEM_SYMBOL})(?![a-z])[\\])]?|[[(] ?(${ITEM_SYMBOL}) ?[\\])]|(${ITEM_SYMBOL})(?:$|\\)|[.:,।](?= |$)|(?= [(–—-])))[\\s.:,–—]*(?:- )?`,
);
const FURTHER_LABEL =
  /^(?:(?:and|or|&|\/|और|या|तथा) ?\(?|\(?(?=.\)?(?:$|,| and )))[a-eकखगघ1-5](?![\w\u0900-\u097F])/i;
const NEGATION = /^(?:is (?:wrong|incorrect|not)\b|(?:सही )?नहीं|गलत है)/i;
const TRUTH_VALUE =
  /^\(?(?:(true|t|सत्य|सही)|false|f|असत्य|गलत|ग़लत)\)?(?:$|\s*[.,:;।–—-]+\s*| (?=\())/i;

function normalizeText(lines: Line[]): string {
  return writePlainText(lines).replace(/[\s$]|[.।]$/g, '');
}

function findOptionByText(
  lines: Line[],
  options: DraftOption[],
  ignoresCase: boolean,
): number | null {
  const text = normalizeText(lines);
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
      ({ label, lines }) => label.style !== style && /[\d\uFFFC]/.test(joinTexts(lines)),
    );
  const index = options.findIndex(({ label }) => label.value === value);
  return couldBeValue || index < 0 ? null : index;
}

/** True when `line` ends with the label and text of an option other than the one at `index`. */
function endsWithOtherOption(line: Line, options: DraftOption[], index: number): boolean {
  return findItemLabels(line.text).some((label) => {
    const otherIndex = findOptionByLabel(label, options);
    return (
      otherIndex !== null &&
      otherIndex !== index &&
      otherIndex === findOptionByText([sliceLine(line, label.end)], options, true)
    );
  });
}

export function resolveOption(
  [line, ...otherLines]: Line[],
  options: DraftOption[],
): ResolvedAnswer<number> | null {
  if (!line) return null;
  const match = ANSWER_LABEL.exec(line.text);
  const number = parseItemSymbol(match?.slice(1).find(Boolean) ?? '');
  const labelIndex = number && findOptionByLabel(number, options);
  if (!match || labelIndex === null) {
    const value = findOptionByText([line], options, true);
    return value === null ? null : { value, remainder: otherLines };
  }
  const rest = sliceLine(line, match[0].length);
  const wholeTextIndex = match[3] ? findOptionByText([line], options, false) : null;
  // "C. V. Raman" is an option's text rather than option C.
  if (wholeTextIndex !== null && rest.text) return { value: wholeTextIndex, remainder: otherLines };
  const textIndex = wholeTextIndex ?? findOptionByText([rest], options, true);
  if (textIndex === null ? FURTHER_LABEL.test(rest.text) : textIndex !== labelIndex) return null;
  const remainder = textIndex === null ? [rest, ...otherLines] : otherLines;
  const nextLine = remainder.find(({ text }) => text);
  const isContradicted =
    nextLine &&
    (NEGATION.test(nextLine.text) || endsWithOtherOption(nextLine, options, labelIndex));
  return isContradicted ? null : { value: labelIndex, remainder };
}

/** `allowsLetter` accepts T and F, which elsewhere may be a symbol such as fluorine's. */
export function resolveTruthValue(
  [line, ...otherLines]: Line[],
  allowsLetter: boolean,
): ResolvedAnswer<boolean> | null {
  const match = line && TRUTH_VALUE.exec(line.text);
  if (!line || !match || (!allowsLetter && /^\(?[tf]\b/i.test(line.text))) return null;
  return {
    value: match[1] !== undefined,
    remainder: [sliceLine(line, match[0].length), ...otherLines],
  };
}

/** Splits "(a) 4 (b) 9" by the labels of `parts`. Returns `null` unless it starts with the first. */
function splitByPart({ lines }: Answer, parts: Draft[]): Line[][] | null {
  const groups: Line[][] = [];
  for (const line of lines.filter(({ text }) => text)) {
    let offset = 0;
    for (const { style, value, start, end } of findItemLabels(line.text)) {
      const expected = parts[groups.length]?.label;
      if (
        style !== expected?.style ||
        value !== expected.value ||
        /\w/.test(line.text.charAt(start - 1))
      )
        continue;
      if (groups.length === 0 && start > 0) return null;
      groups.at(-1)?.push(sliceLine(line, offset, start));
      groups.push([]);
      offset = end;
    }
    if (groups.length === 0) return null;
    groups.at(-1)?.push(sliceLine(line, offset));
  }
  return groups.length > 1 ? groups : null;
}

function splitByAlternative({ lines }: Answer, alternatives: Draft[]): Line[][] | null {
  const index = lines.findIndex(({ text }) => text !== 'or' && isSeparator(text));
  return index > 0 && alternatives.length === 2
    ? [lines.slice(0, index), lines.slice(index + 1)]
    : null;
}

/**
 * Returns the parts or alternatives of `group` with its answers, as a group has no key of its own.
 * An answer under the last part may also cover them all.
 */
export function distributeAnswers(group: Draft): Draft[] {
  const children = [...group.parts, ...group.alternatives];
  const answers = children.map((child, index) =>
    index < children.length - 1 ? [...child.answers] : [],
  );
  function assignAnswer(answer: Answer, fallbackIndex: number): void {
    const groups = splitByPart(answer, children) ?? splitByAlternative(answer, group.alternatives);
    if (groups) groups.forEach((lines, index) => answers[index]?.push({ ...answer, lines }));
    else answers[fallbackIndex]?.push(answer);
  }
  children.at(-1)?.answers.forEach((answer) => assignAnswer(answer, children.length - 1));
  group.answers.forEach((answer) => assignAnswer(answer, 0));
  return children.map((child, index) => ({ ...child, answers: answers[index] ?? [] }));
}
