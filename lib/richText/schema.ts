import { Schema, type AttributeSpec, type NodeSpec } from 'prosemirror-model';

import {
  DEFAULT_BLANK_WIDTH_PT,
  DEFAULT_LIST_INDENT_PT,
  DEFAULT_ORDERED_LIST_ATTRS,
  DEFAULT_PARAGRAPH_ATTRS,
  DEFAULT_TABLE_ATTRS,
} from './attributes';

function defineAttributes(defaults: object): Record<string, AttributeSpec> {
  return Object.fromEntries(
    Object.entries(defaults).map(([name, value]) => [name, { default: value }]),
  );
}

const inlineAtom: NodeSpec = { group: 'inline', inline: true, atom: true };
const paragraphAttributes = defineAttributes({ ...DEFAULT_PARAGRAPH_ATTRS, isBoxed: undefined });
const imageAttributes = { widthPt: {}, heightPt: {}, wrap: { default: 'inline' } };

/** The structure of all rich text. `types.ts` documents the attributes. */
export const proseMirrorSchema = new Schema({
  nodes: {
    doc: { content: '(block | break)+' },
    paragraph: {
      group: 'block',
      content: 'inline*',
      attrs: paragraphAttributes,
    },
    heading: {
      group: 'block',
      content: 'inline*',
      defining: true,
      attrs: { ...paragraphAttributes, level: { default: 1 } },
    },
    orderedList: {
      group: 'block',
      content: 'listItem+',
      attrs: defineAttributes(DEFAULT_ORDERED_LIST_ATTRS),
    },
    bulletList: {
      group: 'block',
      content: 'listItem+',
      attrs: defineAttributes({ indentPt: DEFAULT_LIST_INDENT_PT }),
    },
    listItem: { content: 'paragraph block*', defining: true },
    table: {
      group: 'block',
      content: 'tableRow+',
      tableRole: 'table',
      isolating: true,
      attrs: defineAttributes({ ...DEFAULT_TABLE_ATTRS, centersCells: undefined }),
    },
    tableRow: { content: 'tableCell*', tableRole: 'row' },
    tableCell: {
      content: '(paragraph | heading | orderedList | bulletList)+',
      tableRole: 'cell',
      isolating: true,
      attrs: defineAttributes({ colspan: 1, rowspan: 1, colwidth: null }),
    },
    answerSpace: {
      group: 'block',
      atom: true,
      attrs: { style: {}, heightPt: {}, keepWithNext: { default: false } },
    },
    pageBreak: { group: 'break', atom: true },
    columnBreak: { group: 'break', atom: true },
    sectionBreak: { group: 'break', atom: true, attrs: defineAttributes({ columns: 1 }) },
    text: { group: 'inline' },
    equation: { ...inlineAtom, attrs: { latex: {}, isDisplay: { default: false } } },
    figure: { ...inlineAtom, attrs: { figureId: {}, ...imageAttributes } },
    picture: { ...inlineAtom, attrs: { filePath: {}, ...imageAttributes } },
    blank: { ...inlineAtom, attrs: defineAttributes({ widthPt: DEFAULT_BLANK_WIDTH_PT }) },
    hardBreak: { ...inlineAtom, selectable: false, linebreakReplacement: true },
    tab: { ...inlineAtom, selectable: false },
  },
  marks: {
    // The page editor's layout mark, which is never stored. It comes first so that it is outermost.
    continuation: { attrs: { partIndex: {} } },
    bold: {},
    italic: {},
    underline: {},
    subscript: { excludes: 'subscript superscript' },
    superscript: { excludes: 'subscript superscript' },
  },
});
