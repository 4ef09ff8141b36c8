import { i18n } from '@/lib/i18n';
import { getEquationKey, getImageKey, type RichTextAssets } from '@/lib/richText/assets';
import { isImageNode, visitNodes } from '@/lib/richText/traversal';
import type { ImageNode, RichText, TextBlockNode } from '@/lib/richText/types';

const MAX_EXCERPT_LENGTH = 48;

function shortenText(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
}

function getBlockText({ content = [] }: TextBlockNode): string {
  return content
    .map((node) => (node.type === 'text' ? node.text : ' '))
    .join('')
    .trim();
}

function describeMissingImage(
  { type }: ImageNode,
  imageNumber: number,
  nearbyText: string,
): string {
  return nearbyText
    ? i18n.t(`warnings.missingImageNearText.${type}`, {
        ns: 'preview',
        imageNumber,
        text: shortenText(nearbyText),
      })
    : i18n.t(`warnings.missingImage.${type}`, { ns: 'preview', imageNumber });
}

/** Names each unsupported equation by its LaTeX, and each missing image by the text before it. */
export function describeAssetWarnings(
  body: RichText,
  { equations, images }: RichTextAssets,
): string[] {
  const warnings = new Set<string>();
  const imageCounts = { figure: 0, picture: 0 };
  let nearbyText = '';

  visitNodes(body, (node) => {
    if (node.type === 'paragraph' || node.type === 'heading') {
      nearbyText = getBlockText(node) || nearbyText;
    } else if (node.type === 'equation') {
      if (equations[getEquationKey(node.attrs)]?.status === 'rendered') return;
      const latex = shortenText(node.attrs.latex);
      warnings.add(i18n.t('warnings.unsupportedEquation', { ns: 'preview', latex }));
    } else if (isImageNode(node)) {
      const imageNumber = ++imageCounts[node.type];
      if (images[getImageKey(node)]?.status === 'loaded') return;
      warnings.add(describeMissingImage(node, imageNumber, nearbyText));
    }
  });
  return [...warnings];
}
