const MIN_WRAPPED_LENGTH = 30;
/** Devanagari has no capitals to mark a line of verse, so only a longer line counts as prose. */
const MIN_DEVANAGARI_WRAPPED_LENGTH = 45;
/** A wrapped line reaches at least this share of the longest line. */
const MIN_FILL_RATIO = 0.75;

const OPEN_ENDING = /[\p{L}\p{M}\d,;-]$/u;
/** A word in lower case, or a quantity such as "15 cm". */
const LATIN_CONTINUATION = /^(\d+([.,]\d+)* |a )?[a-z]{2}/;
const DEVANAGARI_CONTINUATION = /^(?!प्रश्न|उत्तर|अथवा|खंड|खण्ड)[\u0904-\u0939]/;
const LIST_LABEL = /^([ivx]+|[\u0904-\u0939]|प्र) ?[.)]/;

function isWrapped(previous: string, line: string, maxLineLength: number): boolean {
  if (!OPEN_ENDING.test(previous) || LIST_LABEL.test(line) || line.includes('=')) return false;
  if (previous.length < MIN_FILL_RATIO * maxLineLength) return false;
  return DEVANAGARI_CONTINUATION.test(line)
    ? previous.length >= MIN_DEVANAGARI_WRAPPED_LENGTH
    : previous.length >= MIN_WRAPPED_LENGTH && LATIN_CONTINUATION.test(line);
}

/** Removes the line breaks that the printed page's width put inside sentences. */
export function joinWrappedLines(text: string): string {
  const lines = text.split('\n').map((line) => line.trim());
  const maxLineLength = Math.max(...lines.map((line) => line.length));
  return lines.reduce((joinedText, line, index) => {
    const previous = lines[index - 1] ?? '';
    if (!isWrapped(previous, line, maxLineLength)) return `${joinedText}\n${line}`;
    // The hyphen stays, as it may belong to the word.
    return /\S-$/.test(previous) ? joinedText + line : `${joinedText} ${line}`;
  });
}
