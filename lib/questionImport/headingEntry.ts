/** Sorts the lines above the first question into paper details, instructions and directions. */
import type { GenerateId } from '@/lib/common/ids';
import { createOrderedList, createRichText } from '@/lib/richText/builders';
import type { BlockNode, RichText } from '@/lib/richText/types';

import { buildDirectionsEntry, type PaperDetails, type SplitEntry } from './entry';
import { extractFacts } from './headingFacts';
import { parseItemLabel } from './labels/itemLabel';
import { isInstruction, measureInstructionsHeading } from './labels/wording';
import { sliceLine, type Line } from './text/line';
import { writePlainText, writeRichText } from './text/writeLines';

const MAX_TITLE_LENGTH = 90;
const SCHOOL =
  /school|vidyalaya|college|academy|institute|university|convent|classes|coaching|विद्यालय|स्कूल|कॉलेज/i;
const EXAM =
  /exam|\btest\b|paper|worksheet|assessment|assignment|quiz|परीक्षा|प्रश्न[ -]?पत्र|कार्यपत्र/i;
const SENTENCE = /(?:[a-z]{3}\.|[?!:।])\W{0,3}$|^(?:sure|here|certainly)\b/i;
/** Text between tabs, bars, dots or wide spaces, without the punctuation around it. */
const PHRASE = /[^\s|·,:)–—-](?:(?! {2})[^\t|·])*(?<![\s,:(–—-])/g;

function listPhrases(line: Line): Line[] {
  return [...line.text.matchAll(PHRASE)].map(({ 0: text, index }) =>
    sliceLine(line, index, index + text.length),
  );
}

/** Fills the school, title and subject from `phrases`, and returns those that are left. */
function assignTitles(phrases: Line[], details: PaperDetails): Line[] {
  const remaining = [...phrases];
  function assignField(field: 'schoolName' | 'examTitle' | 'subject', pattern: RegExp): void {
    const index = remaining.findIndex(
      ({ text, nodes }) => pattern.test(text) && nodes.every(({ type }) => type === 'text'),
    );
    if (index >= 0 && !details[field]) details[field] = writePlainText(remaining.splice(index, 1));
  }
  assignField('schoolName', SCHOOL);
  assignField('examTitle', EXAM);
  assignField('examTitle', /^(?!set\b)[^]{3}/i);
  assignField('subject', /^(?!set\b|सेट)[a-z\u0900-\u097F]+(?: [a-z\u0900-\u097F]+)?$/i);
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

export function buildHeadingEntries(lines: Line[], generateId: GenerateId): SplitEntry[] {
  const details: PaperDetails = {};
  const phrases: Line[] = [];
  const instructionLines: Line[] = [];
  const directionsLines = new Set<Line>();
  let isUnderInstructions = false;

  for (const [index, line] of lines.entries()) {
    const headingLength = measureInstructionsHeading(line.text);
    const [node] = line.nodes;
    const isWrapped = /^[a-z]/.test(lines[index + 1]?.text ?? '') && !line.text.includes(':');
    const isProse =
      line.block ||
      SENTENCE.test(line.text.replace(/(?:hrs|mins?|hours|minutes)\.$/i, '')) ||
      isWrapped ||
      line.text.replace(/\s+/g, ' ').length > MAX_TITLE_LENGTH;
    isUnderInstructions ||=
      headingLength > 0 ||
      (isInstruction(line.text) &&
        Boolean(isProse || parseItemLabel(line.text) || !EXAM.test(line.text)));
    if (isUnderInstructions) {
      instructionLines.push(sliceLine(line, headingLength));
    } else if (
      index === 0 &&
      lines.length > 1 &&
      line.nodes.length === 1 &&
      node?.type === 'picture'
    ) {
      details.logo = {
        filePath: node.attrs.filePath,
        aspectRatio: node.attrs.widthPt / node.attrs.heightPt,
      };
    } else if (isProse) {
      directionsLines.add(line);
    } else {
      phrases.push(...listPhrases(extractFacts(line, details)));
    }
  }

  const notes = [...assignTitles(phrases, details), ...instructionLines].filter(({ text }) => text);
  if (notes.length > 0) details.instructions = writeInstructions(notes);
  const entries: SplitEntry[] = [];
  if (Object.keys(details).length > 0)
    entries.push({
      kind: 'heading',
      id: generateId(),
      lines: lines.filter((line) => !directionsLines.has(line)),
      details,
    });
  if (directionsLines.size > 0)
    entries.push(buildDirectionsEntry([...directionsLines], generateId));
  return entries;
}
