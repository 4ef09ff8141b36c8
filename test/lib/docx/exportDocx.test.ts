import JSZip from 'jszip';

import { describeApproximations } from '@/lib/docx/export/approximations';
import { findChild, findDescendants, parseXml } from '@/lib/office/xml';
import { DEFAULT_PAGE_SETUP } from '@/lib/page/pageSetup';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import { buildPaperDocument } from '@/lib/paper/print/buildPaperDocument';
import {
  createEquation,
  createHeading,
  createInlineRichText,
  createOrderedList,
  createParagraph,
  createText,
} from '@/lib/richText/builders';
import type { ImageAttrs, InlineNode, TopLevelNode } from '@/lib/richText/types';
import {
  createAssets,
  createPrintable,
  exportPrintable,
  TWO_COLUMN_DOCUMENT,
} from '@/test/support/docxExport';
import { createPaper, createQuestion, createSection } from '@/test/support/factories';
import { renderAssets } from '@/test/support/renderAssets';

async function exportParts(printable: PrintableDocument) {
  const zip = await JSZip.loadAsync(await exportPrintable(printable));
  const xmlTexts = await Promise.all(zip.file(/\.xml$/).map((file) => file.async('string')));
  const readPart = async (name: string) =>
    parseXml(await zip.file(`word/${name}.xml`).async('string'));
  const root = await readPart('document');
  return { root, readPart, allXml: xmlTexts.join('') };
}

function exportNodes(...nodes: TopLevelNode[]) {
  return exportParts(createPrintable(nodes));
}

function getAttributes(root, name: string) {
  return findDescendants(root, name).map(({ attributes }) => attributes);
}

function getText(root, name = 'w:t') {
  return findDescendants(root, name)
    .map(({ text }) => text)
    .join('');
}

function createPicture(attrs: Partial<ImageAttrs> = {}): InlineNode {
  return {
    type: 'picture',
    attrs: { filePath: 'a.png', widthPt: 100, heightPt: 50, wrap: 'inline', ...attrs },
  };
}

describe('layout', () => {
  test('writes two ruled columns with a column break', async () => {
    const { root } = await exportParts(TWO_COLUMN_DOCUMENT);

    expect(getAttributes(root, 'w:cols')).toMatchObject([{ 'w:num': '2', 'w:sep': 'true' }]);
    expect(getAttributes(root, 'w:br')).toEqual([{ 'w:type': 'column' }]);
  });

  test('writes a section break as continuous', async () => {
    const { root } = await exportNodes(
      createParagraph('Title'),
      { type: 'sectionBreak', attrs: { columns: 3 } },
      createParagraph('Body'),
    );

    const section = findDescendants(root, 'w:sectPr')[1];
    expect(getAttributes(section, 'w:type')).toEqual([{ 'w:val': 'continuous' }]);
    expect(getAttributes(section, 'w:cols')).toMatchObject([{ 'w:num': '3' }]);
  });

  test('writes the page size and margins in twips', async () => {
    const marginsPt = { top: 10, right: 20, bottom: 30, left: 40 };
    const { root } = await exportParts(
      createPrintable([], { pageSetup: { ...DEFAULT_PAGE_SETUP, pageSize: 'Letter', marginsPt } }),
    );

    expect(getAttributes(root, 'w:pgSz')).toMatchObject([{ 'w:w': '12240', 'w:h': '15840' }]);
    expect(getAttributes(root, 'w:pgMar')).toMatchObject([
      { 'w:top': '200', 'w:right': '400', 'w:bottom': '600', 'w:left': '800' },
    ]);
  });

  test.each([
    ['keeps a question that fits a page together', 5, 5],
    ['lets a question taller than a page break anywhere', 60, 0],
  ])('%s', async (_, lineCount, expectedCount) => {
    const lines = Array(lineCount).fill(createParagraph('Line', { keepWithNext: true }));

    const { root } = await exportNodes(createOrderedList([lines]));

    expect(findDescendants(root, 'w:keepNext')).toHaveLength(expectedCount);
  });

  test('starts a leading heading at the top margin', async () => {
    const { root } = await exportNodes(createHeading(1, 'Title'));

    expect(getAttributes(root, 'w:spacing')).toEqual([{ 'w:before': '0' }]);
  });

  test('writes page numbers as fields', async () => {
    const footer = { text: '', pageNumberPattern: 'Page {page} of {pageCount}' };
    const { readPart } = await exportParts(createPrintable([], { footer }));

    expect(
      findDescendants(await readPart('footer1'), 'w:instrText').map(({ text }) => text),
    ).toEqual(['PAGE', 'NUMPAGES']);
  });
});

describe('text', () => {
  test("uses Word's heading styles", async () => {
    const { root } = await exportNodes(createHeading(2, 'Method'));

    expect(getAttributes(root, 'w:pStyle')).toEqual([{ 'w:val': 'Heading2' }]);
  });

  test('numbers questions with one automatic list across sections', async () => {
    const createQuestions = (start: number) =>
      createOrderedList([[createParagraph('Solve')]], { start });
    const { root } = await exportNodes(
      createQuestions(46),
      createHeading(3, 'B'),
      createQuestions(47),
    );

    const [first, second] = getAttributes(root, 'w:numId');
    expect(second).toEqual(first);
    expect(getText(root)).toBe('SolveBSolve');
  });

  test('gives Hindi a complex-script font and weight', async () => {
    const { root, readPart } = await exportNodes(createParagraph([createText('गणित', 'bold')]));

    expect(getAttributes(await readPart('styles'), 'w:rFonts')[0]['w:cs']).toBe('Nirmala UI');
    expect(findDescendants(root, 'w:bCs')).toHaveLength(1);
  });

  test('marks an Urdu paragraph and its Urdu runs as right-to-left', async () => {
    const { root } = await exportNodes(createParagraph('سوال نمبر ABC'));

    const rtlRuns = findDescendants(root, 'w:r').filter((run) => findChild(run, 'w:rPr', 'w:rtl'));
    expect(findDescendants(root, 'w:bidi')).toHaveLength(1);
    expect(rtlRuns.map((run) => getText(run))).toEqual(['سوال نمبر']);
  });

  test('keeps markup as text and removes characters that XML forbids', async () => {
    const { root } = await exportNodes(createParagraph('a</w:t>&amp;\u0000\u000B\uD800📐'));

    expect(getText(root)).toBe('a</w:t>&amp;📐');
  });

  test("holds no answer in any part of a pupil's copy", async () => {
    const question = createQuestion({ answerKey: createInlineRichText('Zebra') });
    const paper = createPaper({ sections: [createSection({ items: [question] })] });

    const { allXml } = await exportParts(buildPaperDocument(paper));

    expect(allXml).toContain('Define a prime number.');
    expect(allXml).not.toContain('Zebra');
  });
});

describe('pictures', () => {
  test('wraps text square around a floating picture', async () => {
    const { root } = await exportNodes(createParagraph([createPicture({ wrap: 'right' })]));

    expect(findDescendants(root, 'wp:wrapSquare')).toHaveLength(1);
    expect(getText(root, 'wp:align')).toBe('right');
  });

  test.each([
    ['wider than the column', { widthPt: 990, heightPt: 100 }, [495, 50]],
    ['taller than the page', { widthPt: 100, heightPt: 1484 }, [50, 742]],
  ])('scales down a picture %s', async (_, size, expectedSizePt) => {
    const { root } = await exportNodes(createParagraph([createPicture(size)]));

    const [{ cx, cy }] = getAttributes(root, 'wp:extent');
    expect([Number(cx) / 12700, Number(cy) / 12700]).toEqual(expectedSizePt);
  });
});

describe('equations', () => {
  const exportLatex = (latex: string) => exportNodes(createParagraph(['Q', createEquation(latex)]));

  test('keeps the inner brackets of a denominator', async () => {
    const { root } = await exportLatex('\\frac{1}{2(n-k+1)}');

    expect(getText(findDescendants(root, 'm:den')[0], 'm:t')).toBe('2(n−k+1)');
  });

  test('encloses a determinant that holds a fraction in growing bars', async () => {
    const { root } = await exportLatex(
      '\\begin{vmatrix}\\frac12&2&3\\\\4&5&6\\\\7&8&9\\end{vmatrix}',
    );

    const [delimiter] = findDescendants(root, 'm:d');
    expect(
      findChild(delimiter, 'm:dPr').children.map(({ attributes }) => attributes['m:val']),
    ).toEqual(['|', '|']);
    expect(findDescendants(delimiter, 'm:mr')).toHaveLength(3);
  });

  test('writes an equation that Office math lacks as a picture', async () => {
    const { root } = await exportLatex('\\ce{H2O}');

    expect(getAttributes(root, 'wp:docPr')).toMatchObject([{ descr: '\\ce{H2O}' }]);
  });

  test('writes unsupported LaTeX as its raw text', async () => {
    const { root } = await exportLatex('\\unknown{x}');

    expect(getText(root)).toBe('Q\\unknown{x}');
  });
});

describe('approximations', () => {
  test('are none for text, pictures and ordinary equations', () => {
    const printable = createPrintable([
      createParagraph(['Text', createPicture(), createEquation('x^2')]),
    ]);

    expect(describeApproximations(printable, createAssets(printable.body))).toEqual([]);
  });

  test('are named and counted', () => {
    const figure: InlineNode = {
      type: 'figure',
      attrs: { figureId: 'a', widthPt: 9, heightPt: 9, wrap: 'inline' },
    };
    const printable = createPrintable([
      createParagraph([figure, figure, createEquation('\\ce{H2O}'), createEquation('\\unknown')]),
      createOrderedList([[]], { numberStyle: 'devanagariAlpha' }),
    ]);

    expect(describeApproximations(printable, createAssets(printable.body))).toEqual([
      '2 diagrams become pictures.',
      '1 equation becomes a picture.',
      '1 equation appears as its LaTeX text.',
      '1 list lettered क, ख, ग will not reletter itself in Word.',
    ]);
  });

  test('include a missing picture', () => {
    const printable = createPrintable([createParagraph([createPicture()])]);

    expect(describeApproximations(printable, renderAssets(printable.body))).toEqual([
      '1 picture is missing.',
    ]);
  });
});
