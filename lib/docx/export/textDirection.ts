import type { TextBlockNode } from '@/lib/richText/types';

/** Hebrew, Arabic and their neighbouring scripts and presentation forms. */
const RTL_RANGES = '\\u0590-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC';
const RTL_CHARACTER = new RegExp(`[${RTL_RANGES}]`);
const RTL_SPAN = new RegExp(`([${RTL_RANGES}](?:[${RTL_RANGES} .,:;!?-]*[${RTL_RANGES}])?)`);
const LETTER = /\p{L}/u;

/** Word orders right-to-left words correctly only inside runs that are marked as such. */
export function splitByDirection(text: string): { text: string; isRightToLeft: boolean }[] {
  return text
    .split(RTL_SPAN)
    .filter(Boolean)
    .map((span) => ({ text: span, isRightToLeft: RTL_CHARACTER.test(span) }));
}

/** Word has no automatic direction, so `auto` is resolved from the first letter. */
export function isRightToLeftBlock({ attrs, content = [] }: TextBlockNode): boolean {
  if (attrs.direction !== 'auto') return attrs.direction === 'rtl';
  const text = content.map((node) => (node.type === 'text' ? node.text : '')).join('');
  return RTL_CHARACTER.test(LETTER.exec(text)?.[0] ?? '');
}
