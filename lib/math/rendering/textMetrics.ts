const DEFAULT_ADVANCE_EM = 0.6;

/** The first match applies. Devanagari values approximate Noto Serif Devanagari. */
const ADVANCES_EM: [RegExp, number][] = [
  // A virama joins two consonants into a conjunct that is narrower than both.
  [/\u094d/, -0.3],
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[\u0903\u093e-\u0940\u0949-\u094c]/, 0.26],
  [/र/, 0.42],
  [/[आओऔ]/, 1.02],
  [/[अऊऋकखजझञणफलश]/, 0.73],
  [/[\u0900-\u097f]/, 0.56],
  [/[\u0b80-\u0d7f]/, 0.8],
  [/[\u2030\u2103\u2190-\u{10ffff}]/u, 1],
  [/\p{Lu}/u, 0.72],
];

/** Estimates the advance of a character that MathJax's fonts lack. Hermes cannot measure text. */
export function estimateAdvanceEm(character: string): number {
  return ADVANCES_EM.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_ADVANCE_EM;
}
