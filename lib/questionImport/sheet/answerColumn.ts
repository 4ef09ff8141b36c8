import type { Column } from './columns';

/**
 * One row cannot tell whether the answer 2 is an option's position or its text, but the whole
 * column can. Where it holds positions, each is rewritten as its option's label. Positions that
 * include 0 may count from either 0 or 1, so they are rewritten as text that names no option.
 */
export function clarifyAnswers(rows: string[][], columns: Column[]): string[][] {
  const answerIndex = columns.findIndex(({ role }) => role === 'answer');
  const symbols = columns.flatMap(({ symbol }) => symbol ?? []).sort();
  const getAnswer = (row: string[]): string => row[answerIndex]?.trim() ?? '';
  const listOptions = (row: string[]): string[] =>
    row.flatMap((cell, index) => (columns[index]?.role === 'option' && cell.trim()) || []);
  const hasDigitAnswer = (row: string[]): boolean =>
    /^\d$/.test(getAnswer(row)) && listOptions(row).length > 0;

  const answeredRows = rows.filter((row) => getAnswer(row) && listOptions(row).length > 0);
  const holdsPositions =
    answeredRows.every((row) => hasDigitAnswer(row) && Number(getAnswer(row)) <= symbols.length) &&
    answeredRows.some((row) => !listOptions(row).includes(getAnswer(row)));
  if (!holdsPositions) return rows;

  const hasZero = answeredRows.some((row) => getAnswer(row) === '0');
  return rows.map((row) => {
    if (!hasDigitAnswer(row)) return row;
    const answer = hasZero ? `#${getAnswer(row)}` : `(${symbols[Number(getAnswer(row)) - 1]})`;
    return row.map((cell, index) => (index === answerIndex ? answer : cell));
  });
}
