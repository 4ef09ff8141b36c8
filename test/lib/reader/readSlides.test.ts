import {
  buildParagraph,
  buildTable,
  buildTextShape,
  createPresentation,
  createWorkbook,
  EQUATION_SHAPE,
  PICTURE_SHAPE,
} from '@/dev/files/sampleOfficeFiles';
import { createRange } from '@/lib/common/createRange';
import { readSlides } from '@/lib/reader/readSlides';

async function readBlocks(shapeTree: string) {
  const [slide] = await readSlides(await createPresentation([shapeTree], Uint8Array.of(1, 2, 3)));
  return slide.blocks;
}

test('lists slides in presentation order, whatever their file names', async () => {
  const titles = createRange(12).map((index) => `Topic ${index}`);
  const bytes = await createPresentation(
    titles.map((title) => buildTextShape('title', buildParagraph(title))),
  );

  expect(await readSlides(bytes)).toEqual(
    titles.map((text) => ({ blocks: [{ kind: 'title', text }] })),
  );
});

test('reads table cells as typed', async () => {
  expect(await readBlocks(buildTable([['007', 'a &amp; b']]))).toMatchObject([
    { rows: [[{ text: '007' }, { text: 'a & b' }]] },
  ]);
});

test('reads a picture inside a group', async () => {
  const [picture] = await readBlocks(`<p:grpSp>${PICTURE_SHAPE}</p:grpSp>`);

  expect(await picture.readDataUri()).toBe('data:image/png;base64,AQID');
});

test('restarts a nested list under each numbered item', async () => {
  const item = buildParagraph(
    'Question',
    '<a:pPr><a:buAutoNum type="arabicPeriod" startAt="4"/></a:pPr>',
  );
  const part = buildParagraph('Part', '<a:pPr lvl="1"><a:buAutoNum type="alphaLcParenR"/></a:pPr>');

  const blocks = await readBlocks(buildTextShape('obj', item, part, part, item, part));

  expect(blocks.map((block) => block.marker)).toEqual(['4.', 'a)', 'b)', '5.', 'a)']);
});

test('keeps a superscript raised', async () => {
  const paragraph =
    '<a:p><a:r><a:t>10</a:t></a:r><a:r><a:rPr baseline="30000"/><a:t>-3</a:t></a:r></a:p>';

  expect(await readBlocks(buildTextShape('body', paragraph))).toMatchObject([{ text: '10⁻³' }]);
});

test('reads text with an equation instead of its picture', async () => {
  expect(await readBlocks(EQUATION_SHAPE)).toMatchObject([
    { text: 'Rate = $\\frac{1}{t}$', richText: { type: 'doc' } },
  ]);
});

test('marks where a chart was', async () => {
  expect(await readBlocks('<p:graphicFrame/>')).toEqual([{ kind: 'unsupported' }]);
});

test('refuses a workbook that is named as a presentation', async () => {
  await expect(readSlides(createWorkbook({ Marks: [] }))).rejects.toMatchObject({
    code: 'wrongFormat',
  });
});
