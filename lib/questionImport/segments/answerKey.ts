/** Gives each entry of an answer key to its question. */
import { countLetterEntries, splitKeyEntries, type KeyEntry } from './keyEntries';
import { measureKeyHeading } from './keyHeading';
import { getRowContent, type Cursor, type Row, type Segment } from './segment';
import { parseAnswerLabel, type Answer } from '../labels/answerLabel';
import { isTaskHeading, parseSectionLabel } from '../labels/sectionLabel';
import { findNamedType, isClosingRemark, isPrompt } from '../labels/wording';
import { joinTexts, OBJECT_CHARACTER, sliceLine, type Line } from '../text/line';

interface SectionKeyEntry extends KeyEntry {
  /** The section that a heading inside the key named. */
  section: Segment | undefined;
}

/** Finds the earlier section that a heading inside the key repeats. */
function findRepeatedSection(row: Row, segments: Segment[]): Segment | undefined {
  const type = findNamedType(row.line.text);
  return segments.find(({ kind, lines: [title] }) => {
    if (kind !== 'section' || !title) return false;
    if (row.section) return parseSectionLabel(title.text)?.symbol === row.section.symbol;
    return (
      title.text.startsWith(row.line.text) || (type !== null && findNamedType(title.text) === type)
    );
  });
}

function resumesQuestions(rows: Row[], index: number, lastNumber: number): boolean {
  const row = rows[index];
  if (!row?.number || countLetterEntries(row.line.text) > 0) return false;
  const hasOptions = rows[index + 1]?.item?.value === 1 && !rows[index + 1]?.number;
  if (row.number.value === lastNumber + 1) return hasOptions || isPrompt(getRowContent(row));
  return hasOptions && row.line.text.endsWith('?');
}

/** True when a heading that the paper has not had yet opens more questions. */
function opensNewSection(rows: Row[], row: Row, segments: Segment[]): boolean {
  const nextRow = rows[row.nextNumberIndex];
  if (!nextRow || countLetterEntries(nextRow.line.text) > 0) return false;
  return (
    isPrompt(getRowContent(nextRow)) ||
    (row.section !== null && segments.some(({ kind }) => kind === 'section'))
  );
}

/** Returns what a heading inside the key adds to the heading of `section`, such as entries. */
function removeRepeatedTitle(
  { line, section: label, item }: Row,
  section: Segment | undefined,
): Line {
  const knownText = `${joinTexts(section?.lines ?? [])} answers key`.toLowerCase();
  const rest = sliceLine(line, label?.end ?? item?.end ?? 0);
  const entryStart = rest.text.search(/\d+ ?(?:\.(?!\d)|[)–-]) ?\S/);
  const newWord = [...rest.text.matchAll(/[^\s:().,–—-]+/g)].find(
    ([word]) => word.includes(OBJECT_CHARACTER) || !knownText.includes(word.toLowerCase()),
  );
  return sliceLine(
    rest,
    Math.min(newWord?.index ?? rest.text.length, entryStart < 0 ? Infinity : entryStart),
  );
}

function readKeyEntries(
  { rows, index: startIndex }: Cursor,
  headingLength: number,
  segments: Segment[],
): { entries: SectionKeyEntry[]; endIndex: number } {
  const lastNumber = segments.findLast(({ number }) => number)?.number?.value ?? NaN;
  const entries: SectionKeyEntry[] = [];
  let section: Segment | undefined;
  let index = startIndex;
  for (let row = rows[index]; row; row = rows[++index]) {
    let line = index === startIndex ? sliceLine(row.line, headingLength) : row.line;
    if (isClosingRemark(line.text) || resumesQuestions(rows, index, lastNumber)) break;
    if (row.section || (!row.number && isTaskHeading(getRowContent(row).text))) {
      section = findRepeatedSection(row, segments);
      if (!section && entries.length > 0 && opensNewSection(rows, row, segments)) break;
      line = removeRepeatedTitle(row, section);
    }
    if (line.text)
      entries.push(
        ...splitKeyEntries(line, rows[index + 1]?.line).map((entry) => ({ ...entry, section })),
      );
  }
  return { entries, endIndex: index };
}

interface Candidate {
  question: Segment;
  section: Segment | undefined;
}

/** Groups the questions that no key has answered by number. Unnumbered ones count from 1. */
function groupCandidates(segments: Segment[]): Map<number | null, Candidate[]> {
  const candidatesByNumber = new Map<number | null, Candidate[]>();
  let section: Segment | undefined;
  let number = 0;
  for (const segment of segments) {
    if (segment.kind === 'section') section = segment;
    if (segment.kind !== 'question') continue;
    number = segment.number?.value ?? number + 1;
    if (segment.keyAnswers.length > 0) continue;
    candidatesByNumber.set(number, [
      ...(candidatesByNumber.get(number) ?? []),
      { question: segment, section },
    ]);
  }
  return candidatesByNumber;
}

/** Where numbers restart, an entry needs its section, or an entry for each question of its number. */
function chooseCandidate(
  candidates: Candidate[],
  entry: SectionKeyEntry,
  laterEntries: () => KeyEntry[],
): Candidate | undefined {
  const inSection = candidates.find(({ section }) => entry.section && section === entry.section);
  if (inSection || candidates.length <= 1) return inSection ?? candidates[0];
  const laterCount = laterEntries().filter(({ number }) => number === entry.number).length;
  if (laterCount + 1 >= candidates.length) return candidates[0];
  const withOptions = candidates.filter(({ question }) =>
    /[\s(][cग3][.)]/i.test(joinTexts(question.lines).slice(3)),
  );
  return withOptions.length === laterCount + 1 && countLetterEntries(entry.source.text) > 0
    ? withOptions[0]
    : undefined;
}

function createAnswer(line: Line, isSolution: boolean): Answer {
  const label = parseAnswerLabel(line.text);
  return { lines: [sliceLine(line, label?.end ?? 0)], isSolution: label?.isSolution ?? isSolution };
}

/** An entry that fits no question is kept, with its number, in the key of the one before it. */
function assignEntries(entries: SectionKeyEntry[], segments: Segment[]): void {
  const candidatesByNumber = groupCandidates(segments);
  let question = segments.findLast(({ kind }) => kind === 'question');
  for (const [index, entry] of entries.entries()) {
    const candidates = candidatesByNumber.get(entry.number) ?? [];
    const candidate = chooseCandidate(candidates, entry, () => entries.slice(index + 1));
    const openAnswer = question?.keyAnswers.at(-1);
    if (candidate) {
      candidates.splice(candidates.indexOf(candidate), 1);
      question = candidate.question;
      question.keyAnswers.push(createAnswer(entry.content, false));
    } else if (openAnswer && entry.number === null && !parseAnswerLabel(entry.source.text)) {
      openAnswer.lines.push(entry.source);
    } else {
      question?.keyAnswers.push(createAnswer(entry.source, true));
      if (entry.number !== null) question?.warnings.push('unmatchedKey');
    }
  }
}

/** Consumes a key that starts at the cursor, and returns the index of the row after it. */
export function consumeAnswerKey(
  cursor: Cursor,
  segments: Segment[],
  questionCount: number,
): number {
  const headingLength = questionCount > 0 ? measureKeyHeading(cursor, questionCount) : null;
  if (headingLength === null) return cursor.index;
  const { entries, endIndex } = readKeyEntries(cursor, headingLength, segments);
  assignEntries(entries, segments);
  return endIndex;
}
