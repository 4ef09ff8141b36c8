import { clamp } from '@/lib/common/numbers';
import type { Figure } from '@/lib/figure/figure';
import { calculateDefaultWidthPt, calculateMaxWidthPt } from '@/lib/figure/render/printLayout';
import type { MeasureLabel } from '@/lib/figure/scene/scene';
import { POINTS_PER_MM } from '@/lib/page/pageSetup';

export const POINTS_PER_CM = 10 * POINTS_PER_MM;

const MIN_WIDTH_CM = 2;
const PRESET_SCALES = [
  { name: 'small', scale: 0.7 },
  { name: 'medium', scale: 1 },
  { name: 'large', scale: 1.45 },
] as const;

/** Widths in centimetres, to the millimetre. */
export interface WidthChoices {
  minimum: number;
  maximum: number;
  initial: number;
  presets: { name: (typeof PRESET_SCALES)[number]['name']; width: number }[];
}

/** `currentWidthPt` is the width of a figure that is already in the text. */
export function listWidthChoices(
  figure: Figure,
  { columnWidthPt, currentWidthPt }: { columnWidthPt: number; currentWidthPt?: number },
  measureLabel: MeasureLabel,
): WidthChoices {
  const maxWidthPt = calculateMaxWidthPt(figure, columnWidthPt, measureLabel);
  const maximum = Math.floor(maxWidthPt / POINTS_PER_MM) / 10;
  const minimum = Math.min(MIN_WIDTH_CM, maximum);
  const convertToCm = (widthPt: number): number =>
    clamp(Math.round(widthPt / POINTS_PER_MM) / 10, minimum, maximum);
  const defaultWidthPt = Math.min(calculateDefaultWidthPt(figure, measureLabel), maxWidthPt);
  const presets = PRESET_SCALES.map(({ name, scale }) => ({
    name,
    width: convertToCm(scale * defaultWidthPt),
  }));

  return {
    minimum,
    maximum,
    initial: convertToCm(currentWidthPt ?? defaultWidthPt),
    presets: presets.filter(({ width }, index) => width !== presets[index - 1]?.width),
  };
}
