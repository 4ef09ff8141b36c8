import { createBlank, createEquation, createInlineRichText } from '@/lib/richText/builders';
import { createQuestion } from '@/test/support/factories';
import { createSquarePicture, getQuestionLines } from '@/test/support/printedPaper';

function getStemLines(content) {
  return getQuestionLines(createQuestion({ stem: createInlineRichText(content) }));
}

describe('a picture in a stem', () => {
  test('prints below the text and its marks', () => {
    expect(getStemLines(['Name it.', createSquarePicture(120), ' '])).toEqual([
      'Name it.\t[1]',
      '',
    ]);
  });

  test('prints below the question number when it comes first', () => {
    expect(getStemLines([createSquarePicture(120), 'Name it.'])).toEqual(['', '', 'Name it.\t[1]']);
  });

  test('prints below the number and marks when it is the whole question', () => {
    expect(getStemLines([createSquarePicture(120)])).toEqual(['\t[1]', '']);
  });

  test('stays in its line when it is small', () => {
    expect(getStemLines(['Colour the ', createSquarePicture(24), ' red.'])).toHaveLength(1);
  });

  test('stays in its line before a blank', () => {
    const picture = createSquarePicture(120);

    expect(getStemLines([picture, ' + ', picture, ' = ', createBlank()])).toHaveLength(1);
  });
});

test('marks print beside the text before a display equation', () => {
  expect(getStemLines(['Evaluate', createEquation('x^2', true)])).toEqual([
    'Evaluate\t[1]',
    '$x^2$',
  ]);
});
