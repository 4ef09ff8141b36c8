/** Reads the labelled facts of a paper's heading: class, subject, time, date and maximum marks. */
import dayjs from 'dayjs';
import 'dayjs/locale/hi';

import { createRange } from '@/lib/common/createRange';
import { parseDecimal } from '@/lib/common/numbers';
import { LABEL_LANGUAGES, MAX_DURATION_MIN, MAX_TARGET_MARKS } from '@/lib/paper/paper';
import { replaceMatches, type Line } from '@/lib/questionImport/text/line';
import { joinPatterns } from '@/lib/questionImport/text/patterns';

import type { PaperDetails } from './entry';

/** The groups that a fact's pattern captured. */
type FactValues = (string | undefined)[];
type FactReader = (values: FactValues) => PaperDetails | null;

const MONTH_COUNT = 12;
/** Hindi typists often use the visarga for a colon. */
const COLON = '[ .:ः=–-]*';
const MARKS_LABEL = joinPatterns([
  /(?:max(?:imum)?\.?|total|full) ?marks/,
  /\bm\. ?m|\bmm|\b(?:marks|total)(?= ?:)/,
  /पूर्णांक|(?:अधिकतम|कुल) अंक/,
]);
const TIME_LABEL = '(?:time(?: allowed| allotted)?|duration|(?:निर्धारित )?समय)';
const HOURS = String.raw`(\d+(?:[.:]\d+| ?½| 1/2)?) ?(?:hours?|hrs?|घंटे|घंटा|घण्टे|घण्टा)\.? ?`;
const MINUTES = String.raw`(\d+) ?(?:minutes?|mins?|मिनट)\.?`;
const DAY_MONTH_YEAR = String.raw`(\d{1,2})(?:st|nd|rd|th)?[ ./-]+(\d{1,2}|[^\s\d,./-]{2,})[ ,./-]+(\d{4})`;
/** "10", "10th", "X-A" or "दसवीं". */
const CLASS_NAME = String.raw`((?:\d{1,2}(?:st|nd|rd|th|वीं)?|[IVX]{1,4}|\S+वीं)(?:[ -]?[A-F])?)(?!\w)`;
/** Text up to a gap, a separator or the end of the line. */
const PHRASE = String.raw`([^\t|·,:\uFFFC]+?)(?= {2}|[\t|·,]| *$)`;

function readTargetMarks([marks = '']: FactValues): PaperDetails | null {
  const targetMarks = parseDecimal(marks) ?? 0;
  return targetMarks > 0 && targetMarks <= MAX_TARGET_MARKS ? { targetMarks } : null;
}

function readDuration([hours = '0', minutes = '0']: FactValues): PaperDetails | null {
  // "2.30 hours" is a clock reading, and "2.5 hours" a decimal.
  const clock = /^(\d)[.:]([0-4]\d)$/.exec(hours);
  const hoursMin = clock
    ? Number(clock[1]) * 60 + Number(clock[2])
    : (parseDecimal(hours.replace('1/2', '½')) ?? 0) * 60;
  const durationMin = Math.round(hoursMin + Number(minutes));
  return durationMin > 0 && durationMin <= MAX_DURATION_MIN ? { durationMin } : null;
}

/** A date such as 01/02/2027 has two readings, so it stays text. */
function readDate([day = '', month = '', year = '']: FactValues): PaperDetails | null {
  const isNamed = (index: number): boolean =>
    LABEL_LANGUAGES.some((language) =>
      dayjs(new Date(2000, index))
        .locale(language)
        .format('MMMM')
        .toLowerCase()
        .startsWith(month.toLowerCase()),
    );
  const isUnambiguous = Number(day) > MONTH_COUNT || Number(day) === Number(month);
  const monthIndex =
    /\d/.test(month) && isUnambiguous
      ? Number(month) - 1
      : createRange(MONTH_COUNT).findIndex(isNamed);
  const date = dayjs(new Date(Number(year), monthIndex, Number(day)));
  return date.month() === monthIndex ? { examDate: date.format('YYYY-MM-DD') } : null;
}

const FACTS: [string, FactReader][] = [
  // Printing adds the fields that the pupil fills in.
  ['(?:(?:student.s )?name|roll (?:no|number)|date|नाम|अनुक्रमांक)[ .:]*_', () => ({})],
  [String.raw`${MARKS_LABEL}${COLON}(\d+(?:\.\d+| ?½)?)(?: marks)?`, readTargetMarks],
  [`${TIME_LABEL}${COLON}(?:${HOURS})?(?:${MINUTES})?`, readDuration],
  [`(?:date|दिनांक)${COLON}${DAY_MONTH_YEAR}`, readDate],
  [String.raw`(?:\b(?:class|std)|कक्षा)${COLON}${CLASS_NAME}`, ([className]) => ({ className })],
  [
    String.raw`(?:\bsub(?:ject)?|विषय) ?[.:ः–-][ :–-]*${PHRASE}`,
    ([subject]) => ({ subject: subject?.trim() }),
  ],
];
const FACT_READERS = FACTS.map(([source, readFact]) => ({
  pattern: new RegExp(source, 'gi'),
  readFact,
}));

/** Adds the facts in `line` to `details`, and returns the line with a tab in place of each. */
export function extractFacts(line: Line, details: PaperDetails): Line {
  return FACT_READERS.reduce(
    (rest, { pattern, readFact }) =>
      replaceMatches(rest, pattern, (match) => {
        const fact = readFact(match.slice(1));
        if (!fact || Object.keys(fact).some((name) => name in details)) return null;
        Object.assign(details, fact);
        return [{ type: 'text', text: '\t' }];
      }),
    line,
  );
}
