import { addDecimals, removeBinaryNoise } from './arithmetic';

export const ANGLE_MODES = ['deg', 'rad'] as const;
export type AngleMode = (typeof ANGLE_MODES)[number];

const RADIANS_PER_DEGREE = Math.PI / 180;
/** Above this, 15 digits no longer tell a multiple of π/2 from its neighbours. */
const MAX_EXACT_RADIANS = 1e6;
/** A larger angle has too few digits left to fix its position within a turn. */
const MAX_ANGLE = 1e12;

interface UnitVector {
  sine: number;
  cosine: number;
}

function rotateByQuarterTurns(remainderRadians: number, quarterTurnCount: number): UnitVector {
  let vector = { sine: Math.sin(remainderRadians), cosine: Math.cos(remainderRadians) };
  for (let index = 0; index < ((quarterTurnCount % 4) + 4) % 4; index++) {
    vector = { sine: vector.cosine, cosine: -vector.sine };
  }
  return vector;
}

/** `%` is exact for an integer, but would expose the binary noise of a fraction such as 360.001. */
function removeFullTurns(degrees: number): number {
  if (Number.isInteger(degrees)) return degrees % 360;
  return addDecimals(degrees, -360 * Math.trunc(degrees / 360));
}

/** Exact at right angles, so that cos 90° is 0 and tan 90° divides by zero. */
function calculateUnitVector(angle: number, angleMode: AngleMode): UnitVector {
  if (Math.abs(angle) > MAX_ANGLE) return { sine: NaN, cosine: NaN };
  if (angleMode === 'deg') {
    const degrees = removeFullTurns(removeBinaryNoise(angle));
    const quarterTurnCount = Math.round(degrees / 90);
    const remainderDegrees = addDecimals(degrees, -90 * quarterTurnCount);
    return rotateByQuarterTurns(remainderDegrees * RADIANS_PER_DEGREE, quarterTurnCount);
  }
  const quarterTurnCount = removeBinaryNoise(angle / (Math.PI / 2));
  return Number.isInteger(quarterTurnCount) && Math.abs(angle) < MAX_EXACT_RADIANS
    ? rotateByQuarterTurns(0, quarterTurnCount)
    : rotateByQuarterTurns(angle, 0);
}

type UnaryFunction = (argument: number, angleMode: AngleMode) => number;

function defineRatio(getRatio: (vector: UnitVector) => number): UnaryFunction {
  return (angle, angleMode) => getRatio(calculateUnitVector(angle, angleMode));
}

function defineInverse(getRadians: (ratio: number) => number): UnaryFunction {
  return (ratio, angleMode) =>
    getRadians(snapToInteger(ratio)) / (angleMode === 'deg' ? RADIANS_PER_DEGREE : 1);
}

/** Keeps an argument such as 1.0000000000000002 on the edge of the domain, or on a zero. */
function snapToInteger(value: number): number {
  const roundedValue = removeBinaryNoise(value);
  return Number.isInteger(roundedValue) ? roundedValue : value;
}

export const FUNCTIONS = {
  sin: defineRatio(({ sine }) => sine),
  cos: defineRatio(({ cosine }) => cosine),
  tan: defineRatio(({ sine, cosine }) => sine / cosine),
  cot: defineRatio(({ sine, cosine }) => cosine / sine),
  sec: defineRatio(({ cosine }) => 1 / cosine),
  csc: defineRatio(({ sine }) => 1 / sine),
  asin: defineInverse(Math.asin),
  acos: defineInverse(Math.acos),
  atan: defineInverse(Math.atan),
  sinh: Math.sinh,
  cosh: Math.cosh,
  tanh: Math.tanh,
  asinh: Math.asinh,
  acosh: (argument) => Math.acosh(snapToInteger(argument)),
  atanh: (argument) => Math.atanh(snapToInteger(argument)),
  log: (argument) => Math.log10(snapToInteger(argument)),
  log2: (argument) => Math.log2(snapToInteger(argument)),
  ln: (argument) => Math.log(snapToInteger(argument)),
  exp: Math.exp,
  sqrt: Math.sqrt,
  cbrt: Math.cbrt,
  abs: Math.abs,
} satisfies Record<string, UnaryFunction>;

export type FunctionName = keyof typeof FUNCTIONS;

export function isFunctionName(name: string): name is FunctionName {
  return Object.hasOwn(FUNCTIONS, name);
}
