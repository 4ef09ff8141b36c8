import { deleteLessonPlan } from '@/lib/storage/lessonPlanRepository';
import { listUnplacedLessons, readPlannerWeek } from '@/lib/storage/lessonRepository';
import {
  listPeriods,
  replacePeriods,
  replaceWorkingDays,
} from '@/lib/storage/plannerSetupRepository';
import { readSyllabusOverview } from '@/lib/storage/progressRepository';
import { TEST_TIME } from '@/test/support/factories';
import {
  createPlan,
  createTestLesson,
  NODE_CHAIN,
  openPlanningDatabase,
} from '@/test/support/planning';

const MONDAY = '2027-01-11';
const TAUGHT_TOPIC = {
  nodes: NODE_CHAIN,
  plans: [createPlan('Plan', 'Factorising')],
  lessons: [
    createTestLesson(MONDAY, 1, { planId: 'Plan', status: 'taught' }),
    createTestLesson(MONDAY, 1, { planId: 'Plan' }),
  ],
};

test('removing period 2 of 6 unplaces only its lessons, and the others keep their times', async () => {
  const database = await openPlanningDatabase({
    lessons: [1, 2, 3, 6].map((number) =>
      createTestLesson(MONDAY, number, { title: `Lesson ${number}` }),
    ),
  });
  const remainingPeriods = (await listPeriods(database)).filter(({ id }) => id !== 'period-2');

  await database.runTransaction((transaction) => replacePeriods(transaction, remainingPeriods));

  const { lessons, setup } = await readPlannerWeek(database, MONDAY);
  const startTimes = lessons.map(({ title, periodId }) => [
    title,
    setup.periods.find(({ id }) => id === periodId)?.startTime,
  ]);
  expect(startTimes).toEqual([
    ['Lesson 1', '08:00'],
    ['Lesson 3', '09:30'],
    ['Lesson 6', '12:45'],
  ]);
  expect(await listUnplacedLessons(database)).toMatchObject([{ title: 'Lesson 2' }]);
});

test('shows the next working week on a weekend', async () => {
  const database = await openPlanningDatabase({});

  expect((await readPlannerWeek(database, '2027-01-09')).dates[0]).toBe(MONDAY);
});

test('flags a taught and a planned lesson in one slot as conflicting', async () => {
  const database = await openPlanningDatabase(TAUGHT_TOPIC);

  expect((await readPlannerWeek(database, MONDAY)).lessons).toMatchObject([
    { hasConflict: true },
    { hasConflict: true },
  ]);
});

describe('lessons of a removed working day', () => {
  async function openDatabaseWithoutMonday() {
    const database = await openPlanningDatabase(TAUGHT_TOPIC);
    await database.runTransaction((transaction) => replaceWorkingDays(transaction, [2, 3]));
    return database;
  }

  test('keep their status and never conflict', async () => {
    const database = await openDatabaseWithoutMonday();

    expect(await listUnplacedLessons(database)).toMatchObject([
      { status: 'taught', hasConflict: false },
      { status: 'planned', hasConflict: false },
    ]);
  });

  test('still count when taught', async () => {
    const database = await openDatabaseWithoutMonday();

    expect((await readSyllabusOverview(database)).progress.total.taughtPeriods).toBe(1);
  });
});

test('deleting a plan removes its planned lessons and keeps its taught history', async () => {
  const database = await openPlanningDatabase(TAUGHT_TOPIC);

  await database.runTransaction((transaction) => deleteLessonPlan(transaction, 'Plan', TEST_TIME));

  expect((await readPlannerWeek(database, MONDAY)).lessons).toMatchObject([
    { title: 'Plan', status: 'taught', hasPlan: false },
  ]);
  expect((await readSyllabusOverview(database)).progress.total.taughtPeriods).toBe(1);
});
