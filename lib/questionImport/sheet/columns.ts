/** Finds what each column of a question table holds, from its header. */
export type ColumnRole =
  | 'question'
  | 'number'
  | 'option'
  | 'optionList'
  | 'answer'
  | 'solution'
  | 'marks'
  | 'type'
  | 'section'
  | 'tag'
  | 'other';

export interface Column {
  role: ColumnRole;
  title: string;
  /** Of an option column: the A of "Option A". */
  symbol?: string;
}

export interface TableHeader {
  /** -1 for a table with no header. */
  rowIndex: number;
  columns: Column[];
}

const MAX_TITLE_ROW_COUNT = 30;
const OPTION_TITLE = /^(?:(?:option|opt|choice|answer|ans|विकल्प) ?)?([a-f1-6कखगघ])$/;
const ROLE_TITLES: [ColumnRole, RegExp][] = [
  [
    'number',
    /^(?:(?:q|qn|ques|question|s|sl|sr|serial) ?(?:no|num|number|id|n)|no|id|number|क्रम|क्रमांक|क्र सं|(?:प्रश्न|क्रम) संख्या)$/,
  ],
  [
    'question',
    /^(?:(?:questions?|ques|qn|q)(?: ?(?:text|statement|stem|title))?|stem|problem|prompt|प्रश्न|सवाल)$/,
  ],
  ['optionList', /^(?:options|choices|विकल्प)$/],
  [
    'answer',
    /^(?:(?:correct|right) ?(?:answer|ans|option|choice)?|answers?|ans|(?:answer ?)?key|(?:सही )?उत्तर|सही विकल्प)$/,
  ],
  ['solution', /^(?:solutions?|explanations?|rationale|हल|व्याख्या)$/],
  ['marks', /^(?:(?:max |maximum |total )?marks?|points?|score|अंक)$/],
  ['type', /^(?:(?:question ?|q )?type|प्रकार)$/],
  ['section', /^(?:section|खंड|खण्ड)$/],
  [
    'tag',
    /^(?:tags?|topic|chapter|unit|subject|class|category|difficulty(?: level)?|level|विषय|अध्याय)$/,
  ],
];

function parseColumn(cell: string): Column {
  const title = cell.trim();
  const name = title
    .toLowerCase()
    .replace(/\([^)]{2,}\)|\(s\)/g, '')
    .replace('#', ' no')
    .replace(/[\s_.:*()\u200B-]+/g, ' ')
    .trim();
  const symbol = OPTION_TITLE.exec(name)?.[1]?.toUpperCase();
  if (symbol) return { role: 'option', title, symbol };
  return { role: ROLE_TITLES.find(([, pattern]) => pattern.test(name))?.[0] ?? 'other', title };
}

/** False for a title of one or two characters, which may as well be data. */
export function hasWordTitle({ title }: Column): boolean {
  return title.length > 2;
}

function countKnownColumns(columns: Column[]): number {
  return columns.filter(({ role, title }) => role !== 'other' && !/^\d$/.test(title)).length;
}

export function hasRole(columns: Column[], ...roles: ColumnRole[]): boolean {
  return columns.some(({ role }) => roles.includes(role));
}

/** A "Question" or "Q" column that holds only numbers is the number column. */
function correctNumberColumns(columns: Column[], bodyRows: string[][]): Column[] {
  return columns.map((column, index) => {
    if (column.role !== 'question') return column;
    const cells = bodyRows.map((row) => row[index]?.trim() ?? '').filter(Boolean);
    const holdsNumbers = cells.length > 0 && cells.every((cell) => /^Q?\d+\.?$/.test(cell));
    return holdsNumbers ? { ...column, role: 'number' } : column;
  });
}

function isHeader(columns: Column[]): boolean {
  const hasKnownWord = columns.some((column) => column.role !== 'other' && hasWordTitle(column));
  return (
    hasRole(columns, 'question', 'marks', 'answer') ||
    (hasKnownWord && countKnownColumns(columns) > 1)
  );
}

/** Finds the row that names the most columns. Titles and empty rows may precede it. */
export function findTableHeader(rows: string[][]): TableHeader {
  const firstIndex = Math.max(
    0,
    rows.findIndex((row) => row.some((cell) => cell.trim())),
  );
  let header: TableHeader = { rowIndex: -1, columns: [] };
  rows.slice(firstIndex, firstIndex + MAX_TITLE_ROW_COUNT).forEach((row, index) => {
    const columns = row.map(parseColumn);
    if (isHeader(columns) && countKnownColumns(columns) > countKnownColumns(header.columns))
      header = { rowIndex: firstIndex + index, columns };
  });
  return {
    ...header,
    columns: correctNumberColumns(header.columns, rows.slice(header.rowIndex + 1)),
  };
}

/** Makes the column at `questionIndex` the question column, as the teacher chose. */
export function setQuestionColumn(
  { rowIndex, columns }: TableHeader,
  questionIndex: number,
): TableHeader {
  const length = Math.max(columns.length, questionIndex + 1);
  return {
    rowIndex,
    columns: Array.from({ length }, (_, index): Column => {
      const column = columns[index] ?? { role: 'other', title: '' };
      return index === questionIndex ? { role: 'question', title: column.title } : column;
    }),
  };
}
