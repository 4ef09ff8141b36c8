import { joinLatex, LatexReader } from '@/lib/math/latexReader';

import {
  ATOM_ARGUMENT_COUNTS,
  FRACTION_COMMANDS,
  INFIX_COMMANDS,
  LENGTH_COMMANDS,
  ONE_SLOT_COMMANDS,
  OPTIONAL_SLOT_COMMANDS,
  TWO_SLOT_COMMANDS,
} from './commands';
import { createAtom, EMPTY_BASE, getAtomLatex, getSlots } from './nodes';
import { serializeLatex } from './serializeLatex';
import type { Atom, MathNode, Row, Structure } from './types';

const LENGTH_END = /(\d\s*[a-z]{2}|\})$/;
/** One letter, or the symbol of a chemical element. */
const STYLED_SYMBOL = /^\\math(rm|bb)\{([a-z]|[A-Z][a-z]?)\}$/;
const ENVIRONMENT_WITH_COLUMN_ARGUMENT = /^(array|subarray|align(ed)?at\*?)$/;

function parseAtom(reader: LatexReader, token: string): Atom {
  const start = reader.position - 1;
  const argumentCount = ATOM_ARGUMENT_COUNTS.get(token) ?? 0;
  if (argumentCount > 0 && reader.peekToken() === '*') reader.readToken();
  if (token === '\\rule' || token === '\\smash') reader.readOptionalArgument();
  for (let index = 0; index < argumentCount; index++) reader.readArgument();
  while (LENGTH_COMMANDS.has(token) && !LENGTH_END.test(reader.getSourceFrom(start))) {
    reader.readArgument();
  }
  const latex = reader.getSourceFrom(start);
  const hasLimitPlacement = /^\\(no)?limits$/.test(reader.peekToken() ?? '');
  return createAtom(hasLimitPlacement ? latex + reader.readToken() : latex);
}

function parseSlot(reader: LatexReader): Row {
  return reader.peekToken() === '{' ? parseLatex(reader.readArgument()) : [parseNode(reader)];
}

/** Removes the braces that protect a "]" inside an optional argument. */
function parseOptionalSlot(source: string): Row {
  const row = parseLatex(source);
  const isProtected = row.length === 1 && source.startsWith('{') && source.includes(']');
  return (isProtected && getSlots(row[0])[0]) || row;
}

function parseOneSlotCommand(reader: LatexReader, command: string): MathNode {
  const optionalSource = OPTIONAL_SLOT_COMMANDS.has(command) ? reader.readOptionalArgument() : null;
  if (optionalSource !== null) {
    const slots = [parseOptionalSlot(optionalSource), parseSlot(reader)];
    return { type: 'template', delimiters: [`${command}[`, ']{', '}'], slots };
  }
  const slots = [parseSlot(reader)];
  const structure: Structure = { type: 'template', delimiters: [`${command}{`, '}'], slots };
  const latex = serializeLatex([structure]);
  return STYLED_SYMBOL.test(latex) ? createAtom(latex) : structure;
}

function parseGroup(reader: LatexReader): MathNode {
  const row = parseLatex(reader.readUntil('}'));
  if (row.length === 0) return createAtom(EMPTY_BASE);
  const [firstNode] = row;
  const isAlreadyGrouped = row.length === 1 && /^\{[^}]/.test(getAtomLatex(firstNode));
  if (firstNode && isAlreadyGrouped) return firstNode;
  return { type: 'template', delimiters: ['{', '}'], slots: [row] };
}

function parseBrackets(reader: LatexReader): Structure {
  const delimiters = [joinLatex(['\\left', reader.readArgument()])];
  const slots: Row[] = [];
  let command: string;
  do {
    slots.push(parseRow(reader, ['\\middle', '\\right']));
    command = reader.readToken();
    delimiters.push(joinLatex([command, reader.readArgument()]));
  } while (command !== '\\right');
  return { type: 'template', delimiters, slots };
}

function readHorizontalRules(reader: LatexReader): string {
  let rules = '';
  while (reader.peekToken() === '\\hline') rules += reader.readToken();
  return rules;
}

function readCellDelimiter(reader: LatexReader): string {
  const token = reader.readToken();
  if (token === '&') return token;
  if (token === '\\end') return `\\end{${reader.readArgument()}}`;
  // The space keeps a "[" in the next cell from being read as the row spacing.
  const spacing = reader.isImmediatelyBefore('[') ? `[${reader.readOptionalArgument()}]` : ' ';
  return token + spacing + readHorizontalRules(reader);
}

function parseGrid(reader: LatexReader): Structure {
  const name = reader.readArgument();
  const columns = ENVIRONMENT_WITH_COLUMN_ARGUMENT.test(name) ? `{${reader.readArgument()}}` : '';
  const delimiters = [`\\begin{${name}}${columns}${readHorizontalRules(reader)}`];
  const slots: Row[] = [];
  while (!delimiters.at(-1)?.includes('\\end')) {
    const cell = parseRow(reader, ['&', '\\\\', '\\end']);
    const delimiter = readCellDelimiter(reader);
    const isAfterFinalRowBreak =
      cell.length === 0 && delimiter.startsWith('\\end') && delimiters.at(-1)?.startsWith('\\\\');
    if (isAfterFinalRowBreak) {
      delimiters.push(`${delimiters.pop()}${delimiter}`);
    } else {
      slots.push(serializeLatex(cell) === EMPTY_BASE ? [] : cell);
      delimiters.push(delimiter);
    }
  }
  return { type: 'grid', delimiters, slots };
}

function parseNode(reader: LatexReader): MathNode {
  const token = reader.readToken();
  if (token === '{') return parseGroup(reader);
  if (token === '\\left') return parseBrackets(reader);
  if (token === '\\begin') return parseGrid(reader);
  if (token === '^' || token === '_') {
    const type = token === '^' ? 'superscript' : 'subscript';
    return { type, delimiters: [`${token}{`, '}'], slots: [parseSlot(reader)] };
  }
  if (FRACTION_COMMANDS.has(token) || TWO_SLOT_COMMANDS.has(token)) {
    return {
      type: FRACTION_COMMANDS.has(token) ? 'fraction' : 'template',
      delimiters: [`${token}{`, '}{', '}'],
      slots: [parseSlot(reader), parseSlot(reader)],
    };
  }
  if (ONE_SLOT_COMMANDS.has(token)) return parseOneSlotCommand(reader, token);
  return parseAtom(reader, token);
}

function parseRow(reader: LatexReader, stopTokens: string[]): Row {
  const start = reader.position;
  const row: Row = [];
  let token = reader.peekToken();
  while (token !== undefined && !stopTokens.includes(token)) {
    row.push(parseNode(reader));
    token = reader.peekToken();
  }
  const hasInfixCommand = row.some((node) => INFIX_COMMANDS.has(getAtomLatex(node)));
  return hasInfixCommand ? [createAtom(`{${reader.getSourceFrom(start)}}`)] : row;
}

/** Throws `SyntaxError` on an unclosed group or a missing argument. Unknown commands are atoms. */
export function parseLatex(latex: string): Row {
  return parseRow(new LatexReader(latex), []);
}
