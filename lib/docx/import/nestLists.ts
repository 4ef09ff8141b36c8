import { DEFAULT_LIST_INDENT_PT } from '@/lib/richText/attributes';
import { isBlockNode } from '@/lib/richText/traversal';
import type { BlockNode, ListNode, TopLevelNode } from '@/lib/richText/types';

import { roundToTwips } from '../units';
import type { FlatBlock, ListEntry } from './importContext';

const INDENT_TOLERANCE_PT = 1;
const MIN_LABEL_WIDTH_PT = 12;
const MAX_LIST_DEPTH = 9;

interface OpenList {
  node: ListNode;
  lastEntry: ListEntry;
}

/** People nest lists by level, or by indenting a separate list. */
function isNestedIn(entry: ListEntry, list: OpenList): boolean {
  const { level, textIndentPt } = list.lastEntry;
  if (entry.level !== level) return entry.level > level;
  return entry.textIndentPt > textIndentPt + INDENT_TOLERANCE_PT && !continuesNumbers(entry, list);
}

function continuesNumbers(
  { label }: ListEntry,
  { lastEntry: { label: lastLabel } }: OpenList,
): boolean {
  return (
    label.kind === 'number' &&
    lastLabel.kind === 'number' &&
    label.value === lastLabel.value + 1 &&
    label.numberStyle === lastLabel.numberStyle &&
    label.labelPattern === lastLabel.labelPattern
  );
}

function continuesList(entry: ListEntry, list: OpenList): boolean {
  const areBullets = entry.label.kind === 'bullet' && list.lastEntry.label.kind === 'bullet';
  return entry.level === list.lastEntry.level && (areBullets || continuesNumbers(entry, list));
}

/** A label here starts at its container's edge, so the space before Word's label is dropped. */
function startList(entry: ListEntry, outerIndentPt: number): OpenList {
  const { label, isLabelBold, textIndentPt, hangingIndentPt } = entry;
  const widthPt = Math.min(
    roundToTwips(textIndentPt - outerIndentPt),
    Math.max(hangingIndentPt, DEFAULT_LIST_INDENT_PT),
  );
  const indentPt = widthPt < MIN_LABEL_WIDTH_PT ? DEFAULT_LIST_INDENT_PT : widthPt;
  if (label.kind === 'bullet') {
    return { lastEntry: entry, node: { type: 'bulletList', attrs: { indentPt }, content: [] } };
  }
  const { value: start, numberStyle, labelPattern } = label;
  const attrs = { start, numberStyle, labelPattern, isLabelBold, indentPt };
  return { lastEntry: entry, node: { type: 'orderedList', attrs, content: [] } };
}

function removeListIndent<Node extends BlockNode>(node: Node, listIndentPt: number): Node {
  if (node.type !== 'paragraph' && node.type !== 'heading') return node;
  const indentPt = Math.max(0, roundToTwips(node.attrs.indentPt - listIndentPt));
  return { ...node, attrs: { ...node.attrs, indentPt } };
}

/** Returns how many of `openLists` contain `block`. */
function findDepth(
  { node, indentPt, listEntry, listDepth }: FlatBlock,
  openLists: OpenList[],
): number {
  if (!isBlockNode(node)) return 0;
  if (listDepth !== undefined) return listDepth;
  const lastIndex = openLists.findLastIndex((list) =>
    listEntry
      ? isNestedIn(listEntry, list)
      : indentPt > 0 && indentPt >= list.lastEntry.textIndentPt - INDENT_TOLERANCE_PT,
  );
  return Math.min(lastIndex + 1, MAX_LIST_DEPTH);
}

/** Builds nested lists from Word's flat paragraphs. A block indented under an item joins it. */
export function nestLists(blocks: FlatBlock[]): TopLevelNode[] {
  const topLevelNodes: TopLevelNode[] = [];
  const openLists: OpenList[] = [];

  for (const block of blocks) {
    const { node, listEntry } = block;
    const [closedList] = openLists.splice(findDepth(block, openLists));
    const parentList = openLists.at(-1);
    const siblings: TopLevelNode[] = parentList?.node.content.at(-1)?.content ?? topLevelNodes;
    const outerIndentPt = parentList?.lastEntry.textIndentPt ?? 0;

    if (!isBlockNode(node)) {
      siblings.push(node);
    } else if (listEntry) {
      const isContinued = closedList && continuesList(listEntry, closedList);
      const list = isContinued ? closedList : startList(listEntry, outerIndentPt);
      if (!isContinued) siblings.push(list.node);
      list.node.content.push({
        type: 'listItem',
        content: [removeListIndent(node, listEntry.textIndentPt)],
      });
      openLists.push({ ...list, lastEntry: listEntry });
    } else {
      siblings.push(removeListIndent(node, outerIndentPt));
    }
  }
  return topLevelNodes;
}
