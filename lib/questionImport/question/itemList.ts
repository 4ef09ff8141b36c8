/** Finds a question's list of items, and decides whether they are options or parts. */
import { createDraft, separateMarks, type Draft, type ListKind, type ParseContext } from './draft';
import { removeTick } from './ticks';
import { listTokenAnswers, listTokenLines, type Token } from './tokenize';
import type { ItemLabel } from '../labels/itemLabel';
import { extractHeadingMarks, extractMarks } from '../labels/statedMarks';
import { findNamedType, isCommand, isPrompt, parseAttemptCount } from '../labels/wording';
import { hasBlank, joinTexts } from '../text/line';

export interface ListItem {
  label: ItemLabel;
  /** The item's content and everything up to the next item. */
  tokens: Token[];
}

export interface ItemList {
  leadIn: Token[];
  items: ListItem[];
}

const USUAL_OPTION_COUNTS = [4, 5];
/** Bounds the search in a question that is full of lists. */
const MAX_LIST_COUNT = 8;
/** Of a long lead-in, only the end says what to do with the list. */
const MAX_PROMPT_LENGTH = 160;
const CHOICE_PHRASE = /\bwhich\b|\b(?:choose|select|pick|tick)\b|odd one|\bexcept\b|कौन|किस|चुन/i;
const PARTS_PHRASE =
  /^(?:answer|attempt|define|describe|differentiate|discuss|distinguish|draw|explain|prove|give reasons?|write (?:short|a) notes?)\b|\b(?:the following|each of|these)\b|निम्न/i;
const CLOSING_PRODUCT = /(?:[.:।|)-] |\t| {2})[\d½]+ ?[×xX*] ?[\d½]+ ?= ?\d+ ?(?:M|marks)?$/i;
const LETTER_ANSWER =
  /^(?:option )?\(?(?:[a-eकखगघअबसद]|i{1,3}|iv)(?:[.)](?!.*\((?:b|ii|ख)\))(?!.* (?:b|ii)\))|$)/i;

function collectItems(tokens: Token[], first: ItemLabel): ListItem[] {
  const items: ListItem[] = [];
  // A second list in the same style, such as options (1) to (4) after statements 1 and 2.
  let innerPattern: string | null = null;
  for (const [index, token] of tokens.entries()) {
    const lastItem = items.at(-1);
    if (
      token.kind !== 'item' ||
      token.label.style !== first.style ||
      token.label.pattern === innerPattern
    ) {
      lastItem?.tokens.push(token);
      continue;
    }
    const { label } = token;
    const content: Token = { kind: 'text', line: token.content };
    const isNew =
      label.value <= items.length + 2 && !items.some((item) => item.label.value === label.value);
    const repeatsAfterSeparator =
      tokens[index - 1]?.kind === 'separator' && label.value === lastItem?.label.value;
    if (isNew) items.push({ label, tokens: [content] });
    else lastItem?.tokens.push(repeatsAfterSeparator ? content : token);
    if (!isNew && !repeatsAfterSeparator && label.value === 1) innerPattern = label.pattern;
  }
  return items;
}

function findFirstList(tokens: Token[], startIndex: number): ItemList | null {
  let attemptCount = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < startIndex || token.kind !== 'item' || token.label.value !== 1) continue;
    const items = collectItems(tokens.slice(index), token.label);
    if (items.length > 1) return { leadIn: tokens.slice(0, index), items };
    if (++attemptCount === MAX_LIST_COUNT) break;
  }
  return null;
}

export function hasOwnMarks({ tokens }: ListItem): boolean {
  const lines = listTokenLines(tokens);
  return lines.some((line, index) => {
    const extraction = extractMarks(line);
    return extraction !== null && (index > 0 || extraction.line.text !== '');
  });
}

/** True when an item before the last has something that only a question has. */
function hasQuestionStructure({ items }: ItemList): boolean {
  return items
    .slice(0, -1)
    .some(
      (item) =>
        hasOwnMarks(item) ||
        item.tokens.some(
          (token) =>
            token.kind === 'answer' ||
            token.kind === 'separator' ||
            (token.kind === 'item' && !token.line.isInline),
        ),
    );
}

function areMostlyPrompts({ items }: ItemList): boolean {
  const promptCount = items.filter(({ tokens }) =>
    separateMarks(listTokenLines(tokens).slice(0, 1)).lines.some(isPrompt),
  ).length;
  return promptCount * 2 >= items.length;
}

/** Finds the list of options or parts. Statements or paragraphs numbered before it are lead-in. */
export function findItemList(tokens: Token[], listKind?: ListKind): ItemList | null {
  let list = findFirstList(tokens, 0);
  for (let count = 0; list && count < MAX_LIST_COUNT; count++) {
    const nextList = findFirstList(
      tokens,
      tokens.length - (list.items.at(-1)?.tokens.length ?? 0) + 1,
    );
    if (
      !nextList ||
      (listKind !== 'options' && (hasQuestionStructure(list) || areMostlyPrompts(list)))
    )
      break;
    list = nextList;
  }
  return list;
}

/** Reads the text above a list. A closing "4 × 1 = 4" is marks when a factor counts the items. */
export function parseLeadIn({ leadIn, items }: ItemList): Draft {
  return createDraft(leadIn, (line) => {
    const product = CLOSING_PRODUCT.test(line.text) ? extractHeadingMarks(line) : null;
    const count = parseAttemptCount(line.text) ?? items.length;
    return extractMarks(line) ?? (product?.marks.factors?.includes(count) ? product : null);
  });
}

export function classifyList(
  list: ItemList,
  { namedType, chosenType }: ParseContext,
): { kind: ListKind; isCertain: boolean } {
  const { stem: stemLines, marks } = parseLeadIn(list);
  const stem = joinTexts(stemLines);
  const itemTokens = list.items.flatMap(({ tokens }) => tokens);
  const itemLines = listTokenLines(itemTokens);
  const hasUsualCount = USUAL_OPTION_COUNTS.includes(list.items.length);
  const hasLetterAnswer = listTokenAnswers([...list.leadIn, ...itemTokens]).some(({ lines }) =>
    LETTER_ANSWER.test(joinTexts(lines)),
  );

  // Only an MCQ prints options, so any other chosen type keeps the list as parts.
  if (chosenType)
    return {
      kind: chosenType === 'mcq' && !hasQuestionStructure(list) ? 'options' : 'parts',
      isCertain: true,
    };
  if (itemLines[0]?.role === 'option') return { kind: 'options', isCertain: true };
  if (hasQuestionStructure(list) || marks?.factors || marks?.each)
    return { kind: 'parts', isCertain: true };
  if (hasLetterAnswer || itemLines.some((line) => removeTick(line) !== line))
    return { kind: 'options', isCertain: true };
  if (stem === '' || itemLines.some(hasBlank)) return { kind: 'parts', isCertain: true };

  const asksForChoice = CHOICE_PHRASE.test(stem.slice(-MAX_PROMPT_LENGTH));
  if (areMostlyPrompts(list)) {
    const areOptions =
      hasUsualCount && stem.endsWith('?') && (asksForChoice || !joinTexts(itemLines).includes('?'));
    return { kind: areOptions ? 'options' : 'parts', isCertain: !areOptions };
  }
  const stemType = findNamedType(stem);
  if (stemType === 'trueFalse' && itemLines.length > 2) return { kind: 'parts', isCertain: true };
  if ((stemType ?? namedType) === 'mcq') return { kind: 'options', isCertain: true };
  if (!isCommand(stem)) {
    const areOptions = asksForChoice || list.items.length <= Math.max(...USUAL_OPTION_COUNTS);
    return {
      kind: areOptions ? 'options' : 'parts',
      isCertain: hasUsualCount || asksForChoice || stemLines.some(isPrompt),
    };
  }
  if (asksForChoice && hasUsualCount) return { kind: 'options', isCertain: true };
  if (PARTS_PHRASE.test(stem) || parseAttemptCount(stem)) return { kind: 'parts', isCertain: true };
  const areOptions = hasUsualCount && list.items[0]?.label.style !== 'lowerRoman';
  return { kind: areOptions ? 'options' : 'parts', isCertain: areOptions === /[.?।]$/.test(stem) };
}
