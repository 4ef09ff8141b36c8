import { renderEquation } from '@/lib/math/renderEquation';
import { getEquationKey, type RichTextAssets } from '@/lib/richText/assets';
import { findNodes } from '@/lib/richText/traversal';
import type { RichText } from '@/lib/richText/types';

/** Renders the equations of `body`. Its images are left missing. */
export function renderAssets(body: RichText): RichTextAssets {
  const entries = findNodes(body, 'equation').map(({ attrs }) => [
    getEquationKey(attrs),
    renderEquation(attrs.latex, attrs.isDisplay),
  ]);
  return { equations: Object.fromEntries(entries), images: {} };
}
