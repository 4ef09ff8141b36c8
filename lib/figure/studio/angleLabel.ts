import { resolveAngle } from '@/lib/figure/curves';
import {
  createCoordsLookup,
  listAdjacentPointIds,
  replaceObject,
  type Figure,
  type ObjectOf,
} from '@/lib/figure/figure';
import { getDirection, getRotation, scaleVector, subtractVectors } from '@/lib/figure/vector';

import { getScene, type StudioState } from './studioState';

type Angle = ObjectOf<'angle'>;

/** Returns the wider part of `angle` beside a line near its bisector, as ∠APO is of ∠APB. */
function findWiderPart(figure: Figure, angle: Angle): Angle | null {
  const getCoords = createCoordsLookup(figure);
  const { center, startAngle, sweep } = resolveAngle(angle, getCoords);
  const [vertexId, firstId, secondId] = angle.pointIds;
  for (const dividerId of listAdjacentPointIds(figure, vertexId)) {
    const direction = getDirection(center, getCoords(dividerId));
    const deviationShare = getRotation(startAngle + sweep / 2, direction) / sweep;
    if (Math.abs(deviationShare) < 1 / 4) {
      return { ...angle, pointIds: [vertexId, deviationShare > 0 ? firstId : secondId, dividerId] };
    }
  }
  return null;
}

/** Moves the label of `angle` off a line that divides the angle, as a drag would. */
export function offsetLabelFromDivider(state: StudioState, angle: Angle): Angle {
  if (angle.labelOffset || angle.style.isReflex) return angle;
  const part = findWiderPart(state.figure, angle);
  if (!part) return angle;
  const { labels } = getScene({ ...state, figure: replaceObject(state.figure, part) });
  const label = labels.find(({ objectId }) => objectId === angle.id);
  if (!label) return angle;
  const labelOffset = scaleVector(subtractVectors(label.center, label.anchor), 1 / label.fontSize);
  return { ...angle, labelOffset };
}
