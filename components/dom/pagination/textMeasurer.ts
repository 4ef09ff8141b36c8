import type { TextBlock } from '@/lib/pagination/blocks';
import { formatPixels, formatSizeStyle } from '@/lib/pagination/html/css';
import { buildTextBlockHtml } from '@/lib/pagination/html/textBlockHtml';
import { getFloatSide } from '@/lib/pagination/inlineContent';
import { getBottom } from '@/lib/pagination/pageGeometry';
import { resolveTextFormat } from '@/lib/pagination/textFormat';
import type {
  FloatArea,
  RenderContext,
  TextMeasurer,
  TextMetrics,
} from '@/lib/pagination/textMetrics';
import type { TextBlockNode } from '@/lib/richText/types';

import { listInlinePieces } from './inlinePieces';
import { readMountedHtml, type MountedBlock } from './mountedBlock';
import { readBlockGeometry } from './readBlockGeometry';
import { resolveTabs } from './resolveTabs';

type PendingBlock = Pick<MountedBlock, 'block' | 'floats' | 'metrics'>;

/** Stands in for the floats of earlier blocks. Floats clear each other, so they form one stack. */
function buildFloatSpacersHtml({ block, floats }: PendingBlock): string {
  let top = 0;
  return floats
    .map((area) => {
      const width =
        area.side === 'left' ? area.left + area.width : block.containerWidth - area.left;
      const size = formatSizeStyle(width, getBottom(area) - top);
      top = getBottom(area);
      return `<div style="float:${area.side};clear:both;${size}"></div>`;
    })
    .join('');
}

/** Each container is positioned on its own, so a change to one lays out no other. */
function buildContainerHtml(pending: PendingBlock, context: RenderContext): string {
  const { block, metrics } = pending;
  const html = buildFloatSpacersHtml(pending) + buildTextBlockHtml(block, metrics.format, context);
  return `<div style="position:absolute;top:0;width:${formatPixels(block.containerWidth)}">${html}</div>`;
}

function moveLabelClearOfFloats(mounted: MountedBlock): void {
  const { block, floats, element } = mounted;
  if (!block.label || (floats.length === 0 && !block.node.content?.some(getFloatSide))) return;
  if (!readBlockGeometry(mounted).isLabelHanging)
    element.style.setProperty('--label-margin', '0px');
}

function measurePendingBlocks(pendingBlocks: PendingBlock[], context: RenderContext): void {
  if (pendingBlocks.length === 0) return;
  const html = pendingBlocks.map((pending) => buildContainerHtml(pending, context)).join('');
  readMountedHtml(html, context.pageSetup.font, (root) => {
    const elements = root.querySelectorAll<HTMLElement>('.print-block');
    const mountedBlocks = pendingBlocks.map((pending, index) => {
      const element = elements.item(index);
      return { ...pending, element, pieces: listInlinePieces(element) };
    });
    mountedBlocks.forEach(moveLabelClearOfFloats);
    resolveTabs(mountedBlocks);
    for (const mounted of mountedBlocks) Object.assign(mounted.metrics, readBlockGeometry(mounted));
  });
}

function getCacheKey(
  { containerWidth, listIndent, label }: TextBlock,
  floats: FloatArea[],
): string {
  const surroundings = label || floats.length > 0 ? JSON.stringify([label, floats]) : '';
  return `${containerWidth} ${listIndent} ${surroundings}`;
}

/**
 * Measures text in the browser, once its fonts are loaded. Results are cached by node identity,
 * width, label and float overlap, so a measurer is valid only while `context` is unchanged.
 */
export function createTextMeasurer(context: RenderContext): TextMeasurer {
  const cache = new WeakMap<TextBlockNode, Map<string, TextMetrics>>();

  /** Returns the cached metrics, or empty ones that `measurePendingBlocks` will fill in. */
  function requestMetrics(
    block: TextBlock,
    floats: FloatArea[],
    pendingBlocks: PendingBlock[],
  ): TextMetrics {
    const metricsByKey = cache.get(block.node) ?? new Map<string, TextMetrics>();
    const key = getCacheKey(block, floats);
    let metrics = metricsByKey.get(key);
    if (!metrics) {
      const format = resolveTextFormat(block, context.pageSetup.fontSizePt);
      metrics = {
        format,
        lines: [],
        floats: [],
        tabWidthsByOffset: {},
        gutter: null,
        isLabelHanging: true,
      };
      cache.set(block.node, metricsByKey.set(key, metrics));
      pendingBlocks.push({ block, floats, metrics });
    }
    return metrics;
  }

  return {
    prepareBlocks(blocks) {
      const pendingBlocks: PendingBlock[] = [];
      for (const block of blocks) requestMetrics(block, [], pendingBlocks);
      measurePendingBlocks(pendingBlocks, context);
    },
    measureBlock(block, floats) {
      const pendingBlocks: PendingBlock[] = [];
      const metrics = requestMetrics(block, floats, pendingBlocks);
      measurePendingBlocks(pendingBlocks, context);
      return metrics;
    },
  };
}
