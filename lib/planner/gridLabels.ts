/** Vowel signs and other marks that add no width. */
const NONSPACING_MARKS = /\p{Mn}/gu;

/**
 * Wraps `text` at spaces into lines of up to `lineLength` letters. A longer word has a line to
 * itself, and line number `lineCount` holds all that is left.
 */
export function wrapWords(text: string, lineLength: number, lineCount: number): string[] {
  const lines: string[] = [];
  let line = '';
  const words = text.trim().split(/\s+/);
  for (const [index, word] of words.entries()) {
    if (line !== '' && `${line} ${word}`.replace(NONSPACING_MARKS, '').length > lineLength) {
      lines.push(line);
      line = '';
    }
    if (lines.length === lineCount - 1) return [...lines, words.slice(index).join(' ')];
    line = `${line} ${word}`.trimStart();
  }
  return [...lines, line];
}

/** Such as "10 A", "9-B", "8th C" or "XII B". */
const GRADE_AND_SECTION = /\b(?:\d{1,2}(?:st|nd|rd|th)?[ -]?|[IVX]{1,4}[ -])[^\s\d](?!\S)/;
const TEXT_FROM_GRADE = /\b(?:\d{1,2}(?!\d)|[IVX]{1,4}\b).*/;

/** Returns the part of a group's `name` that best tells it from other groups in a narrow cell. */
export function abbreviateGroupName(name: string): string {
  return (GRADE_AND_SECTION.exec(name) ?? TEXT_FROM_GRADE.exec(name))?.[0] ?? name;
}
