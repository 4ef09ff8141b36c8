import type { LessonStatus } from '@/lib/planner/lesson';
import { listLessonPlans, writeLessonPlan } from '@/lib/storage/lessonPlanRepository';
import { listUnplacedLessons } from '@/lib/storage/lessonRepository';
import { readPlannerSetup } from '@/lib/storage/plannerSetupRepository';
import {
  deleteCreatedRecords,
  insertProposedLessons,
  proposeSubtreeLessons,
} from '@/lib/storage/subtreeScheduleRepository';
import { updateNode } from '@/lib/storage/syllabusRepository';
import { buildSyllabusTree } from '@/lib/syllabus/syllabusTree';
import { generateTestId } from '@/test/support/factories';
import {
  createHoliday,
  createNode,
  createPlan,
  createTestLesson,
  createWeeklyGroup,
  openPlanningDatabase,
  type PlanningRecords,
} from '@/test/support/planning';

const GROUP = createWeeklyGroup('10 A', [1, 2, 4]);
const OTHER_GROUP = createWeeklyGroup('10 B', [3]);
const SERVICES = { generateId: generateTestId, getCurrentTime: () => 1 };

async function proposeChapter(
  records: PlanningRecords = {},
  { chapterPeriods = 0, time = '07:00' } = {},
) {
  const chapter = createNode('Circles', 'chapter', null, chapterPeriods);
  const nodes = [
    chapter,
    createNode('Chords', 'topic', 'Circles', 2),
    createNode('Tangents', 'topic', 'Circles', 1),
  ];
  const database = await openPlanningDatabase({ nodes, groups: [GROUP, OTHER_GROUP], ...records });
  const lessons = await proposeSubtreeLessons(database, buildSyllabusTree(nodes), chapter, {
    setup: await readPlannerSetup(database),
    group: GROUP,
    startDate: '2027-01-11',
    now: { date: '2027-01-11', time },
  });
  return {
    database,
    lessons,
    titles: lessons.map(({ title }) => title),
    dates: lessons.map(({ date }) => date),
  };
}

test("fills the group's slots in syllabus order", async () => {
  const { titles, dates } = await proposeChapter();

  expect(titles).toEqual(['Chords', 'Chords', 'Tangents']);
  expect(dates).toEqual(['2027-01-11', '2027-01-12', '2027-01-14']);
});

test('skips a period that has ended today', async () => {
  const { dates } = await proposeChapter({}, { time: '08:45' });

  expect(dates[0]).toBe('2027-01-12');
});

test('skips holidays and taken slots', async () => {
  const { dates } = await proposeChapter({
    holidays: [createHoliday('2027-01-12')],
    lessons: [createTestLesson('2027-01-14', 1, { title: 'Duty' })],
  });

  expect(dates).toEqual(['2027-01-11', '2027-01-18', '2027-01-19']);
});

test("adds the chapter's periods in excess of its topics at the end", async () => {
  const { titles } = await proposeChapter({}, { chapterPeriods: 4 });

  expect(titles).toEqual(['Chords', 'Chords', 'Tangents', 'Circles']);
});

test("uses a topic's existing plans in order", async () => {
  const { titles } = await proposeChapter({
    plans: [createPlan('Theorem', 'Chords'), createPlan('Practice', 'Chords')],
  });

  expect(titles).toEqual(['Theorem', 'Practice', 'Tangents']);
});

test.each([
  { groupId: GROUP.id, status: 'taught', expectedCount: 2 },
  { groupId: GROUP.id, status: 'planned', expectedCount: 2 },
  { groupId: GROUP.id, status: 'cancelled', expectedCount: 3 },
  { groupId: OTHER_GROUP.id, status: 'taught', expectedCount: 3 },
] as const)(
  'proposes $expectedCount of 3 lessons for 10 A after a $status lesson of $groupId',
  async ({ groupId, status, expectedCount }) => {
    const { lessons } = await proposeChapter({
      plans: [createPlan('Theorem', 'Chords')],
      lessons: [createTestLesson('2027-01-04', 1, { planId: 'Theorem', groupId, status })],
    });

    expect(lessons).toHaveLength(expectedCount);
  },
);

test('renames a created plan with its topic', async () => {
  const { database, lessons } = await proposeChapter();

  await database.runTransaction(async (transaction) => {
    await insertProposedLessons(transaction, lessons, GROUP.id, SERVICES);
    await updateNode(transaction, 'Chords', { level: 'topic', name: 'Arcs', plannedPeriods: 2 });
  });

  expect(await listLessonPlans(database, 'Chords')).toMatchObject([{ title: 'Arcs' }]);
});

test('keeps a created plan that was edited before the undo', async () => {
  const { database, lessons } = await proposeChapter();

  await database.runTransaction(async (transaction) => {
    const createdRecords = await insertProposedLessons(transaction, lessons, GROUP.id, SERVICES);
    await writeLessonPlan(transaction, {
      ...createPlan('Edited', 'Chords'),
      id: createdRecords.planIds[0]!,
    });
    await deleteCreatedRecords(transaction, createdRecords);
  });

  expect(await listLessonPlans(database)).toMatchObject([
    { title: 'Edited', plannedLessonCount: 0 },
  ]);
});

describe('with an unplaced lesson of the chapter for each group', () => {
  async function scheduleChapter(status: LessonStatus = 'planned') {
    const { database, lessons } = await proposeChapter({
      plans: [createPlan('Theorem', 'Chords')],
      lessons: [GROUP, OTHER_GROUP].map(({ id }) => ({
        ...createTestLesson('2027-01-04', 1, { planId: 'Theorem', groupId: id, status }),
        periodId: null,
      })),
    });
    const createdRecords = await database.runTransaction((transaction) =>
      insertProposedLessons(transaction, lessons, GROUP.id, SERVICES),
    );
    return { database, createdRecords };
  }

  test('replaces that of the scheduled group', async () => {
    const { database } = await scheduleChapter();

    expect(await listUnplacedLessons(database)).toMatchObject([{ groupId: OTHER_GROUP.id }]);
  });

  test.each(['taught', 'cancelled'] as const)('keeps one that is %s', async (status) => {
    const { database } = await scheduleChapter(status);

    expect(await listUnplacedLessons(database)).toMatchObject([{ status }, { status }]);
  });

  test('restores the replaced lesson on undo', async () => {
    const { database, createdRecords } = await scheduleChapter();

    await database.runTransaction((transaction) =>
      deleteCreatedRecords(transaction, createdRecords),
    );

    expect(await listUnplacedLessons(database)).toHaveLength(2);
  });
});
