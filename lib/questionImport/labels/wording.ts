/** The English and Hindi phrases that tell what a line is. */
import type { QuestionType } from '@/lib/paper/question';
import { hasBlank, replaceMatches, sliceLine, type Line } from '@/lib/questionImport/text/line';
import { compilePatterns, joinPatterns } from '@/lib/questionImport/text/patterns';

/** Bullets, arrows and emoji. */
export const DECORATION = '(?:[•\\u2190-\\u2BFF\\uD83C-\\uD83E\\uDC00-\\uDFFF] ?){0,4}';

const EMOJI = String.raw`(?:[\u2600-\u27BF\u2B50]|[\uD83C-\uD83E][\uDC00-\uDFFF]){1,9}`;
const OUTER_EMOJI = new RegExp(`^${EMOJI}|${EMOJI}$`, 'g');
const COMMAND = compilePatterns(
  [
    /^(?:answer|attempt|arrange|balance|calculate|change|classify|compare|complete|compute)\b/,
    /^(?:construct|convert|deduce|define|derive|describe|determine|differentiate|discuss|distinguish)\b/,
    /^(?:draw|evaluate|expand|explain|express|factori[sz]e|fill|find|give|hence|identify)\b/,
    /^(?:integrate|justify|label|list|mention|name|plot|prove|read|rewrite|show|simplify)\b/,
    /^(?:sketch|solve|state|translate|verify|write)\b/,
    /(?:िए|िये|करें|करो|लिखें|लिखो|दें|ाइए|ाइये|ाओ) ?[।|:.–-]*$/, // A Hindi imperative ends its sentence
  ],
  'i',
);
const INTERROGATIVE = /^(?:what|why|how|which|who|whom|whose|where|when) /i;
const INSTRUCTIONS_WORD = joinPatterns([
  /instructions?(?: (?:to|for) (?:the )?\w+)?|notes?|n\.b\./,
  /(?:सामान्य |आवश्यक )?निर्देश|नोट/,
]);
const INSTRUCTIONS_HEADING = new RegExp(
  `^(?:(?:general|important) )?${INSTRUCTIONS_WORD} ?(?:[:–-][ -]*|$)`,
  'i',
);
const INSTRUCTION = compilePatterns(
  [
    /\b(?:all (?:the )?questions|(?:each|every) question|question paper|this paper)/,
    /\b(?:(?:is|are) compulsory|not (?:allowed|permitted)|the (?:following )?instructions)/,
    /\b(?:carr(?:y|ies) \S+ marks?|negative marking|internal choice)/,
    /\b(?:answer[ -](?:sheet|book)|your (?:name|roll)|neatly|rough work)/,
    /\bany \w+ (?:(?:other |more )?questions|of the (?:rest|remaining))/,
    /अनिवार्य ह|प्रश्न[ -]?पत्र में|प्रत्येक प्रश्न|सभी प्रश्न/,
  ],
  'i',
);
const DIRECTIONS = compilePatterns(
  [
    /^\(?(?:directions?\s*(?:[:(–-]|for\b)|निर्देश ?[:(–-])/,
    /^\(?(?:for )?(?:questions?|Q\.?|प्रश्न) ?(?:nos?\.? |numbers? |संख्या )?\d+ ?(?:to|and|&|से|और|[–-]) ?(?:Q\.? ?)?\d/,
  ],
  'i',
);
const PASSAGE = compilePatterns(
  [
    /^(?:(?:read|study) the\b|passage\b|case study\b|instructions? ?:)/,
    /(?:गद्यांश|काव्यांश|पद्यांश).*पढ़/,
  ],
  'i',
);
const CLOSING_REMARK =
  /^\W*(?:let me know|would you like|do you want|if you(?:'d| would)? (?:like|want|need)|i hope|hope this|feel free|all the best|best of luck|good luck|end of (?:the )?(?:question )?paper)/i;
const SEPARATOR = /^[-–—([ ]*(?:or|अथवा|या)(?: ?\/ ?(?:or|अथवा))?[-–—)\]: ]*$/i;
const TYPE_PHRASES: [QuestionType, RegExp][] = [
  [
    'trueFalse',
    /true['"’”]? ?(?:or|\/|and)(?: \S+ for)? ?['"‘“]?false|\bT ?\/ ?F\b|(?:सत्य|सही) ?(?:\/|या|अथवा) ?(?:असत्य|गलत)/i,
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

/** Chat messages and assistants put emoji around titles, which a paper does not print. */
export function removeEmoji(line: Line): Line {
  return sliceLine(
    replaceMatches(line, OUTER_EMOJI, () => []),
    0,
  );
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
