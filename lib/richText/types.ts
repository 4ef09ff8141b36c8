/**
 * Rich text as stored: the JSON form of the ProseMirror schema in `schema.ts`, with every
 * attribute present but the optional ones. Lengths are in points.
 */

export const MARK_TYPES = ['bold', 'italic', 'underline', 'subscript', 'superscript'] as const;
export type MarkType = (typeof MARK_TYPES)[number];

export const NUMBER_STYLES = [
  'decimal',
  'lowerAlpha',
  'upperAlpha',
  'lowerRoman',
  'upperRoman',
  'devanagariAlpha',
  'devanagariDigit',
] as const;
export type NumberStyle = (typeof NUMBER_STYLES)[number];

export const ALIGNMENTS = ['start', 'center', 'end', 'justify'] as const;
export type Alignment = (typeof ALIGNMENTS)[number];

/**
 * `inline` centres the image on its line of text. `left` and `right` float it at that side of the
 * column, with text wrapped square.
 */
export const IMAGE_WRAPS = ['inline', 'left', 'right'] as const;
export type ImageWrap = (typeof IMAGE_WRAPS)[number];

export const ANSWER_SPACE_STYLES = ['lines', 'blank', 'grid'] as const;
export type AnswerSpaceStyle = (typeof ANSWER_SPACE_STYLES)[number];

/**
 * As in Word, a tab advances to the first stop past the current position, or else to the next
 * multiple of `DEFAULT_TAB_WIDTH_PT`. A right stop inside the paragraph's end indent sets the text
 * after the final tab in that indent, on the last line: question marks print this way.
 */
export interface TabStop {
  /** Measured from the start edge of the column or table cell, whatever the indent. */
  positionPt: number;
  align: 'left' | 'center' | 'right';
}

export interface ParagraphAttrs {
  align: Alignment;
  direction: 'auto' | 'ltr' | 'rtl';
  /** Added to the indent of any enclosing lists. */
  indentPt: number;
  endIndentPt: number;
  /** Negative for a hanging indent. */
  firstLineIndentPt: number;
  /** The larger of two adjacent spaces applies; none at a column's top. `null` is the default. */
  spaceBeforePt: number | null;
  spaceAfterPt: number | null;
  tabStops: TabStop[];
  hasTopBorder: boolean;
  hasBottomBorder: boolean;
  /** Frames the text in place of both borders. The frame's sides lie outside the indents. */
  isBoxed?: true;
  keepWithNext: boolean;
  keepTogether: boolean;
}

export interface HeadingAttrs extends ParagraphAttrs {
  level: 1 | 2 | 3;
}

export interface OrderedListAttrs {
  start: number;
  numberStyle: NumberStyle;
  /** The label, with `%` for the number: `%.` or `(%)`. */
  labelPattern: string;
  isLabelBold: boolean;
  /** The width in which the label hangs. */
  indentPt: number;
}

export interface ImageAttrs {
  widthPt: number;
  heightPt: number;
  wrap: ImageWrap;
}

export interface TableAttrs {
  hasBorders: boolean;
  /** Relative column widths; empty for equal columns. A table fills the available width. */
  columnWeights: number[];
  /** Centres the content of each cell vertically. */
  centersCells?: true;
  keepWithNext: boolean;
  keepTogether: boolean;
}

interface Marked {
  marks?: { type: MarkType }[];
}

export interface TextNode extends Marked {
  type: 'text';
  text: string;
}

export interface EquationNode extends Marked {
  type: 'equation';
  /** `isDisplay` centres the equation on a line of its own. */
  attrs: { latex: string; isDisplay: boolean };
}

/** Stored figures are immutable: an edit stores a new id, so copies of a node are independent. */
export interface FigureNode extends Marked {
  type: 'figure';
  attrs: ImageAttrs & { figureId: string };
}

export interface PictureNode extends Marked {
  type: 'picture';
  /** `filePath` is a path in the file store. Picture files are immutable. */
  attrs: ImageAttrs & { filePath: string };
}

export interface BlankNode extends Marked {
  type: 'blank';
  attrs: { widthPt: number };
}

export interface HardBreakNode extends Marked {
  type: 'hardBreak';
}

export interface TabNode extends Marked {
  type: 'tab';
}

export type ImageNode = FigureNode | PictureNode;
export type InlineNode = TextNode | EquationNode | ImageNode | BlankNode | HardBreakNode | TabNode;

export interface ParagraphNode {
  type: 'paragraph';
  attrs: ParagraphAttrs;
  content?: InlineNode[];
}

export interface HeadingNode {
  type: 'heading';
  attrs: HeadingAttrs;
  content?: InlineNode[];
}

export interface ListItemNode {
  type: 'listItem';
  /** Starts with a paragraph, which carries the label. */
  content: BlockNode[];
}

export interface OrderedListNode {
  type: 'orderedList';
  attrs: OrderedListAttrs;
  content: ListItemNode[];
}

export interface BulletListNode {
  type: 'bulletList';
  attrs: { indentPt: number };
  content: ListItemNode[];
}

export interface TableCellNode {
  type: 'tableCell';
  /** Named as prosemirror-tables requires. `colwidth` stays null; see `columnWeights`. */
  attrs: { colspan: number; rowspan: number; colwidth: null };
  /** Paragraphs, headings and lists: tables do not nest. */
  content: BlockNode[];
}

export interface TableRowNode {
  type: 'tableRow';
  /** Absent when cells from earlier rows span the whole row. */
  content?: TableCellNode[];
}

export interface TableNode {
  type: 'table';
  attrs: TableAttrs;
  content: TableRowNode[];
}

export interface AnswerSpaceNode {
  type: 'answerSpace';
  attrs: { style: AnswerSpaceStyle; heightPt: number; keepWithNext: boolean };
}

export interface ForcedBreakNode {
  type: 'pageBreak' | 'columnBreak';
}

/** Starts a section of `columns` columns on the same page. */
export interface SectionBreakNode {
  type: 'sectionBreak';
  attrs: { columns: ColumnCount };
}

export type ColumnCount = 1 | 2 | 3;
export type TextBlockNode = ParagraphNode | HeadingNode;
export type ListNode = OrderedListNode | BulletListNode;
export type BlockNode = TextBlockNode | ListNode | TableNode | AnswerSpaceNode;
export type TopLevelNode = BlockNode | ForcedBreakNode | SectionBreakNode;

export interface RichText {
  type: 'doc';
  content: TopLevelNode[];
}

export type RichTextNode =
  RichText | TopLevelNode | ListItemNode | TableRowNode | TableCellNode | InlineNode;
