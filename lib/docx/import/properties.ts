import type { XmlElement } from '@/lib/office/xml';
import { POINTS_PER_INCH, POINTS_PER_MM } from '@/lib/page/pageSetup';

import { TWIPS_PER_POINT } from '../units';

/** The effective children of a `w:pPr`, `w:rPr` or `w:tblPr` element, by name. */
export type Properties = Record<string, XmlElement | undefined>;

const POINTS_PER_UNIT: Record<string, number | undefined> = {
  pt: 1,
  in: POINTS_PER_INCH,
  cm: 10 * POINTS_PER_MM,
  mm: POINTS_PER_MM,
  pc: 12,
  pi: 12,
  px: 0.75,
};
const OFF_VALUES = ['0', 'false', 'off', 'none', 'nil'];
/** These extend the inherited property instead of replacing it. */
const CUMULATIVE_PROPERTIES = [
  'w:ind',
  'w:spacing',
  'w:tabs',
  'w:pBdr',
  'w:numPr',
  'w:rFonts',
  'w:tblBorders',
];

/** Applies the children of `overrides`. A cumulative property lists its own children first. */
export function mergeProperties(
  inherited: Properties,
  overrides: XmlElement | undefined,
): Properties {
  if (!overrides) return inherited;
  const properties = { ...inherited };
  for (const override of overrides.children) {
    const base = properties[override.name];
    properties[override.name] =
      base && CUMULATIVE_PROPERTIES.includes(override.name)
        ? {
            ...override,
            attributes: { ...base.attributes, ...override.attributes },
            children: [...override.children, ...base.children],
          }
        : override;
  }
  return properties;
}

export function readValue(element: XmlElement | undefined): string | undefined {
  return element?.attributes['w:val'];
}

export function readInteger(
  element: XmlElement | undefined,
  attribute = 'w:val',
): number | undefined {
  const value = Number.parseInt(element?.attributes[attribute] ?? '', 10);
  return Number.isFinite(value) ? value : undefined;
}

/** True for a toggle, underline or border that is present and not switched off. */
export function isEnabled(element: XmlElement | undefined): boolean {
  return element !== undefined && !OFF_VALUES.includes(readValue(element) ?? '');
}

/** Parses twips, or a length with a unit such as `72pt`, as Strict files and VML write it. */
export function parseLengthPt(text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  const value = Number.parseFloat(text);
  const pointsPerUnit = POINTS_PER_UNIT[text.slice(-2)];
  if (!Number.isFinite(value)) return undefined;
  return pointsPerUnit ? value * pointsPerUnit : value / TWIPS_PER_POINT;
}

export function isFillColor(color = 'auto'): boolean {
  return !/^(?:auto|ffffff)$/i.test(color);
}

/** True for a fill, or for a pattern such as `pct40`. */
export function hasShading(shading: XmlElement | undefined): boolean {
  const hasPattern = !/^(?:clear|nil)$/.test(readValue(shading) ?? 'clear');
  return hasPattern || isFillColor(shading?.attributes['w:fill']);
}
