const VERTEX_LETTERS = 'ABCDEFGHIJKLMNPQRSTUVWXYZ';
const SCRIPT_SOURCE_CHARACTERS = '0123456789-n';
const SCRIPT_CHARACTERS = { _: '₀₁₂₃₄₅₆₇₈₉₋ₙ', '^': '⁰¹²³⁴⁵⁶⁷⁸⁹⁻ⁿ' };

/** One Latin or lower-case Greek letter, or the capitals that name a side or a polygon. */
const VARIABLE_PATTERN = /^([a-zα-ω]|[A-Z]{1,4})$/;
const UNIT_PATTERN = /^[mgsNVA]$/;
const QUANTITY_END_PATTERN = /(\d|\)|(^|[^A-Za-z])[a-z]) $/;
/** A hyphen beside a word, as in "x-axis", is not a minus sign. */
const MINUS_PATTERN = /(?<![A-Za-z]{3}|[\u0900-\u097f])-(?![A-Za-z]{3}|[\u0900-\u097f])/g;

export interface LabelRun {
  text: string;
  isItalic: boolean;
}

/** Trims `text` to one line, and turns `A_1` into `A₁`, `x^2` into `x²` and `x-1` into `x−1`. */
export function normalizeLabel(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/([_^])(-?\d+(?![\d.]*\.\d)|n)/g, (_, marker: '_' | '^', script: string) =>
      [...script]
        .map((character) => SCRIPT_CHARACTERS[marker][SCRIPT_SOURCE_CHARACTERS.indexOf(character)])
        .join(''),
    )
    .replace(MINUS_PATTERN, '−');
}

function isUnit(word: string, precedingText: string): boolean {
  return UNIT_PATTERN.test(word) && QUANTITY_END_PATTERN.test(precedingText);
}

/** Splits `label` so that variables are italic, while numbers, words and units are upright. */
export function splitLabelRuns(label: string): LabelRun[] {
  return [...label.matchAll(/[A-Za-z]+|[α-ω]|[^A-Za-zα-ω]+/g)].map(({ 0: text, index }) => ({
    text,
    isItalic: VARIABLE_PATTERN.test(text) && !isUnit(text, label.slice(0, index)),
  }));
}

/** Returns the first of A to Z, then A₁ to Z₁ and so on, that is not used. O is for centres. */
export function findUnusedLabel(usedLabels: Set<string>): string {
  for (let round = 0; ; round++) {
    const suffix = round === 0 ? '' : normalizeLabel(`_${round}`);
    const letter = [...VERTEX_LETTERS].find((candidate) => !usedLabels.has(candidate + suffix));
    if (letter) return letter + suffix;
  }
}
