import { getChildNodes, getPlainText } from '@/lib/richText/traversal';
import type { RichTextNode, TopLevelNode } from '@/lib/richText/types';
import { normalizeSearchText } from '@/lib/storage/textSearch';

import type { DocumentRecord } from './document';

const EXCERPT_LENGTH = 160;
/** Up to 60 characters, ending at a word's end when there is one. */
const DEFAULT_TITLE_PATTERN = /^.{1,60}(?= |$)|^.{60}/u;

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

function getBlockText(block: TopLevelNode): string {
  return getExcerptText(block).replace(/\s+/g, ' ').trim();
}

function shortenToTitle(line: string): string {
  return DEFAULT_TITLE_PATTERN.exec(line)?.[0] ?? '';
}

/** A document without a title takes its first words as one. Returns '' when it has neither. */
export function getDocumentTitle({ title, body }: DocumentRecord): string {
  if (title) return title;
  const firstBlock = body.content.find(getBlockText);
  return firstBlock ? shortenToTitle(getBlockText(firstBlock)) : '';
}

/** Leaves out a first line that only repeats `title`, unless nothing follows it. */
function buildExcerpt(blocks: TopLevelNode[], title: string): string {
  let text = '';
  let titleLine = '';
  for (const block of blocks) {
    if (text.length >= EXCERPT_LENGTH) break;
    const line = getBlockText(block);
    if (!text && line && shortenToTitle(line) === shortenToTitle(title)) titleLine = line;
    else text = [text, line].filter(Boolean).join(/[.,:;?!।]$/.test(text) ? ' ' : ' · ');
  }
  return [...(text || titleLine)].slice(0, EXCERPT_LENGTH).join('');
}

export function summarizeDocument(record: DocumentRecord): DocumentSummary {
  const { id, body, importedFrom, updatedAt } = record;
  const title = getDocumentTitle(record);
  const excerpt = buildExcerpt(body.content, title);
  const searchText = normalizeSearchText(`${title} ${excerpt}`);
  return { id, title, excerpt, importedFrom, updatedAt, searchText };
}

export function filterDocuments(summaries: DocumentSummary[], query: string): DocumentSummary[] {
  const words = normalizeSearchText(query).split(' ');
  return summaries.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}
