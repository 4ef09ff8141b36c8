import { convertToPosition } from '@/lib/figure/axes';
import type { ObjectOf } from '@/lib/figure/figure';
import { getGraphBranches } from '@/lib/figure/graphSampling';
import { findMinimum } from '@/lib/figure/vector';

import { addLabel, LABEL_GAP_EM } from './labelParts';
import { LABEL_HEIGHT_EM, type SceneContext } from './scene';

const Y_AXIS_CLEARANCE_EM = 0.6;
/** How far past the range the arrow and name of the x axis already reach. */
const MAX_OVERHANG_EM = 1.8;

/** The label goes above the graph's highest point, clear of the y axis and within the axes' width. */
export function addGraphParts(context: SceneContext, graph: ObjectOf<'graph'>): void {
  const {
    scene,
    figure: { axes },
  } = context;
  const branches = getGraphBranches(graph, axes);
  const style = graph.style.isDashed ? 'dashed' : 'solid';
  for (const path of branches) scene.strokes.push({ objectId: graph.id, style, path });
  // Of equally high samples, the rightmost carries the label.
  const anchor = findMinimum(branches.flat().reverse(), ({ y }) => y);
  if (!axes || !anchor) return;

  const side = anchor.x < 0 ? -1 : 1;
  const anchorEm = Math.abs(anchor.x) / scene.em;
  const edgeEm =
    Math.abs(convertToPosition(axes, side < 0 ? axes.xMin : axes.xMax, 0).x) / scene.em;
  addLabel(context, graph, anchor, (widthEm) => {
    const outermostEm = edgeEm + MAX_OVERHANG_EM - widthEm / 2;
    const centerEm = Math.max(Math.min(anchorEm, outermostEm), Y_AXIS_CLEARANCE_EM + widthEm / 2);
    return { x: side * (centerEm - anchorEm), y: -LABEL_GAP_EM - LABEL_HEIGHT_EM / 2 };
  });
}
