/**
 * Breaks `text` between words into at most `maxLineCount` lines of about `lineLength` characters.
 * The last line takes the rest. A native text view would split a long word across lines instead.
 */
export function wrapWords(text: string, lineLength: number, maxLineCount: number): string[] {
  const lines: string[] = [];
  for (const word of text.trim().split(/\s+/)) {
    const lastLine = lines.at(-1);
    const startsLine =
      lastLine === undefined ||
      (lines.length < maxLineCount && `${lastLine} ${word}`.length > lineLength);
    lines.push(startsLine ? word : `${lines.pop()} ${word}`);
  }
  return lines;
}
