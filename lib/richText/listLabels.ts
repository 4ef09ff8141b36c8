import type { NumberStyle, OrderedListAttrs } from './types';

const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const DEVANAGARI_LETTERS = 'कखगघङचछजझञटठडढणतथदधनपफबभमयरलवशषसह';
const DEVANAGARI_DIGITS = '०१२३४५६७८९';
const ROMAN_NUMERALS = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});

/** Past the end of the alphabet the letter repeats, as in Word: z, aa, bb. */
function formatLetter(value: number, alphabet: string): string {
  return alphabet.charAt((value - 1) % alphabet.length).repeat(Math.ceil(value / alphabet.length));
}

function formatRoman(value: number): string {
  let remainder = value;
  let result = '';
  for (const [numeral, numeralValue] of ROMAN_NUMERALS) {
    result += numeral.repeat(Math.floor(remainder / numeralValue));
    remainder %= numeralValue;
  }
  return result;
}

/** Formats a one-based `value`. Values below 1 have no letter or numeral and stay decimal. */
export function formatListNumber(value: number, style: NumberStyle): string {
  if (value < 1) return String(value);
  switch (style) {
    case 'decimal':
      return String(value);
    case 'lowerAlpha':
      return formatLetter(value, LATIN_LETTERS);
    case 'upperAlpha':
      return formatLetter(value, LATIN_LETTERS).toUpperCase();
    case 'lowerRoman':
      return formatRoman(value);
    case 'upperRoman':
      return formatRoman(value).toUpperCase();
    case 'devanagariAlpha':
      return formatLetter(value, DEVANAGARI_LETTERS);
    case 'devanagariDigit':
      return String(value).replace(/\d/g, (digit) => DEVANAGARI_DIGITS.charAt(Number(digit)));
  }
}

export function formatListLabel(
  list: Pick<OrderedListAttrs, 'start' | 'numberStyle' | 'labelPattern'>,
  itemIndex: number,
): string {
  return list.labelPattern.replace('%', formatListNumber(list.start + itemIndex, list.numberStyle));
}
