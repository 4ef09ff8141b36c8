import { joinDetails } from '@/lib/common/joinDetails';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import { getSectionQuestions, type Paper, type Section } from '@/lib/paper/paper';
import { isQuestionGroup, type Question } from '@/lib/paper/question';
import { buildPaperVariant } from '@/lib/paper/variants';
import {
  createParagraph,
  createRichText,
  createTable,
  createTableCell,
  createText,
} from '@/lib/richText/builders';
import type { BlockNode, MarkType, TableCellNode, TopLevelNode } from '@/lib/richText/types';

import {
  findLabelsWithoutKey,
  formatObjectiveAnswer,
  getWorkedAnswerBlocks,
  replaceStemsWithAnswers,
} from './answers';
import { ITEM_SPACING_PT } from './blockFormatting';
import { formatDocumentTitle } from './documentTitle';
import { buildFooter, buildMaximumMarks, buildRuledLine, buildTitleBlocks } from './headerBlocks';
import { createPrintContext, type PrintContext } from './printContext';
import { buildItemBlocks, buildSectionTitle, getPrintedSections } from './sectionBlocks';

const MAX_ANSWERS_PER_ROW = 10;
/** Fits "False" with the cell's padding. */
const MIN_CELL_WIDTH_EM = 3.6;

function fitsAnswerTable(question: Question): boolean {
  return !isQuestionGroup(question) && (question.type === 'mcq' || question.type === 'trueFalse');
}

function buildTableRow(
  texts: string[],
  cellCount: number,
  ...markTypes: MarkType[]
): TableCellNode[] {
  return Array.from({ length: cellCount }, (_, index) =>
    createTableCell([
      createParagraph([createText(texts[index] ?? '', ...markTypes)], {
        align: 'center',
        spaceAfterPt: 0,
      }),
    ]),
  );
}

/** Each table is a row of question numbers above their answers, which no page break separates. */
function buildAnswerTables(questions: Question[], context: PrintContext): BlockNode[] {
  const { t, layout, columnWidthPt, questionNumbers } = context;
  const fittingCellCount = Math.floor(
    columnWidthPt / (MIN_CELL_WIDTH_EM * layout.pageSetup.fontSizePt),
  );
  const answersPerRow = Math.min(MAX_ANSWERS_PER_ROW, fittingCellCount - 1, questions.length);
  const tables: BlockNode[] = [];

  for (let startIndex = 0; startIndex < questions.length; startIndex += answersPerRow) {
    const rowQuestions = questions.slice(startIndex, startIndex + answersPerRow);
    const numbers = rowQuestions.map(({ id }) => String(questionNumbers.get(id)));
    const answers = rowQuestions.map((question) => formatObjectiveAnswer(question, context) ?? '–');
    const rows = [
      buildTableRow([t('keyQuestion'), ...numbers], answersPerRow + 1, 'bold'),
      buildTableRow([t('keyAnswer'), ...answers], answersPerRow + 1),
    ];
    tables.push(createTable(rows, { keepTogether: true }));
  }
  return tables;
}

function buildSectionKey(section: Section, context: PrintContext): TopLevelNode[] {
  const questions = getSectionQuestions(section);
  if (questions.length === 0) return [];

  const workedAnswers = questions
    .filter((question) => !fitsAnswerTable(question) || getWorkedAnswerBlocks(question).length > 0)
    .map((question) => replaceStemsWithAnswers(question, context));
  const nodes = [
    ...buildSectionTitle(section),
    ...buildAnswerTables(questions.filter(fitsAnswerTable), context),
    ...buildItemBlocks(workedAnswers, context),
  ];

  const numbers = findLabelsWithoutKey(questions, context).join(', ');
  if (numbers) {
    nodes.push(
      createParagraph(
        [createText(context.t('questionsWithoutKey', { numbers }), 'bold', 'italic')],
        { spaceBeforePt: ITEM_SPACING_PT },
      ),
    );
  }
  return nodes;
}

/** Builds the key of one set, always in one column and with marks. */
export function buildAnswerKeyDocument(paper: Paper, variantIndex = 0): PrintableDocument {
  const variant = buildPaperVariant(
    { ...paper, layout: { ...paper.layout, columnCount: 1, showsMarks: true } },
    variantIndex,
  );
  const context = createPrintContext(variant, variantIndex);
  const copyLabel = joinDetails([context.t('answerKey'), context.variantLabel]);

  return {
    title: formatDocumentTitle(paper, context.variantLabel, context.t('answerKey')),
    body: createRichText([
      ...buildTitleBlocks(paper, context),
      buildRuledLine(
        { left: [createText(copyLabel, 'bold')], right: buildMaximumMarks(paper, context) },
        context,
      ),
      ...getPrintedSections(variant).flatMap((section) => buildSectionKey(section, context)),
    ]),
    pageSetup: paper.layout.pageSetup,
    columnCount: 1,
    footer: buildFooter(paper, copyLabel, context),
  };
}
