/** Removes the page numbers and column titles that come with text copied from a PDF. */
import { addDoubtfulLabel, type Line } from '@/lib/questionImport/text/line';
import { getFirstCapture, joinPatterns } from '@/lib/questionImport/text/patterns';

/** A board's code for its paper: "30/1/1", "65(B)". */
const PAPER_CODE = String.raw`\.?\d+[/(-][\w/()-]+`;
const TURN_OVER = String.raw`[[(]? ?(?:P\.? ?T\.? ?O|(?:please )?turn over|contd)[.…]* ?[\])]?`;
const PAGE_NUMBER = joinPatterns([
  /page (?:no\. ?)?\d+(?: ?(?:of|\/) ?\d+)?/,
  /\d+ ?\| ?p ?a ?g ?e/,
  String.raw`\d+(?=\s+${TURN_OVER})`,
]);
const FOOTER = new RegExp(
  String.raw`^(?:(${PAPER_CODE})\s+)?(?:${PAGE_NUMBER}(?:\s+${TURN_OVER})?|${TURN_OVER})$`,
  'i',
);
const LEADING_CODE = new RegExp(`^${PAPER_CODE}`);
const CODE_AND_NUMBER = new RegExp(String.raw`^(${PAPER_CODE})\s+\d+$`);
/** This may also name a page of the textbook. */
const PAGE_REFERENCE = /^page (?:no\. ?)?(\d+)$/i;
const COLUMN_TITLES = /^(?:Q|S|Sl|Sr)\.? ?No\.?\s+Questions?\s+Marks?$/i;

/** The same for the footers of different pages. */
function maskNumbers({ text }: Line): string {
  return text.replace(/\d+/g, '#').replace(/\s+/g, ' ');
}

/** True for "Page 1", "Page 2" and so on, with text between them. The first page may have none. */
function arePageNumbers(references: Line[], lines: Line[]): boolean {
  const numbers = references.map(({ text }) => Number(getFirstCapture(PAGE_REFERENCE.exec(text))));
  const [firstNumber = 0] = numbers;
  const referenceSet = new Set<Line | undefined>(references);
  return (
    numbers.length > 1 &&
    firstNumber <= 2 &&
    numbers.every((number, index) => number === firstNumber + index) &&
    !lines.some((line, index) => referenceSet.has(line) && referenceSet.has(lines[index + 1]))
  );
}

function findFooters(lines: Line[]): Line[] {
  const footers = lines.filter(({ text, role }) => !role && FOOTER.test(text));
  const paperCodes = new Set(footers.flatMap(({ text }) => FOOTER.exec(text)?.[1] ?? []));
  const references = footers.filter(({ text }) => PAGE_REFERENCE.test(text));
  const hasPageNumbers = arePageNumbers(references, lines);
  return [
    ...footers.filter(({ text }) => hasPageNumbers || !PAGE_REFERENCE.test(text)),
    ...lines.filter(({ text }) => paperCodes.has(getFirstCapture(CODE_AND_NUMBER.exec(text)))),
  ];
}

/** Text without a paper code is certainly a footer only when another page repeats it. */
function findDoubtfulFooters(footers: Line[]): Set<Line> {
  const countsByMask = new Map<string, number>();
  for (const mask of footers.map(maskNumbers))
    countsByMask.set(mask, (countsByMask.get(mask) ?? 0) + 1);
  return new Set(
    footers.filter(
      (footer) => countsByMask.get(maskNumbers(footer)) === 1 && !LEADING_CODE.test(footer.text),
    ),
  );
}

export function removePageLabels(lines: Line[]): Line[] {
  const footers = findFooters(lines);
  const doubtfulFooters = findDoubtfulFooters(footers);
  const labels = new Set([...footers, ...lines.filter(({ text }) => COLUMN_TITLES.test(text))]);
  const keptLines: Line[] = [];
  let followsLabel = false;
  for (const line of lines) {
    const lineAbove = doubtfulFooters.has(line) && keptLines.pop();
    if (lineAbove) keptLines.push(addDoubtfulLabel(lineAbove, line.text));
    // A sentence may run on over the page break.
    if (!labels.has(line)) keptLines.push(followsLabel ? { ...line, followsGap: false } : line);
    followsLabel = labels.has(line);
  }
  return keptLines;
}
