import { OBJECT_CHARACTER } from '@/lib/questionImport/text/line';
import { joinPatterns } from '@/lib/questionImport/text/patterns';

const KEY_TITLE = joinPatterns([
  /(?:correct |model )?answers?(?: ?(?:key|sheet)s?)?/,
  /ans\.?(?: key)?|key(?: answers)?/,
  /(?:hints (?:and|&) )?solutions|marking scheme/,
  /उत्तर(?:[ -]?(?:माला|कुंजी|तालिका))?/,
]);
/** "with explanations", "(for the teacher)" */
const TITLE_SUFFIX = String.raw`(?: (?:with|and|&|to|for) [a-z' ]{3,30})?(?: ?\([a-z' ]{4,30}\))?`;
const LETTERS = String.raw`\w\u0900-\u097F`;
const KEY_HEADING = new RegExp(
  `^[^${LETTERS}]{0,6}${KEY_TITLE}${TITLE_SUFFIX}(?![${LETTERS}])[^${LETTERS}(${OBJECT_CHARACTER}]*`,
  'i',
);

/** Returns the "Answer key:" or "Solutions" that `text` starts with, or an empty string. */
export function parseKeyHeading(text: string): string {
  return KEY_HEADING.exec(text)?.[0] ?? '';
}
