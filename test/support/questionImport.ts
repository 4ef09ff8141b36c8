import { summarizeQuestion } from '@/dev/cli/describeSplit';
import { flattenQuestion, type Question } from '@/lib/paper/question';
import { listQuestionEntries, type SplitEntry } from '@/lib/questionImport/entries/entry';
import { splitText } from '@/lib/questionImport/splitQuestions';
import { getPlainText } from '@/lib/richText/traversal';

import { generateTestId } from './factories';

export function splitLines(...lines: string[]) {
  return splitText(lines.join('\n'), generateTestId);
}

/** Each question as the CLI shows it, with its key as text and its entry's fields. */
export function summarizeQuestions(entries: SplitEntry[]) {
  return listQuestionEntries(entries).map((entry) => ({
    ...entry,
    ...summarizeQuestion(entry),
    key: entry.question.answerKey && getPlainText(entry.question.answerKey),
  }));
}

export function readQuestions(...lines: string[]) {
  return summarizeQuestions(splitLines(...lines));
}

export function listStems(entries: SplitEntry[]) {
  return summarizeQuestions(entries).map(({ stem }) => stem);
}

/** The rich text of `question` that pupils see. */
export function listPrintedTexts(question: Question) {
  return flattenQuestion(question).flatMap(({ stem, options, matchLeftItems, matchRightItems }) => [
    stem,
    ...[...options, ...matchLeftItems, ...matchRightItems].map(({ content }) => content),
  ]);
}
