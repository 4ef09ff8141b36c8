import { POINTS_PER_MM } from '@/lib/page/pageSetup';

import type { OrderedListAttrs, ParagraphAttrs, TableAttrs } from './types';

export const DEFAULT_LIST_INDENT_PT = 22;
export const DEFAULT_BLANK_WIDTH_PT = 72;
export const DEFAULT_TAB_WIDTH_PT = 36;
export const ANSWER_LINE_HEIGHT_PT = 24;
export const GRID_SQUARE_PT = 5 * POINTS_PER_MM;
/** About three lines of text. In a question, a taller image prints on a line of its own. */
export const MAX_INLINE_IMAGE_HEIGHT_PT = 48;

export const DEFAULT_PARAGRAPH_ATTRS: ParagraphAttrs = {
  align: 'start',
  direction: 'auto',
  indentPt: 0,
  endIndentPt: 0,
  firstLineIndentPt: 0,
  spaceBeforePt: null,
  spaceAfterPt: null,
  tabStops: [],
  hasTopBorder: false,
  hasBottomBorder: false,
  keepWithNext: false,
  keepTogether: false,
};

export const DEFAULT_ORDERED_LIST_ATTRS: OrderedListAttrs = {
  start: 1,
  numberStyle: 'decimal',
  labelPattern: '%.',
  isLabelBold: false,
  indentPt: DEFAULT_LIST_INDENT_PT,
};

export const DEFAULT_TABLE_ATTRS: TableAttrs = {
  hasBorders: true,
  columnWeights: [],
  keepWithNext: false,
  keepTogether: false,
};
