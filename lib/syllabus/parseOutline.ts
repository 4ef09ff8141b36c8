/** Reads an indented, bulleted or numbered outline, with periods such as "Triangles (15)". */
import { convertDevanagariDigits } from '@/lib/common/numbers';

import { MAX_PLANNED_PERIODS, SYLLABUS_LEVELS, type SyllabusLevel } from './syllabusNode';

export const MAX_OUTLINE_LINE_COUNT = 2000;
const MAX_OUTLINE_LENGTH = 200_000;

export interface OutlineItem {
  name: string;
  plannedPeriods: number;
  /** The level that a word such as "Chapter" names. */
  namedLevel: SyllabusLevel | null;
  /** 0 for the outermost items, and at most 1 more than the depth of the item above. */
  depth: number;
}

interface OutlineLine extends Omit<OutlineItem, 'depth'> {
  indent: number;
  /** Lines with the same indent and style are siblings. */
  style: string;
}

const TAB_SPACES = '    ';
const MAX_PERIODS_LABEL_LENGTH = 40;
const LEVEL_WORDS: Record<SyllabusLevel, string> = {
  class: 'class|grade|std|कक्षा',
  subject: 'subject|विषय',
  unit: 'unit|module|इकाई',
  chapter: 'chapter|ch(?!\\d+(?:[a-z]| and | is ))|lesson|अध्याय|पाठ',
  topic: 'topic',
};
const LEVEL_LABELS = SYLLABUS_LEVELS.map((level) => ({
  level,
  pattern: new RegExp(
    `^(?:${LEVEL_WORDS[level]})(?:[ .–-]*\\d+(?:\\.\\d+)*|[ .–-]+[IVX]+\\b| ?:)[\\s.:)–—-]*`,
    'i',
  ),
}));
const BULLET = /^(?:#{1,6} +|[-*+–o] +|[•◦▪●○■·➢>] *)/;
const NUMBER_LABELS: [string, RegExp][] = [
  ['1.1.1', /^\d+(?:\.\d+){2,}\.?(?:\s+|(?=[A-Z][a-z]{2}))/],
  ['1.1', /^\d+\.\d+\.?(?:\s+|(?=[A-Z][a-z]{2}))/],
  ['1', /^(?:\(?\d{1,3}[.)](?!\d)\s*|\d{1,2}\s+(?=[A-Z][a-zA-Z]|[\u0900-\u097F]))/],
  ['i', /^\(?[ivx]+[.)]\s+/],
  ['I', /^\(?[IVX]+[.)]\s+/],
  ['a', /^\(?[a-zक-ञ][.)]\s+/],
  ['A', /^\(?[A-Z][.)]\s+(?![A-Z]\.)/],
];
const LEADING_NUMBER = /^[\s#*•-]*[\d०-९]+[\s.)]/;
const PERIOD_WORD = '(?:periods?|pds?|classes|lectures?|hours?|hrs?|कालांश|पीरियड)\\.?';
const PERIODS = new RegExp(
  `[\\s:,|–—-]*(?:[[(] ?(\\d+) ?(?:${PERIOD_WORD})? ?[\\])](?: ?${PERIOD_WORD})?|(?<![\\d.])(\\d+) ?${PERIOD_WORD}|[[(]?${PERIOD_WORD} ?[:=–-]? ?(\\d+)[\\])]?|(?:\\t| [–—-] |\\.{3,}) *(\\d+))[.,;]?$`,
  'i',
);

/** In an outline that has no numbering, the 3 of "3 Dimensional shapes" is part of the name. */
function parseLine(source: string, isNumbered: boolean): OutlineLine | null {
  const indent = source
    .slice(0, source.length - source.trimStart().length)
    .replaceAll('\t', TAB_SPACES).length;
  const typedText = source.replaceAll('**', '').trim();
  const bullet = BULLET.exec(typedText)?.[0] ?? '';
  const content = typedText.slice(bullet.length).replace(/^\*(.+)\*$/, '$1');
  if (/^[-=_*\s]*$/.test(content)) return null;
  // Offsets in `text` apply to `content`, which keeps the digits as they were typed.
  const text = convertDevanagariDigits(content);

  const periods = PERIODS.exec(text.slice(-MAX_PERIODS_LABEL_LENGTH));
  const periodCount = Number(periods?.slice(1).find(Boolean));
  const hasPeriods = periods !== null && periodCount <= MAX_PLANNED_PERIODS && periods[0] !== text;
  const end = text.length - (hasPeriods ? periods[0].length : 0);

  const named = LEVEL_LABELS.find(({ pattern }) => pattern.test(text));
  const numberLabels = isNumbered || !/^\d+\s/.test(text) ? NUMBER_LABELS : [];
  const [numberStyle = '', numberPattern] =
    numberLabels.find(([, pattern]) => pattern.test(text)) ?? [];
  const labelLength =
    named?.level === 'class' ? 0 : ((named?.pattern ?? numberPattern)?.exec(text)?.[0].length ?? 0);
  return {
    name: (content.slice(labelLength, end) || content.slice(0, end))
      .replace(/\s+/g, ' ')
      .replace(/ ?:$/, '')
      .trim(),
    plannedPeriods: hasPeriods ? periodCount : 0,
    namedLevel: named?.level ?? null,
    indent,
    style: named?.level ?? bullet.trim() + numberStyle,
  };
}

/** `ancestors` is the path to the line above. A stray space does not count as an indent. */
function findDepth(line: OutlineLine, ancestors: OutlineLine[]): number {
  const isAligned = ({ indent }: OutlineLine): boolean => Math.abs(indent - line.indent) <= 1;
  const isLowerLevel = ({ namedLevel }: OutlineLine): boolean =>
    namedLevel !== null &&
    line.namedLevel !== null &&
    SYLLABUS_LEVELS.indexOf(namedLevel) >= SYLLABUS_LEVELS.indexOf(line.namedLevel);
  const index = ancestors.findIndex(
    (ancestor) =>
      isLowerLevel(ancestor) ||
      (isAligned(ancestor) ? ancestor.style === line.style : ancestor.indent > line.indent),
  );
  return index < 0 ? ancestors.length : index;
}

function splitLines(text: string): string[] {
  return text
    .replace(/[\u00A0\u2003]/g, ' ')
    .replace(/[\u200B\u2060\uFEFF]/g, '')
    .split(/[\r\n\u2028\u2029]+/);
}

export function isOutlineTooLong(text: string): boolean {
  return (
    text.length > MAX_OUTLINE_LENGTH || splitLines(text.trim()).length > MAX_OUTLINE_LINE_COUNT
  );
}

export function parseOutline(text: string): OutlineItem[] {
  const ancestors: OutlineLine[] = [];
  const sources = splitLines(text);
  const isNumbered = sources.filter((source) => LEADING_NUMBER.test(source)).length > 1;
  return sources
    .flatMap((source) => parseLine(source, isNumbered) ?? [])
    .map((line) => {
      const depth = findDepth(line, ancestors);
      ancestors.splice(depth, Infinity, line);
      return {
        name: line.name,
        plannedPeriods: line.plannedPeriods,
        namedLevel: line.namedLevel,
        depth,
      };
    });
}
