import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import JSZip from 'jszip';
import mammoth from 'mammoth';

const WORD_NAMESPACE = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';

export interface MammothRun {
  type: 'run';
  children: MammothElement[];
  isBold: boolean;
  isItalic: boolean;
  isUnderline: boolean;
  verticalAlignment: 'baseline' | 'subscript' | 'superscript';
}

export interface MammothTable {
  type: 'table';
  children: { children: { children: MammothElement[]; colSpan: number; rowSpan: number }[] }[];
}

/** The elements of mammoth's document tree that `rewriteBlocks` can give rise to. */
export type MammothElement =
  | MammothRun
  | MammothTable
  | { type: 'paragraph'; children: MammothElement[] }
  | { type: 'text'; value: string }
  | { type: 'tab' }
  | { type: 'break'; breakType: 'line' | 'page' | 'column' }
  | { type: 'bookmarkStart'; name: string };

/** Returns mammoth's tree for `bodyXml`, with merged cells and symbol fonts resolved. */
export async function readMammothTree(bodyXml: string): Promise<MammothElement[]> {
  const xml = `<w:document xmlns:w="${WORD_NAMESPACE}"><w:body>${bodyXml}</w:body></w:document>`;
  const arrayBuffer = await new JSZip()
    .file('word/document.xml', utf8fromStringLoose(xml))
    .generateAsync({ type: 'arraybuffer' });
  // mammoth's Node build reads `buffer`, and the build that Metro bundles reads `arrayBuffer`.
  const input = { arrayBuffer, buffer: arrayBuffer };

  let elements: MammothElement[] = [];
  await mammoth.convertToHtml(input, {
    includeDefaultStyleMap: false,
    // The tree is only exposed here. Returning it empty skips the conversion to HTML.
    transformDocument(root: { children: MammothElement[] }) {
      elements = root.children;
      return { ...root, children: [] };
    },
  });
  return elements;
}
