import type { AnswerSpaceBlock, Block, TableBlock, TextBlock } from './blocks';
import type { Rectangle } from './pageGeometry';
import type { LineMetrics, TextMetrics } from './textMetrics';

/**
 * How firmly a box is joined to the next one. A run of joined boxes moves to the next column
 * whole; a run that is taller than a column breaks at its weakest joints.
 */
export const KEEP_STRENGTH = {
  none: 0,
  /** Keep-with-next. */
  chain: 1,
  /** The links of a chain that belong together, such as a part and its options; a table's rows. */
  group: 2,
  /** Keep-together, a short paragraph, a table row, an answer space, or text beside a float. */
  block: 3,
  /** Widows, orphans, borders and headings. */
  line: 4,
} as const;

export type BoxContent =
  | { kind: 'line'; block: TextBlock; metrics: TextMetrics; line: LineMetrics }
  | { kind: 'float'; block: TextBlock; metrics: TextMetrics; offset: number }
  | { kind: 'border'; block: TextBlock }
  | { kind: 'answerRow'; block: AnswerSpaceBlock }
  | { kind: 'rowEdge'; block: TableBlock }
  | { kind: 'pageBreak' | 'columnBreak'; block: Block };

/** The smallest part of a flow, which is never split. */
export interface FlowBox extends Rectangle {
  keepStrength: number;
  content: BoxContent;
}

/** Content laid out in one endless column. */
export interface Flow {
  /** In ascending order of their bottom edges, so that a column always takes a prefix. */
  boxes: FlowBox[];
  /** The borders of table cells and boxed paragraphs, which are cut wherever a column ends. */
  cellFrames: Rectangle[];
}

/** The flow of one block. The next block starts below `bottom`, even beside a float. */
export interface BlockFlow extends Flow {
  bottom: number;
}
