import { expect, type Page } from '@playwright/test';

import { getField } from '@/dev/browser/questionForm';
import { escapeMarkup } from '@/lib/common/escapeMarkup';
import {
  createBlank,
  createEquation,
  createOrderedList,
  createParagraph,
  createRichText,
  createTable,
  createTableCell,
  createText,
} from '@/lib/richText/builders';
import { richTextSchema } from '@/lib/richText/validation';

import { test } from './support/shippedEditor';

function pasteData(page: Page, mimeType: string, content: string) {
  return getField(page, 'Question').evaluate(
    (element, [type, data]) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData(type, data);
      element.dispatchEvent(
        new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
      );
    },
    [mimeType, content],
  );
}

function createTextCell(...lines: string[]) {
  return createTableCell(lines.map((line) => createParagraph(line)));
}

test('keeps the marks, alignment, lists and tables of pasted HTML', async ({
  page,
  openEditor,
}) => {
  const { readBlocks } = await openEditor();

  await pasteData(
    page,
    'text/html',
    `<b style="font-weight:normal"><p>H<sub>2</sub>O is <span style="font-weight:700;color:red">not</span> <span style="text-decoration:underline">dry</span></p>
     <h1 style="text-align:center">Data</h1><ol type="a" start="2"><li><i>one</i></li></ol>
     <table><tr><th>x</th><td><table><tr><td>1</td><td>2</td></tr></table></td></tr></table><p>End</p></b>`,
  );

  await expect.poll(readBlocks).toEqual([
    createParagraph([
      'H',
      createText('2', 'subscript'),
      'O is ',
      createText('not', 'bold'),
      ' ',
      createText('dry', 'underline'),
    ]),
    createParagraph('Data', { align: 'center' }),
    createOrderedList([[createParagraph([createText('one', 'italic')])]], {
      start: 2,
      numberStyle: 'lowerAlpha',
    }),
    createTable([[createTextCell('x'), createTextCell('1', '2')]]),
    createParagraph('End'),
  ]);
});

test('requests nothing that pasted HTML refers to', async ({ page, openEditor }) => {
  const { readText } = await openEditor();
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  const url = `${process.env.APP_URL}/pasted`;

  await pasteData(
    page,
    'text/html',
    `<link rel="stylesheet" href="${url}.css"><style>@import "${url}-import.css";</style><script src="${url}.js"></script>
     <p style="background:url(${url}.gif)">Text<img src="${url}.png"><iframe src="${url}.html"></iframe></p>`,
  );

  await expect.poll(readText).toBe('Text');
  expect(requestedUrls.filter((requestedUrl) => requestedUrl.startsWith(url))).toEqual([]);
});

test('pastes plain text as typed, one paragraph per line', async ({ page, openEditor }) => {
  const { readBlocks } = await openEditor();

  await pasteData(page, 'text/plain', '<b>a</b> & b\r\nsecond');

  await expect
    .poll(readBlocks)
    .toEqual([createParagraph('<b>a</b> & b'), createParagraph('second')]);
});

test('restores equations, images and blanks that are cut and pasted', async ({
  page,
  openEditor,
}) => {
  const size = { widthPt: 80, heightPt: 40, wrap: 'inline' } as const;
  const blocks = [
    createParagraph([
      createEquation('\\text{"a" < b}', true),
      createBlank(),
      { type: 'figure', attrs: { figureId: 'figure-1', ...size } },
      { type: 'picture', attrs: { filePath: 'pictures/photo-1.jpg', ...size } },
    ]),
  ];
  const { readBlocks, readText } = await openEditor(createRichText(blocks));
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.press('ControlOrMeta+x');
  await expect.poll(readText).toBe('');

  await page.keyboard.press('ControlOrMeta+v');

  await expect.poll(readBlocks).toEqual(blocks);
});

test('takes the LaTeX of an equation that is copied from a web page', async ({
  page,
  openEditor,
}) => {
  const { readText } = await openEditor();

  await pasteData(
    page,
    'text/html',
    'Find <span class="katex"><math><semantics><mi>x</mi><annotation encoding="application/x-tex">x^2</annotation></semantics></math><span>x2</span></span>',
  );

  await expect.poll(readText).toBe('Find $x^2$');
});

test("stays readable after a paste that carries another editor's attributes", async ({
  page,
  openEditor,
}) => {
  const { readBlocks, readText } = await openEditor();
  const context = [
    'table',
    { hasBorders: 'yes' },
    'tableRow',
    null,
    'tableCell',
    { colwidth: [90] },
  ];

  await pasteData(
    page,
    'text/html',
    `<p data-pm-slice="1 1 ${escapeMarkup(JSON.stringify(context))}">a<span data-node="picture" data-attrs='{"filePath":"../x"}'></span></p><p>b</p>`,
  );

  await expect.poll(readText).toBe('a\nb');
  expect(richTextSchema.safeParse(createRichText(await readBlocks())).error).toBeUndefined();
});
