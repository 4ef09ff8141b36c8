import { getPlainText } from '@/lib/richText/traversal';
import {
  importBodyXml,
  PNG_MEDIA,
  writeParagraph,
  writePicture,
  writeRun,
} from '@/test/support/docxFiles';

const HIDDEN = '<w:vanish/>';
const WHITE = '<w:color w:val="FFFFFF"/>';
const SHADING = '<w:shd w:val="clear" w:fill="1F3864"/>';

function writeMathRun(text: string, propertiesXml = '') {
  return `<m:r><w:rPr>${propertiesXml}</w:rPr><m:t>${text}</m:t></m:r>`;
}

test('moves hidden text from the page to the report', async () => {
  const { body, losses } = await importBodyXml(
    writeParagraph(writeRun('2 + 2 =') + writeRun(' Answer: ', HIDDEN) + writeRun('4', HIDDEN)),
  );

  expect(getPlainText(body)).toBe('2 + 2 =');
  expect(losses).toEqual([{ kind: 'hiddenText', count: 1, texts: ['Answer: 4'] }]);
});

test('leaves no empty line for a paragraph in a hidden style', async () => {
  const styles = `<w:style w:styleId="Key"><w:rPr>${HIDDEN}</w:rPr></w:style>`;

  const { body } = await importBodyXml(
    writeParagraph('One') + writeParagraph('B', '<w:pStyle w:val="Key"/>') + writeParagraph('Two'),
    { parts: { styles } },
  );

  expect(getPlainText(body)).toBe('One\nTwo');
});

test('leaves out the hidden part of an equation', async () => {
  const fraction = `<m:f><m:num>${writeMathRun('1', HIDDEN)}</m:num><m:den>${writeMathRun('2', HIDDEN)}</m:den></m:f>`;

  const { equations } = await importBodyXml(
    writeParagraph(`<m:oMath>${writeMathRun('x=')}${fraction}</m:oMath>`),
  );

  expect(equations).toEqual(['x=']);
});

test('leaves out a hidden picture', async () => {
  const picture = writePicture('photo.png').replace('<w:r>', `<w:r><w:rPr>${HIDDEN}</w:rPr>`);

  expect(await importBodyXml(writeParagraph(picture), { media: PNG_MEDIA })).toMatchObject({
    pictures: [],
    losses: [{ kind: 'hiddenText', count: 1 }],
  });
});

test('leaves a gap for white text on the white page', async () => {
  const { body } = await importBodyXml(
    writeParagraph(writeRun('Delhi', WHITE) + writeRun(' is the capital')),
  );

  expect(getPlainText(body)).toMatch(/^\s{6}is the capital$/);
});

test.each([
  ['run', writeParagraph(writeRun('Section A', WHITE + SHADING))],
  ['paragraph', writeParagraph(writeRun('Section A', WHITE), SHADING)],
  ['pattern', writeParagraph(writeRun('Section A', WHITE), '<w:shd w:val="pct80" w:fill="auto"/>')],
  [
    'cell',
    `<w:tbl><w:tr><w:tc><w:tcPr>${SHADING}</w:tcPr>${writeParagraph(writeRun('Section A', WHITE))}</w:tc></w:tr></w:tbl>`,
  ],
])('keeps white text in a shaded %s', async (_, xml) => {
  expect((await importBodyXml(xml)).text).toBe('Section A');
});
