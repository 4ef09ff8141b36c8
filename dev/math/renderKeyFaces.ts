import { getKeyRows, KEY_TABS } from '@/lib/math/keyboard/keyLayout';
import { renderEquation } from '@/lib/math/renderEquation';
import type { EquationRendering } from '@/lib/richText/assets';

/** Renders the face of every key that shows LaTeX, keyed by that LaTeX. */
export function renderKeyFaces(): Record<string, EquationRendering> {
  const keys = KEY_TABS.flatMap((tab) => getKeyRows(tab).flat());
  const sources = keys.flatMap(({ face }) => (face.type === 'latex' ? [face.latex] : []));
  return Object.fromEntries(sources.map((latex) => [latex, renderEquation(latex, false)]));
}
