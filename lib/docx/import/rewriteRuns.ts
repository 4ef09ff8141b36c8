import { escapeMarkup } from '@/lib/common/escapeMarkup';
import { i18n } from '@/lib/i18n';
import { findChild, findDescendants, type XmlElement } from '@/lib/office/xml';
import { createBlank, createEquation, createText } from '@/lib/richText/builders';
import { formatListNumber } from '@/lib/richText/listLabels';
import type { InlineNode } from '@/lib/richText/types';

import { STYLE_NAMES, UNDERSCORE_WIDTHS_EM, ZERO_WIDTH_SPACE } from '../conventions';
import { readDrawing } from './drawings';
import { convertField, isTextVisible, readFieldPart } from './fields';
import { choosePrintFont, readFontName, readFontSizePt } from './fontUsage';
import { readRunVisibility, removeMathRuns } from './hiddenText';
import { addLoss, writeMarker, type NoteReference, type PartContext } from './importContext';
import type { LossKind } from './importedDocx';
import { mergeProperties, readValue, type Properties } from './properties';
import { findRunLosses, writeRunFormat } from './runFormat';
import { applyStyles, hasStyleName, type ResolvedStyle } from './styleSheet';
import { unwrapContent } from './unwrapContent';
import { convertOfficeMath } from '../equation/convertOfficeMath';

/** Fonts that draw symbols in place of letters: "p" in Symbol is π. */
const SYMBOL_FONT_PATTERN = /^(?:Symbol|Wingdings(?: [23])?|Webdings)$/;
/** About as wide as an average letter. */
const EN_SPACE = '\u2002';

export interface ParagraphScope {
  context: PartContext;
  /** The run formatting that the paragraph's style gives. */
  inheritedRun: Properties;
  isHeading: boolean;
  /** Also true for a heading, which is often white on a banner. */
  hasBackground: boolean;
  /** Collects the content that Word does not print. */
  hiddenTexts: string[];
  /** Collects the text boxes that are anchored in the paragraph. */
  textBoxes: XmlElement[];
  /** Collects the losses that count once per paragraph. */
  lossKinds: Set<LossKind>;
}

function writeNode(node: InlineNode | undefined, { context }: ParagraphScope): string {
  return node ? writeMarker(context, { kind: 'inline', node }) : '';
}

function writeText(text: string): string {
  return `<w:t>${escapeMarkup(text)}</w:t>`;
}

function writeSymbol(character: string, fontName: string): string {
  return /[!-\u00FF\uF020-\uF0FF]/.test(character)
    ? `<w:sym w:font="${fontName}" w:char="${(character.charCodeAt(0) & 0xff).toString(16)}"/>`
    : writeText(character);
}

function writeCharacters(text: string, fontName: string): string {
  if (!SYMBOL_FONT_PATTERN.test(fontName)) return writeText(text);
  return [...text].map((character) => writeSymbol(character, fontName)).join('');
}

function rewriteText(
  text: string,
  run: Properties,
  style: ResolvedStyle,
  scope: ParagraphScope,
): string {
  const { context } = scope;
  if (text === ZERO_WIDTH_SPACE || !isTextVisible(context)) return '';
  const fontName = readFontName(run);
  if (hasStyleName(style, STYLE_NAMES.latexSource)) return writeNode(createEquation(text), scope);
  if (hasStyleName(style, STYLE_NAMES.blank) && /^_+$/.test(text)) {
    const widthEm = text.length * UNDERSCORE_WIDTHS_EM[choosePrintFont(fontName)];
    return writeNode(createBlank(Math.round(widthEm * readFontSizePt(run))), scope);
  }
  if (text.trim() !== '') {
    for (const kind of findRunLosses(run)) scope.lossKinds.add(kind);
    const isBodyText = context.partKind === 'body' && !scope.isHeading;
    if (isBodyText && !SYMBOL_FONT_PATTERN.test(fontName)) context.fontUsage.addText(text, run);
  }
  return writeCharacters(text, fontName);
}

function createNoteNumber(
  kind: NoteReference['kind'],
  reference: XmlElement,
  { noteReferences }: PartContext,
): InlineNode {
  const number = noteReferences.filter((note) => note.kind === kind).length + 1;
  const label = `[${formatListNumber(number, kind === 'footnote' ? 'decimal' : 'lowerRoman')}]`;
  noteReferences.push({ kind, id: reference.attributes['w:id'], label });
  return createText(label, 'superscript');
}

function rewriteRunChild(element: XmlElement, scope: ParagraphScope): string {
  const { context } = scope;
  const { name, attributes } = element;
  switch (name) {
    case 'w:tab':
    case 'w:ptab':
      return '<w:tab/>';
    case 'w:br':
    case 'w:cr':
      return `<w:br w:type="${escapeMarkup(attributes['w:type'] ?? 'textWrapping')}"/>`;
    case 'w:noBreakHyphen':
      return '<w:noBreakHyphen/>';
    case 'w:sym': {
      const character = String.fromCharCode(Number.parseInt(attributes['w:char'] ?? '20', 16));
      return writeCharacters(character, attributes['w:font'] ?? '');
    }
    case 'w:fldChar':
    case 'w:instrText':
      return writeNode(readFieldPart(element, context), scope);
    case 'w:footnoteReference':
      return writeNode(createNoteNumber('footnote', element, context), scope);
    case 'w:endnoteReference':
      return writeNode(createNoteNumber('endnote', element, context), scope);
    case 'w:commentReference':
      addLoss(context, 'comment');
      return '';
    case 'w:drawing':
    case 'w:pict':
    case 'w:object': {
      const { nodes, textBoxes } = readDrawing(element, context);
      scope.textBoxes.push(...textBoxes);
      return nodes.map((node) => writeNode(node, scope)).join('');
    }
    case 'w:ruby':
      return rewriteRuns(findChild(element, 'w:rubyBase') ?? element, scope);
    default:
      return rewriteInline(element, scope);
  }
}

/** Keeps only what a hidden run does to the fields and comments around it. */
function skipHiddenChild(element: XmlElement, scope: ParagraphScope): void {
  switch (element.name) {
    case 'w:t':
      if (isTextVisible(scope.context)) scope.hiddenTexts.push(element.text);
      break;
    case 'w:drawing':
    case 'w:pict':
    case 'w:object':
      scope.hiddenTexts.push(i18n.t('docx:placeholders.picture'));
      break;
    case 'w:fldChar':
    case 'w:instrText':
    case 'w:commentReference':
      rewriteRunChild(element, scope);
  }
}

function resolveRunFormat(
  element: XmlElement,
  { context, inheritedRun }: ParagraphScope,
): { run: Properties; style: ResolvedStyle } {
  const direct = findChild(element, 'w:rPr');
  const style = context.styleSheet.getStyle(readValue(findChild(direct, 'w:rStyle')));
  return { style, run: mergeProperties(applyStyles(inheritedRun, style.chain, 'w:rPr'), direct) };
}

function rewriteRun(element: XmlElement, scope: ParagraphScope): string {
  const { run, style } = resolveRunFormat(element, scope);
  const visibility = readRunVisibility(run, scope.hasBackground);
  let content = '';
  for (const child of unwrapContent(element, scope.context)) {
    if (visibility === 'hidden') {
      skipHiddenChild(child, scope);
    } else if (child.name !== 'w:t') {
      content += rewriteRunChild(child, scope);
    } else if (visibility === 'white') {
      skipHiddenChild(child, scope);
      content += writeText(child.text.replace(/\S/gu, EN_SPACE));
    } else {
      content += rewriteText(child.text, run, style, scope);
    }
  }
  return content && `<w:r>${writeRunFormat(run)}${content}</w:r>`;
}

function rewriteEquation(element: XmlElement, isDisplay: boolean, scope: ParagraphScope): string {
  let latex = convertOfficeMath(element);
  const hiddenRuns = findDescendants(element, 'm:r').filter(
    (run) => readRunVisibility(resolveRunFormat(run, scope).run, scope.hasBackground) !== 'visible',
  );
  if (latex && hiddenRuns.length > 0) {
    scope.hiddenTexts.push(`$${latex}$`);
    latex = convertOfficeMath(removeMathRuns(element, hiddenRuns));
  }
  return latex && writeNode(createEquation(latex, isDisplay), scope);
}

function rewriteInline(element: XmlElement, scope: ParagraphScope): string {
  switch (element.name) {
    case 'w:r':
      return rewriteRun(element, scope);
    case 'm:oMath':
      return rewriteEquation(element, false, scope);
    case 'm:oMathPara':
      return findDescendants(element, 'm:oMath')
        .map((equation) => rewriteEquation(equation, true, scope))
        .join('');
    case 'w:fldSimple': {
      const node = convertField(element.attributes['w:instr'] ?? '', scope.context);
      return node ? writeNode(node, scope) : rewriteRuns(element, scope);
    }
    default:
      return '';
  }
}

/** Rewrites a paragraph's content as plain runs, with markers for what mammoth would drop. */
export function rewriteRuns(parent: XmlElement, scope: ParagraphScope): string {
  return unwrapContent(parent, scope.context)
    .map((element) => rewriteInline(element, scope))
    .join('');
}
