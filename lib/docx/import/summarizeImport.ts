import { formatListLabel } from '@/lib/richText/listLabels';
import { findNodes, getChildNodes, getPlainText } from '@/lib/richText/traversal';
import type { RichTextNode } from '@/lib/richText/types';

import { countLostItems, type ImportedDocx } from './importedDocx';

export interface ImportSummary {
  kind: 'docx';
  /**
   * One line per paragraph, with list numbers, and with equations as `$latex$`. The hidden text
   * that the import report lists follows, marked as such.
   */
  text: string;
  equations: string[];
  pictureCount: number;
  tableCount: number;
  /** One entry per section. */
  columnCounts: number[];
  droppedCount: number;
}

function getNumberedText(node: RichTextNode): string {
  if (node.type === 'paragraph' || node.type === 'heading') return getPlainText(node);
  return getChildNodes(node)
    .map((child, index) => {
      const label = node.type === 'orderedList' ? `${formatListLabel(node.attrs, index)} ` : '';
      return label + getNumberedText(child);
    })
    .join(node.type === 'tableRow' ? '\t' : '\n');
}

export function summarizeImport({
  content: { body, columnCount },
  losses,
}: ImportedDocx): ImportSummary {
  const hiddenLines = losses.flatMap(({ texts = [] }) => texts.map((text) => `[hidden: ${text}]`));
  return {
    kind: 'docx',
    text: [getNumberedText(body), ...hiddenLines].join('\n'),
    equations: findNodes(body, 'equation').map(({ attrs }) => attrs.latex),
    pictureCount: findNodes(body, 'picture').length,
    tableCount: findNodes(body, 'table').length,
    columnCounts: [
      columnCount,
      ...findNodes(body, 'sectionBreak').map(({ attrs }) => attrs.columns),
    ],
    droppedCount: countLostItems(losses),
  };
}
