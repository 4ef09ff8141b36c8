import {
  ANGLE_MARKS,
  ARC_CLOSURES,
  ARROWHEADS,
  LINE_EXTENTS,
  MARK_COUNTS,
  POINT_MARKERS,
  SHADINGS,
  type Figure,
  type FigureObject,
  type Shading,
} from '@/lib/figure/figure';

const BOOLEANS = [false, true] as const;

/** The values of each style property in the order that taps step through, plainest first. */
const STYLE_VALUES = {
  marker: POINT_MARKERS,
  showsCoordinates: BOOLEANS,
  tickCount: MARK_COUNTS,
  parallelCount: MARK_COUNTS,
  isDashed: BOOLEANS,
  isBackDashed: BOOLEANS,
  isThick: BOOLEANS,
  arrowheads: ARROWHEADS,
  extent: LINE_EXTENTS,
  shading: SHADINGS,
  closure: ARC_CLOSURES,
  isClockwise: BOOLEANS,
  mark: ANGLE_MARKS,
  isReflex: BOOLEANS,
} as const;

type StyleProperty = keyof typeof STYLE_VALUES;
type StyledObject = Extract<FigureObject, { style: object }>;

const PROPERTIES_BY_KIND: {
  [Object in StyledObject as Object['kind']]: (keyof Object['style'])[];
} = {
  point: ['marker', 'showsCoordinates'],
  line: ['tickCount', 'isDashed', 'parallelCount', 'arrowheads', 'extent', 'isThick'],
  polygon: ['shading'],
  circle: ['shading', 'isDashed'],
  ellipse: ['isBackDashed'],
  arc: ['shading', 'isClockwise', 'closure', 'isDashed'],
  angle: ['mark', 'isReflex'],
  graph: ['isDashed'],
};

const NEUTRAL_PROPERTIES: StyleProperty[] = ['isClockwise', 'closure', 'mark'];

export interface StyleToggle {
  property: StyleProperty;
  /** The property with its current value, such as `tickCount.2`. */
  name: {
    [Property in StyleProperty]: `${Property}.${(typeof STYLE_VALUES)[Property][number]}`;
  }[StyleProperty];
  /** Undefined for a property that has no "off" value. */
  isOn: boolean | undefined;
  /** The object with the property's next value. */
  toggledObject: FigureObject;
}

function isApplicable(object: StyledObject, property: StyleProperty, hasAxes: boolean): boolean {
  if (property === 'showsCoordinates') return hasAxes;
  if (property === 'isThick') return object.kind === 'line' && !object.style.isDashed;
  return property !== 'shading' || getShading(object) !== null;
}

function createToggle(object: StyledObject, property: StyleProperty): StyleToggle {
  const style: Partial<Record<StyleProperty, unknown>> = object.style;
  const values: readonly unknown[] = STYLE_VALUES[property];
  const valueIndex = values.indexOf(style[property]);
  const nextStyle = { ...style, [property]: values[(valueIndex + 1) % values.length] };
  return {
    property,
    name: `${property}.${style[property]}` as StyleToggle['name'],
    isOn: NEUTRAL_PROPERTIES.includes(property) ? undefined : valueIndex > 0,
    toggledObject: { ...object, style: nextStyle } as FigureObject,
  };
}

export function listStyleToggles(object: FigureObject, hasAxes: boolean): StyleToggle[] {
  if (object.kind === 'text') return [];
  const properties: StyleProperty[] = PROPERTIES_BY_KIND[object.kind];
  return properties
    .filter((property) => isApplicable(object, property, hasAxes))
    .map((property) => createToggle(object, property));
}

/** `null` for an object that encloses no area. */
function getShading(object: FigureObject): Shading | null {
  if (object.kind === 'arc') return object.style.closure === 'open' ? null : object.style.shading;
  return object.kind === 'polygon' || object.kind === 'circle' ? object.style.shading : null;
}

/** Returns an unshaded shape cut out of the figure's shading, or `null` if there is none to cut. */
export function createShadingCutout(figure: Figure, object: FigureObject): FigureObject | null {
  const shadings = figure.objects.map(getShading);
  const isFigureShaded = shadings.includes('hatch') || shadings.includes('crossHatch');
  if (object.kind === 'text' || getShading(object) !== 'none' || !isFigureShaded) return null;
  return { ...object, style: { ...object.style, shading: 'white' } } as FigureObject;
}
