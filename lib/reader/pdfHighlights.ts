import type { SearchHit } from './pdfSearch';
import type { TextRun } from './pdfText';

const ASCENT_EM = 0.9;
const DESCENT_EM = 0.25;

type Point = [x: number, y: number];

/** In PDF user space. The corners are named as the text is read, whatever its rotation. */
export type Quad = Record<'topLeft' | 'topRight' | 'bottomLeft' | 'bottomRight', Point>;

/** Returns a width in any unit. */
export type MeasureText = (text: string, fontFamily: string) => number;

/** pdf.js gives no glyph positions, so the run's width is divided as a similar font divides it. */
function estimateAdvance(run: TextRun, pageTextIndex: number, measureText: MeasureText): number {
  const prefix = run.text.slice(0, Math.max(0, pageTextIndex - run.startIndex));
  const fraction = measureText(prefix, run.fontFamily) / measureText(run.text, run.fontFamily) || 0;
  return run.width * (run.dir === 'rtl' ? 1 - fraction : fraction);
}

function calculatePoint({ transform, height }: TextRun, advance: number, riseEm: number): Point {
  const [directionX, directionY, , , originX, originY] = transform;
  const angle = Math.atan2(directionY, directionX);
  const rise = riseEm * height;
  return [
    originX + advance * Math.cos(angle) - rise * Math.sin(angle),
    originY + advance * Math.sin(angle) + rise * Math.cos(angle),
  ];
}

/** Gives one quad for each of the page's `runs` that `hit` overlaps. */
export function calculateHitQuads(
  hit: SearchHit,
  runs: TextRun[],
  measureText: MeasureText,
): Quad[] {
  return runs
    .filter(
      (run) => run.startIndex < hit.endIndex && run.startIndex + run.text.length > hit.startIndex,
    )
    .map((run) => {
      const advances = [hit.startIndex, hit.endIndex].map((index) =>
        estimateAdvance(run, index, measureText),
      );
      const left = Math.min(...advances);
      const right = Math.max(...advances);
      return {
        topLeft: calculatePoint(run, left, ASCENT_EM),
        topRight: calculatePoint(run, right, ASCENT_EM),
        bottomLeft: calculatePoint(run, left, -DESCENT_EM),
        bottomRight: calculatePoint(run, right, -DESCENT_EM),
      };
    });
}
