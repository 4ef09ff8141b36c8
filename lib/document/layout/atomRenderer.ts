import { i18n } from '@/lib/i18n';
import type { PageSetup } from '@/lib/page/pageSetup';
import type { TextBlock } from '@/lib/pagination/blocks';
import { buildInlineHtml } from '@/lib/pagination/html/inlineHtml';
import { getFloatSide, sliceInlineContent } from '@/lib/pagination/inlineContent';
import type { TextMetrics } from '@/lib/pagination/textMetrics';
import type { InlineNode } from '@/lib/richText/types';

import type { PageAssets } from './pageAssets';
import { convertPrintOffset, isEquationSource } from './printNodes';

/** An inline node other than text, drawn as it prints. */
export interface RenderedAtom {
  /** The editor's offset in the block. */
  offset: number;
  html: string;
  /** The accessible name of an equation or image, which a tap opens or selects. */
  label: string | undefined;
  status: 'loading' | 'unsupported' | 'ready';
  isFloat: boolean;
}

export type RenderAtoms = (block: TextBlock, metrics: TextMetrics) => RenderedAtom[];

const t = i18n.getFixedT(null, 'editor');

function describeAtom(
  node: InlineNode,
  assets: PageAssets,
): Pick<RenderedAtom, 'label' | 'status'> {
  switch (node.type) {
    case 'text':
      return {
        label: t('nodes.equation', { latex: node.text }),
        status: isEquationSource(node) && node.isLoading ? 'loading' : 'unsupported',
      };
    case 'equation':
      return { label: t('nodes.equation', { latex: node.attrs.latex }), status: 'ready' };
    case 'figure':
    case 'picture':
      return {
        label: t(`nodes.${node.type}`),
        status: assets.requestImage(node) ? 'ready' : 'loading',
      };
    default:
      return { label: undefined, status: 'ready' };
  }
}

/** The renderer caches its results, so it is valid until more of `assets` arrive. */
export function createAtomRenderer(pageSetup: PageSetup, assets: PageAssets): RenderAtoms {
  const cache = new WeakMap<TextMetrics, RenderedAtom[]>();

  function renderAtoms(
    block: TextBlock,
    { format, tabWidthsByOffset }: TextMetrics,
  ): RenderedAtom[] {
    return sliceInlineContent(block.node.content)
      .filter(
        ({ node }) => isEquationSource(node) || (node.type !== 'text' && node.type !== 'hardBreak'),
      )
      .map((atom) => {
        const description = describeAtom(atom.node, assets);
        const drawsArtwork = description.status !== 'loading';
        const context = {
          pageSetup,
          assets: assets.loaded,
          format,
          tabWidthsByOffset,
          drawsArtwork,
        };
        return {
          ...description,
          offset: convertPrintOffset(block.node, atom.offset),
          html: buildInlineHtml([atom], context),
          isFloat: getFloatSide(atom.node) !== null,
        };
      });
  }

  return (block, metrics) => {
    const atoms = cache.get(metrics) ?? renderAtoms(block, metrics);
    cache.set(metrics, atoms);
    return atoms;
  };
}
