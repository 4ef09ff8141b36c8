import { createBoardExam } from '@/dev/seeds/papers/boardExam';
import { describeExportWarnings } from '@/lib/paper/exportWarnings';
import { buildPaperDocument } from '@/lib/paper/print/buildPaperDocument';
import { getPlainText } from '@/lib/richText/traversal';

test.each([0, 1, 2, 3])(
  'set index %d of the board exam prints the CBSE marks pattern',
  (variantIndex) => {
    const text = getPlainText(buildPaperDocument(createBoardExam(), { variantIndex }).body);

    expect(text.match(/Maximum marks: \d+|\d+ × \d+ = \d+/g)).toEqual([
      'Maximum marks: 80',
      '20 × 1 = 20',
      '5 × 2 = 10',
      '6 × 3 = 18',
      '4 × 5 = 20',
      '3 × 4 = 12',
    ]);
  },
);

test('the board exam exports without warnings', () => {
  expect(describeExportWarnings(createBoardExam())).toEqual([]);
});
