import { copyBankQuestion, createBankEntry, parseTags } from '@/lib/bank/bankEntry';
import { hasSameContent } from '@/lib/bank/questionContent';
import { copyQuestion } from '@/lib/paper/copies';
import { createOptions, createQuestion, generateTestId } from '@/test/support/factories';

const options = createOptions('2', '4');
const mcq = createQuestion({ type: 'mcq', options, correctOptionId: options[0].id });

test('drops blank and repeated tags', () => {
  expect(parseTags(' Board 2026, , easy,EASY ,')).toEqual(['Board 2026', 'easy']);
});

test('leaves a page break out of the entry', () => {
  const entry = createBankEntry(createQuestion({ hasPageBreakBefore: true }), 0);

  expect(entry.question.hasPageBreakBefore).toBe(false);
});

test('an inserted copy records its entry', () => {
  const entry = createBankEntry(mcq, 0);

  expect(copyBankQuestion(entry, generateTestId).bankQuestionId).toBe(entry.id);
});

test('a copy has the same content despite its new ids', () => {
  expect(hasSameContent(mcq, copyQuestion(mcq, generateTestId))).toBe(true);
});

test('a different key is different content', () => {
  expect(hasSameContent(mcq, { ...mcq, correctOptionId: options[1].id })).toBe(false);
});
