import { SSF, type WorkSheet } from 'xlsx';

/** How xlsx spells the built-in short date, which Excel shows in the order of the region. */
const BUILT_IN_SHORT_DATE = /^m\/d\/yy(?!y)/;
const LAKH_GROUPING = /#+(,##)+,##0/g;
const THOUSANDS_GROUPED_DIGITS = /(?<![\d,])[1-9]\d{0,2}(?:,\d{3})+(?![\d,])/g;
/** Captures text that is already literal; otherwise matches a literal that needs escaping. */
const BARE_LITERAL = /("[^"]*"|\[[^\]]*\]|[\\_*].)|[^ -~]|(?<=[dmyh])\./gi;

export interface NumberFormatOptions {
  /** Defaults to the device's. */
  locale?: string;
  usesDate1904?: boolean;
}

function getShortDateFormat(locale?: string): string {
  const sample = new Date(2033, 10, 22).toLocaleDateString(locale);
  if (sample.startsWith('11')) return 'm/d/yyyy';
  return sample.startsWith('2033') ? 'yyyy-mm-dd' : 'dd/mm/yyyy';
}

/** Excel takes digit grouping from the region: 1,234,567 shows as 12,34,567 in India. */
function groupInLakhs(text: string): string {
  return text.replace(THOUSANDS_GROUPED_DIGITS, (digits) =>
    digits.replaceAll(',', '').replace(/\B(?=(?:\d{2})*\d{3}$)/g, ','),
  );
}

/** Rewrites the codes that Excel accepts and xlsx rejects, such as dd.mm.yyyy and ₹#,##,##0. */
function normalizeFormat(format: string, shortDateFormat: string): string {
  return format
    .replace(BUILT_IN_SHORT_DATE, shortDateFormat)
    .replace(LAKH_GROUPING, '#,##0')
    .replace(BARE_LITERAL, (match, literal?: string) => literal ?? `\\${match}`);
}

/** Corrects the displayed text of formatted numbers where xlsx differs from Excel. */
export function applyNumberFormats(
  worksheet: WorkSheet,
  { locale, usesDate1904 }: NumberFormatOptions,
): void {
  const shortDateFormat = getShortDateFormat(locale);
  const usesLakhs = (100_000).toLocaleString(locale).split(',').length === 3;
  for (const cell of (worksheet['!data'] ?? []).flat()) {
    if (typeof cell.v !== 'number' || cell.t !== 'n' || !cell.z || cell.z === 'General') continue;
    // Excel rounds in decimal: 1.005 shows as 1.01, although its binary value is just below it.
    const value = Number.isInteger(cell.v) ? cell.v : cell.v * (1 + 2 * Number.EPSILON);
    try {
      const text = SSF.format(normalizeFormat(String(cell.z), shortDateFormat), value, {
        date1904: usesDate1904,
      });
      cell.w = usesLakhs ? groupInLakhs(text) : text;
    } catch {
      cell.w = SSF.format('General', cell.v);
    }
  }
}
