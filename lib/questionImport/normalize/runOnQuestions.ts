import {
  BRACKETED_PATTERN,
  parsePunctuatedNumber,
  parseQuestionNumber,
} from '@/lib/questionImport/labels/questionNumber';
import { sliceLine, type Line } from '@/lib/questionImport/text/line';
import { compilePatterns } from '@/lib/questionImport/text/patterns';

const QUESTION_END = compilePatterns([
  /[.?।\]]\s*$/,
  /\(?[dDघ]\) +\S/, // The last option
  /Ans/,
]);

function splitLine(line: Line, nextLine: Line | undefined): Line[] {
  const number = parsePunctuatedNumber(line.text);
  if (!number?.value || line.role || number.pattern === BRACKETED_PATTERN) return [line];
  if (parseQuestionNumber(nextLine?.text ?? '')?.value === number.value + 1) return [line];
  const label = line.text.slice(0, number.end);
  const starts = [0];
  for (let value = number.value + 1; ; value++) {
    const previousStart = starts.at(-1);
    const start = line.text.indexOf(` ${label.replace(/\d+/, String(value))} `, previousStart);
    if (start < 0 || !QUESTION_END.test(line.text.slice(previousStart, start))) break;
    starts.push(start);
  }
  return starts.map((start, index) => sliceLine(line, start, starts[index + 1]));
}

/** Splits "1. Why? 2. How?", as text arrives when its line breaks were lost. */
export function splitRunOnQuestions(lines: Line[]): Line[] {
  return lines.flatMap((line, index) => splitLine(line, lines[index + 1]));
}
