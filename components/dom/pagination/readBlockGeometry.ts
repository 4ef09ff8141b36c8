import { getNodeSize } from '@/lib/pagination/inlineContent';
import { getBottom, type Rectangle } from '@/lib/pagination/pageGeometry';
import type { FloatArea, TextMetrics } from '@/lib/pagination/textMetrics';

import type { MountedBlock } from './mountedBlock';
import { readLines } from './readLines';

/** A line that overlaps a float by less than this lies above or below it. */
const FLOAT_OVERLAP_TOLERANCE = 1;

function excludeFloats(line: Rectangle, floats: FloatArea[]): Rectangle {
  let left = line.left;
  let right = line.left + line.width;
  for (const area of floats) {
    const overlap = Math.min(getBottom(area), getBottom(line)) - Math.max(area.top, line.top);
    if (overlap < FLOAT_OVERLAP_TOLERANCE) continue;
    if (area.side === 'left') left = Math.max(left, area.left + area.width);
    else right = Math.min(right, area.left);
  }
  return { ...line, left, width: Math.max(0, right - left) };
}

function startsBesideFloat(line: Rectangle, format: TextMetrics['format']): boolean {
  const leftInset = line.left - format.left;
  const rightInset = format.width - line.width - leftInset;
  return (format.direction === 'ltr' ? leftInset : rightInset) > FLOAT_OVERLAP_TOLERANCE;
}

/** Reads the lines and the floated images of a block whose tabs have their final widths. */
export function readBlockGeometry(
  mounted: MountedBlock,
): Pick<TextMetrics, 'lines' | 'floats' | 'isLabelHanging'> {
  const { block, element, pieces } = mounted;
  const { format } = mounted.metrics;
  const origin = element.getBoundingClientRect();

  const floats = pieces.flatMap(({ kind, node, offset }): TextMetrics['floats'] => {
    if (kind !== 'float') return [];
    const { left, top, width, height } = node.getBoundingClientRect();
    const side = node.dataset.side === 'left' ? 'left' : 'right';
    return [
      {
        side,
        offset,
        left: format.left + left - origin.left,
        top: top - origin.top,
        width,
        height,
      },
    ];
  });

  const allFloats = [...mounted.floats, ...floats];
  const contentSize = (block.node.content ?? []).reduce((sum, node) => sum + getNodeSize(node), 0);
  const floatBottoms = allFloats.map((area) => origin.top + getBottom(area));
  const extents = readLines(pieces, origin.top, format.lineHeight, floatBottoms);
  const lines = extents.map(({ from, top, bottom }, lineIndex) => {
    const area = {
      left: format.left,
      top: top - origin.top,
      width: format.width,
      height: bottom - top,
    };
    const to = extents[lineIndex + 1]?.from ?? contentSize;
    return { from, to, ...excludeFloats(area, allFloats) };
  });
  return { lines, floats, isLabelHanging: !lines[0] || !startsBesideFloat(lines[0], format) };
}
