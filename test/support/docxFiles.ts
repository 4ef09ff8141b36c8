/** Builds Word files by hand, independently of the exporter. */
import JSZip from 'jszip';

import { importDocx } from '@/lib/docx/import/importDocx';
import { summarizeImport } from '@/lib/docx/import/summarizeImport';
import { proseMirrorSchema } from '@/lib/richText/schema';
import { richTextSchema } from '@/lib/richText/validation';

import { generateTestId } from './factories';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const NAMESPACES = `xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:m="${SCHEMAS}/officeDocument/2006/math"`;

/** A 1×1 PNG file. */
export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

interface DocxParts {
  /** The content of `word/TYPE.xml` by relationship type, which is also the relationship's id. */
  parts?: Record<string, string>;
  /** Files in `word/media` by name, which is also the relationship's id. */
  media?: Record<string, Uint8Array>;
}

function writeRelationships(relationships: string[][]) {
  const elements = relationships.map(
    ([id, type, target]) =>
      `<Relationship Id="${id}" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}"/>`,
  );
  return `<Relationships>${elements.join('')}</Relationships>`;
}

export function createZip(files: Record<string, string | Uint8Array>) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(files))
    zip.file(path, content, { createFolders: false });
  return zip.generateAsync({ type: 'uint8array' });
}

export function createDocxFile(bodyXml: string, { parts = {}, media = {} }: DocxParts = {}) {
  return createZip({
    '[Content_Types].xml':
      '<Types><Default Extension="png" ContentType="image/png"/><Default Extension="wmf" ContentType="image/x-wmf"/></Types>',
    '_rels/.rels': writeRelationships([['main', 'officeDocument', 'word/document.xml']]),
    'word/document.xml': `<w:document ${NAMESPACES}><w:body>${bodyXml}</w:body></w:document>`,
    'word/_rels/document.xml.rels': writeRelationships([
      ...Object.keys(parts).map((type) => [type, type, `${type}.xml`]),
      ...Object.keys(media).map((name) => [name, 'image', `media/${name}`]),
    ]),
    ...Object.fromEntries([
      ...Object.entries(parts).map(([type, xml]) => [
        `word/${type}.xml`,
        `<w:${type} ${NAMESPACES}>${xml}</w:${type}>`,
      ]),
      ...Object.entries(media).map(([name, bytes]) => [`word/media/${name}`, bytes]),
    ]),
  });
}

/** An OLE compound file, the container of both .doc files and encrypted Office files. */
export function createCompoundFile(streamName: string) {
  const bytes = new Uint8Array(2048);
  bytes.set([0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1]);
  bytes.set(Buffer.from(streamName, 'utf16le'), 1024 + 128);
  return bytes;
}

/** Imports `bytes` and checks that the result is valid for both storage and the editor. */
export async function importValidDocx(bytes: Uint8Array) {
  const imported = await importDocx(bytes, { generateId: generateTestId });
  const { body } = imported.content;
  proseMirrorSchema.nodeFromJSON(richTextSchema.parse(body)).check();
  return { ...imported, ...summarizeImport(imported), body, nodes: body.content };
}

export async function importBodyXml(bodyXml: string, parts?: DocxParts) {
  return importValidDocx(await createDocxFile(bodyXml, parts));
}

export function writeRun(text: string, propertiesXml = '') {
  return `<w:r><w:rPr>${propertiesXml}</w:rPr><w:t xml:space="preserve">${text}</w:t></w:r>`;
}

/** `content` is XML when it starts with a tag, and otherwise the text of one run. */
export function writeParagraph(content: string, propertiesXml = '') {
  return `<w:p><w:pPr>${propertiesXml}</w:pPr>${content.startsWith('<') ? content : writeRun(content)}</w:p>`;
}

export function writePicture(
  name: string,
  { widthPt = 100, heightPt = 50, anchorXml = '', cropXml = '' } = {},
) {
  const frame = anchorXml ? 'wp:anchor' : 'wp:inline';
  return `<w:r><w:drawing><${frame}>${anchorXml}<wp:extent cx="${widthPt * 12700}" cy="${heightPt * 12700}"/>
    <a:graphic><a:graphicData><pic:pic><pic:blipFill><a:blip r:embed="${name}"/>${cropXml}</pic:blipFill></pic:pic>
    </a:graphicData></a:graphic></${frame}></w:drawing></w:r>`;
}

export const PNG_MEDIA = { 'photo.png': new Uint8Array(Buffer.from(PNG_BASE64, 'base64')) };
