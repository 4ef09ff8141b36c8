import { i18n } from '@/lib/i18n';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import { getImageKey, type RichTextAssets } from '@/lib/richText/assets';
import { visitNodes } from '@/lib/richText/traversal';
import type { RichTextNode } from '@/lib/richText/types';

import { chooseEquationForm } from './equations';
import { hasFixedLabels } from './listRegistry';

type Approximation =
  'figure' | 'missingImage' | 'equationPicture' | 'equationSource' | 'fixedLabels';

function findApproximation(node: RichTextNode, assets: RichTextAssets): Approximation | null {
  switch (node.type) {
    case 'figure':
    case 'picture':
      if (assets.images[getImageKey(node)]?.status !== 'loaded') return 'missingImage';
      return node.type === 'figure' ? 'figure' : null;
    case 'equation': {
      const { kind } = chooseEquationForm(node.attrs, assets);
      if (kind === 'math') return null;
      return kind === 'picture' ? 'equationPicture' : 'equationSource';
    }
    case 'orderedList':
      return hasFixedLabels(node) ? 'fixedLabels' : null;
    default:
      return null;
  }
}

/** Returns one sentence for each kind of content that the Word file only approximates. */
export function describeApproximations(
  { body }: PrintableDocument,
  assets: RichTextAssets,
): string[] {
  const counts = new Map<Approximation, number>();
  visitNodes(body, (node) => {
    const approximation = findApproximation(node, assets);
    if (approximation) counts.set(approximation, (counts.get(approximation) ?? 0) + 1);
  });
  return [...counts].map(([kind, count]) =>
    i18n.t(`approximations.${kind}`, { ns: 'docx', count }),
  );
}
