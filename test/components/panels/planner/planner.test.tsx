import { screen } from '@testing-library/react-native';

import { TEST_TIME } from '@/test/support/factories';
import {
  createPlan,
  createTestLesson,
  createWeeklyGroup,
  listStoredLessons,
  NODE_CHAIN,
} from '@/test/support/planning';
import { advanceTime, enterText, pressControl } from '@/test/support/renderApp';
import { pressLabel, renderPlanning } from '@/test/support/renderPlanning';

const THURSDAY_LESSON = createTestLesson('2027-01-14', 1, { title: 'Revision' });

test('returns to the current week with Today', async () => {
  await renderPlanning('/planner');
  await pressLabel('Previous week');
  await pressLabel('Previous week');
  expect(screen.getByText('28 Dec 2026 – 1 Jan 2027')).toBeOnTheScreen();

  await pressLabel('Today');

  expect(screen.getByText('11 – 15 January')).toBeOnTheScreen();
});

test('adds a quick entry to an empty slot', async () => {
  await renderPlanning('/planner');

  await pressLabel('Thu 14 Jan, period 3, Free');
  await enterText('Title', 'Exam duty');
  await pressLabel('Add entry');

  expect(screen.getByLabelText('Thu 14 Jan, period 3, Exam duty, Planned')).toBeOnTheScreen();
});

test('puts a plan that is written from an empty slot in that slot', async () => {
  await renderPlanning('/planner', {
    plans: [createPlan('Triangles', null)],
    groups: [createWeeklyGroup('9 A', [4])],
  });
  await pressLabel('Thu 14 Jan, period 1, Free, 9 A');

  await pressLabel('New lesson plan');
  await enterText('Title', 'Circles');
  await pressLabel('Add to Thu 14 Jan, period 1');

  expect(
    await screen.findByLabelText('Thu 14 Jan, period 1, 9 A Circles, Planned'),
  ).toBeOnTheScreen();
});

test('writes the first lesson plan from a slot that has no group', async () => {
  const { database } = await renderPlanning('/planner');
  await pressLabel('Thu 14 Jan, period 3, Free');
  await pressControl('Lesson plan', 'radio');

  await pressLabel('New lesson plan');
  await enterText('Title', 'Circles');
  await pressLabel('Add to Thu 14 Jan, period 3');

  expect(await listStoredLessons(database)).toMatchObject([{ title: 'Circles', groupId: null }]);
});

test("offers the plans of the slot's class first", async () => {
  await renderPlanning('/planner', {
    nodes: NODE_CHAIN,
    plans: [createPlan('Other plan', null), createPlan('Class plan', 'Factorising')],
    groups: [{ ...createWeeklyGroup('10 A', [4]), rootNodeId: 'Class 10' }],
  });

  await pressLabel('Thu 14 Jan, period 1, Free, 10 A');

  expect((await screen.findAllByText(/^(Other|Class) plan$/))[0]).toHaveTextContent('Class plan');
});

test('gives a lesson plan the group that the timetable has in its slot', async () => {
  await renderPlanning('/planner', {
    plans: [createPlan('Triangles', null)],
    groups: [createWeeklyGroup('9 A', [4])],
  });

  await pressLabel('Thu 14 Jan, period 1, Free, 9 A');
  await pressControl('Triangles');

  expect(screen.getByLabelText('Thu 14 Jan, period 1, 9 A Triangles, Planned')).toBeOnTheScreen();
});

test('shows a planned lesson as not marked once its period ends', async () => {
  const { services } = await renderPlanning('/planner', {
    lessons: [createTestLesson('2027-01-13', 3, { title: 'Revision' })],
  });
  expect(await screen.findByLabelText(/Revision, Planned$/)).toBeOnTheScreen();

  services.getCurrentTime.mockReturnValue(new Date(2027, 0, 13, 10, 15).getTime());
  await advanceTime(60_000);

  expect(screen.getByLabelText(/Revision, Not marked$/)).toBeOnTheScreen();
});

test('marks a lesson taught with one tap in the Day view', async () => {
  const { database } = await renderPlanning('/planner', { lessons: [THURSDAY_LESSON] });
  await pressLabel('Day');
  await pressLabel('Next day');

  await pressLabel('Mark taught: Revision');

  expect(await listStoredLessons(database)).toMatchObject([
    { status: 'taught', taughtAt: TEST_TIME },
  ]);
});

test('marks only one unmarked lesson on a double tap under the grid', async () => {
  const { database } = await renderPlanning('/planner', {
    lessons: [
      createTestLesson('2027-01-11', 1, { title: 'First' }),
      createTestLesson('2027-01-12', 1, { title: 'Second' }),
    ],
  });

  await pressLabel(/^Mark taught/);
  await pressLabel(/^Mark taught/);

  expect(await listStoredLessons(database)).toMatchObject([
    { status: 'taught' },
    { status: 'planned' },
  ]);
});

test.each([
  { status: 'taught', taughtAt: TEST_TIME },
  { status: 'cancelled', taughtAt: null },
] as const)('returns a $status lesson to planned', async (fields) => {
  const { database } = await renderPlanning('/planner', {
    lessons: [{ ...THURSDAY_LESSON, ...fields }],
  });

  await pressLabel(/Revision/);
  await pressLabel(`Undo ${fields.status}`);

  expect(await listStoredLessons(database)).toMatchObject([{ status: 'planned', taughtAt: null }]);
});

test('moves a lesson to a slot in another week', async () => {
  const { database } = await renderPlanning('/planner', { lessons: [THURSDAY_LESSON] });

  await pressLabel(/Revision/);
  await pressLabel('Move');
  await pressLabel('Next week');
  await pressLabel(/^Tue 19 Jan, period 4/);
  await pressLabel('Move here');

  expect(await listStoredLessons(database)).toMatchObject([
    { date: '2027-01-19', periodId: 'period-4' },
  ]);
});

test('restores a removed lesson with Undo', async () => {
  const { database } = await renderPlanning('/planner', { lessons: [THURSDAY_LESSON] });
  await pressLabel(/Revision/);
  await pressLabel('Remove');
  expect(await listStoredLessons(database)).toEqual([]);

  await pressControl('Undo');

  expect(await listStoredLessons(database)).toMatchObject([THURSDAY_LESSON]);
});

test('schedules an unplaced lesson again with its status', async () => {
  await renderPlanning('/planner', {
    lessons: [{ ...THURSDAY_LESSON, periodId: null, status: 'taught', taughtAt: TEST_TIME }],
  });

  await pressLabel('Unplaced 1');
  await pressLabel('Schedule Revision');
  await pressLabel(/^Tue 12 Jan, period 5/);
  await pressLabel('Move here');
  await pressLabel('Show the week');

  expect(screen.getByLabelText('Tue 12 Jan, period 5, Revision, Taught')).toBeOnTheScreen();
});
