import { measureOptionWidths } from '@/lib/paper/print/optionBlocks';
import { convertPlainText } from '@/lib/richText/builders';
import { createOptions, createQuestion } from '@/test/support/factories';
import {
  createPaperWith,
  createSquarePicture,
  findPrintedNodes,
  getPrintedText,
  getQuestionLines,
} from '@/test/support/printedPaper';

describe('text options', () => {
  async function countOptionRows(options, widthPt) {
    const paper = createPaperWith([createQuestion({ type: 'mcq', options })]);
    const optionWidthsPt = await measureOptionWidths(paper, async (lines) =>
      lines.map(() => widthPt),
    );
    return getPrintedText(paper, { optionWidthsPt }).match(/^\([A-D]\)/gm).length;
  }

  test.each([
    [40, 1],
    [150, 2],
    [300, 4],
  ])('sets four options of %d pt in %d rows', async (widthPt, expectedRowCount) => {
    expect(await countOptionRows(createOptions('w', 'x', 'y', 'z'), widthPt)).toBe(
      expectedRowCount,
    );
  });

  test('gives each option a row when one has two paragraphs', async () => {
    expect(
      await countOptionRows(
        [...createOptions('w'), { id: 'two-lines', content: convertPlainText('x\ny') }],
        10,
      ),
    ).toBe(2);
  });

  test('omits empty options', () => {
    expect(
      getQuestionLines(createQuestion({ type: 'mcq', options: createOptions('x', '', 'y') }), {
        optionLabelStyle: 'devanagariAlpha',
      }).slice(1),
    ).toEqual(['(क)\tx', '(ख)\ty']);
  });
});

describe('picture options', () => {
  function createPictureQuestion(...sizesPt) {
    const options = createOptions(...sizesPt.map((sizePt) => [createSquarePicture(sizePt)]));
    return createQuestion({ type: 'mcq', options });
  }

  test('shrink to fit two to a row', () => {
    expect(getQuestionLines(createPictureQuestion(260, 260)).slice(1)).toEqual(['(A)\t\t(B)\t']);
  });

  test('keep their relative sizes', () => {
    const [large, small] = findPrintedNodes(createPictureQuestion(260, 130), 'picture');

    expect(large.attrs.heightPt / small.attrs.heightPt).toBeCloseTo(2);
  });

  test('take a row each when half a row would make them too small', () => {
    expect(getQuestionLines(createPictureQuestion(400, 400)).slice(1)).toEqual(['(A)\t', '(B)\t']);
  });
});

test('figure options keep the width that the teacher gave them', () => {
  const attrs = { figureId: 'segment', widthPt: 260, heightPt: 40, wrap: 'inline' };
  const options = createOptions([{ type: 'figure', attrs }], [{ type: 'figure', attrs }]);

  const figures = findPrintedNodes(createQuestion({ type: 'mcq', options }), 'figure');

  expect(figures.map((figure) => figure.attrs.widthPt)).toEqual([260, 260]);
});
