import type { MarkType } from './types';

/** The HTML element for each mark, in the editor and in print. */
export const MARK_TAGS: Record<MarkType, string> = {
  bold: 'strong',
  italic: 'em',
  underline: 'u',
  subscript: 'sub',
  superscript: 'sup',
};
