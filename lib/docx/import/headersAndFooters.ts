import { findChildren } from '@/lib/office/xml';
import type { PageFooter } from '@/lib/page/printableDocument';
import { createParagraph } from '@/lib/richText/builders';
import { findNodes, getPlainText, isRichTextEmpty, visitNodes } from '@/lib/richText/traversal';
import type { InlineNode, TextBlockNode, TopLevelNode } from '@/lib/richText/types';

import { addLoss, type ImportContext } from './importContext';
import { nestLists } from './nestLists';
import { createPartContext, readBlocks, type WordPackage } from './wordPackage';

const PAGE_TOKEN_PATTERN = /\{page(?:Count)?\}/;
const MAX_PATTERN_LENGTH = 60;
const MAX_FOOTER_LENGTH = 200;

export interface MarginContent {
  footer: PageFooter;
  /** Header content, for the start of the document. */
  leadingNodes: TopLevelNode[];
  /** Footer content that does not fit on one line, for the end of the document. */
  trailingNodes: TopLevelNode[];
}

interface MarginPart {
  nodes: TopLevelNode[];
  pageNumberPatterns: string[];
}

/** Removes each tab-separated segment that holds a page number, and returns their texts. */
function extractPageNumbers(block: TextBlockNode): string[] {
  const segments: InlineNode[][] = [[]];
  for (const node of block.content ?? []) {
    if (node.type === 'tab') segments.push([]);
    segments.at(-1)?.push(node);
  }
  const texts = segments.map((segment) =>
    segment.map(getPlainText).join('').replace(/\s+/g, ' ').trim(),
  );
  const content = segments
    .filter((_, index) => !PAGE_TOKEN_PATTERN.test(texts[index] ?? ''))
    .flat();
  block.content = content.length > 0 ? content : undefined;
  return texts.filter((text) => PAGE_TOKEN_PATTERN.test(text));
}

async function readMarginPart(
  wordPackage: WordPackage,
  partPath: string,
  context: ImportContext,
): Promise<MarginPart> {
  const partContext = await createPartContext(wordPackage, partPath, 'pageMargin', context);
  const nodes = nestLists(
    await readBlocks(await wordPackage.archive.readXml(partPath), partContext),
  );
  const pageNumberPatterns: string[] = [];
  visitNodes({ type: 'doc', content: nodes }, (node) => {
    if (node.type === 'paragraph' || node.type === 'heading')
      pageNumberPatterns.push(...extractPageNumbers(node));
  });
  return { nodes: nodes.filter((node) => !isRichTextEmpty(node)), pageNumberPatterns };
}

async function readMarginParts(
  wordPackage: WordPackage,
  kind: 'header' | 'footer',
  context: ImportContext,
): Promise<MarginPart[]> {
  const usedIds = context.sections
    .flatMap((section) => findChildren(section, `w:${kind}Reference`))
    .map(({ attributes }) => attributes['r:id']);
  const parts: MarginPart[] = [];
  for (const { id, path } of wordPackage.relationships) {
    if (usedIds.includes(id) && wordPackage.archive.hasPart(path)) {
      parts.push(await readMarginPart(wordPackage, path, context));
    }
  }
  return parts;
}

/** First, odd and even pages often repeat the same content in separate parts. */
function findDistinctContents(parts: MarginPart[]): TopLevelNode[][] {
  const contents = parts.map(({ nodes }) => nodes).filter((nodes) => nodes.length > 0);
  return [...new Map(contents.map((nodes) => [JSON.stringify(nodes), nodes])).values()];
}

/** Returns `nodes` as one line of text, or `null` when a footer line cannot hold them. */
function convertToFooterText(nodes: TopLevelNode[]): string | null {
  const phrases = nodes
    .flatMap((node) => getPlainText(node).split(/[\t\n]/))
    .map((phrase) => phrase.trim());
  const text = [...new Set(phrases)].filter(Boolean).join(' · ');
  const hasGraphics = nodes.some(
    (node) => findNodes(node, 'picture').length + findNodes(node, 'equation').length > 0,
  );
  return hasGraphics || text.length > MAX_FOOTER_LENGTH ? null : text;
}

export async function readHeadersAndFooters(
  wordPackage: WordPackage,
  context: ImportContext,
): Promise<MarginContent> {
  const headerParts = await readMarginParts(wordPackage, 'header', context);
  const footerParts = await readMarginParts(wordPackage, 'footer', context);
  const headers = findDistinctContents(headerParts);
  const footers = findDistinctContents(footerParts);
  const text = convertToFooterText(footers.flat());
  const patterns = [
    ...new Set([...footerParts, ...headerParts].flatMap((part) => part.pageNumberPatterns)),
  ];
  const pageNumberPattern = patterns.find(({ length }) => length <= MAX_PATTERN_LENGTH) ?? '';
  // The footer has space for one short pattern. The words of any other stay as paragraphs.
  const otherLines = patterns
    .filter((pattern) => pattern !== pageNumberPattern)
    .map((pattern) =>
      pattern.replace(/(?:page )?\{page\}(?: of| ?\/)?| ?\{pageCount\}/gi, '').trim(),
    )
    .filter((line) => /\p{L}/u.test(line))
    .map((line) => createParagraph(line));
  addLoss(context, 'header', headers.length + otherLines.length);
  if (text === null) addLoss(context, 'footer', footers.length);
  return {
    footer: { text: text ?? '', pageNumberPattern },
    leadingNodes: [...otherLines, ...headers.flat()],
    trailingNodes: text === null ? footers.flat() : [],
  };
}
