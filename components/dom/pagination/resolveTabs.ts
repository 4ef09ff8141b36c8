import { formatTabStyle } from '@/lib/pagination/html/css';
import { calculateTabAdvance, type TabAdvance } from '@/lib/pagination/tabStops';

import { readPieceRectangles } from './inlinePieces';
import type { MountedBlock } from './mountedBlock';

interface MountedTab {
  mounted: MountedBlock;
  pieceIndex: number;
  element: HTMLElement;
  offset: number;
}

function listTabs(mounted: MountedBlock): MountedTab[] {
  return mounted.pieces.flatMap(({ kind, node, offset }, pieceIndex) =>
    kind === 'tab' ? { mounted, pieceIndex, element: node, offset } : [],
  );
}

function measureTab({ mounted, pieceIndex, element }: MountedTab): TabAdvance {
  const { format } = mounted.metrics;
  const blockArea = mounted.element.getBoundingClientRect();
  const tabArea = element.getBoundingClientRect();
  const distance =
    format.direction === 'ltr' ? tabArea.left - blockArea.left : blockArea.right - tabArea.right;

  const laterPieces = mounted.pieces.slice(pieceIndex + 1).filter(({ kind }) => kind !== 'float');
  const endIndex = laterPieces.findIndex(({ kind }) => kind === 'tab' || kind === 'lineBreak');
  const isFinal = endIndex === -1;
  const segmentWidth = (isFinal ? laterPieces : laterPieces.slice(0, endIndex))
    .flatMap(readPieceRectangles)
    .reduce((sum, { width }) => sum + width, 0);

  const tab = { position: format.startIndent + distance, segmentWidth, isFinal };
  return calculateTabAdvance(tab, mounted.block.node.attrs.tabStops, format);
}

function applyAdvance({ mounted, element, offset }: MountedTab, advance: TabAdvance): void {
  const { block, metrics } = mounted;
  element.style.cssText = formatTabStyle(advance.width);
  metrics.tabWidthsByOffset[offset] = advance.width;
  if (advance.gutterOverhang !== null) {
    const endIndent = block.containerWidth - metrics.format.startIndent - metrics.format.width;
    metrics.gutter = { tabOffset: offset, overhang: Math.min(advance.gutterOverhang, endIndent) };
  }
}

/**
 * Sizes every tab. A tab's position depends on the tabs before it, so each round reads the next
 * tab of every block and then writes them all, at the cost of one browser layout.
 */
export function resolveTabs(mountedBlocks: MountedBlock[]): void {
  const rounds: MountedTab[][] = [];
  for (const mounted of mountedBlocks) {
    const tabs = listTabs(mounted);
    // Stops are measured before alignment, which does not affect where lines break.
    if (tabs.length > 0) mounted.element.style.textAlign = 'start';
    tabs.forEach((tab, tabIndex) => (rounds[tabIndex] ??= []).push(tab));
  }
  for (const tabs of rounds) {
    const measuredTabs = tabs.map((tab) => ({ tab, advance: measureTab(tab) }));
    for (const { tab, advance } of measuredTabs) applyAdvance(tab, advance);
  }
}
