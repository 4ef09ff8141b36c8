import { getObjects, type Figure } from '@/lib/figure/figure';
import { getGraphBranches } from '@/lib/figure/graphSampling';
import { EPSILON, type Vector } from '@/lib/figure/vector';

import { getLabelBounds, type SceneLabel } from './scene';

/** Small enough that a number still reads as belonging to its tick. */
const SHIFTS_EM = [0.3, -0.3, 0.55, -0.55];

function coversSample(label: SceneLabel, samples: Vector[]): boolean {
  const { x: left, y: top, width, height } = getLabelBounds(label);
  return samples.some(({ x, y }) => y > top && y < top + height && x > left && x < left + width);
}

/** Moves each axis label that a graph would strike out, sideways or else across its axis. */
export function avoidGraphs(figure: Figure, labels: SceneLabel[]): SceneLabel[] {
  const samples = getObjects(figure, 'graph').flatMap((graph) =>
    getGraphBranches(graph, figure.axes).flat(),
  );
  return labels.map((label) => {
    if (!coversSample(label, samples)) return label;
    const { center, anchor, fontSize } = label;
    const isBelowTick = Math.abs(center.x - anchor.x) < EPSILON;
    const shiftedCenters = SHIFTS_EM.map((shift) => ({
      x: center.x + shift * fontSize,
      y: center.y,
    }));
    const candidates = isBelowTick
      ? [...shiftedCenters, { x: center.x, y: 2 * anchor.y - center.y }]
      : [{ x: 2 * anchor.x - center.x, y: center.y }];
    return (
      candidates
        .map((candidate) => ({ ...label, center: candidate }))
        .find((candidate) => !coversSample(candidate, samples)) ?? label
    );
  });
}
