import JSZip from 'jszip';
import { utils, write } from 'xlsx';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const NAMESPACES = `xmlns:p="${SCHEMAS}/presentationml/2006/main" xmlns:a="${SCHEMAS}/drawingml/2006/main" xmlns:r="${SCHEMAS}/officeDocument/2006/relationships"`;

/** Writes an XLSX file with shared strings and compression, as Excel does. */
export function createWorkbook(
  rowsBySheetName: Record<string, unknown[][]>,
  hiddenSheetNames: string[] = [],
): Uint8Array {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows, { dense: true }), name);
  }
  workbook.Workbook = {
    Sheets: workbook.SheetNames.map((name) => ({
      Hidden: hiddenSheetNames.includes(name) ? 1 : 0,
    })),
  };
  return new Uint8Array(write(workbook, { type: 'buffer', bookSST: true, compression: true }));
}

/** Writes an XLSX file with one sheet, which hides some of its rows and one column. */
export function createFilteredWorkbook(
  rows: unknown[][],
  isRowHidden: (rowIndex: number) => boolean,
  hiddenColumnIndex: number,
): Uint8Array {
  const worksheet = utils.aoa_to_sheet(rows, { dense: true });
  worksheet['!rows'] = rows.map((_, rowIndex) => ({ hidden: isRowHidden(rowIndex) }));
  worksheet['!cols'] = rows[0]?.map((_, index) => ({ hidden: index === hiddenColumnIndex }));
  return new Uint8Array(write(utils.book_new(worksheet), { type: 'buffer' }));
}

function buildRelationships(type: string, targets: string[]): string {
  const relationships = targets.map(
    (target, index) =>
      `<Relationship Id="rId${index}" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}"/>`,
  );
  return `<Relationships>${relationships.join('')}</Relationships>`;
}

export function buildParagraph(text: string, properties = ''): string {
  return `<a:p>${properties}<a:r><a:t>${text}</a:t></a:r></a:p>`;
}

export function buildTextShape(placeholderType: string, ...paragraphs: string[]): string {
  return `<p:sp><p:nvSpPr><p:nvPr><p:ph type="${placeholderType}"/></p:nvPr></p:nvSpPr><p:txBody>${paragraphs.join('')}</p:txBody></p:sp>`;
}

export function buildTable(rows: string[][]): string {
  const buildCell = (text: string): string =>
    `<a:tc><a:txBody>${buildParagraph(text)}</a:txBody></a:tc>`;
  const rowsXml = rows.map((row) => `<a:tr>${row.map(buildCell).join('')}</a:tr>`).join('');
  return `<p:graphicFrame><a:tbl>${rowsXml}</a:tbl></p:graphicFrame>`;
}

/** Shows the picture that `createPresentation` is given, at a quarter of the slide's width. */
export const PICTURE_SHAPE =
  '<p:pic><p:blipFill><a:blip r:embed="rId0"/></p:blipFill><p:spPr><a:xfrm><a:ext cx="250" cy="250"/></a:xfrm></p:spPr></p:pic>';

/** "Rate = 1/t". PowerPoint stores text with an equation twice, the second time as a picture. */
export const EQUATION_SHAPE = `<mc:AlternateContent><mc:Choice>${buildTextShape(
  'body',
  '<a:p><a:r><a:t>Rate = </a:t></a:r><a14:m><m:oMath><m:f><m:num><m:r><m:t>1</m:t></m:r></m:num><m:den><m:r><m:t>𝑡</m:t></m:r></m:den></m:f></m:oMath></a14:m></a:p>',
)}</mc:Choice><mc:Fallback>${PICTURE_SHAPE}</mc:Fallback></mc:AlternateContent>`;

export const LESSON_SLIDES = [
  buildTextShape('title', buildParagraph('How plants make food')) +
    buildTextShape(
      'obj',
      buildParagraph('Leaves take in carbon dioxide'),
      buildParagraph('Roots take in water'),
      buildParagraph('Chlorophyll traps the energy of sunlight'),
    ) +
    EQUATION_SHAPE,
  buildTextShape('title', buildParagraph('The starch test')) +
    buildTable([
      ['Leaf', 'Iodine', 'Starch'],
      ['In light', 'Blue-black', 'Yes'],
      ['In the dark', 'Brown', 'No'],
    ]),
  buildTextShape('title', buildParagraph('Homework: draw a leaf')) + PICTURE_SHAPE,
];

/** Writes the parts of a PPTX file that the reader uses. File names run against the slide order. */
export function createPresentation(
  shapeTrees: string[],
  pngBytes?: Uint8Array,
): Promise<Uint8Array> {
  const zip = new JSZip();
  const slideNames = shapeTrees.map((_, index) => `slide${shapeTrees.length - index}.xml`);
  const slideIds = shapeTrees.map((_, index) => `<p:sldId r:id="rId${index}"/>`).join('');
  zip.file('_rels/.rels', buildRelationships('officeDocument', ['ppt/presentation.xml']));
  zip.file(
    'ppt/presentation.xml',
    `<p:presentation ${NAMESPACES}><p:sldIdLst>${slideIds}</p:sldIdLst><p:sldSz cx="1000"/></p:presentation>`,
  );
  zip.file(
    'ppt/_rels/presentation.xml.rels',
    buildRelationships(
      'slide',
      slideNames.map((name) => `slides/${name}`),
    ),
  );
  slideNames.forEach((name, index) => {
    zip.file(
      `ppt/slides/${name}`,
      `<p:sld ${NAMESPACES}><p:cSld><p:spTree>${shapeTrees[index]}</p:spTree></p:cSld></p:sld>`,
    );
    zip.file(`ppt/slides/_rels/${name}.rels`, buildRelationships('image', ['../media/image1.png']));
  });
  if (pngBytes) zip.file('ppt/media/image1.png', pngBytes);
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
