import type { BankLabels } from '@/lib/bank/bankEntry';
import type { GenerateId } from '@/lib/common/ids';
import type { Paper, Section } from '@/lib/paper/paper';
import type { Question, QuestionType } from '@/lib/paper/question';
import type { ListKind } from '@/lib/questionImport/draft/draft';
import { opensDirections, opensPassage } from '@/lib/questionImport/labels/wording';
import type { Segment } from '@/lib/questionImport/segments/segment';
import type { Line } from '@/lib/questionImport/text/line';
import { writeRichText } from '@/lib/questionImport/text/writeLines';
import type { EntryWarning } from '@/lib/questionImport/warnings';
import type { NumberStyle, RichText } from '@/lib/richText/types';

/** What a section's heading says about each of its questions. */
export interface QuestionDefaults {
  type: QuestionType | null;
  marks: number | null;
}

export const NO_DEFAULTS: QuestionDefaults = { type: null, marks: null };

/** The teacher's corrections, which take priority over the text. */
export interface QuestionOverrides {
  listKind?: ListKind;
  type?: QuestionType;
  marks?: number;
  correctOptionIndex?: number;
}

/** Everything that a question is built from. The review edits this and builds it again. */
export interface QuestionSource extends Omit<Segment, 'kind'> {
  defaults: QuestionDefaults;
  overrides: QuestionOverrides;
  labels: BankLabels;
}

export interface QuestionEntry {
  kind: 'question';
  id: string;
  source: QuestionSource;
  question: Question;
  /** False when nothing gives marks, so that the question has the default. */
  hasMarks: boolean;
  /** How the text labelled the options. */
  optionStyle: NumberStyle | null;
  warnings: EntryWarning[];
}

export type PaperDetails = Partial<
  Pick<
    Paper,
    | 'schoolName'
    | 'examTitle'
    | 'className'
    | 'subject'
    | 'durationMin'
    | 'examDate'
    | 'targetMarks'
    | 'logo'
    | 'instructions'
  >
>;

export interface HeadingEntry {
  kind: 'heading';
  id: string;
  lines: Line[];
  details: PaperDetails;
}

export interface SectionEntry {
  kind: 'section';
  id: string;
  lines: Line[];
  fields: Pick<Section, 'title' | 'instructions' | 'attemptCount' | 'restartsNumbering'>;
  /** The untitled section whose choice this one shares. Its heading then prints as directions. */
  parentId?: string;
  /** The total that the heading states. */
  statedMarks: number | null;
  defaults: QuestionDefaults;
}

export interface DirectionsEntry {
  kind: 'directions';
  id: string;
  lines: Line[];
  content: RichText;
  /** True for text that is here only because it is nothing else, such as a chat greeting. */
  isFlagged: boolean;
}

/** One card of the review. A section holds the entries up to the next section. */
export type SplitEntry = HeadingEntry | SectionEntry | DirectionsEntry | QuestionEntry;

export function buildDirectionsEntry(lines: Line[], generateId: GenerateId): DirectionsEntry {
  const isFlagged = !lines.some(({ text }) => opensDirections(text) || opensPassage(text));
  return { kind: 'directions', id: generateId(), lines, content: writeRichText(lines), isFlagged };
}

export function listQuestionEntries(entries: SplitEntry[]): QuestionEntry[] {
  return entries.filter((entry) => entry.kind === 'question');
}

export function getPaperDetails(entries: SplitEntry[]): PaperDetails {
  return entries.find((entry) => entry.kind === 'heading')?.details ?? {};
}

export function getEntryLines(entry: SplitEntry): Line[] {
  return entry.kind === 'question' ? entry.source.lines : entry.lines;
}

/** Lists what was removed from a question as a label but may have been content. */
export function listDoubtfulLabels({ lines, number }: QuestionSource): string[] {
  const labels = lines.flatMap(({ doubtfulLabels = [] }) => doubtfulLabels);
  const numberLabel = lines[0]?.text.slice(0, number?.end ?? 0) ?? '';
  const isUnpunctuated = /^\d+$/.test(numberLabel);
  return [...new Set(isUnpunctuated ? [numberLabel, ...labels] : labels)];
}

export function isEntryFlagged(entry: SplitEntry): boolean {
  return entry.kind === 'question'
    ? entry.warnings.length > 0
    : entry.kind === 'directions' && entry.isFlagged;
}
