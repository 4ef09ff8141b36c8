/** The English and Hindi phrases that tell what a line is. */
import type { QuestionType } from '@/lib/paper/question';

import { hasBlank, type Line } from '../text/line';

const COUNT_WORDS = [
  'one|एक',
  'two|दो',
  'three|तीन',
  'four|चार',
  'five|पाँच|पांच',
  'six|छह|छः',
  'seven|सात',
  'eight|आठ',
  'nine|नौ',
  'ten|दस',
  'eleven|ग्यारह',
  'twelve|बारह',
];
export const COUNT = `\\d{1,3}|${COUNT_WORDS.join('|')}`;

/** Bullets, arrows and emoji. */
export const DECORATION = '(?:[•\\u2190-\\u2BFF\\uD83C-\\uD83E\\uDC00-\\uDFFF] ?){0,4}';

const ATTEMPT_COUNT = new RegExp(
  [
    `(?:(?:attempt|answer|solve|do|on|define|explain) |\\()any (${COUNT})(?= ?(?:[:.)(,[–-]|$| of| out| from| question| part| in | \\d))`,
    `any (${COUNT}) (?:out )?of`,
    `(?:किन्हीं|किन्ही|कोई|किसी) (${COUNT})(?:\\)| (?:प्रश्न|पर |का |के |की |को |हल|विषय|भाग))`,
  ].join('|'),
  'i',
);
/** With these, the count covers only some of the questions, which a section cannot express. */
const PARTIAL_CHOICE = /remaining|the rest|other questions|is compulsory|from each|शेष/i;
const COMMAND =
  /^(?:answer|attempt|arrange|balance|calculate|change|classify|compare|complete|compute|construct|convert|define|derive|describe|determine|differentiate|discuss|distinguish|draw|evaluate|expand|explain|express|factori[sz]e|fill|find|give|hence|identify|integrate|justify|label|list|mention|name|plot|prove|read|rewrite|show|simplify|sketch|solve|state|translate|verify|write)\b|(?:िए|िये|करें|करो|लिखें|लिखो|दें|ाइए|ाइये|ाओ) ?[।|:.–-]*$/i;
const INTERROGATIVE = /^(?:what|why|how|which|who|whom|whose|where|when) /i;
const INSTRUCTIONS_HEADING =
  /^(?:(?:general|important) )?(?:instructions?(?: (?:to|for) (?:the )?\w+)?|notes?|n\.b\.|(?:सामान्य |आवश्यक )?निर्देश|नोट) ?(?:[:–-][ -]*|$)/i;
const INSTRUCTION =
  /\b(?:all (?:the )?questions|(?:is|are) compulsory|not (?:allowed|permitted)|question paper|this paper|(?:each|every) question|carr(?:y|ies) \S+ marks?|negative marking|answer[ -](?:sheet|book)|your (?:name|roll)|neatly|rough work|the (?:following )?instructions|internal choice|any \w+ (?:other |more )?questions|any \w+ of the (?:rest|remaining))|अनिवार्य ह|प्रश्न[ -]?पत्र में|प्रत्येक प्रश्न|सभी प्रश्न/i;
const DIRECTIONS =
  /^\(?(?:directions?\s*(?:[:(–-]|for\b)|निर्देश ?[:(–-]|(?:for )?(?:questions?|Q\.?|प्रश्न) ?(?:nos?\.? |numbers? |संख्या )?\d+ ?(?:to|and|&|से|और|[–-]) ?(?:Q\.? ?)?\d)/i;
const PASSAGE =
  /^(?:(?:read|study) the\b|passage\b|case study\b|instructions? ?:)|(?:गद्यांश|काव्यांश|पद्यांश).*पढ़/i;
const CLOSING_REMARK =
  /^\W*(?:let me know|would you like|do you want|if you(?:'d| would)? (?:like|want|need)|i hope|hope this|feel free|all the best|best of luck|good luck|end of (?:the )?(?:question )?paper)/i;
const SEPARATOR = /^[-–—([ ]*(?:or|अथवा|या)(?: ?\/ ?(?:or|अथवा))?[-–—)\]: ]*$/i;
const TYPE_PHRASES: [QuestionType, RegExp][] = [
  [
    'trueFalse',
    /true['"’”]? ?(?:or|\/|and) ?['"‘“]?false|\bT ?\/ ?F\b|(?:सत्य|सही) ?(?:\/|या|अथवा) ?(?:असत्य|गलत)/i,
  ],
  [
    'mcq',
    /multiple[ -]choice|\bMCQ|(?:choose|tick|select|circle|pick) the (?:correct|right|best|most)|बहुविकल्प|सही (?:विकल्प|उत्तर) (?:का )?(?:चुन|चयन)/i,
  ],
  ['fillBlank', /fill (?:in|up)(?: the)? blank|रिक्त स्थान|खाली स्थान/i],
  ['match', /^match\b|\bmatch the\b|मिलान|सुमेलित/i],
  ['long', /\blong[ -](?:answer|question)|दीर्घ/i],
  ['short', /\bshort[ -](?:answer|question)|लघु ?उत्तर/i],
];

export function parseCount(text: string): number | null {
  if (/^\d+$/.test(text)) return Number(text) || null;
  return (
    COUNT_WORDS.findIndex((words) => words.split('|').includes(text.toLowerCase())) + 1 || null
  );
}

/** Reads the N of "Attempt any N". */
export function parseAttemptCount(text: string): number | null {
  const match = PARTIAL_CHOICE.test(text) ? null : ATTEMPT_COUNT.exec(text.replace(/\s+/g, ' '));
  return match && parseCount(match.slice(1).find(Boolean) ?? '');
}

export function isCommand(text: string): boolean {
  return COMMAND.test(text);
}

/** True for a line that asks something: a question, a command or a sentence with a blank. */
export function isPrompt(line: Line): boolean {
  const { text } = line;
  return (
    text.includes('?') ||
    hasBlank(line) ||
    INTERROGATIVE.test(text) ||
    (text.includes(' ') && isCommand(text))
  );
}

/** Returns the length of a leading "General instructions:", or 0. */
export function measureInstructionsHeading(text: string): number {
  return INSTRUCTIONS_HEADING.exec(text)?.[0].length ?? 0;
}

export function isInstruction(text: string): boolean {
  return !text.includes('?') && INSTRUCTION.test(text);
}

/** True for "Directions:" and "Questions 5 to 8…". */
export function opensDirections(text: string): boolean {
  return DIRECTIONS.test(text);
}

/** True for "Read the passage", which may also be the stem of a question. */
export function opensPassage(text: string): boolean {
  return PASSAGE.test(text);
}

/** True for the last words of a paper or of a chat assistant's reply. */
export function isClosingRemark(text: string): boolean {
  return CLOSING_REMARK.test(text);
}

/** True for the OR between alternatives. */
export function isSeparator(text: string): boolean {
  return SEPARATOR.test(text);
}

/** Finds the question type that a heading or a lead-in names. */
export function findNamedType(text: string): QuestionType | null {
  return TYPE_PHRASES.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
