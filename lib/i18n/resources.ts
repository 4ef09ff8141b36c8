import backup from './en/backup.json';
import bank from './en/bank.json';
import common from './en/common.json';
import documents from './en/documents.json';
import docx from './en/docx.json';
import editor from './en/editor.json';
import figure from './en/figure.json';
import math from './en/math.json';
import paperPreview from './en/paperPreview.json';
import papers from './en/papers.json';
import planner from './en/planner.json';
import preview from './en/preview.json';
import printedPaper from './en/printedPaper.json';
import questionImport from './en/questionImport.json';
import reader from './en/reader.json';
import syllabus from './en/syllabus.json';
import tools from './en/tools.json';
import hindiPrintedPaper from './hi/printedPaper.json';

/** One namespace per feature. */
export const englishResources = {
  backup,
  bank,
  common,
  documents,
  docx,
  editor,
  figure,
  math,
  paperPreview,
  papers,
  planner,
  preview,
  printedPaper,
  questionImport,
  reader,
  syllabus,
  tools,
};

/** Only the labels printed on a paper are translated. */
export const hindiResources = { printedPaper: hindiPrintedPaper satisfies typeof printedPaper };
