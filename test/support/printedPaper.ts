import { DEFAULT_PAPER_LAYOUT } from '@/lib/paper/paper';
import { buildPaperDocument } from '@/lib/paper/print/buildPaperDocument';
import { findNodes, getPlainText } from '@/lib/richText/traversal';

import { createPaper, createSection } from './factories';

export function createPaperWith(items, layout = {}) {
  return createPaper({
    layout: { ...DEFAULT_PAPER_LAYOUT, ...layout },
    sections: [createSection({ items })],
  });
}

export function getPrintedText(paper, options) {
  return getPlainText(buildPaperDocument(paper, options).body);
}

export function findPrintedNodes(question, type, layout) {
  return findNodes(buildPaperDocument(createPaperWith([question], layout)).body, type);
}

export function getQuestionLines(question, layout) {
  return getPlainText(findPrintedNodes(question, 'listItem', layout)[0]).split('\n');
}

export function createSquarePicture(sizePt) {
  const attrs = { filePath: 'pictures/cow.jpg', widthPt: sizePt, heightPt: sizePt, wrap: 'inline' };
  return { type: 'picture', attrs };
}
