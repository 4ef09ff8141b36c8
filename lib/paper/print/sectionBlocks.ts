import { calculateQuestionMarks, calculateSectionMarks, formatMarks } from '@/lib/paper/marks';
import {
  getSectionQuestions,
  type Directions,
  type Paper,
  type Section,
  type SectionItem,
} from '@/lib/paper/paper';
import { listPaperTexts } from '@/lib/paper/paperTexts';
import type { Question } from '@/lib/paper/question';
import { hasOnlyDefaultSection } from '@/lib/paper/templates';
import {
  createHeading,
  createOrderedList,
  createParagraph,
  createText,
} from '@/lib/richText/builders';
import type { BlockNode, OrderedListNode, TopLevelNode } from '@/lib/richText/types';

import {
  addLabelLine,
  addSpaceAfterRules,
  formatTextBlock,
  ITEM_SPACING_PT,
  keepBlocksTogether,
  TAB,
} from './blockFormatting';
import type { PrintContext } from './printContext';
import { buildQuestionBlocks } from './questionBlocks';
import { buildTextBlocks, fitTables, isDisplayParagraph } from './textBlocks';
import { estimateTextWidthPt } from './textWidths';

const SECTION_SPACING_PT = 14;
const SECTION_LABEL_PATTERN = /^(section|part)[\s-]+([a-z]|[ivx]+|\d+)\b/i;
/** "Section A" or "Part-A", "खंड 'क'", and "this section". */
const SECTION_REFERENCE_PATTERNS = [
  /\b(sections?|sec|part)[\s.:'"‘“–-]+a\b/i,
  /(खंड|खण्ड|भाग)[\s:('"‘“–-]+[कअA](?![\p{L}\p{M}])/u,
  /this section|इस (खंड|खण्ड)/i,
];

/** "5 × 2 = 10" for equal marks, otherwise "10 marks", or nothing if that is the paper's total. */
function formatMarksSummary(section: Section, { t, questionNumbers }: PrintContext): string {
  const questionMarks = getSectionQuestions(section).map(calculateQuestionMarks);
  const [firstMarks = 0] = questionMarks;
  const attemptCount = Math.min(section.attemptCount ?? Infinity, questionMarks.length);
  const totalMarks = calculateSectionMarks(section);

  if (attemptCount > 1 && questionMarks.every((marks) => marks === firstMarks))
    return `${attemptCount} × ${formatMarks(firstMarks)} = ${formatMarks(totalMarks)}`;
  if (questionMarks.length === questionNumbers.size) return '';
  return t('marks', { count: Math.ceil(totalMarks), marks: formatMarks(totalMarks) });
}

function refersToSection(text: string): boolean {
  return SECTION_REFERENCE_PATTERNS.some((pattern) => pattern.test(text));
}

/** A paper's only section prints no title until the teacher gives it one or refers to it. */
export function getPrintedSections(paper: Paper): Section[] {
  const omitsTitle = hasOnlyDefaultSection(paper) && !listPaperTexts(paper).some(refersToSection);
  return omitsTitle ? paper.sections.map((section) => ({ ...section, title: '' })) : paper.sections;
}

export function buildSectionTitle(section: Section): BlockNode[] {
  const title = section.title.trim().replace(SECTION_LABEL_PATTERN, (label) => label.toUpperCase());
  return title
    ? [
        createHeading(3, title, {
          align: 'center',
          spaceBeforePt: SECTION_SPACING_PT,
          keepWithNext: true,
        }),
      ]
    : [];
}

function buildSectionInstructions(section: Section, context: PrintContext): BlockNode[] {
  const { t, layout, columnWidthPt } = context;
  const { attemptCount } = section;
  const questionCount = getSectionQuestions(section).length;
  const lines = section.instructions
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
  if (attemptCount !== null && attemptCount < questionCount)
    lines.push(t('attemptQuestions', { count: attemptCount, questionCount }));

  const paragraphs = lines.map((line) => createParagraph([createText(line, 'italic')]));
  const hasTitle = section.title.trim() !== '';
  const isAnnounced = hasTitle || lines.length > 0;
  const showsSummary = layout.showsMarks && questionCount > 0 && isAnnounced;
  const summary = showsSummary ? formatMarksSummary(section, context) : '';
  if (summary) {
    const lastLine = paragraphs.pop()?.content ?? [];
    paragraphs.push(
      createParagraph([...lastLine, TAB, createText(summary, 'bold')], {
        endIndentPt: estimateTextWidthPt(summary, layout.pageSetup) + layout.pageSetup.fontSizePt,
        tabStops: [{ positionPt: columnWidthPt, align: 'right' }],
      }),
    );
  }
  const [firstParagraph] = paragraphs;
  if (firstParagraph && !hasTitle) firstParagraph.attrs.spaceBeforePt = SECTION_SPACING_PT;
  return keepBlocksTogether(paragraphs, true);
}

function buildDirectionsBlocks(directions: Directions, context: PrintContext): BlockNode[] {
  const textBlocks = fitTables(buildTextBlocks(directions.content), 0, context);
  const blocks = addSpaceAfterRules(textBlocks).map((block, index) =>
    index === 0 ? formatTextBlock(block, { spaceBeforePt: ITEM_SPACING_PT }) : block,
  );
  // A long passage may break across pages, but its end stays with the first question.
  return [
    ...blocks.slice(0, -1),
    ...keepBlocksTogether(blocks.slice(-1), true).map((block) =>
      formatTextBlock(block, { keepTogether: false }),
    ),
  ];
}

/** Where `blocks` starts with a list, table or tall image, the number gets a line of its own. */
function addNumberLine(blocks: BlockNode[]): BlockNode[] {
  const [firstBlock, ...otherBlocks] = addLabelLine(blocks);
  const attrs = { spaceBeforePt: ITEM_SPACING_PT };
  return isDisplayParagraph(firstBlock)
    ? [createParagraph([], attrs), ...blocks]
    : [formatTextBlock(firstBlock, attrs), ...otherBlocks];
}

function buildNumberedQuestion(question: Question, context: PrintContext): OrderedListNode {
  const blocks = buildQuestionBlocks(
    question,
    { startPt: context.numberWidthPt, listIndentPt: context.numberWidthPt, partDepth: 0 },
    context,
  );
  return createOrderedList([keepBlocksTogether(addNumberLine(addSpaceAfterRules(blocks)))], {
    start: context.questionNumbers.get(question.id) ?? 1,
    isLabelBold: true,
    indentPt: context.numberWidthPt,
  });
}

/** A question's page break goes before the directions that introduce it. */
function startsNewPage(items: SectionItem[], index: number): boolean {
  if (items[index - 1]?.kind === 'directions') return false;
  return items.slice(index).find((item) => item.kind === 'question')?.hasPageBreakBefore ?? false;
}

/** Consecutively numbered questions share one list, which Word then renumbers as one. */
export function buildItemBlocks(items: SectionItem[], context: PrintContext): TopLevelNode[] {
  const nodes: TopLevelNode[] = [];
  let openList: OrderedListNode | undefined;

  for (const [index, item] of items.entries()) {
    if (index > 0 && startsNewPage(items, index)) nodes.push({ type: 'pageBreak' });
    if (item.kind === 'directions') {
      nodes.push(...buildDirectionsBlocks(item, context));
      continue;
    }
    const list = buildNumberedQuestion(item, context);
    if (
      openList &&
      openList === nodes.at(-1) &&
      openList.attrs.start + openList.content.length === list.attrs.start
    ) {
      openList.content.push(...list.content);
    } else {
      nodes.push(list);
      openList = list;
    }
  }
  return nodes;
}

export function buildSectionBlocks(section: Section, context: PrintContext): TopLevelNode[] {
  // A title with nothing under it would be left last on a page.
  if (section.items.length === 0) return [];

  const pageBreaks: TopLevelNode[] = startsNewPage(section.items, 0) ? [{ type: 'pageBreak' }] : [];
  return [
    ...pageBreaks,
    ...buildSectionTitle(section),
    ...buildSectionInstructions(section, context),
    ...buildItemBlocks(section.items, context),
  ];
}
