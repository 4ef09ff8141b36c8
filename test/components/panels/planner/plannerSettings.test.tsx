import { screen } from '@testing-library/react-native';

import { listUnplacedLessons } from '@/lib/storage/lessonRepository';
import { readPlannerSetup } from '@/lib/storage/plannerSetupRepository';
import { createTestLesson, createWeeklyGroup, NODE_CHAIN } from '@/test/support/planning';
import { enterText, pressControl } from '@/test/support/renderApp';
import { pickDateTime, pressLabel, renderPlanning } from '@/test/support/renderPlanning';

test.each([
  { field: /^Period 2 starts/, time: '08:30', message: 'Overlaps period 1, which ends at 8:45.' },
  { field: /^Period 1 ends/, time: '07:30', message: 'The end must be after the start.' },
])('refuses to save periods with "$message"', async ({ field, time, message }) => {
  await renderPlanning('/planner/settings');
  await pressLabel('Edit periods');

  await pickDateTime(field, `2027-01-13T${time}`);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('moves the whole day when the first period starts later', async () => {
  await renderPlanning('/planner/settings');
  await pressLabel('Edit periods');

  await pickDateTime(/^Period 1 starts/, '2027-01-13T09:00');

  expect(screen.getByLabelText('Period 6 ends, 14:30')).toBeOnTheScreen();
});

test('changes one time alone when later times are set not to move', async () => {
  await renderPlanning('/planner/settings');
  await pressLabel('Edit periods');
  await pressControl('Move later times too', 'switch');

  await pickDateTime(/^Period 1 starts/, '2027-01-13T07:50');

  expect(screen.getByLabelText('Period 1 starts, 7:50')).toBeOnTheScreen();
  expect(screen.getByLabelText('Period 1 ends, 8:45')).toBeOnTheScreen();
});

test('unplaces the lessons of a removed period after stating their count', async () => {
  const { database } = await renderPlanning('/planner/settings', {
    lessons: [
      createTestLesson('2027-01-14', 2, { title: 'Second' }),
      createTestLesson('2027-01-14', 3, { title: 'Third' }),
    ],
  });
  await pressLabel('Edit periods');
  await pressLabel('Remove period 2');
  await pressLabel('Save');
  expect(screen.getByText(/^1 lesson will move to Unplaced/)).toBeOnTheScreen();

  await pressLabel('Remove');

  expect(await listUnplacedLessons(database)).toMatchObject([{ title: 'Second' }]);
});

test('removes one period on a double tap', async () => {
  await renderPlanning('/planner/settings');
  await pressLabel('Edit periods');

  await pressLabel('Remove period 2');
  await pressLabel('Remove period 2');

  expect(screen.getByLabelText('Period 2 starts, 9:30')).toBeOnTheScreen();
});

test('asks before discarding edited periods', async () => {
  await renderPlanning('/planner/settings');
  await pressLabel('Edit periods');
  await pressLabel('Add period');

  await pressLabel('Close');
  await pressLabel('Keep editing');

  expect(screen.getByLabelText('Period 7 ends, 14:15')).toBeOnTheScreen();
});

test('unplaces the lessons of a removed working day after a confirmation', async () => {
  const { database } = await renderPlanning('/planner/settings', {
    lessons: [createTestLesson('2027-01-15', 1, { title: 'Revision' })],
  });

  await pressControl('Friday', 'checkbox');
  await pressLabel('Remove');

  expect(await listUnplacedLessons(database)).toMatchObject([{ title: 'Revision' }]);
});

test("restores a day's timetable when it is a working day again", async () => {
  await renderPlanning('/planner/settings', { groups: [createWeeklyGroup('10 A', [1, 5])] });
  await pressControl('Friday', 'checkbox');
  expect(await screen.findByText('1 period a week · Mon')).toBeOnTheScreen();

  await pressControl('Friday', 'checkbox');

  expect(await screen.findByText('2 periods a week · Mon, Fri')).toBeOnTheScreen();
});

test('keeps the last working day', async () => {
  await renderPlanning('/planner/settings');

  for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'])
    await pressControl(day, 'checkbox');

  expect(screen.getByText('Keep at least one working day.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Friday' })).toBeChecked();
});

test('starts the week on the chosen day', async () => {
  await renderPlanning('/planner');
  await pressLabel('Planner settings');

  await pressControl('Sunday', 'checkbox');
  await pressControl('Sunday', 'radio');
  await pressLabel('Back');

  expect(await screen.findByText('10 – 15 January')).toBeOnTheScreen();
});

test('adds a group with its class and weekly slots', async () => {
  const { database } = await renderPlanning('/planner/settings', { nodes: NODE_CHAIN });

  await pressLabel('Add group');
  await enterText('Group name', '10 A Maths');
  await pressLabel('Class 10');
  await pressLabel('Tuesday, period 3');
  await pressLabel('Save');

  expect((await readPlannerSetup(database)).groups).toMatchObject([
    { name: '10 A Maths', rootNodeId: 'Class 10', slots: [{ weekday: 2, periodId: 'period-3' }] },
  ]);
});

test('starts a new group in the only class', async () => {
  await renderPlanning('/planner/settings', { nodes: NODE_CHAIN });

  await pressLabel('Add group');

  expect(await screen.findByLabelText('Class 10')).toBeChecked();
});

test('names the group that already has a chosen weekly slot', async () => {
  await renderPlanning('/planner/settings', { groups: [createWeeklyGroup('10 A', [1])] });
  await pressLabel('Add group');

  await pressLabel('Monday, period 1, 10 A');

  expect(screen.getByText('10 A also meets on Monday, period 1.')).toBeOnTheScreen();
});

test('refuses a second group with the same name', async () => {
  await renderPlanning('/planner/settings', { groups: [createWeeklyGroup('10 A', [1])] });

  await pressLabel('Add group');
  await enterText('Group name', '10 a ');
  await pressLabel('Save');

  expect(screen.getByText('Another group has this name.')).toBeOnTheScreen();
});

test('adds a one-day holiday from its first day alone', async () => {
  const { database } = await renderPlanning('/planner/settings');

  await pressLabel('Add holiday');
  await pickDateTime(/^First day/, '2027-01-26T00:00');
  await pressLabel('Save');

  expect((await readPlannerSetup(database)).holidays).toMatchObject([
    { name: 'Holiday', startDate: '2027-01-26', endDate: '2027-01-26' },
  ]);
});

test('refuses a holiday that ends before it starts', async () => {
  await renderPlanning('/planner/settings');

  await pressLabel('Add holiday');
  await pickDateTime(/^Last day/, '2027-01-12T00:00');

  expect(screen.getByText("The last day can't be before the first.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});
