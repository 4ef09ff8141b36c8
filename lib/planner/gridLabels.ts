const SOFT_HYPHEN = '\u00AD';
/** A Latin word that may be wider than a cell, with the spaces before it. */
const LONG_WORD = /( *)([a-z]{8,})/gi;
/** The consonants that start a syllable, at least 4 letters into a word and 2 before its end. */
const SYLLABLE_ONSET = /(?<=.{4})(?:[cpst]h|[bcfgp][lr]|[dt]r|qu|[^aeiouy])(?=[aeiouy].)/gi;

/**
 * Starts each long word of `text` on a new line and adds soft hyphens between its syllables.
 * Without them, a text view breaks a word that is too wide after any letter.
 */
export function hyphenateLongWords(text: string): string {
  return text.replace(LONG_WORD, (_match, spaces: string, word: string) => {
    const lineBreak = spaces === '' ? '' : '\n';
    return lineBreak + word.replace(SYLLABLE_ONSET, `${SOFT_HYPHEN}$&`);
  });
}

/** Such as "10 A", "9-B" or "8th C". */
const GRADE_AND_SECTION = /\b\d{1,2}(?:st|nd|rd|th)?[ -]?[^\s\d](?!\S)/;
const TEXT_FROM_GRADE = /\b\d{1,2}(?!\d).*/;

/** Returns the part of a group's `name` that best tells it from other groups in a narrow cell. */
export function abbreviateGroupName(name: string): string {
  return (GRADE_AND_SECTION.exec(name) ?? TEXT_FROM_GRADE.exec(name))?.[0] ?? name;
}
