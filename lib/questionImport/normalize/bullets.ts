import { parseAnswerLabel } from '@/lib/questionImport/labels/answerLabel';
import { parseItemLabel } from '@/lib/questionImport/labels/itemLabel';
import { parseQuestionNumber } from '@/lib/questionImport/labels/questionNumber';
import { prependLabel, sliceLine, type Line } from '@/lib/questionImport/text/line';

/** U+F0B7 is Word's bullet. A dash or a star before a digit is arithmetic. */
const BULLET = /^(?:[•◦▪●○\uF0B7] ?|[-*] (?=\D))/;
/** After a dash, an operator or a lone variable shows that the dash is a minus sign. */
const ALGEBRA = /[=+×÷^²³√]|^\(?[a-z](?:$| ?[-/])/;

function startsWithLabel({ text }: Line): boolean {
  const hasQuestionLabel = /^\D/.test(text) && parseQuestionNumber(text) !== null;
  return hasQuestionLabel || parseItemLabel(text) !== null || parseAnswerLabel(text) !== null;
}

/** A bullet before a label is dropped, and any other is written as "•". */
export function normalizeBullets(lines: Line[]): Line[] {
  return lines.flatMap((line) => {
    const bullet = BULLET.exec(line.text)?.[0];
    if (!bullet) return line;
    const content = sliceLine(line, bullet.length);
    if (startsWithLabel(content)) return content;
    const isMinusSign = bullet === '- ' && ALGEBRA.test(content.text);
    return isMinusSign ? line : prependLabel('•', [content]);
  });
}
