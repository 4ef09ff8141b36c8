import { copyPaper, copyQuestion, duplicateItem } from '@/lib/paper/copies';
import { getPaperQuestions } from '@/lib/paper/paper';
import {
  createOptions,
  createPaper,
  createQuestion,
  createSection,
  generateTestId,
} from '@/test/support/factories';
import { formatOutline, parseOutline } from '@/test/support/outline';

test('points the key of a copied MCQ at the copied option', () => {
  const options = createOptions('2', '3');

  const copy = copyQuestion(
    createQuestion({ options, correctOptionId: options[1].id }),
    generateTestId,
  );

  expect(copy.correctOptionId).toBe(copy.options[1].id);
});

test('points the key of a copied match question at the copied items', () => {
  const matchLeftItems = createOptions('Cube');
  const matchRightItems = createOptions('4 faces', '6 faces');
  const matchKey = { [matchLeftItems[0].id]: matchRightItems[1].id };

  const copy = copyQuestion(
    createQuestion({ matchLeftItems, matchRightItems, matchKey }),
    generateTestId,
  );

  expect(copy.matchKey).toEqual({ [copy.matchLeftItems[0].id]: copy.matchRightItems[1].id });
});

test('a copied paper shares no id with the original', () => {
  const part = createQuestion({ alternatives: [createQuestion({ options: createOptions('2') })] });
  const paper = createPaper({
    sections: [createSection({ items: [createQuestion({ parts: [part] })] })],
  });

  const ids = JSON.stringify([paper, copyPaper(paper, generateTestId, 0)]).match(/"id":"[^"]+"/g);

  expect(new Set(ids).size).toBe(12);
});

test('inserts a duplicate after the original', () => {
  const paper = duplicateItem(parseOutline('A: one two'), 'one', generateTestId);

  expect(formatOutline(paper)).toBe('A: one one two');
});

test('unlinks a duplicated question from the bank', () => {
  const question = createQuestion({ bankQuestionId: 'entry' });
  const paper = createPaper({ sections: [createSection({ items: [question] })] });

  const questions = getPaperQuestions(duplicateItem(paper, question.id, generateTestId));

  expect(questions.map(({ bankQuestionId }) => bankQuestionId)).toEqual(['entry', null]);
});
