import { formatListLabel } from './listLabels';
import { getChildNodes } from './traversal';
import type { EquationNode, ListNode, MarkType, RichTextNode } from './types';

const BLANK_TEXT = '________';
const CELL_SEPARATOR = ' | ';

export interface FlowText {
  type: 'text';
  text: string;
  marks: MarkType[];
}

export type FlowItem = FlowText | EquationNode | { type: 'lineBreak' };

export interface FlowWord {
  item: FlowItem;
  /** The texts that continue a text `item` with other marks. */
  joinedTexts: FlowText[];
  /** A space follows that is not part of the word's text. */
  hasTrailingSpace: boolean;
}

function createFlowText(text: string, marks: MarkType[] = []): FlowText {
  return { type: 'text', text, marks };
}

function joinItems(groups: FlowItem[][], separator: FlowItem): FlowItem[] {
  return groups
    .filter((items) => items.length > 0)
    .flatMap((items, index) => (index > 0 ? [separator, ...items] : items));
}

export function getListItemLabel(list: ListNode, itemIndex: number): string {
  return list.type === 'orderedList' ? formatListLabel(list.attrs, itemIndex) : '•';
}

/** Flattens the text and equations of `node`, with a line per paragraph, list item or table row. */
export function collectFlowItems(node: RichTextNode): FlowItem[] {
  switch (node.type) {
    case 'text':
      return [
        createFlowText(
          node.text,
          node.marks?.map((mark) => mark.type),
        ),
      ];
    case 'equation':
      return [node];
    case 'blank':
      return [createFlowText(BLANK_TEXT)];
    case 'tab':
      return [createFlowText('\u2003')];
    case 'hardBreak':
      return [{ type: 'lineBreak' }];
    case 'paragraph':
    case 'heading':
      return getChildNodes(node).flatMap(collectFlowItems);
    case 'tableRow':
      return joinItems(getChildNodes(node).map(collectFlowItems), createFlowText(CELL_SEPARATOR));
    case 'orderedList':
    case 'bulletList': {
      const lines = node.content.map((item, index) => [
        createFlowText(`${getListItemLabel(node, index)} `),
        ...collectFlowItems(item),
      ]);
      return joinItems(lines, { type: 'lineBreak' });
    }
    default:
      return joinItems(getChildNodes(node).map(collectFlowItems), { type: 'lineBreak' });
  }
}

function isUnfinishedWord(item: FlowItem | undefined): boolean {
  return item?.type === 'text' && /\S$/.test(item.text);
}

/** Splits each text item after its spaces, where a line may wrap. No word is a lone space. */
export function splitIntoWords(items: FlowItem[]): FlowWord[] {
  const pieces = items.flatMap((item): FlowItem[] =>
    item.type === 'text'
      ? (item.text.match(/\S+\s*|\s+/g) ?? []).map((word) => createFlowText(word, item.marks))
      : [item],
  );
  const words: FlowWord[] = [];
  pieces.forEach((item, index) => {
    const lastWord = words.at(-1);
    if (item.type === 'text' && item.text === ' ') {
      if (lastWord) lastWord.hasTrailingSpace = true;
    } else if (lastWord && item.type === 'text' && isUnfinishedWord(pieces[index - 1])) {
      lastWord.joinedTexts.push(item);
    } else {
      words.push({ item, joinedTexts: [], hasTrailingSpace: false });
    }
  });
  return words;
}

/** Counts the items on the first `lineCount` lines. An item that does not advance starts a line. */
export function countItemsOnLines(itemLefts: number[], lineCount: number): number {
  const lineStartIndexes = itemLefts.flatMap((left, index) =>
    left <= (itemLefts[index - 1] ?? Infinity) ? [index] : [],
  );
  return lineStartIndexes[lineCount] ?? itemLefts.length;
}
