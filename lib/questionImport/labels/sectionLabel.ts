/** The headings of sections: "Section A", "PART – II", "खंड क", or a task such as "Fill in the blanks". */
import { compilePatterns, joinPatterns } from '@/lib/questionImport/text/patterns';

export interface SectionLabel {
  /** The A of "Section A", in upper case. */
  symbol: string;
  end: number;
}

const SECTION_WORD = '(?:section|part|group|खंड|खण्ड|भाग)';
const SECTION_SYMBOL = String.raw`(?<![a-z])(?:[a-h]|[ivx]{1,4}|\d{1,2}|[कखगघङअबसद])(?![\w\u0900-\u097F])`;
const SECTION_LABEL = new RegExp(
  String.raw`^[^\w\u0900-\u097F•(]{0,6}${SECTION_WORD}[\s:–—-]*['"‘“(]?(${SECTION_SYMBOL})['"’”)]?`,
  'i',
);
const REFERENCE = compilePatterns([
  /^(?:part \(?|Part \()[a-h]\)/, // Part (a) of a question
  /^[a-z].*\.$/, // The end of a wrapped sentence
]);
const NON_HEADING_ENDING = compilePatterns([
  /^,? (?:[a-z]{2}|में|के |का )/, // Section A has…
  /^\s+(?:Group|Part) \w+$/, // The titles of two columns
]);
const TASK = joinPatterns([
  /(?:very )?(?:short|long)[ -](?:answer|question)|(?:अति ?)?लघु|दीर्घ/,
  /multiple[ -]choice|mcqs?\b|objective|subjective|बहुविकल्प|वस्तुनिष्ठ/,
  /(?:choose|tick|select|circle) the (?:correct|right|best)|सही विकल्प/,
  /fill (?:in|up)|रिक्त स्थान/,
  /(?:state |write )?(?:whether |\S+ for )?true ?(?:or|\/|and)|सत्य ?(?:\/|या)/,
  /match the/,
  /(?:answer|attempt|solve|do) (?:the following|these|any|all|in |briefly|as )/,
  /किन्हीं|निम्नलिखित (?:में से किन्हीं|प्रश्नों)/,
  /(?:name|define) the following/,
  /assertion\W+(?:and )?reason|case[ -](?:study|based) questions/,
  /\w+[ -]marks? questions/,
]);
const TASK_HEADING = new RegExp(String.raw`^[^\w\u0900-\u097F]*${TASK}`, 'i');

export function parseSectionLabel(text: string): SectionLabel | null {
  const [label, symbol] = SECTION_LABEL.exec(text) ?? [];
  if (!label || !symbol) return null;
  if (REFERENCE.test(text) || NON_HEADING_ENDING.test(text.slice(label.length))) return null;
  return { symbol: symbol.toUpperCase(), end: label.length };
}

export function isTaskHeading(text: string): boolean {
  return TASK_HEADING.test(text);
}
