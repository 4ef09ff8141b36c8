import { getDepthChange, tokenizeLatex } from './latexReader';

export const MAX_LATEX_LENGTH = 2000;
export const MAX_NESTING_DEPTH = 20;

export function findExceededLimit(latex: string): 'length' | 'depth' | null {
  if (latex.length > MAX_LATEX_LENGTH) return 'length';
  let depth = 0;
  for (const token of tokenizeLatex(latex)) {
    depth += getDepthChange(token);
    if (depth > MAX_NESTING_DEPTH) return 'depth';
  }
  return null;
}
