import type { Node } from 'prosemirror-model';
import { Decoration, DecorationSet } from 'prosemirror-view';

import type { LocatedBlock } from '@/lib/document/layout/locatedBlocks';
import { locateSectionBreaks } from '@/lib/document/layout/sectionBreaks';
import { i18n } from '@/lib/i18n';
import { formatPixels } from '@/lib/pagination/html/css';
import { getBottom, type Rectangle } from '@/lib/pagination/pageGeometry';

import type { PageScene } from './pageLayoutEngine';
import { decorateText, formatBlockPosition } from './textDecorations';

/** A section break fits in the gap between two sections; the others end a column. */
const SECTION_BREAK_HEIGHT = 11;
const FORCED_BREAK_HEIGHT = 28;

const t = i18n.getFixedT(null, 'documents');

function decorateBlockAtom(
  position: number,
  area: Rectangle,
  label: string,
  className = '',
): Decoration {
  return Decoration.node(position, position + 1, {
    class: `page-block ${className}`,
    role: 'button',
    'aria-label': label,
    style: `${formatBlockPosition(area.left, area.top, Math.ceil(area.height))};width:${formatPixels(area.width)}`,
  });
}

function decorateOtherBlock({ block, position, boxes }: LocatedBlock): Decoration[] {
  const [firstBox] = boxes;
  if (firstBox && block.kind === 'break') {
    const area = { ...firstBox, width: firstBox.fragment.width, height: FORCED_BREAK_HEIGHT };
    return [decorateBlockAtom(position, area, t(`blocks.${block.node.type}`), 'page-break')];
  }
  if (!firstBox || block.kind !== 'answerSpace') return [];
  const lastBox = boxes.findLast(({ fragment }) => fragment === firstBox.fragment) ?? firstBox;
  const area = { ...firstBox, height: getBottom(lastBox) - firstBox.top };
  return [decorateBlockAtom(position, area, t('blocks.answerSpace'))];
}

function decorateSectionBreaks({ layout, pageIndexes }: PageScene): Decoration[] {
  return locateSectionBreaks(layout)
    .filter(({ pageIndex }) => pageIndexes.includes(pageIndex))
    .map(({ position, top }) => {
      const area = { ...layout.geometry.content, top, height: SECTION_BREAK_HEIGHT };
      return decorateBlockAtom(position, area, t('blocks.sectionBreak'), 'page-break');
    });
}

function decoratePlaceholder(doc: Node): Decoration[] {
  const isEmpty = doc.childCount === 1 && doc.child(0).isTextblock && doc.child(0).childCount === 0;
  return isEmpty
    ? [Decoration.node(0, doc.content.size, { 'data-placeholder': t('placeholder') })]
    : [];
}

/** Puts the blocks of `scene` on their pages. A block that gets no decoration stays hidden. */
export function decorateScene(scene: PageScene, doc: Node): DecorationSet {
  const textDecorations = scene.texts.flatMap((text) => {
    const node = doc.nodeAt(text.position);
    return node ? decorateText(text, node, scene.renderAtoms(text.block, text.metrics)) : [];
  });
  return DecorationSet.create(doc, [
    ...textDecorations,
    ...scene.blocks.flatMap(decorateOtherBlock),
    ...decorateSectionBreaks(scene),
    ...decoratePlaceholder(doc),
  ]);
}
