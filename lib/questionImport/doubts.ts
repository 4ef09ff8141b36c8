/** The reasons for which the review asks the teacher to check an entry, most serious first. */
export const DOUBTS = [
  'possibleAnswer',
  'unclearAnswer',
  'emphasizedOption',
  'unmatchedKey',
  'incomplete',
  'marksMismatch',
  'unreadableMarks',
  'unevenMarks',
  'strayLabels',
  'missingOption',
  'optionsOrParts',
  'trailingText',
  'skippedNumber',
  'noNumber',
] as const;
export type Doubt = (typeof DOUBTS)[number];
