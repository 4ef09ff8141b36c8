import { readFontName } from './fontUsage';
import type { LossKind } from './importedDocx';
import { hasShading, isEnabled, readValue, type Properties } from './properties';

/** Fonts that draw Devanagari in place of Latin letters. */
const LEGACY_FONT_PATTERN = /kruti ?dev|devlys|chanakya|shivaji|shree-?dev/i;
const EFFECT_NAMES = [
  'w:highlight',
  'w:caps',
  'w:smallCaps',
  'w:outline',
  'w:shadow',
  'w:emboss',
  'w:imprint',
  'w:bdr',
];

/** Writes the supported formatting as a `w:rPr` element, because mammoth ignores styles. */
export function writeRunFormat(run: Properties): string {
  const position = readValue(run['w:vertAlign']);
  const elements = [
    isEnabled(run['w:b']) ? '<w:b/>' : '',
    isEnabled(run['w:i']) ? '<w:i/>' : '',
    isEnabled(run['w:u']) && readValue(run['w:u']) ? '<w:u w:val="single"/>' : '',
    position === 'subscript' || position === 'superscript'
      ? `<w:vertAlign w:val="${position}"/>`
      : '',
  ].join('');
  return elements && `<w:rPr>${elements}</w:rPr>`;
}

export function findRunLosses(run: Properties): LossKind[] {
  const kinds: LossKind[] = [];
  const isColoured = !/^(?:auto|000000)$/.test(readValue(run['w:color']) ?? 'auto');
  if (isColoured || hasShading(run['w:shd']) || EFFECT_NAMES.some((name) => isEnabled(run[name]))) {
    kinds.push('textAppearance');
  }
  if (isEnabled(run['w:strike']) || isEnabled(run['w:dstrike'])) kinds.push('strikethrough');
  if (LEGACY_FONT_PATTERN.test(readFontName(run))) kinds.push('legacyFont');
  return kinds;
}
