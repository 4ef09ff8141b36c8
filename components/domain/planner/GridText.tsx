import type { ReactNode } from 'react';

import { palette } from '@/constants/tokens';
import { wrapWords } from '@/lib/planner/wrapWords';

import { GridLine } from './GridLine';

export interface GridTextProps {
  text: string;
  /** The number of characters that fit on a line. */
  lineLength: number;
  maxLineCount?: number;
  color?: string;
}

/** Text in a grid cell. It wraps between words, and a word that is too long ends in an ellipsis. */
export function GridText({
  text,
  lineLength,
  maxLineCount = 3,
  color = palette.muted,
}: GridTextProps): ReactNode {
  return wrapWords(text, lineLength, maxLineCount).map((line, index) => (
    <GridLine key={index} text={line} color={color} />
  ));
}
