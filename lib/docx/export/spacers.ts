import { BuilderElement, ColumnBreak, PageBreak, Paragraph, type IParagraphOptions } from 'docx';

import { PARAGRAPH_STYLE } from '@/lib/page/typography';
import type { ForcedBreakNode } from '@/lib/richText/types';

import { STYLE_NAMES } from '../conventions';
import { convertToTwips } from '../units';
import { BlockElement } from './blockElement';
import { getStyleId } from './styles';

export function createSpacer(options: IParagraphOptions = {}): Paragraph {
  return new Paragraph({ ...options, style: getStyleId(STYLE_NAMES.spacer) });
}

/** Word has no space after a table, and joins two tables that have no paragraph between them. */
export function createTableSpacer(keepWithNext: boolean): Paragraph {
  return createSpacer({
    keepNext: keepWithNext || undefined,
    spacing: { line: convertToTwips(PARAGRAPH_STYLE.spaceAfterPt), lineRule: 'exact' },
  });
}

export function createBreak(type: ForcedBreakNode['type']): Paragraph {
  return createSpacer({ children: [type === 'pageBreak' ? new PageBreak() : new ColumnBreak()] });
}

/** A column break for LibreOffice alone. Word knows `wp14`, so it takes the empty choice. */
export function createFallbackColumnBreak(): BlockElement {
  const attributes = { requires: { key: 'Requires', value: 'wp14' } };
  return new BlockElement('mc:AlternateContent', [
    new BuilderElement({ name: 'mc:Choice', attributes }),
    new BuilderElement({ name: 'mc:Fallback', children: [createBreak('columnBreak')] }),
  ]);
}
