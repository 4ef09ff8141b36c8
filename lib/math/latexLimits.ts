import { getDepthChange, tokenizeLatex } from './latexReader';

/** MathJax doubles its work for each arrow label nested in another, so the depth stays low. */
export const LATEX_LIMITS = { maxLength: 2000, maxDepth: 12 } as const;

export function findExceededLimit(latex: string): 'length' | 'depth' | null {
  if (latex.length > LATEX_LIMITS.maxLength) return 'length';
  let depth = 0;
  for (const token of tokenizeLatex(latex)) {
    depth += getDepthChange(token);
    if (depth > LATEX_LIMITS.maxDepth) return 'depth';
  }
  return null;
}
