/** Removes the page numbers and column titles that come with text copied from a PDF. */
import type { Line } from '@/lib/questionImport/text/line';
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
const CODE_AND_NUMBER = new RegExp(String.raw`^(${PAPER_CODE})\s+\d+$`);
/** On its own, this more likely names a page of the textbook. */
const PAGE_REFERENCE = /^page (?:no\. ?)?\d+$/i;
const COLUMN_TITLES = /^(?:Q|S|Sl|Sr)\.? ?No\.?\s+Questions?\s+Marks?$/i;

export function removePageLabels(lines: Line[]): Line[] {
  const footers = lines.filter(({ text, role }) => !role && FOOTER.test(text));
  const paperCodes = new Set(footers.flatMap(({ text }) => FOOTER.exec(text)?.[1] ?? []));
  const labels = new Set([
    ...footers.filter(({ text }) => footers.length > 1 || !PAGE_REFERENCE.test(text)),
    ...lines.filter(
      ({ text }) =>
        COLUMN_TITLES.test(text) || paperCodes.has(getFirstCapture(CODE_AND_NUMBER.exec(text))),
    ),
  ]);
  return lines.flatMap((line, index) => {
    if (labels.has(line)) return [];
    // A sentence may run on over the page break.
    const previous = lines[index - 1];
    return previous && labels.has(previous) ? { ...line, followsGap: false } : line;
  });
}
