export const TWIPS_PER_POINT = 20;
export const EMU_PER_POINT = 12_700;

export function convertToTwips(lengthPt: number): number {
  return Math.round(lengthPt * TWIPS_PER_POINT);
}

export function convertToHalfPoints(lengthPt: number): number {
  return Math.round(lengthPt * 2);
}
