import { clamp } from '@/lib/common/numbers';
import { flattenArc, resolveAngle } from '@/lib/figure/curves';
import type { ObjectOf } from '@/lib/figure/figure';
import { getDistance, offsetPosition, ORIGIN } from '@/lib/figure/vector';

import { addLabel, getLabelReach } from './labelParts';
import type { SceneContext, StrokePath } from './scene';

const ARC_COUNTS = { arc: 1, doubleArc: 2, tripleArc: 3, square: 0 };
const ARC_SPACING_EM = 0.22;
const SQUARE_SIDE_EM = 0.72;
const LABEL_CLEARANCE_EM = 0.15;
const MAX_LABEL_DISTANCE_EM = 6;
/** A mark covers at most this share of the shorter arm. */
const MAX_ARM_SHARE = 0.45;

/** A narrow angle gets a larger radius, so that its arc stays visible. */
function getArcRadiusEm(sweep: number): number {
  return clamp(1.4 / Math.sqrt(Math.abs(sweep)), 0.85, 2.2);
}

export function addAngleParts(context: SceneContext, angle: ObjectOf<'angle'>): void {
  const { scene, getCoords } = context;
  const { center, startAngle, sweep } = resolveAngle(angle, getCoords);
  const endAngle = startAngle + sweep;
  const isSquare = angle.style.mark === 'square';
  const arcCount = ARC_COUNTS[angle.style.mark];
  const shorterArmLength = Math.min(
    getDistance(center, getCoords(angle.pointIds[1])),
    getDistance(center, getCoords(angle.pointIds[2])),
  );
  const size = Math.min(
    (isSquare ? SQUARE_SIDE_EM : getArcRadiusEm(sweep)) * scene.em,
    MAX_ARM_SHARE * shorterArmLength,
  );

  function addMark(path: StrokePath): void {
    scene.strokes.push({ objectId: angle.id, style: 'thin', path });
    if (scene.regions.length === 0) return;
    // Hatching inside a mark would hide it.
    const outline = [center, ...(Array.isArray(path) ? path : flattenArc(path))];
    scene.regions.push({ outline, shading: 'white' });
  }

  if (isSquare) {
    const firstCorner = offsetPosition(center, startAngle, size);
    const lastCorner = offsetPosition(center, endAngle, size);
    addMark([firstCorner, offsetPosition(firstCorner, endAngle, size), lastCorner]);
  }
  for (let index = 0; index < arcCount; index++) {
    addMark({ center, radius: size + index * ARC_SPACING_EM * scene.em, startAngle, sweep });
  }

  addLabel(context, angle, center, (widthEm) => {
    const bisector = startAngle + sweep / 2;
    const sizeEm = size / scene.em;
    const markReach = isSquare ? sizeEm * Math.SQRT2 : sizeEm + (arcCount - 1) * ARC_SPACING_EM;
    const distanceClearOfMark = markReach + LABEL_CLEARANCE_EM + getLabelReach(widthEm, bisector);
    const reachTowardsArms = Math.max(
      getLabelReach(widthEm, startAngle + Math.PI / 2),
      getLabelReach(widthEm, endAngle + Math.PI / 2),
    );
    const distanceClearOfArms = reachTowardsArms / Math.sin(Math.min(Math.abs(sweep), Math.PI) / 2);
    const distance = Math.max(
      distanceClearOfMark,
      Math.min(distanceClearOfArms, MAX_LABEL_DISTANCE_EM),
    );
    return offsetPosition(ORIGIN, bisector, distance);
  });
}
