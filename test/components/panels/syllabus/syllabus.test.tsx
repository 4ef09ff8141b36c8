import { screen } from '@testing-library/react-native';

import { listLessonPlans } from '@/lib/storage/lessonPlanRepository';
import { listRootNodes } from '@/lib/storage/syllabusRepository';
import {
  createNode,
  createPlan,
  createTestLesson,
  createWeeklyGroup,
  listStoredLessons,
  NODE_CHAIN,
} from '@/test/support/planning';
import { enterText, pressControl } from '@/test/support/renderApp';
import { pressLabel, renderPlanning } from '@/test/support/renderPlanning';

test('adds a class, which has no plan', async () => {
  await renderPlanning('/syllabus');

  await pressLabel('Add class');
  await enterText('Name', ' Class 8 ');
  await pressLabel('Save');

  expect(await screen.findByLabelText('Class 8, Class, No plan')).toBeOnTheScreen();
});

test('shows a subject that is added inside a new class', async () => {
  await renderPlanning('/syllabus');
  await pressLabel('Add class');
  await enterText('Name', 'Class 8');
  await pressLabel('Save');

  await pressLabel('Add inside Class 8');
  await enterText('Name', 'Science');
  await pressLabel('Save');

  expect(await screen.findByLabelText('Science, Subject, No plan')).toBeOnTheScreen();
});

test('adds several chapters directly under a class', async () => {
  await renderPlanning('/syllabus', { nodes: [createNode('Class 8', 'class', null)] });
  await pressLabel('More actions for Class 8');
  await pressLabel('Add subject');

  await pressLabel('Chapter');
  await enterText('Name', 'Cubes');
  await enterText('Planned periods', '6');
  await pressLabel('Save and add another');
  await enterText('Name', 'Graphs');
  await pressLabel('Save');

  expect(screen.getByLabelText('Cubes, Chapter, 0 of 6 periods, 0%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Graphs, Chapter, No plan')).toBeOnTheScreen();
});

test('closes the empty form on Save after "Save and add another"', async () => {
  await renderPlanning('/syllabus');
  await pressLabel('Add class');
  await enterText('Name', 'Class 8');
  await pressLabel('Save and add another');

  await pressLabel('Save');

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test.each(['-1', '2.5'])('refuses %s planned periods', async (text) => {
  const { database } = await renderPlanning('/syllabus');
  await pressLabel('Add class');
  await enterText('Name', 'Class 8');

  await enterText('Planned periods', text);
  await pressLabel('Save');

  expect(screen.getByText('Enter a whole number from 0 to 999.')).toBeOnTheScreen();
  expect(await listRootNodes(database)).toEqual([]);
});

test('shows the contents of a pasted class', async () => {
  await renderPlanning('/syllabus', { nodes: [createNode('Class 9', 'class', null)] });
  await pressLabel('More actions');
  await pressLabel('Paste an outline');

  await enterText('Outline', 'Class 8\n  Light (6)');
  await pressLabel('Show as a tree');
  await pressLabel('Add 2 items');

  expect(await screen.findByLabelText(/^Light,/)).toBeOnTheScreen();
});

test('renames a node', async () => {
  await renderPlanning('/syllabus', { nodes: NODE_CHAIN });

  await pressLabel('More actions for Algebra');
  await pressLabel('Rename or set periods');
  await enterText('Name', 'बीजगणित');
  await pressLabel('Save');

  expect(screen.getByLabelText('बीजगणित, Unit, 0 of 4 periods, 0%')).toBeOnTheScreen();
});

test('moves a node up twice from one menu', async () => {
  const nodes = ['A', 'B', 'C'].map((name) => createNode(name, 'class', null));
  const { database } = await renderPlanning('/syllabus', { nodes });

  await pressLabel('More actions for C');
  await pressLabel('Move up');
  await pressLabel('Move up');

  expect((await listRootNodes(database)).map((node) => node.name)).toEqual(['C', 'A', 'B']);
});

test('deletes a node after stating its descendant count', async () => {
  await renderPlanning('/syllabus', { nodes: NODE_CHAIN });
  await pressLabel('More actions for Mathematics');
  await pressLabel('Delete');
  expect(screen.getByText(/^The 3 items inside it will be deleted too/)).toBeOnTheScreen();

  await pressLabel('Delete');

  expect(screen.queryByText('Factorising')).toBeNull();
});

test('finds a topic inside a collapsed class', async () => {
  await renderPlanning('/syllabus', { nodes: NODE_CHAIN });
  await pressLabel('Collapse Class 10');
  expect(screen.queryByText('Factorising')).toBeNull();

  await pressLabel('Search the syllabus');
  await enterText('Search the syllabus', 'FACTOR');

  expect(await screen.findByText('Factorising')).toBeOnTheScreen();
});

test('shows 50% for each of two groups that had 2 of 4 periods', async () => {
  await renderPlanning('/syllabus', {
    nodes: NODE_CHAIN,
    plans: [createPlan('Plan', 'Factorising')],
    groups: [createWeeklyGroup('10 A', [1]), createWeeklyGroup('10 B', [2])],
    lessons: ['10 A', '10 A', '10 B', '10 B'].map((groupId, index) =>
      createTestLesson('2027-01-11', index + 1, { planId: 'Plan', groupId, status: 'taught' }),
    ),
  });
  expect(await screen.findByLabelText('Class 10, 10 A, 2 of 4 periods, 50%')).toBeOnTheScreen();

  await pressLabel('10 B');

  expect(screen.getByLabelText('Class 10, 10 B, 2 of 4 periods, 50%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Factorising, Topic, 2 of 4 periods, 50%')).toBeOnTheScreen();
});

describe('Schedule this chapter', () => {
  const nodes = [
    createNode('Circles', 'chapter', null),
    createNode('Chords', 'topic', 'Circles', 5),
    createNode('Tangents', 'topic', 'Circles', 7),
  ];

  async function scheduleChapter() {
    const { database } = await renderPlanning('/syllabus', {
      nodes,
      groups: [createWeeklyGroup('10 A', [1, 2, 4])],
    });
    await pressLabel(/^Circles,/);
    await pressLabel('Schedule this chapter');
    await pressLabel('Schedule 12 lessons');
    return database;
  }

  test('schedules 12 periods in 3 taps, with a new plan for each topic', async () => {
    const database = await scheduleChapter();

    expect(await listLessonPlans(database)).toMatchObject([
      { title: 'Chords', plannedPeriods: 5, plannedLessonCount: 5 },
      { title: 'Tangents', plannedPeriods: 7, plannedLessonCount: 7 },
    ]);
  });

  test('removes the lessons and the new plans with one Undo', async () => {
    const database = await scheduleChapter();

    await pressControl('Undo');

    expect(await listStoredLessons(database)).toEqual([]);
    expect(await listLessonPlans(database)).toEqual([]);
  });

  test('has nothing to add a second time', async () => {
    await scheduleChapter();

    await pressLabel('Schedule this chapter');

    expect(
      screen.getByText('Every planned period already has a lesson for 10 A.'),
    ).toBeOnTheScreen();
  });

  test('continues after missing planned periods are set', async () => {
    await renderPlanning('/syllabus', {
      nodes: [createNode('Circles', 'chapter', null)],
      groups: [createWeeklyGroup('10 A', [1])],
    });
    await pressLabel('More actions for Circles');
    await pressLabel('Schedule this chapter');

    await pressLabel('Set planned periods');
    await enterText('Planned periods', '3');
    await pressLabel('Save');

    expect(await screen.findByLabelText('Schedule 3 lessons')).toBeOnTheScreen();
  });

  test('continues after a missing timetable is set up', async () => {
    await renderPlanning('/syllabus/Circles', { nodes });
    await pressLabel('Schedule this chapter');

    await pressLabel('Set up a timetable');
    await enterText('Group name', '10 A');
    await pressLabel('Monday, period 1');
    await pressLabel('Save');

    expect(await screen.findByLabelText('Schedule 12 lessons')).toBeOnTheScreen();
  });
});
