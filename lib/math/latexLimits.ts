import { getDepthChange, tokenizeLatex } from './latexReader';

export const LATEX_LIMITS = { maxLength: 2000, maxDepth: 20 } as const;

export function findExceededLimit(latex: string): 'length' | 'depth' | null {
  if (latex.length > LATEX_LIMITS.maxLength) return 'length';
  let depth = 0;
  for (const token of tokenizeLatex(latex)) {
    depth += getDepthChange(token);
    if (depth > LATEX_LIMITS.maxDepth) return 'depth';
  }
  return null;
}
