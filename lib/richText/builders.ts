import {
  DEFAULT_BLANK_WIDTH_PT,
  DEFAULT_LIST_INDENT_PT,
  DEFAULT_ORDERED_LIST_ATTRS,
  DEFAULT_PARAGRAPH_ATTRS,
  DEFAULT_TABLE_ATTRS,
} from './attributes';
import {
  MARK_TYPES,
  type BlankNode,
  type BlockNode,
  type BulletListNode,
  type EquationNode,
  type HeadingAttrs,
  type HeadingNode,
  type InlineNode,
  type ListItemNode,
  type MarkType,
  type OrderedListAttrs,
  type OrderedListNode,
  type ParagraphAttrs,
  type ParagraphNode,
  type RichText,
  type TableAttrs,
  type TableCellNode,
  type TableNode,
  type TextNode,
  type TopLevelNode,
} from './types';

/** Inline content, in which a string stands for unformatted text. */
export type InlineInput = string | (string | InlineNode)[];

export function createText(text: string, ...markTypes: MarkType[]): TextNode {
  const marks = MARK_TYPES.filter((type) => markTypes.includes(type)).map((type) => ({ type }));
  return marks.length > 0 ? { type: 'text', text, marks } : { type: 'text', text };
}

export function createEquation(latex: string, isDisplay = false): EquationNode {
  return { type: 'equation', attrs: { latex, isDisplay } };
}

export function createBlank(widthPt: number = DEFAULT_BLANK_WIDTH_PT): BlankNode {
  return { type: 'blank', attrs: { widthPt } };
}

/** ProseMirror rejects empty text nodes and omits `content` when there is none. */
function normalizeInlineContent(input: InlineInput): { content?: InlineNode[] } {
  const content = (typeof input === 'string' ? [input] : input)
    .map((item) => (typeof item === 'string' ? createText(item) : item))
    .filter((node) => node.type !== 'text' || node.text !== '');
  return content.length > 0 ? { content } : {};
}

export function createParagraph(
  input: InlineInput = [],
  attrs: Partial<ParagraphAttrs> = {},
): ParagraphNode {
  return {
    type: 'paragraph',
    attrs: { ...DEFAULT_PARAGRAPH_ATTRS, ...attrs },
    ...normalizeInlineContent(input),
  };
}

export function createHeading(
  level: HeadingAttrs['level'],
  input: InlineInput,
  attrs: Partial<ParagraphAttrs> = {},
): HeadingNode {
  return {
    type: 'heading',
    attrs: { ...DEFAULT_PARAGRAPH_ATTRS, ...attrs, level },
    ...normalizeInlineContent(input),
  };
}

function createListItem(content: BlockNode[]): ListItemNode {
  return {
    type: 'listItem',
    content: content[0]?.type === 'paragraph' ? content : [createParagraph(), ...content],
  };
}

export function createOrderedList(
  items: BlockNode[][],
  attrs: Partial<OrderedListAttrs> = {},
): OrderedListNode {
  return {
    type: 'orderedList',
    attrs: { ...DEFAULT_ORDERED_LIST_ATTRS, ...attrs },
    content: items.map(createListItem),
  };
}

export function createBulletList(items: BlockNode[][]): BulletListNode {
  return {
    type: 'bulletList',
    attrs: { indentPt: DEFAULT_LIST_INDENT_PT },
    content: items.map(createListItem),
  };
}

export function createTableCell(content: BlockNode[], colspan = 1, rowspan = 1): TableCellNode {
  return {
    type: 'tableCell',
    attrs: { colspan, rowspan, colwidth: null },
    content: content.length > 0 ? content : [createParagraph()],
  };
}

export function createTable(rows: TableCellNode[][], attrs: Partial<TableAttrs> = {}): TableNode {
  return {
    type: 'table',
    attrs: { ...DEFAULT_TABLE_ATTRS, ...attrs },
    content: rows.map((cells) =>
      cells.length > 0 ? { type: 'tableRow', content: cells } : { type: 'tableRow' },
    ),
  };
}

export function createRichText(content: TopLevelNode[] = []): RichText {
  return { type: 'doc', content: content.length > 0 ? content : [createParagraph()] };
}

/** Creates rich text with one paragraph. */
export function createInlineRichText(input: InlineInput): RichText {
  return createRichText([createParagraph(input)]);
}

/** Creates rich text with one paragraph per line of `text`. */
export function convertPlainText(text: string): RichText {
  return createRichText(text.split(/\r\n|\r|\n/).map((line) => createParagraph(line)));
}
