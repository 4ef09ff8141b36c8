import { DOMParser, type Attrs, type NodeType, type ParseRule } from 'prosemirror-model';

import { MARK_TAGS } from '@/lib/richText/markTags';
import { proseMirrorSchema } from '@/lib/richText/schema';
import type { Alignment, NumberStyle } from '@/lib/richText/types';

const CSS_ALIGNMENTS: Record<string, Alignment> = {
  center: 'center',
  right: 'end',
  end: 'end',
  justify: 'justify',
};
const HTML_NUMBER_STYLES: Record<string, NumberStyle> = {
  a: 'lowerAlpha',
  A: 'upperAlpha',
  i: 'lowerRoman',
  I: 'upperRoman',
};
const HTML_HEADING_LEVELS = [1, 2, 3, 4, 5, 6];
const MAX_HEADING_LEVEL = 3;
const DESCRIBED_BLOCK_NAMES = ['paragraph', 'heading', 'orderedList', 'table'];

function readTextBlockAttributes(element: HTMLElement): Attrs {
  return { align: CSS_ALIGNMENTS[element.style.textAlign] ?? 'start' };
}

/** Reads what `describeNode` wrote. `sanitizeSlice` checks the values. */
function readDescribedAttributes(element: HTMLElement, nodeType: NodeType): Attrs | false {
  try {
    const values = JSON.parse(element.dataset.attrs ?? '');
    return Object.fromEntries(
      Object.keys(nodeType.spec.attrs ?? {}).map((name) => [name, values[name] ?? null]),
    );
  } catch {
    return false;
  }
}

/** KaTeX and Wikipedia keep an equation's source in a MathML annotation. */
function readEquationAttributes(element: HTMLElement): Attrs | false {
  const annotation = element.querySelector('annotation[encoding="application/x-tex"]');
  if (!annotation) return false;
  const isDisplay = annotation.closest('math')?.getAttribute('display') === 'block';
  return { latex: annotation.textContent.trim(), isDisplay };
}

const NODE_RULES: ParseRule[] = [
  ...Object.values(proseMirrorSchema.nodes)
    .filter((type) => (type.isAtom && !type.isText) || DESCRIBED_BLOCK_NAMES.includes(type.name))
    .map((type) => ({
      tag: `[data-node="${type.name}"]`,
      node: type.name,
      getAttrs: (element: HTMLElement) => readDescribedAttributes(element, type),
    })),
  { tag: '.katex, math', node: 'equation', getAttrs: readEquationAttributes },
  { tag: 'p', node: 'paragraph', getAttrs: readTextBlockAttributes },
  ...HTML_HEADING_LEVELS.map((level) => ({
    tag: `h${level}`,
    node: 'heading',
    getAttrs: (element: HTMLElement) => ({
      ...readTextBlockAttributes(element),
      level: Math.min(level, MAX_HEADING_LEVEL),
    }),
  })),
  {
    tag: 'ol',
    node: 'orderedList',
    getAttrs: (element) => ({
      start: Number(element.getAttribute('start') ?? 1),
      numberStyle: HTML_NUMBER_STYLES[element.getAttribute('type') ?? ''] ?? 'decimal',
    }),
  },
  { tag: 'ul', node: 'bulletList' },
  { tag: 'li', node: 'listItem' },
  // Tables do not nest: each cell of an inner table becomes a paragraph.
  { tag: 'table table, table table tr', skip: true },
  { tag: 'table table td, table table th', node: 'paragraph' },
  { tag: 'table', node: 'table' },
  { tag: 'tr', node: 'tableRow' },
  {
    tag: 'td, th',
    node: 'tableCell',
    getAttrs: (element) => ({
      colspan: Number(element.getAttribute('colspan') ?? 1),
      rowspan: Number(element.getAttribute('rowspan') ?? 1),
    }),
  },
  { tag: 'br', node: 'hardBreak' },
];

const MARK_RULES: ParseRule[] = [
  ...Object.entries(MARK_TAGS).map(([mark, tag]) => ({ tag, mark })),
  // Google Docs wraps everything that it copies in a `<b>` of normal weight.
  { tag: 'b', mark: 'bold', getAttrs: (element) => element.style.fontWeight !== 'normal' && null },
  { tag: 'i', mark: 'italic' },
  {
    style: 'font-weight',
    mark: 'bold',
    getAttrs: (weight: string) => /^(bold|[6-9]00)/.test(weight) && null,
  },
  { style: 'font-style=italic', mark: 'italic' },
  { style: 'text-decoration-line=underline', mark: 'underline' },
  { style: 'vertical-align=sub', mark: 'subscript' },
  { style: 'vertical-align=super', mark: 'superscript' },
];

/**
 * Parses pasted HTML and the browser's own edits. ProseMirror parses the clipboard in a detached
 * document and no rule keeps a URL, so pasting loads nothing.
 */
export const richTextParser = new DOMParser(proseMirrorSchema, [...NODE_RULES, ...MARK_RULES]);
