/** Finds a question's list of items. */
import { parsePartAttemptCount } from '@/lib/questionImport/labels/attemptCount';
import type { ItemLabel } from '@/lib/questionImport/labels/itemLabel';
import { extractHeadingMarks, extractMarks } from '@/lib/questionImport/labels/statedMarks';
import { isPrompt } from '@/lib/questionImport/labels/wording';
import { listTokenLines, type Token } from '@/lib/questionImport/tokens/token';

import { createDraft, separateMarks, type Draft, type ListKind } from './draft';

export interface ListItem {
  label: ItemLabel;
  /** The item's content and everything up to the next item. */
  tokens: Token[];
}

export interface ItemList {
  leadIn: Token[];
  items: ListItem[];
}

/** Bounds the search in a question that is full of lists. */
const MAX_LIST_COUNT = 8;
const CLOSING_PRODUCT = /(?:[.:।|)-] |\t| {2})[\d½]+ ?[×xX*] ?[\d½]+ ?= ?\d+ ?(?:M|marks)?$/i;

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
    // Options in two columns come out of order: (a) (c) (b) (d).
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
  let candidateCount = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < startIndex || token.kind !== 'item' || token.label.value !== 1) continue;
    const items = collectItems(tokens.slice(index), token.label);
    if (items.length > 1) return { leadIn: tokens.slice(0, index), items };
    if (++candidateCount === MAX_LIST_COUNT) break;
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

/** An answer, an OR or a list of its own. */
function isStructureToken(token: Token): boolean {
  return token.kind === 'item' ? !token.line.isInline : token.kind !== 'text';
}

/** True when an item before the last has something that only a question has. */
export function hasQuestionStructure({ items }: ItemList): boolean {
  return items.slice(0, -1).some((item) => hasOwnMarks(item) || item.tokens.some(isStructureToken));
}

export function areMostlyPrompts({ items }: ItemList): boolean {
  const promptCount = items.filter(({ tokens }) =>
    separateMarks(listTokenLines(tokens).slice(0, 1)).lines.some(isPrompt),
  ).length;
  return promptCount * 2 >= items.length;
}

/** Finds the list of options or parts. Statements or paragraphs numbered before it are lead-in. */
export function findItemList(tokens: Token[], listKind?: ListKind): ItemList | null {
  let list = findFirstList(tokens, 0);
  for (let count = 0; list && count < MAX_LIST_COUNT; count++) {
    const lastItemIndex = tokens.length - (list.items.at(-1)?.tokens.length ?? 0);
    const nextList = findFirstList(tokens, lastItemIndex + 1);
    if (!nextList) break;
    // After a list of parts, the next list belongs to the last part.
    if (listKind !== 'options' && (hasQuestionStructure(list) || areMostlyPrompts(list))) break;
    list = nextList;
  }
  return list;
}

/** Reads the text above a list. A closing "4 × 1 = 4" is marks when a factor counts the items. */
export function parseLeadIn({ leadIn, items }: ItemList): Draft {
  return createDraft(leadIn, (line) => {
    const product = CLOSING_PRODUCT.test(line.text) ? extractHeadingMarks(line) : null;
    const count = parsePartAttemptCount(product?.line.text ?? '') ?? items.length;
    return extractMarks(line) ?? (product?.marks.factors?.includes(count) ? product : null);
  });
}
