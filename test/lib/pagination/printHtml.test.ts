import type { PrintableDocument } from '@/lib/page/printableDocument';
import { buildPrintHtml } from '@/lib/pagination/buildPrintHtml';
import { buildPagesHtml } from '@/lib/pagination/html/pageHtml';
import { layOutDocument } from '@/lib/pagination/layOutDocument';
import { preparePrintBody, removeTrailingBlankPages } from '@/lib/pagination/printBody';
import {
  createEquation,
  createOrderedList,
  createParagraph,
  createRichText,
  createTable,
  createTableCell,
} from '@/lib/richText/builders';
import { characterMeasurer, createPrintable } from '@/test/support/pagination';

const NO_ASSETS = { equations: {}, images: {} };
const MARKUP = '"></title><script>';

function printDocument(printable: PrintableDocument) {
  const layout = removeTrailingBlankPages(layOutDocument(printable, characterMeasurer));
  const context = { pageSetup: printable.pageSetup, assets: NO_ASSETS };
  return buildPrintHtml(printable, buildPagesHtml(layout, printable.footer, context), '');
}

test('emits one element per measured line', () => {
  const html = printDocument(createPrintable([createParagraph('a<c')]));

  expect([...html.matchAll(/class="print-line"[^>]*>([^<]*)/g)].map((match) => match[1])).toEqual([
    'a',
    '&lt;',
    'c',
  ]);
});

test('emits a table row cell by cell', () => {
  const cells = ['ab', 'XY'].map((text) => createTableCell([createParagraph(text)]));
  const html = printDocument(createPrintable([createTable([cells])]));

  expect(html).toMatch(/>a<.*>b<.*>X<.*>Y</);
});

test('numbers every page in the footer', () => {
  const footer = { text: '', pageNumberPattern: 'Page {page} of {pageCount}' };
  const html = printDocument(createPrintable([createParagraph('a'.repeat(12))], { footer }));

  expect(html.match(/Page \d of \d/g)).toEqual(['Page 1 of 2', 'Page 2 of 2']);
});

test('prints one page for an empty document', () => {
  expect(printDocument(createPrintable([])).match(/class="print-page/g)).toHaveLength(1);
});

test('escapes the title, the footer and list labels', () => {
  const list = createOrderedList([[createParagraph()]], { labelPattern: MARKUP });
  const footer = { text: MARKUP, pageNumberPattern: MARKUP };

  expect(printDocument(createPrintable([list], { title: MARKUP, footer }))).not.toContain(
    '<script',
  );
});

test('prints the label of an empty list item', () => {
  const list = createOrderedList([[createParagraph()]], { start: 7 });

  expect(printDocument(createPrintable([list]))).toContain('data-label="7."');
});

test('drops blank pages from the end', () => {
  const printable = createPrintable([
    createParagraph('a'),
    { type: 'pageBreak' },
    createParagraph(' '),
  ]);

  expect(printDocument(printable).match(/class="print-page/g)).toHaveLength(1);
});

test('prints an unsupported equation as its source', () => {
  const body = createRichText([createParagraph([createEquation('\\unknown')])]);

  expect(preparePrintBody(body, NO_ASSETS).content).toEqual([createParagraph('\\unknown')]);
});
