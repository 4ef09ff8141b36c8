import { removeMatch, type Line } from '@/lib/questionImport/text/line';
import { compilePatterns, getFirstCapture, joinPatterns } from '@/lib/questionImport/text/patterns';

import { COUNT, parseCount } from './counts';
import { isCommand } from './wording';

const ATTEMPT_COUNT = compilePatterns(
  [
    // "Answer any two." and "(any 2)", but not "Explain any two causes"
    String.raw`(?:(?:attempt|answer|solve|do|on|define|explain) |\()any (${COUNT})(?= ?(?:[:.)(,[–-]|$| of| out| from| question| part| in | \d))`,
    `any (${COUNT}) (?:out )?of`,
    String.raw`(?:किन्हीं|किन्ही|कोई|किसी) (${COUNT})(?:\)| (?:प्रश्न|पर |का |के |की |को |हल|विषय|भाग))`,
  ],
  'i',
);
/** Above a list, any wording offers a choice among its items: "Make sentences with any two words:". */
const LEAD_IN_COUNT = compilePatterns(
  [String.raw`\bany (${COUNT})(?: \w+)? ?[:.–-]*$`, `(?:किन्हीं|किन्ही) (${COUNT}) `],
  'i',
);
/** With these, the count covers only some of the questions. */
const PARTIAL_CHOICE = /remaining|the rest|other questions|is compulsory|from each|शेष/i;
const ATTEMPT_SCOPE = joinPatterns([
  ` (?:out )?of(?: the following)?(?: (?:${COUNT}))?(?: questions)?`,
  ' from this section',
]);
const ATTEMPT_SENTENCE = compilePatterns(
  [
    String.raw`[[(]?(?<!and |then |, )(?:attempt|answer) any (?:${COUNT})(?: questions?)?${ATTEMPT_SCOPE}?(?:[.:]?[\])]| ?[.:]-?|$)`,
    `^किन्हीं (?:${COUNT}) प्रश्नों के उत्तर (?:दीजिए|दें)।?$`,
  ],
  'i',
);

/** Removes a sentence that says no more than the one that printing writes from `attemptCount`. */
export function removeAttemptSentence(line: Line): Line {
  return removeMatch(line, ATTEMPT_SENTENCE);
}

/** Reads how many of the parts under `leadIn` are attempted. */
export function parsePartAttemptCount(leadIn: string): number | null {
  const lastSentence = leadIn.split(/[.।] /).at(-1) ?? '';
  const count = isCommand(lastSentence) ? getFirstCapture(LEAD_IN_COUNT.exec(lastSentence)) : '';
  return parseAttemptCount(leadIn) ?? parseCount(count);
}

/** Reads the N of "Attempt any N". */
export function parseAttemptCount(text: string): number | null {
  if (PARTIAL_CHOICE.test(text)) return null;
  return parseCount(getFirstCapture(ATTEMPT_COUNT.exec(text.replace(/\s+/g, ' '))));
}
