/** Small numbers in digits or in words. */
const COUNT_WORDS = [
  ['one', 'एक'],
  ['two', 'दो'],
  ['three', 'तीन'],
  ['four', 'चार'],
  ['five', 'पाँच', 'पांच'],
  ['six', 'छह', 'छः'],
  ['seven', 'सात'],
  ['eight', 'आठ'],
  ['nine', 'नौ'],
  ['ten', 'दस'],
  ['eleven', 'ग्यारह'],
  ['twelve', 'बारह'],
];
export const COUNT = String.raw`\d{1,3}|${COUNT_WORDS.flat().join('|')}`;

/** Returns `null` unless `text` is a count above 0. */
export function parseCount(text: string): number | null {
  if (/^\d+$/.test(text)) return Number(text) || null;
  const index = COUNT_WORDS.findIndex((words) => words.includes(text.toLowerCase()));
  return index < 0 ? null : index + 1;
}
