import { importDocx } from '@/lib/docx/import/importDocx';
import { createEquation, createText } from '@/lib/richText/builders';
import { findNodes } from '@/lib/richText/traversal';
import {
  createDocxFile,
  importBodyXml,
  PNG_MEDIA,
  writeParagraph,
  writePicture,
  writeRun,
} from '@/test/support/docxFiles';
import { generateTestId } from '@/test/support/factories';

function writeCell(text: string, propertiesXml = '') {
  return `<w:tc><w:tcPr>${propertiesXml}</w:tcPr>${writeParagraph(text)}</w:tc>`;
}

function writeTable(...rows: string[][]) {
  return `<w:tbl>${rows.map((cells) => `<w:tr>${cells.join('')}</w:tr>`).join('')}</w:tbl>`;
}

describe('text', () => {
  test.each(['007', ' 1.50 ', '1e3', 'true', '3/4', 'गणित 📐'])(
    '"%s" stays as typed',
    async (text) => {
      expect((await importBodyXml(writeParagraph(text))).text).toBe(text);
    },
  );

  test('keeps escaped markup as text', async () => {
    expect((await importBodyXml(writeParagraph('a &lt;b&gt; &amp;amp;'))).text).toBe('a <b> &amp;');
  });

  test('joins adjacent runs of the same format', async () => {
    const { nodes } = await importBodyXml(
      writeParagraph(
        writeRun('Wa', '<w:b/>') +
          writeRun('ter', '<w:b/>') +
          writeRun('2', '<w:i/><w:u w:val="double"/><w:vertAlign w:val="subscript"/>'),
      ),
    );

    expect(nodes[0].content).toEqual([
      createText('Water', 'bold'),
      createText('2', 'italic', 'underline', 'subscript'),
    ]);
  });

  test('inherits formatting through styles, unless a run switches it off', async () => {
    const styles = `<w:style w:styleId="Base"><w:basedOn w:val="Derived"/><w:rPr><w:b/></w:rPr></w:style>
      <w:style w:styleId="Derived"><w:basedOn w:val="Base"/></w:style>`;
    const paragraph = writeParagraph(
      writeRun('on') + writeRun('off', '<w:b w:val="0"/>'),
      '<w:pStyle w:val="Derived"/>',
    );

    const { nodes } = await importBodyXml(paragraph, { parts: { styles } });

    expect(nodes[0].content).toEqual([createText('on', 'bold'), createText('off')]);
  });

  test('maps alignment, direction and tab stops', async () => {
    const { nodes } = await importBodyXml(
      writeParagraph(
        'سوال',
        '<w:bidi/><w:jc w:val="both"/><w:tabs><w:tab w:val="right" w:pos="8000"/></w:tabs>',
      ),
    );

    expect(nodes[0].attrs).toMatchObject({
      direction: 'rtl',
      align: 'justify',
      tabStops: [{ positionPt: 400, align: 'right' }],
    });
  });

  test('converts the Symbol font to Unicode', async () => {
    const runs = `${writeRun('p', '<w:rFonts w:ascii="Symbol"/>')}<w:r><w:sym w:font="Symbol" w:char="F071"/></w:r>`;

    expect((await importBodyXml(writeParagraph(runs))).text).toBe('πθ');
  });

  test("shows a field's result and not its instruction", async () => {
    const field = `<w:r><w:fldChar w:fldCharType="begin"/><w:instrText>DATE</w:instrText><w:fldChar w:fldCharType="separate"/>
      <w:t>4 May</w:t><w:fldChar w:fldCharType="end"/></w:r>`;

    expect((await importBodyXml(writeParagraph(field))).text).toBe('4 May');
  });

  test('keeps equations at their positions', async () => {
    const equation = '<m:oMath><m:r><m:t>x</m:t></m:r></m:oMath>';

    const { nodes } = await importBodyXml(
      writeParagraph(
        `${writeRun('If ')}${equation}<w:r><w:t> then</w:t><w:br/></w:r><m:oMathPara>${equation}</m:oMathPara>`,
      ),
    );

    expect(nodes[0].content).toEqual([
      createText('If '),
      createEquation('x'),
      createText(' then'),
      createEquation('x', true),
    ]);
  });

  test('gives an empty body one empty paragraph', async () => {
    expect((await importBodyXml('')).nodes).toMatchObject([{ type: 'paragraph' }]);
  });
});

describe('tables', () => {
  test('maps merged cells to spans', async () => {
    const { body } = await importBodyXml(
      writeTable(
        [writeCell('A', '<w:vMerge w:val="restart"/>'), writeCell('B', '<w:gridSpan w:val="2"/>')],
        [writeCell('', '<w:vMerge/>'), writeCell('C'), writeCell('D')],
      ),
    );

    const spans = findNodes(body, 'tableCell').map(
      ({ attrs }) => `${attrs.rowspan}×${attrs.colspan}`,
    );
    expect(spans).toEqual(['2×1', '1×2', '1×1', '1×1']);
  });

  test('fills short rows with empty cells', async () => {
    const { text } = await importBodyXml(
      writeTable(
        [writeCell('A'), writeCell('B')],
        [writeCell('C')],
        ['<w:trPr><w:gridBefore w:val="1"/></w:trPr>', writeCell('D')],
      ),
    );

    expect(text).toBe('A\tB\nC\t\n\tD');
  });
});

describe('pictures', () => {
  async function importPictures(...runs: string[]) {
    const imported = await importBodyXml(writeParagraph(runs.join('')), { media: PNG_MEDIA });
    return { ...imported, attrs: findNodes(imported.body, 'picture').map(({ attrs }) => attrs) };
  }

  test('keeps the size, the wrap and the bytes', async () => {
    const anchorXml =
      '<wp:positionH><wp:posOffset>4000000</wp:posOffset></wp:positionH><wp:wrapSquare/>';

    const { attrs, pictures } = await importPictures(writePicture('photo.png', { anchorXml }));

    expect(attrs).toEqual([
      { filePath: pictures[0].filePath, widthPt: 100, heightPt: 50, wrap: 'right' },
    ]);
    expect(pictures[0].bytes).toEqual(PNG_MEDIA['photo.png']);
  });

  test('clamps the width to the column', async () => {
    const { attrs } = await importPictures(
      writePicture('photo.png', { widthPt: 990, heightPt: 100 }),
    );

    expect(attrs).toMatchObject([{ widthPt: 495, heightPt: 50 }]);
  });

  test('returns a repeated picture once', async () => {
    const { attrs, pictures } = await importPictures(
      writePicture('photo.png'),
      writePicture('photo.png'),
    );

    expect([attrs.length, pictures.length]).toEqual([2, 1]);
  });

  test('keeps the crop', async () => {
    const { pictures } = await importPictures(
      writePicture('photo.png', { cropXml: '<a:srcRect l="25000" b="50000"/>' }),
    );

    expect(pictures[0].region).toEqual({ left: 0.25, top: 0, right: 1, bottom: 0.5 });
  });

  test('reads a VML picture', async () => {
    const { attrs } = await importPictures(
      '<w:r><w:pict><v:shape style="width:1in;height:36pt"><v:imagedata r:id="photo.png"/></v:shape></w:pict></w:r>',
    );

    expect(attrs).toMatchObject([{ widthPt: 72, heightPt: 36, wrap: 'inline' }]);
  });
});

describe('layout', () => {
  test('splits a paragraph at a column break', async () => {
    const { nodes } = await importBodyXml(
      writeParagraph('<w:r><w:t>Alpha</w:t><w:br w:type="column"/><w:t>Bravo</w:t></w:r>'),
    );

    expect(nodes.map(({ type }) => type)).toEqual(['paragraph', 'columnBreak', 'paragraph']);
  });

  test('starts a new page for a section that is not continuous', async () => {
    const { nodes, columnCounts } = await importBodyXml(
      `${writeParagraph('A', '<w:sectPr><w:cols w:num="3"/></w:sectPr>')}${writeParagraph('B')}<w:sectPr><w:cols w:num="2"/></w:sectPr>`,
    );

    expect(nodes.map(({ type }) => type)).toEqual([
      'paragraph',
      'pageBreak',
      'sectionBreak',
      'paragraph',
    ]);
    expect(columnCounts).toEqual([3, 2]);
  });

  test('adds no blank line for a paragraph that only ends a section', async () => {
    const { nodes } = await importBodyXml(
      `${writeParagraph('A')}<w:p><w:pPr><w:sectPr/></w:pPr></w:p>${writeParagraph('B')}`,
    );

    expect(nodes.map(({ type }) => type)).toEqual(['paragraph', 'sectionBreak', 'paragraph']);
  });

  test('reads the page size and margins in twips or with units', async () => {
    const { content } = await importBodyXml(
      '<w:sectPr><w:pgSz w:w="12240" w:h="792pt"/><w:pgMar w:top="1in" w:right="720" w:bottom="-600" w:left="40pt"/></w:sectPr>',
    );

    expect(content.pageSetup).toMatchObject({
      pageSize: 'Letter',
      marginsPt: { top: 72, right: 36, bottom: 30, left: 40 },
    });
  });
});

describe('a long file', () => {
  const lines = Array.from({ length: 1500 }, (_, index) => `Line ${index}`);
  const bodyXml = lines.map((line) => `${writeParagraph(line)}<!-- </w:p> -->`).join('\r\n');

  afterEach(() => jest.restoreAllMocks());

  test('keeps every paragraph in order', async () => {
    expect((await importBodyXml(bodyXml)).text).toBe(lines.join('\n'));
  });

  test('reports rising progress', async () => {
    const bytes = await createDocxFile(bodyXml);
    const fractions: number[] = [];
    let currentTime = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (currentTime += 100));

    await importDocx(bytes, {
      generateId: generateTestId,
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(new Set(fractions).size).toBeGreaterThan(3);
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBe(1);
  });
});
