import type { Decoration, MarkViewConstructor, NodeViewConstructor } from 'prosemirror-view';

import { MARK_VIEWS, STATIC_NODE_VIEWS } from '@/components/dom/editor/domRendering';

/** Shows the `html` of the atom's decoration, which depends on the layout around the atom. */
const createAtomView: NodeViewConstructor = (node, _view, _getPosition, initialDecorations) => {
  const dom = document.createElement('span');
  dom.dataset.node = node.type.name;
  let shownHtml = '';

  function showDecorations(decorations: readonly Decoration[]): boolean {
    const html: string = decorations.find(({ spec }) => 'html' in spec)?.spec.html ?? '';
    if (html !== shownHtml) dom.innerHTML = html;
    shownHtml = html;
    return true;
  }

  showDecorations(initialDecorations);
  return { dom, update: (_node, decorations) => showDecorations(decorations) };
};

/** Takes its offset from the paragraph's variables, so moving it never redraws its text. */
const createContinuationView: MarkViewConstructor = ({ attrs: { partIndex } }) => {
  const dom = document.createElement('span');
  dom.className = 'page-continuation';
  dom.style.cssText = ['left', 'top', 'height']
    .map((name) => `${name}:var(--${name}-${partIndex})`)
    .join(';');
  return { dom };
};

export const PAGE_NODE_VIEWS: Record<string, NodeViewConstructor> = {
  ...STATIC_NODE_VIEWS,
  equation: createAtomView,
  figure: createAtomView,
  picture: createAtomView,
  blank: createAtomView,
  tab: createAtomView,
};

export const PAGE_MARK_VIEWS = { ...MARK_VIEWS, continuation: createContinuationView };
