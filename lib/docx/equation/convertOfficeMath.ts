import { findChild, findChildren, findDescendants, type XmlElement } from '@/lib/office/xml';

import {
  convertFunctionName,
  convertMathRun,
  hasMathFlag,
  joinParts,
  readMathProperty,
} from './mathRun';
import {
  ACCENT_COMMANDS,
  FUNCTION_NAMES,
  MATRIX_ENVIRONMENTS,
  STRETCHY_DELIMITERS,
  SYMBOL_COMMANDS,
} from './symbols';

/** Brackets around other content keep their natural size. */
const TALL_CONTENT_PATTERN = /\\(?:frac|binom|begin|sqrt|sum|prod|[io]*int|big|lim|over|under)/;
const SINGLE_SYMBOL_PATTERN = /^(?:.|\\[a-zA-Z]+)$/u;
/** A word of several letters, bare or in a font command. */
const LEADING_WORD_PATTERN =
  /^(?:\\(?:mathrm|mathbf|boldsymbol|text)\{([a-zA-Z]{2,})\}|([a-zA-Z]{2,}))/;
const EXTENSIBLE_ARROWS = new Map([
  ['\\to', '\\xrightarrow'],
  ['\\leftarrow', '\\xleftarrow'],
]);

function getContent(element: XmlElement | undefined): XmlElement[] {
  return element?.children.filter(({ name }) => !name.endsWith('Pr') && name !== 'w:del') ?? [];
}

function getOnlyChild(element: XmlElement | undefined): XmlElement | undefined {
  const content = getContent(element);
  return content.length === 1 ? content[0] : undefined;
}

function convertContent(element: XmlElement | undefined, allowsAlignment = false): string {
  return joinParts(
    getContent(element).map((child) => {
      if (child.name !== 'm:r' && child.name !== 'w:r') {
        return (STRUCTURE_CONVERTERS[child.name] ?? convertContent)(child);
      }
      return findChild(child, 'w:del') ? '' : convertMathRun(child, allowsAlignment);
    }),
  );
}

function convertArgument(element: XmlElement, name = 'e'): string {
  return convertContent(findChild(element, `m:${name}`));
}

function convertSymbol(character: string): string {
  return SYMBOL_COMMANDS[character] ?? character;
}

function convertScripts(element: XmlElement): string {
  const subscript = hasMathFlag(element, 'subHide') ? '' : convertArgument(element, 'sub');
  const superscript = hasMathFlag(element, 'supHide') ? '' : convertArgument(element, 'sup');
  const lowered = subscript && `_{${subscript}}`;
  // Primes and the degree sign are already raised.
  if (/^(?:'+|\^\{\\circ\})$/.test(superscript)) return superscript + lowered;
  return lowered + (superscript && `^{${superscript}}`);
}

function convertScripted(element: XmlElement): string {
  const base = convertArgument(element);
  const isDelimited = getOnlyChild(findChild(element, 'm:e'))?.name === 'm:d';
  const needsGroup = base === '' || (/[_^']/.test(base) && !/[)\]]$/.test(base) && !isDelimited);
  return (needsGroup ? `{${base}}` : base) + convertScripts(element);
}

function convertFraction(element: XmlElement): string {
  const numerator = convertArgument(element, 'num');
  const denominator = convertArgument(element, 'den');
  // A linear or skewed fraction is stacked too: `a+b/c` would change its meaning.
  return readMathProperty(element, 'type') === 'noBar'
    ? `\\begin{matrix}${numerator} \\\\ ${denominator}\\end{matrix}`
    : `\\frac{${numerator}}{${denominator}}`;
}

function convertRadical(element: XmlElement): string {
  const degree = hasMathFlag(element, 'degHide') ? '' : convertArgument(element, 'deg');
  const index = degree.includes(']') ? `{${degree}}` : degree;
  return `\\sqrt${index && `[${index}]`}{${convertArgument(element)}}`;
}

function convertLargeOperator(element: XmlElement): string {
  const operator = convertSymbol(readMathProperty(element, 'chr') ?? '∫');
  return joinParts([operator + convertScripts(element), convertArgument(element)]);
}

/** Columns that are set right and then left hold the two sides of aligned equations. */
function isAlignedMatrix(matrix: XmlElement): boolean {
  const [first, second] = findDescendants(findChild(matrix, 'm:mPr'), 'm:mcJc');
  return first?.attributes['m:val'] === 'right' && second?.attributes['m:val'] === 'left';
}

/** Converts a matrix (`m:m`) or an equation array (`m:eqArr`). */
function convertRows(element: XmlElement, environment?: string): string {
  const rows =
    element.name === 'm:m'
      ? findChildren(element, 'm:mr').map((row) =>
          findChildren(row, 'm:e')
            .map((cell) => convertContent(cell))
            .join(' & '),
        )
      : findChildren(element, 'm:e').map((row) => convertContent(row, true));
  const body = rows.join(' \\\\ ');
  if (!environment && rows.length === 1 && !body.includes('&')) return body;
  const name = environment ?? (body.includes('&') ? 'aligned' : 'matrix');
  // `aligned` would read a leading bracket as its optional argument.
  const guard = name === 'aligned' && body.startsWith('[') ? '{}' : '';
  return `\\begin{${name}}${guard}${body}\\end{${name}}`;
}

/** `\left` and `\right` take only stretchy delimiters, so any other is set at its own size. */
function convertDelimiter(command: string, character: string): string {
  const isStretchy = character !== '' && STRETCHY_DELIMITERS.includes(character);
  return `${command}${isStretchy ? '' : '.'}${convertSymbol(character)}`;
}

function readDelimiter(element: XmlElement, name: string, defaultCharacter: string): string {
  return (readMathProperty(element, name) ?? defaultCharacter)
    .replace(/[∣│]/, '|')
    .replace('∥', '‖');
}

function convertDelimited(element: XmlElement): string {
  const opening = readDelimiter(element, 'begChr', '(');
  const closing = readDelimiter(element, 'endChr', ')');
  const items = findChildren(element, 'm:e');
  const onlyChild = items.length === 1 ? getOnlyChild(items[0]) : undefined;
  const pair = opening + closing;

  const environment = opening === '{' && closing === '' ? 'cases' : MATRIX_ENVIRONMENTS[pair];
  if (environment && (onlyChild?.name === 'm:m' || onlyChild?.name === 'm:eqArr')) {
    return convertRows(onlyChild, environment);
  }
  if (pair === '()' && onlyChild && readMathProperty(onlyChild, 'type') === 'noBar') {
    return `\\binom{${convertArgument(onlyChild, 'num')}}{${convertArgument(onlyChild, 'den')}}`;
  }

  const separator = readDelimiter(element, 'sepChr', '|').replace('|', '∣');
  const content = joinParts(
    items.flatMap((item, index) => [
      index > 0 ? convertSymbol(separator) : '',
      convertContent(item),
    ]),
  );
  return TALL_CONTENT_PATTERN.test(content) || pair.includes('|')
    ? joinParts([
        convertDelimiter('\\left', opening),
        content,
        convertDelimiter('\\right', closing),
      ])
    : joinParts([convertSymbol(opening), content, convertSymbol(closing)]);
}

function convertFunction(element: XmlElement): string {
  const head = convertArgument(element, 'fName').replace(
    LEADING_WORD_PATTERN,
    (_, styledName, name) => convertFunctionName(String(styledName ?? name)),
  );
  return joinParts([head, convertArgument(element)]);
}

function stackLatex(base: string, label: string, isAbove: boolean): string {
  const arrow = EXTENSIBLE_ARROWS.get(base);
  if (arrow && isAbove) return `${arrow}{${label}}`;
  const takesLimits = FUNCTION_NAMES.has(base.slice(1)) || /^\\(?:over|under)brace\{/.test(base);
  if (takesLimits) return `${base}${isAbove ? '^' : '_'}{${label}}`;
  return `${isAbove ? '\\overset' : '\\underset'}{${label}}{${base}}`;
}

function addAccent(base: string, character = '\u0302'): string {
  const [command, wideCommand = command] = ACCENT_COMMANDS[character] ?? [];
  if (!command) return stackLatex(base, convertSymbol(character), true);
  return `${SINGLE_SYMBOL_PATTERN.test(base) ? command : wideCommand}{${base}}`;
}

function convertLimit(element: XmlElement): string {
  const base = convertArgument(element);
  const limit = convertArgument(element, 'lim');
  const isAbove = element.name === 'm:limUpp';
  // LibreOffice can save an accent as an upper limit.
  if (isAbove && Object.hasOwn(ACCENT_COMMANDS, limit)) return addAccent(base, limit);
  const name = base.replace(LEADING_WORD_PATTERN, '$1$2');
  return stackLatex(FUNCTION_NAMES.has(name) ? `\\${name}` : base, limit, isAbove);
}

function convertGroupCharacter(element: XmlElement): string {
  const character = readMathProperty(element, 'chr') ?? '⏟';
  const content = convertArgument(element);
  if (character === '⏟') return `\\underbrace{${content}}`;
  if (character === '⏞') return `\\overbrace{${content}}`;
  const isCharacterAbove = readMathProperty(element, 'pos') === 'top';
  const isContentOnBaseline = isCharacterAbove === (readMathProperty(element, 'vertJc') === 'bot');
  return isContentOnBaseline
    ? stackLatex(content, convertSymbol(character), isCharacterAbove)
    : stackLatex(convertSymbol(character), content, !isCharacterAbove);
}

function convertBorderBox(element: XmlElement): string {
  const isStruck = ['strikeBLTR', 'strikeTLBR', 'strikeH'].some((name) =>
    hasMathFlag(element, name),
  );
  return `${isStruck ? '\\cancel' : '\\boxed'}{${convertArgument(element)}}`;
}

function convertPhantom(element: XmlElement): string {
  const isShown = readMathProperty(element, 'show') === undefined || hasMathFlag(element, 'show');
  return isShown ? convertArgument(element) : `\\phantom{${convertArgument(element)}}`;
}

const STRUCTURE_CONVERTERS: Record<string, ((element: XmlElement) => string) | undefined> = {
  'm:f': convertFraction,
  'm:sSub': convertScripted,
  'm:sSup': convertScripted,
  'm:sSubSup': convertScripted,
  'm:sPre': (element) => `{}${convertScripts(element)}${convertArgument(element)}`,
  'm:rad': convertRadical,
  'm:nary': convertLargeOperator,
  'm:d': convertDelimited,
  'm:m': (element) => convertRows(element, isAlignedMatrix(element) ? 'aligned' : 'matrix'),
  'm:eqArr': convertRows,
  'm:func': convertFunction,
  'm:limLow': convertLimit,
  'm:limUpp': convertLimit,
  'm:groupChr': convertGroupCharacter,
  'm:acc': (element) => addAccent(convertArgument(element), readMathProperty(element, 'chr')),
  'm:bar': (element) =>
    `${readMathProperty(element, 'pos') === 'top' ? '\\overline' : '\\underline'}{${convertArgument(element)}}`,
  'm:borderBox': convertBorderBox,
  'm:phant': convertPhantom,
};

/** Converts an `m:oMath` element to LaTeX. Returns `''` for an empty equation. */
export function convertOfficeMath(equation: XmlElement): string {
  return convertContent(equation).replace(/^(?:\\ )+|(?:\\ )+$/g, '');
}
