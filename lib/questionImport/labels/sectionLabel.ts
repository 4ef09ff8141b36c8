const SECTION_LABEL =
  /^[^\w\u0900-\u097F•(]{0,6}(?:section|part|group|खंड|खण्ड|भाग)[\s:–—-]*['"‘“(]?(?<![a-z])([a-h]|[ivx]{1,4}|\d{1,2}|[कखगघङअबसद])(?![\w\u0900-\u097F])['"’”)]?/i;
/** What follows the label in a sentence, or in the header of two columns. */
const NON_HEADING_ENDING = /^,? (?:[a-z]{2}|में|के |का )|^\s+(?:Group|Part) \w+$/;
const TASK_HEADING =
  /^(?:(?:very )?(?:short|long)[ -](?:answer|question)|multiple[ -]choice|mcqs?\b|objective|subjective|fill (?:in|up)|(?:state |write )?(?:whether )?true ?(?:or|\/|and)|match the|(?:choose|tick|select|circle) the (?:correct|right|best)|(?:answer|attempt|solve|do) (?:the following|these|any|all|in |briefly|as )|(?:name|define) the following|assertion\W+(?:and )?reason|case[ -](?:study|based) questions|\w+[ -]marks? questions|बहुविकल्प|वस्तुनिष्ठ|(?:अति ?)?लघु|दीर्घ|रिक्त स्थान|सही विकल्प|सत्य ?(?:\/|या)|किन्हीं|निम्नलिखित (?:में से किन्हीं|प्रश्नों))/i;

export interface SectionLabel {
  /** The A of "Section A", in upper case. */
  symbol: string;
  end: number;
}

/** Parses "Section A", "PART – II" or "खंड क" at the start of a heading. */
export function parseSectionLabel(text: string): SectionLabel | null {
  const match = SECTION_LABEL.exec(text);
  if (!match?.[1] || /^part \(?[a-h]\)|^[a-z].*\.$/.test(text.replace(/^Part \(/, 'part (')))
    return null;
  const end = match[0].length;
  return NON_HEADING_ENDING.test(text.slice(end)) ? null : { symbol: match[1].toUpperCase(), end };
}

/** True for a heading that names a task, such as "Fill in the blanks". */
export function isTaskHeading(text: string): boolean {
  return TASK_HEADING.test(text.replace(/^[^\w\u0900-\u097F]+/, ''));
}
