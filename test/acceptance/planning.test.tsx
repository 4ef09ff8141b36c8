import { fireEvent, screen, within } from '@testing-library/react-native';

import { createPlan, createTestLesson, NODE_CHAIN } from '@/test/support/planning';
import { advanceTime, pressControl } from '@/test/support/renderApp';
import { pressLabel, renderPlanning } from '@/test/support/renderPlanning';

test('acceptance 7: one taught lesson of 4 periods shows 25% on the topic and its ancestors', async () => {
  await renderPlanning('/planner', {
    nodes: NODE_CHAIN,
    plans: [createPlan('Middle term', 'Factorising')],
    lessons: [
      createTestLesson('2027-01-11', 1, { planId: 'Middle term' }),
      createTestLesson('2027-01-14', 1, { planId: 'Middle term' }),
    ],
  });

  await pressLabel(/^Mon 11 Jan, period 1, Middle term/);
  await pressLabel('Mark taught');
  await pressControl('Syllabus', 'tab');

  for (const { name } of NODE_CHAIN) {
    const row = await screen.findByLabelText(new RegExp(`^${name},`));
    expect(row).toHaveTextContent(/1 of 4 periods25%$/);
  }
});

test('acceptance 8: two lessons in one slot show a conflict until one is cancelled', async () => {
  await renderPlanning('/planner', {
    plans: [createPlan('Triangles', null)],
    lessons: [createTestLesson('2027-01-11', 2, { title: 'Class test' })],
  });

  await pressLabel('Lesson plans');
  await pressLabel('More actions for Triangles');
  await pressLabel('Schedule');
  await pressLabel(/^Mon 11 Jan, period 2, Class test/);
  await pressLabel('Schedule 1 lesson');
  await pressLabel('Week');
  await pressLabel(/^Mon 11 Jan, period 2, Class test, .*Conflict; Triangles, .*Conflict$/);

  expect(within(screen.getByLabelText('Class test')).getByText('Conflict')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Triangles')).getByText('Conflict')).toBeOnTheScreen();

  fireEvent.press(within(screen.getByLabelText('Class test')).getByLabelText('Mark cancelled'));
  await advanceTime(0);
  await pressLabel('Mon 11 Jan, period 2, Triangles, Not marked; Class test, Cancelled');

  expect(screen.queryByText('Conflict')).toBeNull();
});
