import { read } from 'xlsx';

import { ReaderError } from './readerError';
import { assertSheetSize, parseNextChunk, type ChunkParser, type Sheet } from './sheet';

const RECORDS_PER_CHUNK = 1000;
const SAMPLE_LENGTH = 20_000;
const LINE_END = /\r\n|\r|\n/;
/** Excel's optional first line, which names the delimiter. */
const DELIMITER_DECLARATION = /^sep=([,;\t|])(\r\n|\r|\n)/;

/** Counts the lines that share the most common number of delimiters, other than zero. */
function countConsistentLines(lines: string[], delimiter: string): number {
  const lineCounts = new Map<number, number>();
  for (const line of lines) {
    const fieldCount = line.split(delimiter).length;
    if (fieldCount > 1) lineCounts.set(fieldCount, (lineCounts.get(fieldCount) ?? 0) + 1);
  }
  return Math.max(0, ...lineCounts.values());
}

/** xlsx would take the most frequent character, which in `1,5;2,5` is the decimal comma. */
function chooseDelimiter(text: string): string {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(/(^|[,;\t\r\n]) *("[^"]*")+/g, '$1""')
    .split(LINE_END)
    .filter((line) => line.trim() !== '');
  const commaScore = countConsistentLines(lines, ',');
  const semicolonScore = countConsistentLines(lines, ';');
  // In a longer file, one line with a tab or a semicolon is punctuation.
  const requiredScore = Math.max(commaScore, lines.length > 2 ? 2 : 1);
  if (countConsistentLines(lines, '\t') >= Math.max(requiredScore, semicolonScore)) return '\t';
  return semicolonScore >= requiredScore ? ';' : ',';
}

/** In a typed `a, "b, c"`, the space would keep the quotes from holding the field together. */
function trimQuotedFields(text: string, delimiter: string): string {
  const boundary = `[${delimiter}\\r\\n]`;
  return text.replace(
    new RegExp(`(^|${boundary}) *((?:"[^"]*")+) *(?=${boundary}|$)`, 'g'),
    '$1$2',
  );
}

/** An unclosed quote would silently turn the rest of the file into one cell. */
function assertQuotesClosed(text: string, delimiter: string): void {
  const quotedField = new RegExp(`(^|[${delimiter}\\r\\n])(?:"[^"]*("|$))+`, 'g');
  for (const { 2: closingQuote, index } of text.matchAll(quotedField)) {
    if (closingQuote) continue;
    const lineNumber = text.slice(0, index + 1).split(LINE_END).length;
    throw new ReaderError('unclosedQuote', `The quote on line ${lineNumber} is not closed`, {
      lineNumber,
    });
  }
}

function splitIntoChunks(text: string, delimiter: string): string[] {
  const field = `(?:"[^"]*")*[^${delimiter}\\r\\n]*`;
  const record = `${field}(?:[${delimiter}]${field})*(?:${LINE_END.source}|$)`;
  return text.match(new RegExp(`(?!$)(?:${record}){1,${RECORDS_PER_CHUNK}}`, 'g')) ?? [];
}

/** Reads delimited text. Every cell stays as it was typed. */
export function readCsv(fileText: string): Sheet {
  const delimiter = DELIMITER_DECLARATION.exec(fileText)?.[1] ?? chooseDelimiter(fileText);
  const text = trimQuotedFields(fileText.replace(DELIMITER_DECLARATION, ''), delimiter);
  assertQuotesClosed(text, delimiter);
  const chunks = splitIntoChunks(text, delimiter);
  assertSheetSize(chunks.length * RECORDS_PER_CHUNK, 0);

  const chunkParsers = chunks.map((chunk, chunkIndex): ChunkParser => () => {
    // The declaration also keeps xlsx from taking a leading "ID" or "<" for another format.
    const { Sheets } = read(`sep=${delimiter}\n${chunk}`, {
      type: 'string',
      raw: true,
      dense: true,
    });
    return { worksheet: Sheets.Sheet1 ?? {}, rowOffset: chunkIndex * RECORDS_PER_CHUNK };
  });
  return { name: 'Sheet1', readFirstRows: () => parseNextChunk(chunkParsers) };
}
