import { getChildNodes, getPlainText } from '@/lib/richText/traversal';
import type { RichText, RichTextNode, TextBlockNode } from '@/lib/richText/types';
import { normalizeSearchText } from '@/lib/storage/textSearch';

import type { DocumentRecord } from './document';

const EXCERPT_LENGTH = 160;
const MAX_LINE_LENGTH = 1000;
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
function getLineText({ content = [] }: TextBlockNode): string {
  const text = content
    .map((node) => (node.type === 'equation' ? '…' : getPlainText(node)))
    .join('');
  return text.slice(0, MAX_LINE_LENGTH).replace(/\s+/g, ' ').trim();
}

/** Yields the paragraphs that have text, lazily, because a title is derived on every keystroke. */
function* generateLines(node: RichTextNode): Generator<string> {
  if (node.type === 'paragraph' || node.type === 'heading') {
    const line = getLineText(node);
    if (line) yield line;
  } else {
    for (const child of getChildNodes(node)) yield* generateLines(child);
  }
}

function shortenToTitle(line: string): string {
  return DEFAULT_TITLE_PATTERN.exec(line)?.[0] ?? '';
}

/** A document without a title takes its first words as one. Returns '' when it has neither. */
export function getDocumentTitle({ title, body }: DocumentRecord): string {
  if (title) return title;
  const [firstLine = ''] = generateLines(body);
  return shortenToTitle(firstLine);
}

/** Leaves out a first line that only repeats `title`, unless nothing follows it. */
function buildExcerpt(body: RichText, title: string): string {
  let text = '';
  let titleLine = '';
  for (const line of generateLines(body)) {
    if (text.length >= EXCERPT_LENGTH) break;
    if (!text && shortenToTitle(line) === shortenToTitle(title)) titleLine = line;
    else text = [text, line].filter(Boolean).join(/[.,:;?!।]$/.test(text) ? ' ' : ' · ');
  }
  return [...(text || titleLine)].slice(0, EXCERPT_LENGTH).join('');
}

export function summarizeDocument(record: DocumentRecord): DocumentSummary {
  const { id, body, importedFrom, updatedAt } = record;
  const title = getDocumentTitle(record);
  const excerpt = buildExcerpt(body, title);
  const searchText = normalizeSearchText(`${title} ${excerpt}`);
  return { id, title, excerpt, importedFrom, updatedAt, searchText };
}

export function filterDocuments(summaries: DocumentSummary[], query: string): DocumentSummary[] {
  const words = normalizeSearchText(query).split(' ');
  return summaries.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}
