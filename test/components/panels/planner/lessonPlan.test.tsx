import { fireEvent, screen } from '@testing-library/react-native';

import { AUTOSAVE_DELAY_MS } from '@/lib/storage/autosave';
import { listLessonPlans, readLessonPlan } from '@/lib/storage/lessonPlanRepository';
import {
  createNode,
  createPlan,
  createTestLesson,
  createWeeklyGroup,
  listStoredLessons,
  NODE_CHAIN,
} from '@/test/support/planning';
import { advanceTime, enterText } from '@/test/support/renderApp';
import { pressLabel, renderPlanning } from '@/test/support/renderPlanning';
import { fillStorage } from '@/test/support/storageFaults';

const PLAN = createPlan('Triangles', null, { homework: 'Exercise 7.1' });

test('autosaves an edit', async () => {
  const { database } = await renderPlanning('/lesson-plans/Triangles', { plans: [PLAN] });

  await enterText('Objectives', 'Prove congruence');
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(await readLessonPlan(database, PLAN.id)).toEqual({
    ...PLAN,
    objectives: 'Prove congruence',
  });
});

test('stores nothing for a new plan that is left untouched', async () => {
  const { database } = await renderPlanning('/lesson-plans/new');

  await pressLabel('Back');
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(await listLessonPlans(database)).toEqual([]);
});

test('names an untitled plan after its topic', async () => {
  const { database } = await renderPlanning('/lesson-plans/new', { nodes: NODE_CHAIN });

  fireEvent.press(await screen.findByHintText('Syllabus topic'));
  await pressLabel('Factorising');
  await pressLabel('Save');

  expect(await listLessonPlans(database, 'Factorising')).toMatchObject([{ title: 'Factorising' }]);
});

test('asks for a title or a topic on Save', async () => {
  await renderPlanning('/lesson-plans/new');

  await pressLabel('Save');

  expect(screen.getByText('Enter a title, or choose a topic.')).toBeOnTheScreen();
});

test.each(['-1', '2.5'])(
  'stays on the form with a message for %s planned periods',
  async (text) => {
    await renderPlanning('/lesson-plans/Triangles', { plans: [PLAN] });

    await enterText('Planned periods', text);
    await pressLabel('Save');

    expect(screen.getByText('Enter a whole number from 0 to 999.')).toBeOnTheScreen();
  },
);

test('keeps the text on the form when storage is full', async () => {
  const longText = 'Draw and measure. '.repeat(2000);
  const { database } = await renderPlanning('/lesson-plans/Triangles', { plans: [PLAN] });
  await fillStorage(database);

  await enterText('Activities', longText);
  await pressLabel('Save');

  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Activities').props.value).toBe(longText);
});

test('lists a new plan that could not be saved', async () => {
  const { database } = await renderPlanning('/planner');
  await pressLabel('Lesson plans');
  await pressLabel('New lesson plan');
  await fillStorage(database);
  await enterText('Activities', 'Draw and measure. '.repeat(2000));

  await pressLabel('Back');

  expect(await listLessonPlans(database)).toEqual([]);
  expect(await screen.findByText('Untitled lesson plan')).toBeOnTheScreen();
});

test('schedules a new plan in several slots across weeks', async () => {
  await renderPlanning('/lesson-plans/new?nodeId=Factorising', { nodes: NODE_CHAIN });

  await pressLabel('Schedule');
  await pressLabel(/^Fri 15 Jan, period 1/);
  await pressLabel('Next week');
  await pressLabel(/^Mon 18 Jan, period 2/);
  await pressLabel('Schedule 2 lessons');

  expect(screen.getByText('Fri 15 Jan, period 1')).toBeOnTheScreen();
  expect(screen.getByText('Mon 18 Jan, period 2')).toBeOnTheScreen();
});

test("does not give a plan to the timetable's group of another class", async () => {
  const { database } = await renderPlanning('/lesson-plans/new?nodeId=Factorising', {
    nodes: [...NODE_CHAIN, createNode('Class 9', 'class', null)],
    groups: [{ ...createWeeklyGroup('9 A', [5]), rootNodeId: 'Class 9' }],
  });

  await pressLabel('Schedule');
  await pressLabel(/^Fri 15 Jan, period 1/);
  await pressLabel('Schedule 1 lesson');

  expect(await listStoredLessons(database)).toMatchObject([{ groupId: null }]);
});

test('names a taken slot that was chosen in another week', async () => {
  await renderPlanning('/lesson-plans/Triangles', {
    plans: [PLAN],
    lessons: [createTestLesson('2027-01-15', 1, { title: 'Duty' })],
  });
  await pressLabel('Schedule');

  await pressLabel(/^Fri 15 Jan, period 1/);
  await pressLabel('Next week');

  expect(screen.getByText(/^Fri 15 Jan, period 1 is taken/)).toBeOnTheScreen();
});

test("names the class of a plan's topic in the list", async () => {
  await renderPlanning('/planner', {
    nodes: NODE_CHAIN,
    plans: [createPlan('Middle term', 'Factorising')],
  });

  await pressLabel('Lesson plans');

  expect(await screen.findByText('Class 10 · Factorising')).toBeOnTheScreen();
});

test('opens a duplicate with the same content', async () => {
  await renderPlanning('/lesson-plans/Triangles', { plans: [PLAN] });

  await pressLabel('More actions');
  await pressLabel('Duplicate');

  expect(await screen.findByDisplayValue('Triangles (copy)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Homework')).toHaveDisplayValue('Exercise 7.1');
});

test('deletes a plan from the list', async () => {
  await renderPlanning('/planner', { plans: [PLAN] });
  await pressLabel('Lesson plans');

  await pressLabel('More actions for Triangles');
  await pressLabel('Delete');
  await pressLabel('Delete');

  expect(screen.getByText('No lesson plans yet')).toBeOnTheScreen();
});

test('finds a plan by its topic', async () => {
  await renderPlanning('/planner', {
    nodes: NODE_CHAIN,
    plans: [PLAN, createPlan('Middle term', 'Factorising')],
  });
  await pressLabel('Lesson plans');

  await enterText('Search lesson plans', 'factor');

  expect(screen.getByText('Middle term')).toBeOnTheScreen();
  expect(screen.queryByText('Triangles')).toBeNull();
});
