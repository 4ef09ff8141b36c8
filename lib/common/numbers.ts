const DEVANAGARI_ZERO_CODE = 0x0966;
const FRACTION_DECIMALS: Record<string, string> = { '¼': '.25', '½': '.5', '¾': '.75' };

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function convertDevanagariDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO_CODE));
}

/**
 * Parses a typed number such as `1.5`, `1,5`, `1½` or `१.५`. Returns `null` for other text, and
 * for `1,000`, in which the comma may be either a decimal or a thousands separator.
 */
export function parseDecimal(text: string): number | null {
  const asciiText = convertDevanagariDigits(text).trim().replace('−', '-');
  if (/^-?[1-9]\d{0,2},\d{3}$/.test(asciiText)) return null;
  const decimalText = asciiText
    .replace(',', '.')
    .replace(/\s*([¼½¾])$/, (_, glyph: string) => FRACTION_DECIMALS[glyph] ?? '');
  return /^-?(\d{1,15}(\.\d*)?|\.\d+)$/.test(decimalText) ? Number(decimalText) : null;
}
