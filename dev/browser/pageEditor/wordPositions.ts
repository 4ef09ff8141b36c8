import { renderPages } from '@/components/dom/pagination/renderPages';
import { PAGE_GAP } from '@/components/dom/preview/pageViewer';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import type { RichTextAssets } from '@/lib/richText/assets';

/** The centre of a word's first character, in the pixels of the stacked, unscaled pages. */
interface WordPosition {
  word: string;
  x: number;
  y: number;
}

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
const TOLERANCE = 3;

export function waitForFrame(): Promise<unknown> {
  return new Promise(requestAnimationFrame);
}

function* listWords(root: Element): Generator<{ word: string; node: Node; index: number }> {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (node.parentElement?.closest('svg, .print-footer')) continue;
    for (const { 0: word, index } of (node.nodeValue ?? '').matchAll(WORD_PATTERN))
      yield { word, node, index };
  }
}

export function findWordRange(root: Element, expectedWord: string): Range {
  for (const { word, node, index } of listWords(root)) {
    if (word !== expectedWord) continue;
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return range;
  }
  throw new Error(`The document has no word "${expectedWord}"`);
}

function readWordPositions(root: HTMLElement): WordPosition[] {
  const origin = root.getBoundingClientRect();
  const scale = origin.width / root.offsetWidth;
  const range = new Range();
  return [...listWords(root)].flatMap(({ word, node, index }) => {
    range.setStart(node, index);
    range.setEnd(node, index + 1);
    const area = Array.from(range.getClientRects()).findLast(({ width }) => width > 0);
    if (!area) return [];
    return {
      word,
      x: (area.x + area.width / 2 - origin.x) / scale,
      y: (area.y + area.height / 2 - origin.y) / scale,
    };
  });
}

function describeDisplacement(
  { word, x, y }: WordPosition,
  expectedWords: WordPosition[],
): string[] {
  const [offset] = expectedWords
    .filter((expected) => word.startsWith(expected.word) || expected.word.startsWith(word))
    .map((expected) => [Math.round(x - expected.x), Math.round(y - expected.y)] as const)
    .sort((first, second) => Math.hypot(...first) - Math.hypot(...second));
  if (!offset) return [`"${word}" prints on another page`];
  return Math.hypot(...offset) > TOLERANCE ? [`"${word}" is off by ${offset.join(', ')} px`] : [];
}

/** Scrolls through the editor and describes each word that is not where the export prints it. */
export async function findMisplacedWords(
  viewport: HTMLElement,
  editorElement: HTMLElement,
  printable: PrintableDocument,
  assets: RichTextAssets,
): Promise<string[]> {
  const { pagesHtml, geometry, pageCount } = await renderPages(printable, assets);
  const printedPages = document.body.appendChild(document.createElement('div'));
  printedPages.innerHTML = pagesHtml;
  printedPages.style.cssText = `position:fixed;display:grid;gap:${PAGE_GAP}px;width:${geometry.width}px`;
  const printedWords = readWordPositions(printedPages);
  printedPages.remove();

  const pagePitch = geometry.height + PAGE_GAP;
  const faults: string[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    viewport.scrollTop =
      (pageIndex * pagePitch * editorElement.getBoundingClientRect().width) / geometry.width;
    await waitForFrame();
    await waitForFrame();
    const isOnPage = ({ y }: WordPosition): boolean => Math.floor(y / pagePitch) === pageIndex;
    const expectedWords = printedWords.filter(isOnPage);
    const shownWords = readWordPositions(editorElement).filter(isOnPage);
    const countLetters = (words: WordPosition[]): number =>
      words.map(({ word }) => word).join('').length;
    if (countLetters(shownWords) < countLetters(expectedWords) / 2)
      faults.push(`Page ${pageIndex + 1} is not shown`);
    faults.push(...shownWords.flatMap((word) => describeDisplacement(word, expectedWords)));
  }
  return faults;
}
