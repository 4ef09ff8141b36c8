/** Stage 5: a question's tokens become a tree of alternatives, parts and options. */
import { MAX_PART_DEPTH } from '@/lib/paper/questionEdits';
import {
  parsePartAttemptCount,
  removeAttemptSentence,
} from '@/lib/questionImport/labels/attemptCount';
import { findNamedType } from '@/lib/questionImport/labels/wording';
import { joinTexts } from '@/lib/questionImport/text/line';
import { listTokenLines, type Token } from '@/lib/questionImport/tokens/token';

import { classifyList } from './classifyList';
import { createDraft, hasStatedMarks, type Draft, type ParseContext } from './draft';
import { findItemList, parseLeadIn, type ItemList } from './itemList';
import { isMatchQuestion, parseMatch } from './parseMatch';
import { parseOptions } from './parseOptions';
import { splitAlternatives } from './splitAlternatives';

/** An option of a match question with codes, such as "A-2, B-1" or "2 1 4 3". */
const MATCH_CODE = /^(?:\(?\w{1,3}\)?[\s,;:→–-]+){3,}\(?\w{1,3}\)?$/;

function groupAlternatives(alternatives: Draft[]): Draft {
  return { ...createDraft([]), label: alternatives[0]?.label, alternatives };
}

/** Marks that follow only the last part are those of the whole group. */
function groupParts(leadIn: Draft, parts: Draft[]): Draft {
  const attemptCount = parsePartAttemptCount(joinTexts(leadIn.stem));
  const hasChoice = attemptCount !== null && attemptCount < parts.length;
  const group = hasChoice
    ? { ...leadIn, stem: leadIn.stem.map(removeAttemptSentence), parts, attemptCount }
    : { ...leadIn, parts };
  const lastPart = parts.at(-1);
  const otherParts = parts.slice(0, -1);
  if (leadIn.marks || !lastPart?.marks || otherParts.some(hasStatedMarks)) return group;
  return { ...group, marks: lastPart.marks, parts: [...otherParts, { ...lastPart, marks: null }] };
}

function parseParts(list: ItemList, context: ParseContext): Draft {
  const { items } = list;
  const leadIn = parseLeadIn(list);
  const precedesSeparator = items.map(
    ({ tokens }, index) => index < items.length - 1 && tokens.at(-1)?.kind === 'separator',
  );
  const separatorCount = precedesSeparator.filter(Boolean).length;
  const areAlternatives = separatorCount === items.length - 1;
  const partContext = {
    ...context,
    listKind: undefined,
    depth: context.depth + (areAlternatives ? 0 : 1),
    namedType: findNamedType(joinTexts(leadIn.stem)) ?? context.namedType,
  };
  const drafts = items.map(({ label, tokens }, index) => ({
    ...parseDraft(precedesSeparator[index] ? tokens.slice(0, -1) : tokens, partContext),
    label,
  }));

  // "(a) OR (b)"
  if (areAlternatives) return { ...leadIn, alternatives: drafts };
  // "(a) (b) OR (c) (d)"
  const half = items.length / 2;
  if (separatorCount === 1 && precedesSeparator[half - 1]) {
    const halves = [drafts.slice(0, half), drafts.slice(half)];
    return { ...leadIn, alternatives: halves.map((parts) => groupParts(createDraft([]), parts)) };
  }
  // "(a) (b) OR (c)", or no choice at all
  const choices: Draft[][] = [];
  drafts.forEach((draft, index) =>
    precedesSeparator[index - 1] ? choices.at(-1)?.push(draft) : choices.push([draft]),
  );
  return groupParts(
    leadIn,
    choices.flatMap((choice) => (choice.length > 1 ? groupAlternatives(choice) : choice)),
  );
}

function hasMatchCodes(list: ItemList): boolean {
  return list.items
    .slice(0, -1)
    .every(({ tokens }) => MATCH_CODE.test(joinTexts(listTokenLines(tokens))));
}

export function parseDraft(tokens: Token[], context: ParseContext): Draft {
  const alternatives = splitAlternatives(tokens, context);
  if (alternatives.length > 1)
    return groupAlternatives(alternatives.map((choice) => parseDraft(choice, context)));

  const list = findItemList(tokens, context.listKind);
  const { chosenType, listKind } = context;
  const isMatch = chosenType ? chosenType === 'match' : !listKind && isMatchQuestion(tokens);
  if (isMatch) {
    if (!chosenType && list && hasMatchCodes(list)) return parseOptions(list, context);
    return parseMatch(tokens) ?? createDraft(tokens);
  }
  if (!list) {
    if (tokens.filter(({ kind }) => kind === 'item').length > 1)
      context.warnings.add('unorderedLabels');
    return createDraft(tokens);
  }
  const { kind, isCertain } = classifyList(list, context);
  if (!isCertain) context.warnings.add('optionsOrParts');
  if (kind === 'options') return parseOptions(list, context);
  return context.depth < MAX_PART_DEPTH ? parseParts(list, context) : createDraft(tokens);
}
