import { escapeMarkup } from '@/lib/common/escapeMarkup';

import type { Box } from './omrGrid';

export type SvgAttributes = Record<string, string | number>;

export const OUTLINE: SvgAttributes = { fill: 'none', stroke: '#000', 'stroke-width': 0.6 };
export const BOLD: SvgAttributes = { 'font-weight': 'bold' };
export const CENTERED: SvgAttributes = { 'text-anchor': 'middle' };

/** Half the height of a capital letter. */
const BASELINE_OFFSET_EM = 0.35;

/** `content` is markup. Teachers' text goes through `drawText`, never into `attributes`. */
export function drawElement(name: string, attributes: SvgAttributes, ...content: string[]): string {
  const attributeList = Object.entries(attributes).map(
    ([key, value]) =>
      ` ${key}="${typeof value === 'number' ? Math.round(value * 100) / 100 : value}"`,
  );
  return `<${name}${attributeList.join('')}>${content.join('')}</${name}>`;
}

export function drawBox(box: Box, attributes: SvgAttributes = OUTLINE): string {
  return drawElement('rect', { ...box, ...attributes });
}

export function drawText(
  text: string,
  x: number,
  centerY: number,
  fontSize: number,
  attributes: SvgAttributes = {},
): string {
  const y = centerY + fontSize * BASELINE_OFFSET_EM;
  return drawElement('text', { x, y, 'font-size': fontSize, ...attributes }, escapeMarkup(text));
}
