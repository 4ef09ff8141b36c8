export const MAX_MATRIX_SIZE = 6;

export type MatrixEnvironment = 'bmatrix' | 'pmatrix' | 'vmatrix';

/** `\text` has no escape for these characters. */
const TEXT_SUBSTITUTES: Record<string, string> = { '\\': '∖', '^': 'ˆ', '~': '∼' };
const MATH_DELIMITERS = [
  ['$$', '$$'],
  ['$', '$'],
  ['\\(', '\\)'],
  ['\\[', '\\]'],
] as const;

export function buildMatrixLatex(
  environment: MatrixEnvironment,
  rowCount: number,
  columnCount: number,
): string {
  const row = Array(columnCount).fill('{}').join('&');
  return `\\begin{${environment}}${Array(rowCount).fill(row).join('\\\\')}\\end{${environment}}`;
}

/** Returns LaTeX that shows `text` upright and as typed. */
export function buildTextLatex(text: string): string {
  const escapedText = text.replace(
    /[\\^~{}$%&#_]/g,
    (character) => TEXT_SUBSTITUTES[character] ?? `\\${character}`,
  );
  return `\\text{${escapedText}}`;
}

/** True when `latex` holds only spaces and empty groups. */
export function isLatexBlank(latex: string): boolean {
  return latex.replace(/\\[ ,;:!]|[\s{}~]/g, '') === '';
}

/** Removes the white space and the `$…$` or similar pair around pasted LaTeX. */
export function stripMathDelimiters(source: string): string {
  const text = source.trim();
  const pair = MATH_DELIMITERS.find(
    ([opening, closing]) =>
      text.length >= 2 * opening.length && text.startsWith(opening) && text.endsWith(closing),
  );
  if (pair) return text.slice(pair[0].length, -pair[1].length);
  // The space of a final "\ " is part of the command.
  return text.endsWith('\\') ? source.trimStart() : text;
}
