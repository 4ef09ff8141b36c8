/** Gives each entry of an answer key to its question. */
import { parseAnswerLabel, type Answer } from '@/lib/questionImport/labels/answerLabel';
import { isQuestionSegment, type Segment } from '@/lib/questionImport/segments/segment';
import { joinTexts, sliceLine, type Line } from '@/lib/questionImport/text/line';

import { countLetterEntries, type KeyEntry } from './keyEntries';
import type { SectionKeyEntry } from './readAnswerKey';

interface Candidate {
  question: Segment;
  section: Segment | undefined;
}

const THIRD_OPTION_LABEL = /[\s(][cग3][.)]/i;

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
    const candidates = candidatesByNumber.get(number) ?? [];
    candidatesByNumber.set(number, [...candidates, { question: segment, section }]);
  }
  return candidatesByNumber;
}

function hasOptions({ question: { lines, number } }: Candidate): boolean {
  return THIRD_OPTION_LABEL.test(joinTexts(lines).slice(number?.end));
}

/** Where numbers restart, an entry needs its section, or an entry for each question of its number. */
function chooseCandidate(
  candidates: Candidate[],
  entry: SectionKeyEntry,
  entries: KeyEntry[],
): Candidate | undefined {
  const inSection = candidates.find(({ section }) => entry.section && section === entry.section);
  if (inSection || candidates.length <= 1) return inSection ?? candidates[0];
  const entryCount = entries
    .slice(entries.indexOf(entry))
    .filter(({ number }) => number === entry.number).length;
  if (entryCount >= candidates.length) return candidates[0];
  // A key of letters may cover only the questions that have options.
  const withOptions = candidates.filter(hasOptions);
  const isLetter = countLetterEntries(entry.source.text) > 0;
  return isLetter && withOptions.length === entryCount ? withOptions[0] : undefined;
}

function createAnswer(line: Line, isSolution: boolean): Answer {
  const label = parseAnswerLabel(line.text);
  return { lines: [sliceLine(line, label?.end ?? 0)], isSolution: label?.isSolution ?? isSolution };
}

/** An entry that fits no question is kept, with its number, in the key of the one before it. */
export function assignKeyEntries(entries: SectionKeyEntry[], segments: Segment[]): void {
  const candidatesByNumber = groupCandidates(segments);
  let question = segments.findLast(isQuestionSegment);
  for (const entry of entries) {
    const candidates = candidatesByNumber.get(entry.number) ?? [];
    const candidate = chooseCandidate(candidates, entry, entries);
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
