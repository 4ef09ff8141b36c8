/** Ruled lines under a question, or after "Ans:", are space for the pupil. */
import { sumValues } from '@/lib/common/numbers';
import type { Question } from '@/lib/paper/question';
import type { Draft } from '@/lib/questionImport/draft/draft';
import { hasText, type Line } from '@/lib/questionImport/text/line';
import { continuesSentence } from '@/lib/questionImport/text/sentences';
import { ANSWER_LINE_HEIGHT_PT } from '@/lib/richText/attributes';

type AnswerSpace = Question['answerSpace'];

const RULED_LINE = /^_[_\s.]*$/;

function isAnswerSpace({ text, block }: Line): boolean {
  return block?.type === 'answerSpace' || RULED_LINE.test(text);
}

function removeAnswerSpace(lines: Line[]): Line[] {
  return lines.filter((line) => hasText(line) && !isAnswerSpace(line));
}

function measureAnswerSpace(lines: Line[]): AnswerSpace {
  const spaces = lines.map(({ block }): AnswerSpace =>
    block?.type === 'answerSpace'
      ? block.attrs
      : { style: 'lines', heightPt: ANSWER_LINE_HEIGHT_PT },
  );
  return {
    style: spaces[0]?.style ?? 'lines',
    heightPt: sumValues(spaces.map(({ heightPt }) => heightPt)),
  };
}

export function separateAnswerSpace(draft: Draft): { draft: Draft; answerSpace?: AnswerSpace } {
  const spaceLines = [...draft.stem, ...draft.answers.flatMap(({ lines }) => lines)].filter(
    isAnswerSpace,
  );
  const answers = draft.answers
    .map((answer) => ({ ...answer, lines: removeAnswerSpace(answer.lines) }))
    .filter(({ lines }) => lines.length > 0);
  const [previous, lastLine] = draft.stem.slice(-2);
  const isWrappedBlank =
    spaceLines.length === 1 && previous && lastLine && continuesSentence(previous, lastLine);
  if (spaceLines.length === 0 || isWrappedBlank) return { draft: { ...draft, answers } };
  return {
    draft: { ...draft, answers, stem: removeAnswerSpace(draft.stem) },
    answerSpace: measureAnswerSpace(spaceLines),
  };
}
