/** Gives the items of an outline their levels, and edits their nesting. */
import { clamp } from '@/lib/common/numbers';

import type { OutlineItem } from './parseOutline';
import {
  getChildLevels,
  type NodeFields,
  type SubtreeDraft,
  type SyllabusLevel,
} from './syllabusNode';

export interface OutlineRow extends NodeFields {
  /** The depth in the tree that will be added, where nothing is under a topic. */
  depth: number;
}

/**
 * Suggests a level for the outermost items: from a level that the text names, or else so that the
 * deepest items are topics. A flat list is chapters.
 */
export function suggestTopLevel(
  items: OutlineItem[],
  parentLevel: SyllabusLevel | null,
): SyllabusLevel {
  const levels = getChildLevels(parentLevel);
  const named = items.find(({ namedLevel }) => namedLevel);
  const deepest = Math.max(1, ...items.map(({ depth }) => depth));
  const index = named?.namedLevel
    ? levels.indexOf(named.namedLevel) - named.depth
    : levels.length - 1 - deepest;
  return levels[clamp(index, 0, levels.length - 1)] ?? 'topic';
}

/** Returns a row per item. An item that would be under a topic follows that topic instead. */
export function assignLevels(items: OutlineItem[], topLevel: SyllabusLevel): OutlineRow[] {
  const path: OutlineRow[] = [];
  return items.map(({ name, plannedPeriods, namedLevel, depth }) => {
    const parent = path.slice(0, depth).findLast(({ level }) => level !== 'topic');
    const levels = parent ? getChildLevels(parent.level) : [topLevel];
    const level = levels.find((candidate) => candidate === namedLevel) ?? levels[0] ?? topLevel;
    const row = { name, plannedPeriods, level, depth: parent ? parent.depth + 1 : 0 };
    path.splice(depth, Infinity, row);
    return row;
  });
}

export function buildSubtrees(rows: OutlineRow[]): SubtreeDraft[] {
  const roots: SubtreeDraft[] = [];
  const path: SubtreeDraft[] = [];
  for (const { depth, ...fields } of rows) {
    const draft = { ...fields, children: [] };
    (path[depth - 1]?.children ?? roots).push(draft);
    path.splice(depth, Infinity, draft);
  }
  return roots;
}

export function canShiftItem(items: OutlineItem[], index: number, step: -1 | 1): boolean {
  const depth = (items[index]?.depth ?? NaN) + step;
  return depth >= 0 && depth <= (items[index - 1]?.depth ?? -1) + 1;
}

/** Moves the item at `index` and its descendants out (-1) or in (1). */
export function shiftItem(items: OutlineItem[], index: number, step: -1 | 1): OutlineItem[] {
  const itemDepth = items[index]?.depth ?? 0;
  const nextIndex = items.findIndex(
    ({ depth }, otherIndex) => otherIndex > index && depth <= itemDepth,
  );
  const endIndex = nextIndex < 0 ? items.length : nextIndex;
  return items.map((item, otherIndex) =>
    otherIndex >= index && otherIndex < endIndex ? { ...item, depth: item.depth + step } : item,
  );
}

/** Removes the item at `index`. Its children take its position. */
export function removeOutlineItem(items: OutlineItem[], index: number): OutlineItem[] {
  return shiftItem(items, index, -1).filter((_, otherIndex) => otherIndex !== index);
}
