import type { Database } from '@/lib/storage/database';
import { listLessonPlans, writeLessonPlan } from '@/lib/storage/lessonPlanRepository';
import { readPaper, writePaper } from '@/lib/storage/paperRepository';
import {
  insertLink,
  listLinkedItems,
  listLinkedNodeIds,
} from '@/lib/storage/syllabusLinkRepository';
import {
  deleteNode,
  duplicateNode,
  insertSubtrees,
  readSyllabusTree,
} from '@/lib/storage/syllabusRepository';
import type { SubtreeDraft } from '@/lib/syllabus/syllabusNode';
import { buildSyllabusTree, flattenTree, listAllowedLevels } from '@/lib/syllabus/syllabusTree';
import { createPaper, generateTestId } from '@/test/support/factories';
import {
  createNode,
  createPlan,
  createTestLesson,
  NODE_CHAIN,
  openPlanningDatabase,
} from '@/test/support/planning';

const PAPER_LINK = { targetKind: 'paper', targetId: 'paper' } as const;

async function readOutline(database: Database) {
  const rows = flattenTree(await readSyllabusTree(database), () => true);
  return rows.map(({ node, depth }) => '-'.repeat(depth) + node.name);
}

function insertChapter(database: Database, topic: Partial<SubtreeDraft>) {
  const children: SubtreeDraft[] = [
    { level: 'topic', name: 'Chords', plannedPeriods: 2, children: [], ...topic },
  ];
  const chapter: SubtreeDraft = { level: 'chapter', name: 'Circles', plannedPeriods: 0, children };
  return database.runTransaction((transaction) =>
    insertSubtrees(transaction, null, [chapter], generateTestId),
  );
}

async function openLinkedDatabase() {
  const database = await openPlanningDatabase({ nodes: NODE_CHAIN });
  await database.runTransaction(async (transaction) => {
    await writePaper(transaction, createPaper({ id: 'paper' }));
    await insertLink(transaction, 'Factorising', PAPER_LINK);
  });
  return database;
}

test('appends a subtree after its siblings', async () => {
  const database = await openPlanningDatabase({ nodes: [createNode('Lines', 'chapter', null)] });

  await insertChapter(database, {});

  expect(await readOutline(database)).toEqual(['Lines', 'Circles', '-Chords']);
});

test.each(['007', 'null', `'); DROP TABLE periods; -- "\\n"`, '{"वृत्त": "📐"}'])(
  'stores the name %s unchanged',
  async (name) => {
    const database = await openPlanningDatabase({});

    await insertChapter(database, { name });

    expect(await readOutline(database)).toEqual(['Circles', `-${name}`]);
  },
);

test.each([-1, 2.5])(
  'stores no part of a subtree that has %d planned periods',
  async (plannedPeriods) => {
    const database = await openPlanningDatabase({});

    await expect(insertChapter(database, { plannedPeriods })).rejects.toThrow('CHECK constraint');

    expect(await readOutline(database)).toEqual([]);
  },
);

test('puts a duplicate and its descendants after the original', async () => {
  const chapter = createNode('Circles', 'chapter', null);
  const database = await openPlanningDatabase({
    nodes: [
      chapter,
      createNode('Chords', 'topic', 'Circles'),
      createNode('Lines', 'chapter', null),
    ],
  });

  await database.runTransaction((transaction) =>
    duplicateNode(transaction, chapter, 'Copy', generateTestId),
  );

  expect(await readOutline(database)).toEqual(['Circles', '-Chords', 'Copy', '-Chords', 'Lines']);
});

test('allows only levels between those of the parent and the children', () => {
  const unit = createNode('Algebra', 'unit', 'Class 10');
  const tree = buildSyllabusTree([
    createNode('Class 10', 'class', null),
    unit,
    createNode('Quadratics', 'chapter', 'Algebra'),
  ]);

  expect(listAllowedLevels(tree, unit)).toEqual(['subject', 'unit']);
});

test('hides a soft-deleted paper from its node but keeps the link', async () => {
  const database = await openLinkedDatabase();

  await database.runTransaction((transaction) =>
    transaction.execAsync('UPDATE papers SET deleted_at = 1'),
  );

  expect(await listLinkedItems(database, 'Factorising')).toEqual([]);
  expect(await listLinkedNodeIds(database, PAPER_LINK)).toEqual(['Factorising']);
});

test("lists a topic's lesson plans under its chapter too", async () => {
  const database = await openPlanningDatabase({
    nodes: NODE_CHAIN,
    plans: [createPlan('Plan', 'Factorising')],
  });

  expect(await listLessonPlans(database, 'Quadratics')).toMatchObject([{ title: 'Plan' }]);
});

describe('deleteNode', () => {
  test('removes the links of descendants and keeps the papers', async () => {
    const database = await openLinkedDatabase();

    await database.runTransaction((transaction) => deleteNode(transaction, 'Algebra'));

    expect(await listLinkedNodeIds(database, PAPER_LINK)).toEqual([]);
    expect(await readPaper(database, 'paper')).not.toBeNull();
  });

  test('keeps lesson plans and their taught lessons', async () => {
    const database = await openPlanningDatabase({
      nodes: NODE_CHAIN,
      plans: [createPlan('Plan', 'Factorising')],
      lessons: [createTestLesson('2027-01-11', 1, { planId: 'Plan', status: 'taught' })],
    });

    await database.runTransaction((transaction) => deleteNode(transaction, 'Class 10'));

    expect(await listLessonPlans(database)).toMatchObject([
      { title: 'Plan', topicName: null, taughtLessonCount: 1 },
    ]);
  });

  test('leaves an untitled plan with the name of its topic', async () => {
    const database = await openPlanningDatabase({
      nodes: NODE_CHAIN,
      plans: [createPlan('Plan', 'Factorising', { title: '' })],
    });

    await database.runTransaction((transaction) => deleteNode(transaction, 'Class 10'));

    expect(await listLessonPlans(database)).toMatchObject([{ title: 'Factorising' }]);
  });

  test('does not make a later save of an open plan fail', async () => {
    const database = await openPlanningDatabase({ nodes: NODE_CHAIN });
    await database.runTransaction((transaction) => deleteNode(transaction, 'Class 10'));

    await database.runTransaction((transaction) =>
      writeLessonPlan(transaction, createPlan('Plan', 'Factorising')),
    );

    expect(await listLessonPlans(database)).toMatchObject([{ title: 'Plan', topicName: null }]);
  });
});
