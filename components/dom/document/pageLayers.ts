/** The parts of the pages that are not editable text: the sheets behind it and the wrapped images. */

import { locateEmptyColumns } from '@/lib/document/layout/emptyColumns';
import { convertPrintOffset } from '@/lib/document/layout/printNodes';
import { formatAreaStyle } from '@/lib/pagination/html/css';
import {
  buildBoxHtml,
  buildFooterHtml,
  buildRulesHtml,
  locateOnPage,
} from '@/lib/pagination/html/pageHtml';

import type { PageScene } from './pageLayoutEngine';

export interface LayerItem {
  /** An item whose key and `html` are unchanged keeps its content, so an image is decoded once. */
  key: number;
  html: string;
  attributes: Record<string, string>;
}

/** Appends a layer to `canvas` and returns the function that updates its items. */
export function createLayer(canvas: HTMLElement, className = ''): (items: LayerItem[]) => void {
  const layer = canvas.appendChild(document.createElement('div'));
  layer.className = `page-layer ${className}`;
  let shownItems = new Map<number, LayerItem & { element: HTMLElement }>();

  return (items) => {
    const previousItems = shownItems;
    shownItems = new Map();
    for (const item of items) {
      const previous = previousItems.get(item.key);
      const element = previous?.element ?? layer.appendChild(document.createElement('div'));
      if (previous?.html !== item.html) element.innerHTML = item.html;
      for (const [name, value] of Object.entries(item.attributes))
        if (previous?.attributes[name] !== value) element.setAttribute(name, value);
      shownItems.set(item.key, { ...item, element });
    }
    for (const [key, { element }] of previousItems) if (!shownItems.has(key)) element.remove();
  };
}

/** Lists each shown page with its borders, answer lines, table grid, empty columns and footer. */
export function listSheetItems({ layout, pageIndexes, settings }: PageScene): LayerItem[] {
  const { geometry, pagePitch } = layout;
  const context = { pageSetup: settings.pageSetup, assets: { equations: {}, images: {} } };
  return pageIndexes.map((pageIndex) => {
    const fragments = layout.pages[pageIndex] ?? [];
    const strokes = fragments.flatMap((fragment) =>
      fragment.boxes
        .filter(({ content }) => content.kind !== 'line' && content.kind !== 'float')
        .map((box) => buildBoxHtml(box.content, locateOnPage(box, fragment, geometry), context)),
    );
    const emptyColumns = locateEmptyColumns(layout, pageIndex).map(
      (area) => `<div class="page-empty-column" style="${formatAreaStyle(area)}"></div>`,
    );
    return {
      key: pageIndex,
      html:
        [...strokes, ...emptyColumns].join('') +
        buildRulesHtml(fragments, geometry) +
        buildFooterHtml(settings.footer, pageIndex, layout),
      attributes: {
        class: 'print-page',
        style: formatAreaStyle({ ...geometry, left: 0, top: pageIndex * pagePitch }),
      },
    };
  });
}

/** Lists the wrapped images. `selectedPosition` is that of the selected node, if any. */
export function listFloatItems(
  { blocks, renderAtoms }: PageScene,
  selectedPosition: number | null,
): LayerItem[] {
  const items: LayerItem[] = [];
  for (const { position: blockPosition, boxes } of blocks) {
    for (const box of boxes) {
      if (box.content.kind !== 'float') continue;
      const { block, metrics } = box.content;
      const offset = convertPrintOffset(block.node, box.content.offset);
      const atom = renderAtoms(block, metrics).find((candidate) => candidate.offset === offset);
      if (!atom) continue;
      const position = blockPosition + 1 + offset;
      const attributes = {
        class: position === selectedPosition ? 'page-float page-selected-float' : 'page-float',
        style: formatAreaStyle(box),
        role: 'button',
        'aria-label': atom.label ?? '',
        'data-status': atom.status,
        'data-position': String(position),
      };
      items.push({ key: items.length, html: atom.html, attributes });
    }
  }
  return items;
}
