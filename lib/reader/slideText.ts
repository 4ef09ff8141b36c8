import { clamp } from '@/lib/common/numbers';
import { convertOfficeMath } from '@/lib/docx/equation/convertOfficeMath';
import { findChild, findChildren, findDescendants, type XmlElement } from '@/lib/office/xml';
import {
  createEquation,
  createParagraph,
  createRichText,
  createText,
} from '@/lib/richText/builders';
import { formatListNumber } from '@/lib/richText/listLabels';
import { findNodes, getPlainText } from '@/lib/richText/traversal';
import type { InlineNode, NumberStyle } from '@/lib/richText/types';

import type { SlideParagraph, SlideText } from './slide';

const MAX_INDENT_LEVEL = 8;
const MAX_START_NUMBER = 32_767;

const BASELINE_CHARACTERS = '0123456789+-−=()n ';
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ⁿ ';
const SUBSCRIPT_CHARACTERS = '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎ₙ ';
const ORDINAL_SUFFIX = /^(st|nd|rd|th)\s*$/;

const NUMBER_STYLES_BY_PREFIX: Record<string, NumberStyle> = {
  alphaLc: 'lowerAlpha',
  alphaUc: 'upperAlpha',
  romanLc: 'lowerRoman',
  romanUc: 'upperRoman',
};

/** Keeps x² from reading as x2. Text without Unicode script forms is written as x^(a). */
function convertScriptText(text: string, isSuperscript: boolean): string {
  if (ORDINAL_SUFFIX.test(text)) return text;
  const alphabet = isSuperscript ? SUPERSCRIPT_CHARACTERS : SUBSCRIPT_CHARACTERS;
  const characters = [...text].map((character) => alphabet[BASELINE_CHARACTERS.indexOf(character)]);
  return characters.every(Boolean) ? characters.join('') : `${isSuperscript ? '^' : '_'}(${text})`;
}

function readRun(run: XmlElement): InlineNode[] {
  if (run.name === 'a:br') return [{ type: 'hardBreak' }];
  const text = findChild(run, 'a:t')?.text;
  if (!text) {
    const sources = findDescendants(run, 'm:oMath').map(convertOfficeMath).filter(Boolean);
    return sources.map((latex) => createEquation(latex));
  }
  const baseline = parseInt(findChild(run, 'a:rPr')?.attributes.baseline ?? '0', 10);
  return [createText(baseline ? convertScriptText(text, baseline > 0) : text)];
}

function readText(paragraphElements: XmlElement[]): SlideText {
  const richText = createRichText(
    paragraphElements.map(({ children }) => createParagraph(children.flatMap(readRun))),
  );
  const lines = richText.content.map((paragraph) => getPlainText(paragraph).trim());
  const text = lines.filter(Boolean).join('\n');
  return findNodes(richText, 'equation').length > 0 ? { text, richText } : { text };
}

export function readBodyText(textBody: XmlElement | undefined): SlideText {
  return readText(findChildren(textBody, 'a:p'));
}

/** `scheme` joins a number style and its punctuation, such as alphaLcParenR for "a)". */
function formatAutoNumber(value: number, scheme: string): string {
  const style = Object.entries(NUMBER_STYLES_BY_PREFIX).find(([prefix]) =>
    scheme.startsWith(prefix),
  );
  const label = formatListNumber(value, style?.[1] ?? 'decimal');
  if (scheme.endsWith('ParenBoth')) return `(${label})`;
  return scheme.endsWith('ParenR') ? `${label})` : `${label}.`;
}

function readCount(attribute: string | undefined, minimum: number, maximum: number): number {
  return clamp(parseInt(attribute ?? '', 10) || minimum, minimum, maximum);
}

/** `inheritsBullets` holds for a content placeholder, whose bullets come from the slide master. */
export function readParagraphs(
  textBody: XmlElement | undefined,
  inheritsBullets: boolean,
): SlideParagraph[] {
  const itemCountsByLevel: number[] = [];

  return findChildren(textBody, 'a:p').flatMap((paragraph) => {
    const content = readText([paragraph]);
    if (content.text === '') return [];
    const properties = findChild(paragraph, 'a:pPr');
    const indentLevel = readCount(properties?.attributes.lvl, 0, MAX_INDENT_LEVEL);
    const numbering = findChild(properties, 'a:buAutoNum')?.attributes;
    const previousItemCount = itemCountsByLevel[indentLevel] ?? 0;
    itemCountsByLevel.length = indentLevel;

    let marker = '';
    if (numbering) {
      const startNumber = readCount(numbering.startAt, 1, MAX_START_NUMBER);
      marker = formatAutoNumber(startNumber + previousItemCount, numbering.type ?? '');
      itemCountsByLevel[indentLevel] = previousItemCount + 1;
    } else if (
      findChild(properties, 'a:buChar') ||
      (inheritsBullets && !findChild(properties, 'a:buNone'))
    ) {
      marker = '•';
    }
    return { kind: 'paragraph', ...content, marker, indentLevel };
  });
}
