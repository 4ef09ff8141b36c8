import { randomUUID } from 'node:crypto';

import { calculateQuestionMarks } from '@/lib/paper/marks';
import { flattenQuestion, type QuestionType } from '@/lib/paper/question';
import { getFirstLeaf } from '@/lib/paper/questionEdits';
import { listQuestionEntries, type QuestionEntry } from '@/lib/questionImport/entries/entry';
import { QuestionImportError } from '@/lib/questionImport/limits';
import { splitFile } from '@/lib/questionImport/splitFile';
import { getPlainText } from '@/lib/richText/traversal';

import { describeRefusal, readLocalFile } from './describeFile';

export interface QuestionSummary {
  type: QuestionType;
  stem: string;
  options: string[];
  answerIndex: number | null;
  marks: number | null;
  partCount: number;
  alternativeCount: number;
}

/** A group without a lead-in shows the stem of its first part or alternative. */
export function summarizeQuestion({ question, hasMarks }: QuestionEntry): QuestionSummary {
  const { options, correctOptionId } = question.alternatives[0] ?? question;
  const answerIndex = options.findIndex(({ id }) => id === correctOptionId);
  return {
    type: getFirstLeaf(question).type,
    stem:
      flattenQuestion(question)
        .map(({ stem }) => getPlainText(stem).trim())
        .find(Boolean) ?? '',
    options: options.map(({ content }) => getPlainText(content)),
    answerIndex: answerIndex < 0 ? null : answerIndex,
    marks: hasMarks ? calculateQuestionMarks(question) : null,
    partCount: question.parts.length,
    alternativeCount: question.alternatives.length,
  };
}

/** The questions that "Add many questions" finds in the file at `filePath`. */
export async function describeSplit(filePath: string): Promise<object> {
  try {
    const split = await splitFile(await readLocalFile(filePath), randomUUID);
    if (split.kind === 'needsColumn') return { kind: 'error', code: 'noQuestionColumn' };
    return { questions: listQuestionEntries(split.entries).map(summarizeQuestion) };
  } catch (error) {
    return error instanceof QuestionImportError
      ? { kind: 'error', code: error.code }
      : describeRefusal(error);
  }
}
