/** The reasons for which the review asks the teacher to check an entry, most serious first. */
export const ENTRY_WARNINGS = [
  'possibleAnswer',
  'unclearAnswer',
  'emphasizedOption',
  'unmatchedKey',
  'incomplete',
  'unreadableText',
  'doubtfulLabel',
  'relabeledReference',
  'possibleReference',
  'marksMismatch',
  'unreadableMarks',
  'unevenMarks',
  'unorderedLabels',
  'noOptions',
  'missingOption',
  'optionsOrParts',
  'trailingText',
  'skippedNumber',
  'noNumber',
] as const;
export type EntryWarning = (typeof ENTRY_WARNINGS)[number];
