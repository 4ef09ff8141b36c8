import { joinLatex, LatexReader } from './latexReader';

const OPERATOR_NAMES = 'cosec arccot arcsec arccsc arccosec sech csch cosech lcm hcf sgn adj tr';

const SI_SYMBOLS = {
  kilo: 'k',
  mega: 'M',
  giga: 'G',
  deci: 'd',
  centi: 'c',
  milli: 'm',
  nano: 'n',
  metre: 'm',
  meter: 'm',
  gram: 'g',
  kilogram: 'kg',
  second: 's',
  minute: 'min',
  hour: 'h',
  litre: 'L',
  liter: 'L',
  mole: 'mol',
  kelvin: 'K',
  ampere: 'A',
  newton: 'N',
  joule: 'J',
  watt: 'W',
  volt: 'V',
  coulomb: 'C',
  pascal: 'Pa',
  hertz: 'Hz',
};

/**
 * Notation from LaTeX packages that MathJax lacks (gensymb, siunitx, physics and others), as
 * standard LaTeX. `#1` and `#2` are arguments.
 */
const SCHOOL_MACROS: Record<string, string> = {
  ...Object.fromEntries(OPERATOR_NAMES.split(' ').map((name) => [name, `\\operatorname{${name}}`])),
  ...Object.fromEntries([...'NZQRC'].map((name) => [name, `\\mathbb{${name}}`])),
  ...Object.fromEntries(
    Object.entries(SI_SYMBOLS).map(([name, symbol]) => [name, `\\mathrm{${symbol}}`]),
  ),
  degree: '{{}^{\\circ}}',
  textdegree: '{{}^{\\circ}}',
  celsius: '{{}^{\\circ}\\mathrm{C}}',
  degreeCelsius: '{{}^{\\circ}\\mathrm{C}}',
  ohm: '\\Omega',
  micro: '\\mu',
  AA: '\\text{Å}',
  angstrom: '\\text{Å}',
  perthousand: '\\text{‰}',
  percent: '\\%',
  rupee: '\\text{₹}',
  euro: '\\text{€}',
  pounds: '\\text{£}',
  per: '/',
  squared: '^{2}',
  cubed: '^{3}',
  ang: '{#1}^{\\circ}',
  num: '{#1}',
  si: '\\mathrm{#1}',
  unit: '\\mathrm{#1}',
  SI: '{#1}\\,\\mathrm{#2}',
  qty: '{#1}\\,\\mathrm{#2}',
  abs: '\\left|#1\\right|',
  norm: '\\left\\|#1\\right\\|',
  dd: '\\mathrm{d}',
  dv: '\\frac{\\mathrm{d}#1}{\\mathrm{d}#2}',
  pdv: '\\frac{\\partial #1}{\\partial #2}',
  nicefrac: '{{}^{#1}\\!/_{#2}}',
  sfrac: '{{}^{#1}\\!/_{#2}}',
  overarc: '\\overset{\\frown}{#1}',
  wideparen: '\\overset{\\frown}{#1}',
  vv: '\\overrightarrow{#1}',
  bm: '\\boldsymbol{#1}',
  // MathJax's own \pmb repeats its argument, so nesting it takes exponential time.
  pmb: '\\boldsymbol{#1}',
  mathds: '\\mathbb{#1}',
  coloneqq: '\\mathrel{:=}',
  ensuremath: '{#1}',
  // Equations take the colour of the surrounding text.
  textcolor: '{#2}',
  color: '',
};

const TEXT_COMMAND = /^\\(text(rm|bf|it|sf|tt|normal)?|[mh]box)$/;

function findDefinition(token: string): string | undefined {
  const name = token.slice(1);
  return token.startsWith('\\') && Object.hasOwn(SCHOOL_MACROS, name)
    ? SCHOOL_MACROS[name]
    : undefined;
}

function expandToken(reader: LatexReader, isTextMode: boolean): string {
  const token = reader.readToken();
  // In an equation, "%" means per cent. As a comment it would hide the rest of the line.
  if (token === '%') return '\\%';
  if (TEXT_COMMAND.test(token)) return `${token}{${expandSource(reader.readArgument(), true)}}`;

  const definition = findDefinition(token);
  if (definition === undefined) return token;
  // As in LaTeX, the space that ends a command's name is not printed.
  reader.readWhitespace();
  const readArgument = (): string => expandSource(reader.readArgument(), false);
  const values: Record<string, string> = {
    '#1': definition.includes('#') || token === '\\color' ? readArgument() : '',
    '#2': definition.includes('#2') ? readArgument() : '',
  };
  const expansion = joinLatex(definition.split(/(#\d)/).map((part) => values[part] ?? part));
  return isTextMode && expansion ? `$${expansion}$` : expansion;
}

function expandSource(latex: string, startsInTextMode: boolean): string {
  const reader = new LatexReader(latex);
  const fragments = [reader.readWhitespace()];
  let isTextMode = startsInTextMode;
  while (reader.peekToken() !== undefined) {
    if (startsInTextMode && reader.peekToken() === '$') isTextMode = !isTextMode;
    fragments.push(expandToken(reader, isTextMode), reader.readWhitespace());
  }
  return joinLatex(fragments);
}

/** Rewrites school notation as standard LaTeX. Throws `SyntaxError` when an argument is missing. */
export function expandSchoolMacros(latex: string): string {
  const tokens = latex.match(/\\[a-zA-Z]+|%/g) ?? [];
  const hasSchoolNotation = tokens.some(
    (token) => token === '%' || TEXT_COMMAND.test(token) || findDefinition(token) !== undefined,
  );
  return hasSchoolNotation ? expandSource(latex, false) : latex;
}
