import type { SqlValue, Transaction } from '@/lib/storage/database';
import { insertRows } from '@/lib/storage/insertRows';
import { writeResource } from '@/lib/storage/resourceRepository';
import { writeSetting } from '@/lib/storage/settingRepository';
import { insertLink } from '@/lib/storage/syllabusLinkRepository';
import { EXPANDED_NODE_IDS } from '@/lib/storage/syllabusRepository';
import {
  SYLLABUS_LEVELS,
  type SyllabusLevel,
  type SyllabusNode,
} from '@/lib/syllabus/syllabusNode';

import type { SeedServices, SeedWriters } from './seed';

/** Each row is a parent's id, a level, a name and planned periods. A name's slug is its id. */
const SAMPLE_ROWS: [string | null, SyllabusLevel, string, number][] = [
  [null, 'class', 'Class 10', 0],
  ['class-10', 'subject', 'Mathematics', 0],
  ['mathematics', 'unit', 'Number systems', 0],
  ['number-systems', 'chapter', 'Real numbers', 12],
  ['mathematics', 'unit', 'Algebra', 0],
  ['algebra', 'chapter', 'Polynomials', 8],
  ['algebra', 'chapter', 'Quadratic equations', 0],
  ['quadratic-equations', 'topic', 'Factorising', 4],
  ['quadratic-equations', 'topic', 'Nature of roots', 3],
  ['quadratic-equations', 'topic', 'Word problems', 0],
  ['mathematics', 'chapter', 'Trigonometry', 0],
  ['trigonometry', 'topic', 'Trigonometric ratios', 4],
  ['trigonometry', 'topic', 'Identities', 5],
  ['trigonometry', 'topic', 'Heights and distances', 3],
  [null, 'class', 'Class 9', 0],
  ['class-9', 'chapter', 'Lines and angles', 10],
  ['class-9', 'chapter', 'Triangles', 14],
];

const SAMPLE_NODES = SAMPLE_ROWS.map(([parentId, level, name, plannedPeriods]) => ({
  id: name.toLowerCase().replaceAll(' ', '-'),
  parentId,
  level,
  name,
  plannedPeriods,
}));

const SAMPLE_NOTES = 'Factorising\n\nFind two numbers whose product is ac and whose sum is b.\n';

/** The number of nodes under each parent, by level. The tree has 2,000 nodes. */
const LARGE_CHILD_COUNTS = [5, 3, 4, 4, 7];

export function createLargeSyllabus(parentId: string | null = null, depth = 0): SyllabusNode[] {
  const level = SYLLABUS_LEVELS[depth];
  if (!level) return [];
  return Array.from({ length: LARGE_CHILD_COUNTS[depth] ?? 0 }, (_, index) => {
    const id = `${parentId ?? 'node'}-${index + 1}`;
    const name = `${level.charAt(0).toUpperCase()}${level.slice(1)} ${id.split('-').slice(1).join('.')}`;
    const node = { id, parentId, level, name, plannedPeriods: level === 'topic' ? 4 : 0 };
    return [node, ...createLargeSyllabus(id, depth + 1)];
  }).flat();
}

/** Stores `nodes` with their own ids. Siblings keep their order in the array. */
export function insertNodes(transaction: Transaction, nodes: SyllabusNode[]): Promise<void> {
  const rows = nodes.map((node, index): Record<string, SqlValue> => ({
    id: node.id,
    parent_id: node.parentId,
    level: node.level,
    name: node.name,
    sort_index: index,
    planned_periods: node.plannedPeriods,
  }));
  return insertRows(transaction, 'syllabus_nodes', rows);
}

async function writeSampleSyllabus(
  transaction: Transaction,
  { fileStore, getCurrentTime }: SeedServices,
): Promise<void> {
  const bytes = new TextEncoder().encode(SAMPLE_NOTES);
  const filePath = 'resources/factorising-notes.txt';
  await fileStore.writeBytes(filePath, bytes);
  await insertNodes(transaction, SAMPLE_NODES);
  await writeResource(transaction, {
    id: 'factorising-notes',
    name: 'Factorising notes.txt',
    filePath,
    mimeType: 'text/plain',
    sizeBytes: bytes.length,
    addedAt: getCurrentTime(),
  });
  for (const nodeId of ['quadratic-equations', 'factorising']) {
    await insertLink(transaction, nodeId, {
      targetKind: 'resource',
      targetId: 'factorising-notes',
    });
    await insertLink(transaction, nodeId, { targetKind: 'paper', targetId: 'class-test' });
  }
  await writeSetting(transaction, EXPANDED_NODE_IDS, [
    'class-10',
    'mathematics',
    'algebra',
    'quadratic-equations',
  ]);
}

export const syllabusSeeds: SeedWriters = {
  sample: writeSampleSyllabus,
  planning: writeSampleSyllabus,
  'six-day-week': writeSampleSyllabus,
  'long-planning': writeSampleSyllabus,
  async large(transaction) {
    await insertNodes(transaction, createLargeSyllabus());
    await writeSetting(transaction, EXPANDED_NODE_IDS, ['node-1', 'node-1-1', 'node-1-1-1']);
  },
};
