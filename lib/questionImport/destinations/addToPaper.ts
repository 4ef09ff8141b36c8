import type { GenerateId } from '@/lib/common/ids';
import { OPTION_LABEL_STYLES, type Paper, type PaperLayout, type Section } from '@/lib/paper/paper';
import { findSection, insertItems, insertSection, updateSection } from '@/lib/paper/paperEdits';
import { addAnswerSpace, getFirstLeaf } from '@/lib/paper/questionEdits';
import { createPaperFromTemplate } from '@/lib/paper/templates';
import {
  assembleSections,
  LEADING_SECTION_ID,
} from '@/lib/questionImport/entries/assembleSections';
import {
  getPaperDetails,
  listQuestionEntries,
  type PaperDetails,
  type SplitEntry,
} from '@/lib/questionImport/entries/entry';
import { parseSectionLabel } from '@/lib/questionImport/labels/sectionLabel';
import { createRichText } from '@/lib/richText/builders';
import { getPlainText, isRichTextEmpty } from '@/lib/richText/traversal';
import type { RichText } from '@/lib/richText/types';

const DETAIL_NAMES = [
  'schoolName',
  'examTitle',
  'className',
  'subject',
  'durationMin',
  'examDate',
  'targetMarks',
  'logo',
  'instructions',
] as const satisfies (keyof PaperDetails)[];

export function concatenateRichTexts(richTexts: RichText[]): RichText {
  return createRichText(
    richTexts.filter((richText) => !isRichTextEmpty(richText)).flatMap(({ content }) => content),
  );
}

/** Follows the text's language and option labels, to which "Both (a) and (b)" refers. */
export function deriveLabelLayout(
  entries: SplitEntry[],
): Pick<PaperLayout, 'labelLanguage'> & Partial<PaperLayout> {
  const questions = listQuestionEntries(entries);
  const hindiCount = questions.filter(({ question }) =>
    /[\u0900-\u097F]/.test(getPlainText(getFirstLeaf(question).stem)),
  ).length;
  const typedStyle = questions.find(({ optionStyle }) => optionStyle)?.optionStyle;
  const optionLabelStyle = OPTION_LABEL_STYLES.find((style) => style === typedStyle);
  return {
    labelLanguage: hindiCount * 2 > questions.length ? 'hi' : 'en',
    ...(optionLabelStyle && { optionLabelStyle }),
  };
}

/** Creates a paper from `entries`. What they do not state comes from `lastPaper`, as for any paper. */
export function createPaperFromEntries(
  entries: SplitEntry[],
  lastPaper: Paper | null,
  generateId: GenerateId,
  createdAt: number,
): Paper {
  const paper = createPaperFromTemplate('blank', lastPaper, generateId, createdAt);
  const details = getPaperDetails(entries);
  const isOtherSchool =
    details.schoolName && details.schoolName.toLowerCase() !== paper.schoolName.toLowerCase();
  const showsMarks =
    paper.layout.showsMarks || listQuestionEntries(entries).some(({ hasMarks }) => hasMarks);
  return {
    ...paper,
    logo: isOtherSchool ? null : paper.logo,
    ...details,
    layout: { ...paper.layout, showsMarks, ...deriveLabelLayout(entries) },
    sections: assembleSections(entries).map((section) => ({ ...section, id: generateId() })),
  };
}

/** Returns the `details` for which `paper` has another value, and which are therefore not added. */
export function findConflictingDetails(paper: Paper, details: PaperDetails): PaperDetails {
  const normalizeValue = (value: unknown): string => JSON.stringify(value).toLowerCase();
  const names = DETAIL_NAMES.filter(
    (name) =>
      name !== 'instructions' &&
      details[name] &&
      paper[name] &&
      normalizeValue(details[name]) !== normalizeValue(paper[name]),
  );
  return Object.fromEntries(names.map((name) => [name, details[name]]));
}

function fillDetails(paper: Paper, { instructions, ...details }: PaperDetails): Paper {
  const missingDetails = Object.entries(details).filter(
    ([name]) => !paper[name as keyof PaperDetails],
  );
  const hasInstructions =
    !instructions || getPlainText(paper.instructions).includes(getPlainText(instructions));
  return {
    ...paper,
    ...Object.fromEntries(missingDetails),
    instructions: hasInstructions
      ? paper.instructions
      : concatenateRichTexts([paper.instructions, instructions]),
  };
}

/** An empty section takes the added one that has its letter. The target also takes one without. */
function findEmptySection(
  paper: Paper,
  added: Section,
  targetSectionId: string | null,
): Section | undefined {
  const symbol = parseSectionLabel(added.title)?.symbol;
  return paper.sections.find(
    ({ id, title, items }) =>
      items.length === 0 &&
      (symbol ? parseSectionLabel(title)?.symbol === symbol : id === targetSectionId),
  );
}

/** A worksheet's section gives its answer lines to each written question. */
function applySectionDefaults({ items }: Section, { questionDefaults }: Section): Section['items'] {
  const style = questionDefaults?.answerSpace.style ?? 'none';
  return items.map((item) => (item.kind === 'question' ? addAnswerSpace(item, style) : item));
}

function addSection(
  paper: Paper,
  added: Section,
  targetSectionId: string | null,
  generateId: GenerateId,
): Paper {
  const target =
    added.id === LEADING_SECTION_ID && targetSectionId && findSection(paper, targetSectionId);
  if (target) return insertItems(paper, target.id, applySectionDefaults(added, target));
  const empty = findEmptySection(paper, added, targetSectionId);
  if (!empty) return insertSection(paper, { ...added, id: generateId() });
  return updateSection(paper, empty.id, {
    ...added,
    id: empty.id,
    title: added.title || empty.title,
    instructions: added.instructions || empty.instructions,
    items: applySectionDefaults(added, empty),
  });
}

/**
 * Adds `entries` to `paper`. Questions above the first section heading go to the section with
 * `targetSectionId`. The heading fills only the details that the paper lacks.
 */
export function addEntriesToPaper(
  paper: Paper,
  entries: SplitEntry[],
  targetSectionId: string | null,
  generateId: GenerateId,
): Paper {
  return assembleSections(entries).reduce(
    (result, added) => addSection(result, added, targetSectionId, generateId),
    fillDetails(paper, getPaperDetails(entries)),
  );
}

function listItemIds({ sections }: Paper): Set<string> {
  return new Set(sections.flatMap(({ items }) => items.map(({ id }) => id)));
}

/** Undoes the addition that turned `before` into `after`, and keeps any edit made since. */
export function removeAddition(current: Paper, before: Paper, after: Paper): Paper {
  const [idsBefore, idsAfter] = [listItemIds(before), listItemIds(after)];
  const sections = current.sections.flatMap((section): Section[] => {
    const items = section.items.filter(({ id }) => idsBefore.has(id) || !idsAfter.has(id));
    const original = findSection(before, section.id);
    const wasChanged = original !== findSection(after, section.id);
    if (!wasChanged || items.length > 0) return [{ ...section, items }];
    return original ? [{ ...original, items }] : [];
  });
  const restoredDetails = DETAIL_NAMES.filter(
    (name) => JSON.stringify(current[name]) === JSON.stringify(after[name]),
  ).map((name) => [name, before[name]] as const);
  return { ...current, ...Object.fromEntries(restoredDetails), sections };
}
