import { screen, waitFor } from '@testing-library/react-native';

import { createNode, createPlan, createTestLesson, NODE_CHAIN } from '@/test/support/planning';
import { enterText } from '@/test/support/renderApp';
import { pressLabel, renderPlanning } from '@/test/support/renderPlanning';

test('shares the week that is on screen as a PDF', async () => {
  const { services } = await renderPlanning('/planner', {
    lessons: [createTestLesson('2027-01-19', 1, { title: 'Revision' })],
  });
  await pressLabel('Next week');
  await pressLabel('Export this week');
  await screen.findByText(/^Weekly plan, 18 – 22 January 2027 .*Revision/);

  await pressLabel('Share');

  await waitFor(() =>
    expect(services.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: expect.stringMatching(/^Weekly plan.*\.pdf$/) }),
    ),
  );
});

test('previews a lesson plan with the text that was just typed', async () => {
  await renderPlanning('/lesson-plans/Triangles', { plans: [createPlan('Triangles', null)] });
  await enterText('Homework', 'Exercise 7.1');

  await pressLabel('More actions');
  await pressLabel('Export as PDF or Word');

  expect(await screen.findByText(/^Triangles .*Homework Exercise 7\.1/)).toBeOnTheScreen();
});

test('limits the coverage report to the chosen class', async () => {
  await renderPlanning('/syllabus', {
    nodes: [...NODE_CHAIN, createNode('Class 9', 'class', null)],
  });
  await pressLabel('More actions');
  await pressLabel('Coverage report');

  await pressLabel('Class 9');

  expect(
    await screen.findByText(/^Syllabus coverage As of 13 January 2027 Class 9 /),
  ).toBeOnTheScreen();
});
