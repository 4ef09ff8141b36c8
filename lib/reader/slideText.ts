import { clamp } from '@/lib/common/numbers';
import { findChild, findChildren, type XmlElement } from '@/lib/office/xml';
import { formatListNumber } from '@/lib/richText/listLabels';
import type { NumberStyle } from '@/lib/richText/types';

import type { SlideParagraph } from './slide';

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

function readRunText(run: XmlElement): string {
  if (run.name === 'a:br') return '\n';
  const text = findChild(run, 'a:t')?.text ?? '';
  const baseline = parseInt(findChild(run, 'a:rPr')?.attributes.baseline ?? '0', 10);
  return baseline ? convertScriptText(text, baseline > 0) : text;
}

function readParagraphText(paragraph: XmlElement): string {
  return paragraph.children.map(readRunText).join('').trim();
}

export function readBodyText(textBody: XmlElement | undefined): string {
  return findChildren(textBody, 'a:p').map(readParagraphText).filter(Boolean).join('\n');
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
    const text = readParagraphText(paragraph);
    if (text === '') return [];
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
    return { kind: 'paragraph', text, marker, indentLevel };
  });
}
