import { parseKeyHeading } from '@/lib/questionImport/labels/keyLabel';
import { createLine, isPlainText, type Line } from '@/lib/questionImport/text/line';

const NUMBER_ROW = /^(?:Q(?:ue|ues|uestion)?\.?(?: ?No\.?)?|प्रश्न)[\s:]+(\d+(?:\s+\d+){2,})$/i;
const ANSWER_ROW = /^(?:Ans(?:wer)?\.?|Key|उत्तर)[\s:]+(.+)$/i;

/** Returns `null` unless `answerRow` has one word for each number of `numberRow`. */
function pairCells(numberRow: Line | undefined, answerRow: Line | undefined): string[] | null {
  const numbers = NUMBER_ROW.exec(numberRow?.text ?? '')?.[1]?.split(/\s+/);
  if (!numbers || !answerRow || !isPlainText(answerRow)) return null;
  const answers = ANSWER_ROW.exec(answerRow.text)?.[1]?.split(/\s+/);
  if (answers?.length !== numbers.length) return null;
  return numbers.map((number, index) => `${number}) ${answers[index]}`);
}

/** Writes a key that was copied from a table, "Que. 1 2 3" over "Ans. b d a", as a line per entry. */
export function pairKeyRows(lines: Line[]): Line[] {
  return lines.flatMap((line, index) => {
    const previous = lines[index - 1];
    if (pairCells(previous, line)) return [];
    const entries = pairCells(line, lines[index + 1]);
    if (!entries) return line;
    const followsHeading = previous && parseKeyHeading(previous.text) === previous.text;
    const isInKey = followsHeading || pairCells(lines[index - 2], previous) !== null;
    return (isInKey ? entries : ['Answer key', ...entries]).map((text) => createLine(text));
  });
}
