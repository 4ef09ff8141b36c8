import type { Node } from 'prosemirror-model';
import type { NodeView, NodeViewConstructor } from 'prosemirror-view';

import { buildDataUrl } from '@/lib/common/buildDataUrl';
import type { AssetCache } from '@/lib/editor/assetCache';
import type { FieldViewOptions } from '@/lib/editor/editorHost';
import { i18n } from '@/lib/i18n';
import type { EquationRendering, ImageAsset } from '@/lib/richText/assets';
import type { EquationNode, ImageNode } from '@/lib/richText/types';

const TAP_EVENT_TYPES = ['mousedown', 'click'];

const t = i18n.getFixedT(null, 'editor');

function drawEquation(element: HTMLElement, rendering: EquationRendering): void {
  element.dataset.status = rendering.status;
  if (rendering.status === 'unsupported') {
    const warning = document.createElement('small');
    warning.textContent = t('nodes.unsupportedEquation');
    element.append(warning);
    element.setAttribute(
      'aria-label',
      `${element.getAttribute('aria-label')} ${warning.textContent}`,
    );
    return;
  }
  // The renderer escapes the text in its SVG and rejects links.
  element.innerHTML = rendering.svg;
  element.style.setProperty('--equation-width', `${rendering.widthEm}em`);
  element.style.setProperty('--equation-depth', `${rendering.depthEm}em`);
}

function createEquationView(dom: HTMLElement, node: Node, assets: AssetCache): NodeView {
  const equation: EquationNode = node.toJSON();
  const { latex, isDisplay } = equation.attrs;
  dom.setAttribute('aria-label', t('nodes.equation', { latex }));
  dom.toggleAttribute('data-display', isDisplay);
  dom.textContent = latex;
  void assets.loadEquation(equation).then((rendering) => drawEquation(dom, rendering));
  return { dom };
}

function drawImage(element: HTMLElement, image: ImageNode, asset: ImageAsset): void {
  element.dataset.status = asset.status;
  if (asset.status === 'missing') {
    element.textContent = t(
      image.type === 'figure' ? 'nodes.missingFigure' : 'nodes.missingPicture',
    );
    element.setAttribute('aria-label', `${t(`nodes.${image.type}`)}, ${element.textContent}`);
    return;
  }
  // Reusing the element keeps the previous size on screen until the new one has decoded.
  const imageElement = element.querySelector('img') ?? new Image();
  imageElement.alt = '';
  imageElement.src = buildDataUrl(asset.mimeType, asset.base64);
  element.replaceChildren(imageElement);
}

function createImageView(dom: HTMLElement, initialNode: Node, assets: AssetCache): NodeView {
  let currentNode: Node | undefined;

  function showNode(node: Node): boolean {
    if (node.type !== initialNode.type) return false;
    if (node === currentNode) return true;
    currentNode = node;
    const image: ImageNode = node.toJSON();
    dom.setAttribute('aria-label', t(`nodes.${image.type}`));
    dom.style.setProperty('--width-pt', String(image.attrs.widthPt));
    dom.style.aspectRatio = `${image.attrs.widthPt} / ${image.attrs.heightPt}`;
    void assets.loadImage(image).then((asset) => {
      if (node === currentNode) drawImage(dom, image, asset);
    });
    return true;
  }

  showNode(initialNode);
  return { dom, update: showNode };
}

/** The views of equations, figures and pictures: buttons that draw what the native side renders. */
export function createEmbeddedNodeViews({
  assets,
  onNodeTap,
}: Pick<FieldViewOptions, 'assets' | 'onNodeTap'>): Record<string, NodeViewConstructor> {
  const createNodeView: NodeViewConstructor = (node, _view, getPosition) => {
    const dom = document.createElement('span');
    dom.setAttribute('role', 'button');
    dom.dataset.node = node.type.name;
    dom.dataset.status = 'loading';
    // Focusing the field would raise the keyboard under the editor that the tap opens.
    dom.addEventListener('mousedown', (event) => event.preventDefault());
    dom.addEventListener('click', () => {
      const position = getPosition();
      if (position !== undefined) onNodeTap(position);
    });
    const createView = node.type.name === 'equation' ? createEquationView : createImageView;
    return {
      ...createView(dom, node, assets),
      stopEvent: (event) => TAP_EVENT_TYPES.includes(event.type),
    };
  };
  return { equation: createNodeView, figure: createNodeView, picture: createNodeView };
}
