/** Decides whether a list holds options or parts, as "(a) (b)" labels both. */
import type { Draft, ListKind, ParseContext } from './draft';
import { areMostlyPrompts, hasQuestionStructure, parseLeadIn, type ItemList } from './itemList';
import { removeTick } from './ticks';
import { listTokenAnswers, listTokenLines } from './token';
import { findNamedType, isCommand, isPrompt, parseAttemptCount } from '../labels/wording';
import { hasBlank, joinTexts } from '../text/line';

export interface ListClassification {
  kind: ListKind;
  isCertain: boolean;
}

const USUAL_OPTION_COUNTS = [4, 5];
/** Of a long lead-in, only the end says what to do with the list. */
const MAX_PROMPT_LENGTH = 160;
const CHOICE_PHRASE = /\bwhich\b|\b(?:choose|select|pick|tick)\b|odd one|\bexcept\b|कौन|किस|चुन/i;
const WRITING_COMMAND =
  /^(?:answer|attempt|define|describe|differentiate|discuss|distinguish|draw|explain|prove|give reasons?|write (?:short|a) notes?)\b/i;
/** The stem points to every item, unlike "the largest of these" or "the following integral". */
const LIST_REFERENCE =
  /(?<!(?:est|one)(?: \w+)? of |among |from )\b(?:the following|these)(?: ?[.:–-]| ?$| (?:\w+ )?\w+s\b| (?:in|into|with|by|using|as|to)\b)|\beach of\b|निम्न/i;
const LETTER_ANSWER =
  /^(?:option )?\(?(?:[a-eकखगघअबसद]|i{1,3}|iv)(?:[.)](?!.*\((?:b|ii|ख)\))(?!.* (?:b|ii)\))|$)/i;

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

function classifyByWording(
  list: ItemList,
  leadIn: Draft,
  { namedType }: ParseContext,
): ListClassification {
  const stem = joinTexts(leadIn.stem);
  const itemCount = list.items.length;
  const hasUsualCount = USUAL_OPTION_COUNTS.includes(itemCount);
  const asksForChoice = CHOICE_PHRASE.test(stem.slice(-MAX_PROMPT_LENGTH));

  if (areMostlyPrompts(list)) {
    const itemText = joinTexts(list.items.flatMap(({ tokens }) => listTokenLines(tokens)));
    const areOptions =
      hasUsualCount && stem.endsWith('?') && (asksForChoice || !itemText.includes('?'));
    return { kind: areOptions ? 'options' : 'parts', isCertain: !areOptions };
  }
  const type = findNamedType(stem) ?? namedType;
  if (type === 'mcq') return { kind: 'options', isCertain: true };
  if (type === 'trueFalse' && itemCount > 2 && !asksForChoice)
    return { kind: 'parts', isCertain: true };
  if (!isCommand(stem) && !isCommand(stem.split('. ').at(-1) ?? '')) {
    const areOptions = asksForChoice || itemCount <= Math.max(...USUAL_OPTION_COUNTS);
    return {
      kind: areOptions ? 'options' : 'parts',
      isCertain: hasUsualCount || asksForChoice || leadIn.stem.some(isPrompt),
    };
  }
  if (asksForChoice && hasUsualCount) return { kind: 'options', isCertain: true };
  if (LIST_REFERENCE.test(stem) || parseAttemptCount(stem))
    return { kind: 'parts', isCertain: true };
  const { style } = list.items[0]?.label ?? {};
  // "Find the value of x." is complete without its items, but "Simplify:" needs them.
  const isComplete =
    /\S \S+ ?[.?।]$|\uFFFC$/.test(stem) && !/^(?:answer|give reasons?)/i.test(stem);
  if (isComplete && style !== 'lowerRoman') return { kind: 'options', isCertain: hasUsualCount };
  const couldBeOptions = hasUsualCount && style !== 'lowerRoman' && !WRITING_COMMAND.test(stem);
  return { kind: couldBeOptions ? 'options' : 'parts', isCertain: !couldBeOptions && !isComplete };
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
