/** Decides whether a list holds options or parts, as "(a) (b)" labels both. */
import { parsePartAttemptCount } from '@/lib/questionImport/labels/attemptCount';
import { removeTick } from '@/lib/questionImport/labels/ticks';
import { findNamedType, isCommand, isPrompt } from '@/lib/questionImport/labels/wording';
import { hasBlank, joinTexts } from '@/lib/questionImport/text/line';
import { compilePatterns } from '@/lib/questionImport/text/patterns';
import { listTokenAnswers, listTokenLines } from '@/lib/questionImport/tokens/token';

import type { Draft, ListKind, ParseContext } from './draft';
import { areMostlyPrompts, hasQuestionStructure, parseLeadIn, type ItemList } from './itemList';

export interface ListClassification {
  kind: ListKind;
  isCertain: boolean;
}

const USUAL_OPTION_COUNTS = [4, 5];
/** Of a long lead-in, only the end says what to do with the list. */
const MAX_PROMPT_LENGTH = 160;
const CHOICE_PHRASE = /\bwhich\b|\b(?:choose|select|pick|tick)\b|odd one|\bexcept\b|कौन|किस|चुन/i;
const EVERY_ITEM = /\beach of (?:these|the following)/i;
const WRITING_COMMAND =
  /^(?:answer|attempt|define|describe|differentiate|discuss|distinguish|draw|explain|prove|give reasons?|write (?:short|a) notes?)\b/i;
/** The stem points to every item, unlike "the largest of these" or "the following integral". */
const LIST_REFERENCE = compilePatterns(
  [
    /(?<!(?:est|one)(?: \w+)? of |among |from )\b(?:the following|these)(?: ?[.:–-]| ?$| (?:\w+ )?\w+s\b| (?:in|into|with|by|using|as|to)\b)/,
    /\beach of\b|निम्न/,
  ],
  'i',
);
/** An answer that names one item, unlike "(a) 5x (b) 3y". */
const LETTER_ANSWER =
  /^(?:option )?\(?(?:[a-eकखगघअबसद]|i{1,3}|iv)(?:[.)](?!.*\((?:b|ii|ख)\))(?!.* (?:b|ii)\))|$)/i;
/** "Find the value of x." is complete without its items, but "Simplify:" and "Give reasons." are not. */
const COMPLETE_COMMAND = /^(?!answer|give reason).*(?:\S \S+ ?[.?।]["'”’]?|\uFFFC)$/i;

/** Marks, answers, ticks and blanks settle most lists. */
function classifyByLabels(list: ItemList, leadIn: Draft): ListKind | null {
  const itemTokens = list.items.flatMap(({ tokens }) => tokens);
  const itemLines = listTokenLines(itemTokens);
  if (itemLines[0]?.role === 'option') return 'options';
  if (hasQuestionStructure(list) || leadIn.marks?.factors || leadIn.marks?.each) return 'parts';

  const namesItem = [...leadIn.answers, ...listTokenAnswers(itemTokens)]
    .map(({ lines }) => joinTexts(lines).toLowerCase())
    .some(
      (answer) =>
        LETTER_ANSWER.test(answer) ||
        itemLines.some(({ text }) => text && text.toLowerCase() === answer),
    );
  if (namesItem || itemLines.some((line) => removeTick(line) !== line)) return 'options';
  return joinTexts(leadIn.stem) === '' || itemLines.some(hasBlank) ? 'parts' : null;
}

function hasUsualOptionCount({ items }: ItemList): boolean {
  return USUAL_OPTION_COUNTS.includes(items.length);
}

function asksForChoice(stem: string): boolean {
  const prompt = stem.slice(-MAX_PROMPT_LENGTH);
  return CHOICE_PHRASE.test(prompt) && !EVERY_ITEM.test(prompt);
}

/** Items that read as prompts are parts, except in "What should you do? (a) Draw a line…". */
function classifyPrompts(list: ItemList, stem: string): ListClassification {
  const itemText = joinTexts(list.items.flatMap(({ tokens }) => listTokenLines(tokens)));
  const areOptions =
    hasUsualOptionCount(list) &&
    stem.endsWith('?') &&
    (asksForChoice(stem) || !itemText.includes('?'));
  return areOptions ? { kind: 'options', isCertain: false } : { kind: 'parts', isCertain: true };
}

function classifyAfterCommand(list: ItemList, stem: string): ListClassification {
  const hasUsualCount = hasUsualOptionCount(list);
  if (asksForChoice(stem) && hasUsualCount) return { kind: 'options', isCertain: true };
  if (LIST_REFERENCE.test(stem) || parsePartAttemptCount(stem))
    return { kind: 'parts', isCertain: true };
  const isComplete = COMPLETE_COMMAND.test(stem);
  if (list.items[0]?.label.style === 'lowerRoman') return { kind: 'parts', isCertain: !isComplete };
  if (isComplete) return { kind: 'options', isCertain: hasUsualCount };
  if (hasUsualCount && !WRITING_COMMAND.test(stem)) return { kind: 'options', isCertain: false };
  return { kind: 'parts', isCertain: true };
}

function classifyByWording(
  list: ItemList,
  leadIn: Draft,
  { namedType }: ParseContext,
): ListClassification {
  const stem = joinTexts(leadIn.stem);
  const itemCount = list.items.length;
  if (areMostlyPrompts(list)) return classifyPrompts(list, stem);
  const type = findNamedType(stem) ?? namedType;
  if (type === 'mcq') return { kind: 'options', isCertain: true };
  // Two items may be the options "True" and "False".
  if (type === 'trueFalse' && itemCount > 2 && !asksForChoice(stem))
    return { kind: 'parts', isCertain: true };
  const lastSentence = stem.split('. ').at(-1) ?? '';
  if (isCommand(stem) || isCommand(lastSentence) || EVERY_ITEM.test(stem))
    return classifyAfterCommand(list, stem);
  if (asksForChoice(stem)) return { kind: 'options', isCertain: true };
  return {
    kind: itemCount <= Math.max(...USUAL_OPTION_COUNTS) ? 'options' : 'parts',
    isCertain: hasUsualOptionCount(list) || leadIn.stem.some(isPrompt),
  };
}

export function classifyList(list: ItemList, context: ParseContext): ListClassification {
  const { listKind, chosenType } = context;
  if (listKind) return { kind: listKind, isCertain: true };
  // Only an MCQ prints options, so any other chosen type keeps the list as parts.
  if (chosenType)
    return {
      kind: chosenType === 'mcq' && !hasQuestionStructure(list) ? 'options' : 'parts',
      isCertain: true,
    };
  const leadIn = parseLeadIn(list);
  const kind = classifyByLabels(list, leadIn);
  return kind ? { kind, isCertain: true } : classifyByWording(list, leadIn, context);
}
