import { resolveAngle } from '@/lib/figure/curves';
import {
  AXES_ID,
  createCoordsLookup,
  createPointLookup,
  isFigureEmpty,
  type Figure,
  type FigureObject,
} from '@/lib/figure/figure';
import { normalizeLabel } from '@/lib/figure/labelText';
import { convertToDegrees } from '@/lib/figure/vector';
import { i18n } from '@/lib/i18n';

import type { StudioState } from './studioState';

const t = i18n.getFixedT(null, 'figure');

function getKindName(object: FigureObject): string {
  if (object.kind === 'line') return t(`tools.${object.style.extent}`);
  if (object.kind === 'polygon' && object.pointIds.length === 3) return t('tools.triangle');
  if (object.kind === 'arc' && object.style.closure === 'sector') return t('tools.sector');
  return t(`tools.${object.kind === 'text' ? 'label' : object.kind}`);
}

/** Returns "ABC" for that angle, or its own label if one of its points has no letter. */
export function getOwnName(figure: Figure, object: FigureObject): string {
  if (object.kind === 'graph') return formatGraphEquation(object.expression);
  if (!('pointIds' in object)) return object.label;
  const getPoint = createPointLookup(figure);
  const labels = object.pointIds.map((pointId) => getPoint(pointId).label);
  const [first = '', second = '', third = ''] = labels;
  if (object.kind === 'circle') return first;
  if (labels.includes('')) return 'label' in object ? object.label : '';
  return object.kind === 'angle' || object.kind === 'arc'
    ? second + first + third
    : labels.join('');
}

/** Names an object as a teacher would, such as "Angle ABC". */
export function describeObject(figure: Figure, object: FigureObject): string {
  return `${getKindName(object)} ${getOwnName(figure, object)}`.trim();
}

/** Lists the objects and the axes by name. Objects of the same name are numbered. */
export function listParts(figure: Figure): { id: number; name: string }[] {
  const idsByName = new Map<string, number[]>(figure.axes ? [[t('tools.axes'), [AXES_ID]]] : []);
  for (const object of figure.objects) {
    const name = describeObject(figure, object);
    idsByName.set(name, [...(idsByName.get(name) ?? []), object.id]);
  }
  return [...idsByName]
    .sort(([firstName], [secondName]) => firstName.localeCompare(secondName))
    .flatMap(([name, ids]) =>
      ids.map((id, index) => ({ id, name: ids.length > 1 ? `${name} ${index + 1}` : name })),
    );
}

/** Typesets a typed expression: `x^2-3` becomes `y = x² − 3`. */
export function formatGraphEquation(expression: string): string {
  const text = normalizeLabel(expression)
    .replaceAll('-', '−')
    .replace(/([^\s(*/^+−=]) ?([+−]) ?/g, '$1 $2 ');
  return text.includes('=') ? text.replace(/ ?= ?/, ' = ') : `y = ${text}`;
}

/** Returns the label that the figure itself implies for `object`, such as a measured angle. */
export function suggestLabel(figure: Figure, object: FigureObject): string | null {
  if (object.kind === 'graph') return formatGraphEquation(object.expression);
  if (object.kind !== 'angle') return null;
  const { sweep } = resolveAngle(object, createCoordsLookup(figure));
  return `${Math.round(Math.abs(convertToDegrees(sweep)))}°`;
}

/** Returns the one line that says what to do next, or what the finger has snapped to. */
export function getHint(state: StudioState): string {
  const { figure, tool, inputs, toolError, snapTarget, selectedId } = state;
  if (toolError) return t(`toolErrors.${toolError}`);
  if (snapTarget && snapTarget.kind !== 'free' && tool !== 'angle') {
    return t(`snapHints.${snapTarget.kind}`);
  }
  if (tool === 'select' && isFigureEmpty(figure)) return t('studio.emptyHint');
  if (selectedId === AXES_ID) return t('studio.axesHint');
  const steps = t(`toolHints.${tool}`, { returnObjects: true });
  return steps[Math.min(inputs.length, steps.length - 1)] ?? '';
}
