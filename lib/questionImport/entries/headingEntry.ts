/** Sorts the lines above the first question into paper details, instructions and directions. */
import type { GenerateId } from '@/lib/common/ids';
import { parseItemLabel } from '@/lib/questionImport/labels/itemLabel';
import {
  isInstruction,
  measureInstructionsHeading,
  removeEmoji,
} from '@/lib/questionImport/labels/wording';
import {
  hasText,
  isPlainText,
  removeMatch,
  sliceLine,
  type Line,
} from '@/lib/questionImport/text/line';
import { compilePatterns } from '@/lib/questionImport/text/patterns';
import { startsInLowerCase } from '@/lib/questionImport/text/sentences';
import { writePlainText, writeRichText } from '@/lib/questionImport/text/writeLines';
import { createOrderedList, createRichText } from '@/lib/richText/builders';
import type { BlockNode, RichText } from '@/lib/richText/types';

import { buildDirectionsEntry, type PaperDetails, type SplitEntry } from './entry';
import { extractFacts } from './headingFacts';

const MAX_TITLE_LENGTH = 90;
const SCHOOL =
  /school|vidyalaya|college|academy|institute|university|convent|classes|coaching|विद्यालय|स्कूल|कॉलेज/i;
const EXAM =
  /exam|\btest\b|paper|worksheet|assessment|assignment|quiz|परीक्षा|प्रश्न[ -]?पत्र|कार्यपत्र/i;
const SUBJECT = compilePatterns(
  [
    /^(?:math(?:s|ematics)?|(?:social |computer |general )?science|physics|chemistry|biology)\b/,
    /^(?:english|hindi|sanskrit|history|geography|economics|accountancy|business studies|EVS)\b/,
    /^(?:गणित|(?:सामाजिक )?विज्ञान|हिंदी|हिन्दी|अंग्रेज|संस्कृत)/,
  ],
  'i',
);
const ACADEMIC_YEAR = /^\(?(?:(?:session|सत्र)[ :–-]*)?20\d\d ?[–-] ?\d{2,4}\)?$/i;
const SENTENCE = /(?:[a-z]{3}\.|[?!:।])\W{0,3}$|^(?:sure|here|certainly)\b/i;
/** Its full stop ends no sentence: "Time: 3 hrs." */
const TIME_UNIT = /(?:hrs|mins?|hours|minutes)\.$/i;
/** "Set A" is neither a title nor a subject. */
const ANY_TITLE = /^(?!set\b).{3}/i;
const ONE_OR_TWO_WORDS = /^(?!set\b|सेट)[a-z\u0900-\u097F]+(?: [a-z\u0900-\u097F]+)?$/i;
/** What is left of "(class 9 science)" once the class is read. */
const UNOPENED_BRACKET = /\)(?<=^[^(]*)$/;
/** Text between tabs, bars, dots or wide spaces, without the punctuation around it. */
const PHRASE = /[^\s|·,:)–—-](?:(?! {2})[^\t|·])*(?<![\s,:(–—-])/g;

function listPhrases(line: Line): Line[] {
  return [...line.text.matchAll(PHRASE)].map(({ 0: text, index }) =>
    removeMatch(removeEmoji(sliceLine(line, index, index + text.length)), UNOPENED_BRACKET),
  );
}

/** Fills the school, title and subject from `phrases`, and returns those that are left. */
function assignTitles(phrases: Line[], details: PaperDetails): Line[] {
  const remaining = [...phrases];
  function assignField(field: 'schoolName' | 'examTitle' | 'subject', pattern: RegExp): void {
    const index = remaining.findIndex((phrase) => pattern.test(phrase.text) && isPlainText(phrase));
    if (index >= 0 && !details[field]) details[field] = writePlainText(remaining.splice(index, 1));
  }
  assignField('schoolName', SCHOOL);
  assignField('examTitle', EXAM);
  if (details.examTitle) assignField('subject', SUBJECT);
  assignField('examTitle', ANY_TITLE);
  assignField('subject', ONE_OR_TWO_WORDS);
  const yearIndex = remaining.findIndex(({ text }) => ACADEMIC_YEAR.test(text));
  if (yearIndex >= 0 && details.examTitle)
    details.examTitle += `, ${writePlainText(remaining.splice(yearIndex, 1))}`;
  return remaining.map((line) => ({ ...line, followsGap: true }));
}

/** Instructions that are numbered in sequence become a list. */
function writeInstructions(lines: Line[]): RichText {
  const leadIn: Line[] = [];
  const items: Line[][] = [];
  const firstLabel = lines
    .map(({ text }) => parseItemLabel(text))
    .find((label) => label?.value === 1);
  for (const line of lines) {
    const label = parseItemLabel(line.text);
    if (label && label.style === firstLabel?.style && label.value === items.length + 1)
      items.push([sliceLine(line, label.end)]);
    else (items.at(-1) ?? leadIn).push(line);
  }
  if (!firstLabel) return writeRichText(lines);
  const list = createOrderedList(
    items.map((item) => writeRichText(item).content as BlockNode[]),
    { numberStyle: firstLabel.style, labelPattern: firstLabel.pattern },
  );
  return createRichText([...(leadIn.length > 0 ? writeRichText(leadIn).content : []), list]);
}

/** A picture on a line of its own, above other lines. */
function findLogo([firstLine, secondLine]: Line[]): PaperDetails['logo'] {
  const [node, ...otherNodes] = firstLine?.nodes ?? [];
  if (!secondLine || node?.type !== 'picture' || otherNodes.length > 0) return undefined;
  const { filePath, widthPt, heightPt } = node.attrs;
  return { filePath, aspectRatio: widthPt / heightPt };
}

/** False for a line of titles and facts. */
function isProse({ text, block }: Line, nextLine: Line | undefined): boolean {
  const isWrapped = startsInLowerCase(nextLine) && !text.includes(':');
  const isSentence = SENTENCE.test(text.replace(TIME_UNIT, ''));
  return (
    Boolean(block) || isSentence || isWrapped || text.replace(/\s+/g, ' ').length > MAX_TITLE_LENGTH
  );
}

function startsInstructions(line: Line, nextLine: Line | undefined): boolean {
  if (measureInstructionsHeading(line.text) > 0) return true;
  // "Sample question paper" has the words of an instruction.
  const isExamTitle =
    EXAM.test(line.text) && !isProse(line, nextLine) && !parseItemLabel(line.text);
  return isInstruction(line.text) && !isExamTitle;
}

function readDetails(titleLines: Line[], instructionLines: Line[]): PaperDetails {
  const logo = findLogo([...titleLines, ...instructionLines]);
  const details: PaperDetails = logo ? { logo } : {};
  const phrases = titleLines
    .slice(logo ? 1 : 0)
    .flatMap((line) => listPhrases(extractFacts(line, details)));
  const notes = [
    ...assignTitles(phrases, details),
    ...instructionLines.map((line) => sliceLine(line, measureInstructionsHeading(line.text))),
  ].filter(hasText);
  return notes.length > 0 ? { ...details, instructions: writeInstructions(notes) } : details;
}

/** Returns the heading, then any prose above its instructions as directions. */
export function buildHeadingEntries(lines: Line[], generateId: GenerateId): SplitEntry[] {
  const instructionsIndex = lines.findIndex((line, index) =>
    startsInstructions(line, lines[index + 1]),
  );
  const topLines = instructionsIndex < 0 ? lines : lines.slice(0, instructionsIndex);
  const instructionLines = lines.slice(topLines.length);
  const proseLines = topLines.filter((line, index) => isProse(line, lines[index + 1]));
  const titleLines = topLines.filter((line, index) => !isProse(line, lines[index + 1]));
  const details = readDetails(titleLines, instructionLines);

  const entries: SplitEntry[] = [];
  if (Object.keys(details).length > 0)
    entries.push({
      kind: 'heading',
      id: generateId(),
      lines: [...titleLines, ...instructionLines],
      details,
    });
  if (proseLines.length > 0) entries.push(buildDirectionsEntry(proseLines, generateId));
  return entries;
}
