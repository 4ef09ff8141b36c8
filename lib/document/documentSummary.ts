import { getChildNodes, getPlainText } from '@/lib/richText/traversal';
import type { RichText, RichTextNode } from '@/lib/richText/types';
import { normalizeSearchText } from '@/lib/storage/textSearch';

import type { DocumentRecord } from './document';

const EXCERPT_LENGTH = 160;

/** What the Documents list shows and searches. */
export interface DocumentSummary extends Pick<
  DocumentRecord,
  'id' | 'title' | 'importedFrom' | 'updatedAt'
> {
  excerpt: string;
  searchText: string;
}

/** A list row cannot draw an equation, so an ellipsis stands for it. */
function getExcerptText(node: RichTextNode): string {
  if (node.type === 'equation') return '…';
  if (!('content' in node)) return getPlainText(node);
  return `${getChildNodes(node).map(getExcerptText).join('')} `;
}

function buildExcerpt(body: RichText): string {
  let text = '';
  for (const node of body.content) {
    if (text.length >= EXCERPT_LENGTH) break;
    const line = getExcerptText(node).replace(/\s+/g, ' ').trim();
    text = [text, line].filter(Boolean).join(/[.,:;?!।]$/.test(text) ? ' ' : ' · ');
  }
  return [...text].slice(0, EXCERPT_LENGTH).join('');
}

export function summarizeDocument({
  id,
  title,
  body,
  importedFrom,
  updatedAt,
}: DocumentRecord): DocumentSummary {
  const excerpt = buildExcerpt(body);
  const searchText = normalizeSearchText(`${title} ${excerpt}`);
  return { id, title, excerpt, importedFrom, updatedAt, searchText };
}

export function filterDocuments(summaries: DocumentSummary[], query: string): DocumentSummary[] {
  const words = normalizeSearchText(query).split(' ');
  return summaries.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}
