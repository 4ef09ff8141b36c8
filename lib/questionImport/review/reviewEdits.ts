/** The teacher's corrections in the review. Each returns new entries. */
import type { GenerateId } from '@/lib/common/ids';
import { flattenQuestion } from '@/lib/paper/question';
import {
  buildDirectionsEntry,
  getEntryLines,
  NO_DEFAULTS,
  type QuestionEntry,
  type QuestionOverrides,
  type QuestionSource,
  type SplitEntry,
} from '@/lib/questionImport/entries/entry';
import { buildHeadingEntries } from '@/lib/questionImport/entries/headingEntry';
import {
  buildQuestionEntry,
  createQuestionSource,
  removeQuestionLabel,
} from '@/lib/questionImport/entries/questionEntry';
import { parseAnswerLabel } from '@/lib/questionImport/labels/answerLabel';
import { parseItemLabel } from '@/lib/questionImport/labels/itemLabel';
import {
  parsePunctuatedNumber,
  type QuestionNumber,
} from '@/lib/questionImport/labels/questionNumber';
import { hasText, type Line } from '@/lib/questionImport/text/line';

function replaceEntry(
  entries: SplitEntry[],
  entry: SplitEntry,
  replacements: SplitEntry[],
): SplitEntry[] {
  return entries.flatMap((other) => (other === entry ? replacements : other));
}

/** The label that a line loses when it starts a question: a number, or a part's letter. */
function parseOwnLabel([line]: Line[]): QuestionNumber | null {
  const number = parsePunctuatedNumber(line?.text ?? '');
  if (number) return number;
  const item = parseItemLabel(line?.text ?? '');
  return item && item.value > 1 ? { value: null, pattern: item.pattern, end: item.end } : null;
}

/** Creates a source from `lines`, with the defaults of the section that holds `entry`. */
function createSourceAt(entries: SplitEntry[], entry: SplitEntry, lines: Line[]): QuestionSource {
  const section = entries
    .slice(0, entries.indexOf(entry))
    .findLast((other) => other.kind === 'section');
  const defaults =
    entry.kind === 'question' ? entry.source.defaults : (section?.defaults ?? NO_DEFAULTS);
  return createQuestionSource(lines, { number: parseOwnLabel(lines), defaults });
}

/** True when the entry below can be merged into this one. */
export function acceptsMerge({ kind }: SplitEntry): boolean {
  return kind === 'question' || kind === 'directions';
}

/** Joins two adjacent entries. The second keeps its label, which was not a question's number. */
export function mergeEntries(
  entries: SplitEntry[],
  first: SplitEntry,
  second: SplitEntry,
  generateId: GenerateId,
): SplitEntry[] {
  const sources = [first, second].flatMap((entry) =>
    entry.kind === 'question' ? entry.source : [],
  );
  const [source] = sources;
  const joinsDirections = first.kind !== 'question';
  const addedLines = (
    joinsDirections && source ? removeQuestionLabel(source) : getEntryLines(second)
  )
    .filter(hasText)
    // The role ends an answer above, which would otherwise take these lines.
    .map((line, index): Line => (index === 0 ? { ...line, role: 'merged' } : line));
  const lines = [...getEntryLines(first), ...addedLines];
  const merged = source
    ? buildQuestionEntry(
        {
          ...source,
          lines,
          number: joinsDirections ? null : source.number,
          keyAnswers: sources.flatMap(({ keyAnswers }) => keyAnswers),
          warnings: [],
          overrides: sources.length > 1 ? {} : source.overrides,
        },
        generateId,
      )
    : buildDirectionsEntry(lines, generateId);
  return replaceEntry(replaceEntry(entries, second, []), first, [merged]);
}

/** Lists the indexes of the lines that can start a new question. An answer cannot. */
export function listSplitIndexes(entry: SplitEntry): number[] {
  if (entry.kind === 'section') return [];
  return getEntryLines(entry).flatMap(({ text, role }, index) =>
    index > 0 && role !== 'answer' && role !== 'option' && !parseAnswerLabel(text) ? index : [],
  );
}

/** Starts a new question at the line with `lineIndex`. */
export function splitEntry(
  entries: SplitEntry[],
  entry: SplitEntry,
  lineIndex: number,
  generateId: GenerateId,
): SplitEntry[] {
  const lines = getEntryLines(entry).slice(0, lineIndex);
  const added = buildQuestionEntry(
    createSourceAt(entries, entry, getEntryLines(entry).slice(lineIndex)),
    generateId,
  );
  if (entry.kind === 'heading')
    return replaceEntry(entries, entry, [...buildHeadingEntries(lines, generateId), added]);
  const shortened =
    entry.kind === 'question'
      ? buildQuestionEntry({ ...entry.source, lines, overrides: {} }, generateId)
      : buildDirectionsEntry(lines, generateId);
  return replaceEntry(entries, entry, [shortened, added]);
}

export function convertToQuestion(
  entries: SplitEntry[],
  entry: SplitEntry,
  generateId: GenerateId,
): SplitEntry[] {
  return replaceEntry(entries, entry, [
    buildQuestionEntry(createSourceAt(entries, entry, getEntryLines(entry)), generateId),
  ]);
}

/** Directions print in full, so a question that has an answer cannot become them. */
export function canConvertToDirections(entry: SplitEntry): boolean {
  if (entry.kind !== 'question') return entry.kind !== 'directions';
  return flattenQuestion(entry.question).every(
    ({ answerKey, correctOptionId, trueFalseKey, matchKey }) =>
      (answerKey ?? correctOptionId ?? trueFalseKey) === null && Object.keys(matchKey).length === 0,
  );
}

export function convertToDirections(
  entries: SplitEntry[],
  entry: SplitEntry,
  generateId: GenerateId,
): SplitEntry[] {
  return replaceEntry(entries, entry, [
    { ...buildDirectionsEntry(getEntryLines(entry), generateId), isFlagged: false },
  ]);
}

function updateQuestions(
  entries: SplitEntry[],
  entryIds: ReadonlySet<string>,
  update: (entry: QuestionEntry) => QuestionEntry,
): SplitEntry[] {
  return entries.map((entry) =>
    entry.kind === 'question' && entryIds.has(entry.id) ? update(entry) : entry,
  );
}

export function applyOverrides(
  entries: SplitEntry[],
  entryIds: ReadonlySet<string>,
  overrides: QuestionOverrides,
  generateId: GenerateId,
): SplitEntry[] {
  return updateQuestions(entries, entryIds, ({ id, source }) =>
    buildQuestionEntry(
      { ...source, overrides: { ...source.overrides, ...overrides } },
      generateId,
      id,
    ),
  );
}

/** Makes a question's options its parts, or its parts its options. */
export function switchListKind(
  entries: SplitEntry[],
  entry: QuestionEntry,
  generateId: GenerateId,
): SplitEntry[] {
  const listKind = entry.question.options.length > 0 ? 'parts' : 'options';
  return applyOverrides(entries, new Set([entry.id]), { listKind, type: undefined }, generateId);
}

export function setTopic(
  entries: SplitEntry[],
  entryIds: ReadonlySet<string>,
  syllabusNodeId: string | null,
): SplitEntry[] {
  return updateQuestions(entries, entryIds, (entry) => ({
    ...entry,
    source: { ...entry.source, labels: { ...entry.source.labels, syllabusNodeId } },
  }));
}

export function removeEntries(entries: SplitEntry[], entryIds: ReadonlySet<string>): SplitEntry[] {
  return entries.filter(({ id }) => !entryIds.has(id));
}

/** Returns the topic of the questions with `entryIds`, or `null` when they differ. */
export function findSharedTopic(
  entries: SplitEntry[],
  entryIds: ReadonlySet<string>,
): string | null {
  const nodeIds = entries.flatMap((entry) =>
    entry.kind === 'question' && entryIds.has(entry.id) ? [entry.source.labels.syllabusNodeId] : [],
  );
  return new Set(nodeIds).size === 1 ? (nodeIds[0] ?? null) : null;
}
