import dayjs from 'dayjs';
import 'dayjs/locale/hi';

import { joinDetails } from '@/lib/common/joinDetails';
import type { PageFooter } from '@/lib/page/printableDocument';
import { HEADING_STYLES, TABLE_CELL_PADDING_PT } from '@/lib/page/typography';
import { formatClassLabel } from '@/lib/paper/classLabel';
import { calculatePaperMarks, formatMarks } from '@/lib/paper/marks';
import type { Paper, PaperLogo } from '@/lib/paper/paper';
import {
  createHeading,
  createParagraph,
  createTable,
  createTableCell,
  createText,
} from '@/lib/richText/builders';
import type { BlockNode, InlineNode, TabStop } from '@/lib/richText/types';

import { formatTextBlock, getPrintedBlocks, TAB } from './blockFormatting';
import type { PrintContext } from './printContext';
import { estimateTextWidthPt } from './textWidths';

export const HEADER_SPACING_PT = 8;
const LOGO_MAX_SIZE_PT = { width: 84, height: 56 };
/** The width that time, date and maximum marks need to share one line. */
const THREE_FACTS_WIDTH_EM = 36;

function formatClassAndSubject({ className, subject, layout }: Paper): string {
  return joinDetails([formatClassLabel(className, layout.labelLanguage), subject.trim()]);
}

function formatDuration(durationMin: number, { t }: PrintContext): string {
  const hourCount = Math.floor(durationMin / 60);
  const minuteCount = durationMin % 60;
  return [
    hourCount > 0 && t('hours', { count: hourCount }),
    minuteCount > 0 && t('minutes', { count: minuteCount }),
  ]
    .filter(Boolean)
    .join(' ');
}

function calculateLogoWidthPt({ aspectRatio }: PaperLogo): number {
  return Math.min(LOGO_MAX_SIZE_PT.width, LOGO_MAX_SIZE_PT.height * aspectRatio);
}

/** An empty third column, as wide as the logo's, keeps the titles centred on the page. */
function addLogo(
  titles: BlockNode[],
  { filePath, aspectRatio }: PaperLogo,
  context: PrintContext,
): BlockNode {
  const widthPt = calculateLogoWidthPt({ filePath, aspectRatio });
  const logo = createParagraph([
    {
      type: 'picture',
      attrs: { filePath, widthPt, heightPt: widthPt / aspectRatio, wrap: 'inline' },
    },
  ]);
  const sideWidthPt = Math.ceil(widthPt) + 2 * TABLE_CELL_PADDING_PT.horizontal;
  return createTable([[createTableCell([logo]), createTableCell(titles), createTableCell([])]], {
    hasBorders: false,
    centersCells: true,
    columnWeights: [sideWidthPt, context.contentWidthPt - 2 * sideWidthPt, sideWidthPt],
  });
}

function fitsLargestHeading(text: string, { logo, layout }: Paper, context: PrintContext): boolean {
  const widthPt = estimateTextWidthPt(text, layout.pageSetup) * HEADING_STYLES[1].fontScale;
  return widthPt <= context.contentWidthPt - (logo ? 2 * calculateLogoWidthPt(logo) : 0);
}

export function buildTitleBlocks(paper: Paper, context: PrintContext): BlockNode[] {
  const attrs = { align: 'center', spaceBeforePt: 0, spaceAfterPt: 1 } as const;
  const [title, subtitle] = [paper.schoolName.trim(), paper.examTitle.trim()].filter(Boolean);
  const isTitleLarge = fitsLargestHeading(title ?? '', paper, context);
  const titles: BlockNode[] = [];
  if (title) titles.push(createHeading(isTitleLarge ? 1 : 2, title, attrs));
  if (subtitle) titles.push(createHeading(isTitleLarge ? 2 : 3, subtitle, attrs));
  const classAndSubject = formatClassAndSubject(paper);
  if (classAndSubject) titles.push(createParagraph(classAndSubject, attrs));
  return paper.logo ? [addLogo(titles, paper.logo, context)] : titles;
}

interface RuledLineContent {
  left: InlineNode[];
  center?: InlineNode[];
  right: InlineNode[];
}

export function buildRuledLine(
  { left, center = [], right }: RuledLineContent,
  context: PrintContext,
): BlockNode {
  const widthPt = context.contentWidthPt;
  const content = [...left];
  const tabStops: TabStop[] = [];
  if (center.length > 0) {
    content.push(TAB, ...center);
    tabStops.push({ positionPt: widthPt / 2, align: 'center' });
  }
  if (right.length > 0) {
    content.push(TAB, ...right);
    tabStops.push({ positionPt: widthPt, align: 'right' });
  }
  const hasContent = content.length > 0;
  return createParagraph(content, {
    tabStops,
    hasTopBorder: true,
    hasBottomBorder: hasContent,
    spaceBeforePt: HEADER_SPACING_PT,
    spaceAfterPt: hasContent ? HEADER_SPACING_PT : 0,
  });
}

function buildFact(label: string, value: string): InlineNode[] {
  return [createText(label, 'bold'), createText(` ${value}`)];
}

export function buildMaximumMarks(paper: Paper, { t }: PrintContext): InlineNode[] {
  return buildFact(t('maximumMarks'), formatMarks(calculatePaperMarks(paper)));
}

/** Time, date and maximum marks between two rules. */
function buildExamFacts(paper: Paper, context: PrintContext): BlockNode[] {
  const { t, layout } = context;
  const time = paper.durationMin
    ? buildFact(t('time'), formatDuration(paper.durationMin, context))
    : [];
  const date = paper.examDate
    ? buildFact(t('date'), dayjs(paper.examDate).locale(layout.labelLanguage).format('D MMMM YYYY'))
    : [];
  const marks = buildMaximumMarks(paper, context);

  if (!layout.showsMarks) return [buildRuledLine({ left: time, right: date }, context)];
  if (time.length === 0) return [buildRuledLine({ left: date, right: marks }, context)];
  if (
    date.length > 0 &&
    THREE_FACTS_WIDTH_EM * layout.pageSetup.fontSizePt > context.contentWidthPt
  ) {
    return [
      createParagraph(date, { align: 'center' }),
      buildRuledLine({ left: time, right: marks }, context),
    ];
  }
  return [buildRuledLine({ left: time, center: date, right: marks }, context)];
}

/** The titles over the exam's facts, or over a single rule when there are none. */
export function buildPaperHeader(paper: Paper, context: PrintContext): BlockNode[] {
  const titles = buildTitleBlocks(paper, context);
  const lastTitle = titles.at(-1);
  const hasFacts = paper.layout.showsMarks || !!paper.durationMin || !!paper.examDate;
  if (hasFacts || lastTitle?.type === 'table')
    return [...titles, ...buildExamFacts(paper, context)];
  const ruleAttrs = { hasBottomBorder: true, spaceAfterPt: HEADER_SPACING_PT };
  return titles.map((title) => (title === lastTitle ? formatTextBlock(title, ruleAttrs) : title));
}

export function buildGeneralInstructions(paper: Paper, { t }: PrintContext): BlockNode[] {
  const blocks = getPrintedBlocks(paper.instructions);
  if (blocks.length === 0) return [];
  return [
    createParagraph([createText(t('generalInstructions'), 'bold')], { keepWithNext: true }),
    ...blocks,
  ];
}

/** `copyLabel` comes first, so that a long subject can never push the set off the line. */
export function buildFooter(paper: Paper, copyLabel: string, context: PrintContext): PageFooter {
  return {
    text: joinDetails([copyLabel, formatClassAndSubject(paper)]),
    pageNumberPattern: context.t('pageNumberPattern'),
  };
}
