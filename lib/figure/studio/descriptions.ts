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

import type { Tool } from './drawingTools';
import type { StudioState } from './studioState';

const t = i18n.getFixedT(null, 'figure');

/** An entry in the list of a figure's parts. */
export interface Part {
  id: number;
  name: string;
  tool: Tool | 'axes' | 'graph';
}

/** Returns the tool that draws objects like `object`. */
function getTool(object: FigureObject): Part['tool'] {
  if (object.kind === 'line') return object.style.extent;
  if (object.kind === 'polygon' && object.pointIds.length === 3) return 'triangle';
  if (object.kind === 'arc' && object.style.closure === 'sector') return 'sector';
  return object.kind === 'text' ? 'label' : object.kind;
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
  const kindName = t(`tools.${getTool(object)}`);
  return `${kindName} ${getOwnName(figure, object)}`.trim();
}

/** Lists the objects and the axes by name. Objects of the same name are numbered. */
export function listParts(figure: Figure): Part[] {
  const parts = figure.objects.map((object): Part => ({
    id: object.id,
    name: describeObject(figure, object),
    tool: getTool(object),
  }));
  if (figure.axes) parts.push({ id: AXES_ID, name: t('tools.axes'), tool: 'axes' });
  parts.sort((first, second) => first.name.localeCompare(second.name));
  const names = parts.map(({ name }) => name);
  return parts.map((part, index) => {
    const firstIndex = names.indexOf(part.name);
    const isUnique = firstIndex === names.lastIndexOf(part.name);
    return isUnique ? part : { ...part, name: `${part.name} ${index - firstIndex + 1}` };
  });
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
