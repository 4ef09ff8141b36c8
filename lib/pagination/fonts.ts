import type { PrintFont } from '@/lib/page/pageSetup';
import { formatListLabel } from '@/lib/richText/listLabels';
import { getPlainText, visitNodes } from '@/lib/richText/traversal';
import type { InlineNode, MarkType, RichTextNode } from '@/lib/richText/types';

export const PRINT_FONT_FAMILIES: Record<PrintFont, { primary: string; devanagari: string }> = {
  serif: { primary: 'PrintSerif', devanagari: 'PrintSerifDevanagari' },
  sans: { primary: 'PrintSans', devanagari: 'PrintSansDevanagari' },
};

export const FONT_STYLES = ['regular', 'italic', 'bold', 'boldItalic'] as const;
export type FontStyle = (typeof FONT_STYLES)[number];

/** Returns the CSS `font-family` value. Scripts that are not bundled use the system's fonts. */
export function getFontStack(font: PrintFont): string {
  const { primary, devanagari } = PRINT_FONT_FAMILIES[font];
  return `${primary},${devanagari},${font === 'serif' ? 'serif' : 'sans-serif'}`;
}

function getFontStyle(node: InlineNode, isHeading: boolean): FontStyle {
  const hasMark = (type: MarkType): boolean => !!node.marks?.some((mark) => mark.type === type);
  if (isHeading || hasMark('bold')) return hasMark('italic') ? 'boldItalic' : 'bold';
  return hasMark('italic') ? 'italic' : 'regular';
}

/** Concatenates the text that `root` prints in each font style, list labels included. */
export function collectTextByStyle(root: RichTextNode): Record<FontStyle, string> {
  const textByStyle = { regular: ' ', italic: '', bold: '', boldItalic: '' };
  visitNodes(root, (node) => {
    if (node.type === 'orderedList') {
      textByStyle[node.attrs.isLabelBold ? 'bold' : 'regular'] += formatListLabel(node.attrs, 1);
    } else if (node.type === 'paragraph' || node.type === 'heading') {
      for (const child of node.content ?? []) {
        textByStyle[getFontStyle(child, node.type === 'heading')] += getPlainText(child) || ' ';
      }
    }
  });
  return textByStyle;
}
