import { Fragment, Slice, type Attrs, type Node } from 'prosemirror-model';

import { proseMirrorSchema } from '@/lib/richText/schema';
import { ALIGNMENTS, ANSWER_SPACE_STYLES, IMAGE_WRAPS, NUMBER_STYLES } from '@/lib/richText/types';

import type { FieldKind } from './bridge';

const MAX_CELL_SPAN = 50;
const MAX_LIST_START = 9999;
const MAX_LENGTH_PT = 5000;

const { doc, heading, paragraph } = proseMirrorSchema.nodes;

type Guard = (value: unknown) => boolean;

function isOneOf(values: readonly unknown[]): Guard {
  return (value) => values.includes(value);
}

function isTextMatching(pattern: RegExp): Guard {
  return (value) => typeof value === 'string' && pattern.test(value);
}

function isCountUpTo(maximum: number): Guard {
  return (value) => Number.isInteger(value) && Number(value) >= 1 && Number(value) <= maximum;
}

const isLength: Guard = (value) => typeof value === 'number' && value > 0 && value <= MAX_LENGTH_PT;

/** The attributes that pasted content may set. Any other takes its default. */
const ATTRIBUTE_GUARDS: Record<string, Guard> = {
  align: isOneOf(ALIGNMENTS),
  level: isCountUpTo(3),
  columns: isCountUpTo(3),
  start: isCountUpTo(MAX_LIST_START),
  numberStyle: isOneOf(NUMBER_STYLES),
  labelPattern: isTextMatching(/^.{0,8}%.{0,8}$/),
  colspan: isCountUpTo(MAX_CELL_SPAN),
  rowspan: isCountUpTo(MAX_CELL_SPAN),
  style: isOneOf(ANSWER_SPACE_STYLES),
  latex: isTextMatching(/\S/),
  isDisplay: isOneOf([true, false]),
  figureId: isTextMatching(/^[\w-]+$/),
  filePath: isTextMatching(/^pictures(\/[\w-]+)+\.\w+$/),
  widthPt: isLength,
  heightPt: isLength,
  wrap: isOneOf(IMAGE_WRAPS),
};

const isBoolean = isOneOf([true, false]);
const isOffset: Guard = (value) => typeof value === 'number' && Math.abs(value) <= MAX_LENGTH_PT;
const isTabStop: Guard = (value) => {
  const { positionPt, align } = Object(value);
  return isOffset(positionPt) && isOneOf(['left', 'center', 'right'])(align);
};

function isListOf(isItem: Guard): Guard {
  return (value) => Array.isArray(value) && value.every(isItem);
}

/** A document also keeps the page layout of pasted blocks, so that a moved question prints alike. */
const DOCUMENT_ATTRIBUTE_GUARDS: Record<string, Guard> = {
  ...ATTRIBUTE_GUARDS,
  direction: isOneOf(['auto', 'ltr', 'rtl']),
  indentPt: isOffset,
  endIndentPt: isOffset,
  firstLineIndentPt: isOffset,
  spaceBeforePt: isOffset,
  spaceAfterPt: isOffset,
  tabStops: isListOf(isTabStop),
  hasTopBorder: isBoolean,
  hasBottomBorder: isBoolean,
  keepWithNext: isBoolean,
  keepTogether: isBoolean,
  isBoxed: isOneOf([true]),
  centersCells: isOneOf([true]),
  isLabelBold: isBoolean,
  hasBorders: isBoolean,
  columnWeights: isListOf((weight) => Number.isFinite(weight) && Number(weight) > 0),
};

/** Returns `null` when an attribute that has no default is invalid. */
function sanitizeAttributes(node: Node, kind: FieldKind): Attrs | null {
  const guards = kind === 'document' ? DOCUMENT_ATTRIBUTE_GUARDS : ATTRIBUTE_GUARDS;
  const validAttributes = Object.fromEntries(
    Object.entries(node.attrs).filter(([name, value]) => guards[name]?.(value)),
  );
  const isComplete = Object.entries(node.type.spec.attrs ?? {}).every(
    ([name, spec]) => name in validAttributes || 'default' in spec,
  );
  return isComplete ? validAttributes : null;
}

/** In HTML, white space between two blocks of an inline wrapper parses as such a paragraph. */
function isSpaceParagraph(node: Node): boolean {
  return node.type === paragraph && node.childCount === 1 && node.textContent === ' ';
}

function sanitizeNodes(fragment: Fragment, kind: FieldKind): Node[] {
  return fragment.content.flatMap((node, index) => {
    if (node.isText) return node;
    if (index > 0 && isSpaceParagraph(node)) return [];
    const attributes = sanitizeAttributes(node, kind);
    if (!attributes || (kind !== 'document' && node.type.isInGroup('break'))) return [];
    const type = kind !== 'document' && node.type === heading ? paragraph : node.type;
    return type.create(attributes, sanitizeNodes(node.content, kind), node.marks);
  });
}

/** Joins the inline content of every block under `root` with spaces. */
function joinInlineContent(root: Node): Fragment {
  const inlineNodes: Node[] = [];
  root.descendants((node, _position, _parent, index) => {
    if (!node.isInline) return;
    if (index === 0 && inlineNodes.length > 0) inlineNodes.push(proseMirrorSchema.text(' '));
    inlineNodes.push(node);
  });
  return Fragment.from(inlineNodes);
}

/**
 * Reduces pasted content to what a field of `kind` can hold and storage can read back. The
 * clipboard is untrusted: another editor's HTML can set any attribute to any JSON value.
 */
export function sanitizeSlice(slice: Slice, kind: FieldKind): Slice {
  const root = doc.create(null, sanitizeNodes(slice.content, kind));
  if (kind === 'line') return new Slice(joinInlineContent(root), 0, 0);
  const { openStart, openEnd } = Slice.maxOpen(root.content);
  return new Slice(
    root.content,
    Math.min(slice.openStart, openStart),
    Math.min(slice.openEnd, openEnd),
  );
}
