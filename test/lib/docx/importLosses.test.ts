import {
  importBodyXml,
  PNG_MEDIA,
  writeParagraph,
  writePicture,
  writeRun,
} from '@/test/support/docxFiles';

function writeDrawing(graphicXml: string, uri = '') {
  return `<w:drawing><wp:anchor><a:graphic><a:graphicData uri="${uri}">${graphicXml}</a:graphicData></a:graphic></wp:anchor></w:drawing>`;
}

test('reports nothing for supported content', async () => {
  const { losses } = await importBodyXml(
    writeParagraph(writeRun('Plain', '<w:b/><w:color w:val="000000"/><w:lang w:val="en-IN"/>')),
  );

  expect(losses).toEqual([]);
});

test.each([
  [
    'a MathType object',
    '<w:r><w:object><o:OLEObject ProgID="Equation.DSMT4"/></w:object></w:r>',
    'equationObject',
    'Equation',
  ],
  ['an EQ field', '<w:fldSimple w:instr="EQ \\f(1,2)"/>', 'equationObject', 'Equation'],
  [
    'a worksheet',
    '<w:r><w:object><o:OLEObject ProgID="Excel.Sheet.8"/></w:object></w:r>',
    'embeddedObject',
    'Embedded object',
  ],
  ['a WMF picture', writePicture('old.wmf'), 'picture', 'Picture'],
  ['a missing picture', writePicture('missing.png'), 'picture', 'Picture'],
  ['a shape', `<w:r>${writeDrawing('<wps:wsp/>')}</w:r>`, 'shape', 'Shape'],
  ['a chart', `<w:r>${writeDrawing('', 'drawingml/2006/chart')}</w:r>`, 'chart', 'Chart'],
])('leaves a placeholder where %s stood', async (_, xml, kind, expectedName) => {
  const media = { 'old.wmf': new Uint8Array(4) };

  const { text, losses } = await importBodyXml(
    writeParagraph(writeRun('See ') + xml + writeRun(' here')),
    { media },
  );

  expect(text).toBe(`See [${expectedName} not imported] here`);
  expect(losses).toEqual([{ kind, count: 1 }]);
});

test('keeps a text box once, although Word stores it twice', async () => {
  const content = `<w:txbxContent>${writeParagraph('Boxed')}</w:txbxContent>`;
  const run = `<w:r><mc:AlternateContent><mc:Choice>${writeDrawing(`<wps:wsp>${content}</wps:wsp>`)}</mc:Choice>
    <mc:Fallback><w:pict><v:shape>${content}</v:shape></w:pict></mc:Fallback></mc:AlternateContent></w:r>`;

  const { text, losses } = await importBodyXml(writeParagraph(writeRun('Anchor') + run));

  expect(text).toBe('Anchor\nBoxed');
  expect(losses).toEqual([{ kind: 'textBox', count: 1 }]);
});

test("puts a header's text first and its page number in the footer", async () => {
  const header = writeParagraph(
    `<w:r><w:t>Riverside School</w:t><w:tab/><w:t>Page </w:t></w:r><w:fldSimple w:instr=" PAGE ">${writeRun('7')}</w:fldSimple>`,
  );

  const { text, content } = await importBodyXml(
    `${writeParagraph('Body')}<w:sectPr><w:headerReference r:id="header"/></w:sectPr>`,
    { parts: { header } },
  );

  expect(text).toBe('Riverside School\nBody');
  expect(content.footer.pageNumberPattern).toBe('Page {page}');
});

test('puts a footnote last, with its number', async () => {
  const footnotes = `<w:footnote w:id="5">${writeParagraph(' Source')}</w:footnote>`;

  const { text, losses } = await importBodyXml(
    writeParagraph('<w:r><w:t>Claim</w:t><w:footnoteReference w:id="5"/></w:r>'),
    { parts: { footnotes } },
  );

  expect(text).toBe('Claim[1]\n[1] Source');
  expect(losses).toEqual([{ kind: 'note', count: 1 }]);
});

test('turns a nested table into text', async () => {
  const inner = `<w:tbl><w:tr><w:tc>${writeParagraph('A')}</w:tc><w:tc>${writeParagraph('B')}</w:tc></w:tr></w:tbl>`;

  const imported = await importBodyXml(`<w:tbl><w:tr><w:tc>${inner}</w:tc></w:tr></w:tbl>`);

  expect(imported).toMatchObject({
    text: 'A\tB',
    tableCount: 1,
    losses: [{ kind: 'nestedTable', count: 1 }],
  });
});

test('accepts tracked changes', async () => {
  const { text, losses } = await importBodyXml(
    writeParagraph(
      `<w:del><w:r><w:delText>5</w:delText></w:r></w:del><w:ins>${writeRun('6')}</w:ins>`,
    ),
  );

  expect(text).toBe('6');
  expect(losses).toEqual([{ kind: 'trackedChange', count: 2 }]);
});

test.each([
  ['textAppearance', '<w:color w:val="FF0000"/>'],
  ['strikethrough', '<w:strike/>'],
  ['legacyFont', '<w:rFonts w:ascii="Kruti Dev 010"/>'],
])('counts %s once per paragraph', async (kind, propertiesXml) => {
  const paragraph = writeParagraph(writeRun('a', propertiesXml).repeat(3));

  expect((await importBodyXml(paragraph.repeat(2))).losses).toEqual([{ kind, count: 2 }]);
});

test.each([
  ['a landscape page', 'pageLayout', '<w:pgSz w:w="16838" w:h="11906"/>'],
  ['four columns', 'columnLayout', '<w:cols w:num="4"/>'],
  [
    'unequal columns',
    'columnLayout',
    '<w:cols w:num="2"><w:col w:w="2000"/><w:col w:w="6000"/></w:cols>',
  ],
])('reports %s', async (_, kind, xml) => {
  expect((await importBodyXml(`<w:sectPr>${xml}</w:sectPr>`)).losses).toEqual([{ kind, count: 1 }]);
});

test('reports a picture that lay over the text', async () => {
  const picture = writePicture('photo.png', { anchorXml: '<wp:wrapNone/>' });

  const { losses } = await importBodyXml(writeParagraph(picture), { media: PNG_MEDIA });

  expect(losses).toEqual([{ kind: 'picturePosition', count: 1 }]);
});

test('reports a table whose style formats its header row', async () => {
  const styles = '<w:style w:styleId="T"><w:tblStylePr w:type="firstRow"/></w:style>';
  const table = '<w:tbl><w:tblPr><w:tblStyle w:val="T"/></w:tblPr><w:tr><w:tc/></w:tr></w:tbl>';

  const { losses } = await importBodyXml(table, { parts: { styles } });

  expect(losses).toEqual([{ kind: 'tableStyle', count: 1 }]);
});
