/** Teachers hide answers in a paper with Word's Hidden format, or by colouring them white. */
import { findDescendants, type XmlElement } from '@/lib/office/xml';

import { hasShading, isEnabled, readValue, type Properties } from './properties';

/** A `hidden` run takes no space on Word's page. A `white` run takes its usual space. */
export type RunVisibility = 'visible' | 'hidden' | 'white';

/** `hasBackground` is true where something other than the run may be filled behind it. */
export function readRunVisibility(run: Properties, hasBackground: boolean): RunVisibility {
  if (isEnabled(run['w:vanish'])) return 'hidden';
  if (hasBackground || readValue(run['w:color'])?.toUpperCase() !== 'FFFFFF') return 'visible';
  const hasContrast =
    hasShading(run['w:shd']) || isEnabled(run['w:highlight']) || isEnabled(run['w:outline']);
  return hasContrast ? 'visible' : 'white';
}

/** Copies an Office math `element` without `hiddenRuns` and the structures that hold only those. */
export function removeMathRuns(element: XmlElement, hiddenRuns: XmlElement[]): XmlElement {
  const children = element.children.filter((child) => {
    const runs = child.name === 'm:r' ? [child] : findDescendants(child, 'm:r');
    return runs.length === 0 || runs.some((run) => !hiddenRuns.includes(run));
  });
  return { ...element, children: children.map((child) => removeMathRuns(child, hiddenRuns)) };
}
