export const TWIPS_PER_POINT = 20;
export const EMU_PER_POINT = 12_700;

export function convertToTwips(lengthPt: number): number {
  return Math.round(lengthPt * TWIPS_PER_POINT);
}

export function convertToHalfPoints(lengthPt: number): number {
  return Math.round(lengthPt * 2);
}

/** Removes the floating-point error of arithmetic on lengths that were read as twips. */
export function roundToTwips(lengthPt: number): number {
  return convertToTwips(lengthPt) / TWIPS_PER_POINT;
}
