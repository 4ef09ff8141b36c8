/** Arithmetic as a pocket calculator does it. A result outside the domain is NaN or infinite. */

/** The number of decimal digits that a double always preserves. */
const RELIABLE_DIGIT_COUNT = 15;
const MAX_ROOT_DEGREE = 99;

function getDecimalExponent(value: number): number {
  return Math.floor(Math.log10(Math.abs(value)));
}

/** Adds, then drops the binary noise that cancellation of leading digits would expose. */
export function addDecimals(left: number, right: number): number {
  const sum = left + right;
  if (sum === 0 || (Number.isSafeInteger(left) && Number.isSafeInteger(right))) return sum;
  const cancelledDigitCount =
    getDecimalExponent(Math.max(Math.abs(left), Math.abs(right))) - getDecimalExponent(sum);
  if (!(cancelledDigitCount > 0)) return sum;
  const remainingDigitCount = RELIABLE_DIGIT_COUNT - cancelledDigitCount;
  if (remainingDigitCount > 0) return Number(sum.toPrecision(remainingDigitCount));
  // The sum is below the last reliable digit, so it rounds to one unit of that digit or to zero.
  const unit = Number(`1e${getDecimalExponent(sum) - remainingDigitCount + 1}`);
  return Math.round(sum / unit) * unit + 0;
}

export function removeBinaryNoise(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(RELIABLE_DIGIT_COUNT));
}

/** A negative base has a real power only when `exponent` is a fraction with an odd denominator. */
export function calculatePower(base: number, exponent: number): number {
  if (Number.isNaN(base) || (base === 0 && exponent === 0)) return NaN;
  if (base >= 0) return base ** exponent;
  for (let denominator = 1; denominator <= MAX_ROOT_DEGREE; denominator += 2) {
    const numerator = removeBinaryNoise(exponent * denominator);
    if (Number.isInteger(numerator)) return (numerator % 2 === 0 ? 1 : -1) * (-base) ** exponent;
  }
  return NaN;
}

/** Returns `value` as a non-negative integer, or NaN. */
function convertToCount(value: number): number {
  const count = removeBinaryNoise(value);
  return Number.isInteger(count) && count >= 0 ? count : NaN;
}

export function countPermutations(total: number, chosen: number): number {
  const totalCount = convertToCount(total);
  const chosenCount = convertToCount(chosen);
  if (!(chosenCount <= totalCount)) return NaN;
  let product = 1;
  for (let index = 0; index < chosenCount && product < Infinity; index++) {
    product *= totalCount - index;
  }
  return product;
}

export function countCombinations(total: number, chosen: number): number {
  const totalCount = convertToCount(total);
  const chosenCount = convertToCount(chosen);
  if (!(chosenCount <= totalCount)) return NaN;
  const factorCount = Math.min(chosenCount, totalCount - chosenCount);
  let product = 1;
  for (let index = 0; index < factorCount && product < Infinity; index++) {
    product = Math.round((product / (index + 1)) * (totalCount - index));
  }
  return product;
}
