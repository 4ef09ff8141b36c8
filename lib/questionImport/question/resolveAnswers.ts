/** Separates the option or truth value that answers name from the text that stays in the key. */
import type { Answer } from '@/lib/questionImport/labels/answerLabel';
import { isOptionLetter } from '@/lib/questionImport/labels/itemLabel';
import type { Line } from '@/lib/questionImport/text/line';
import { writeRichText } from '@/lib/questionImport/text/writeLines';
import { isRichTextEmpty } from '@/lib/richText/traversal';
import type { RichText } from '@/lib/richText/types';

export interface ResolvedAnswer<Value> {
  value: Value;
  /** What the answer says besides. */
  remainder: Line[];
}

/** Writes each of `answers` from a new paragraph. Returns `null` when they have no text. */
export function writeAnswerKey(answers: Pick<Answer, 'lines'>[]): RichText | null {
  const answerKey = writeRichText(
    answers.flatMap(({ lines }) =>
      lines.map((line, index) => (index === 0 ? { ...line, followsGap: true } : line)),
    ),
  );
  return isRichTextEmpty(answerKey) ? null : answerKey;
}

/** Answers that name different values name none, and the key keeps all of their text. */
export function resolveAnswers<Value>(
  answers: Answer[],
  resolveLines: (lines: Line[]) => ResolvedAnswer<Value> | null,
): { value: Value | null; answerKey: RichText | null } {
  const results = answers.map(({ lines, isSolution }) => {
    // Working names nothing, except for a sole "Solution: (b)".
    const isSoleLetter = answers.length === 1 && isOptionLetter(lines[0]?.text ?? '');
    return isSolution && !isSoleLetter ? null : resolveLines(lines);
  });
  const [value = null, ...otherValues] = new Set(
    results.flatMap((result) => (result ? [result.value] : [])),
  );
  if (otherValues.length > 0) return { value: null, answerKey: writeAnswerKey(answers) };
  const remainders = answers.map(({ lines }, index) => ({
    lines: results[index]?.remainder ?? lines,
  }));
  return { value, answerKey: writeAnswerKey(remainders) };
}
