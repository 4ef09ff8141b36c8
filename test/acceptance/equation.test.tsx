import { screen } from '@testing-library/react-native';

import { writePaper } from '@/lib/storage/paperRepository';
import { createPaper, createSection } from '@/test/support/factories';
import { pressControl, renderApp } from '@/test/support/renderApp';

test('acceptance 4: tapping an inserted x²/3 reopens the maths keyboard with it', async () => {
  const section = createSection();
  const paper = createPaper({ sections: [section] });
  await renderApp({
    path: `/papers/${paper.id}/questions/new?sectionId=${section.id}`,
    seed: (transaction) => writePaper(transaction, paper),
  });

  for (const label of ['Maths', 'x', 'Square', 'Fraction', '3', 'Insert'])
    await pressControl(label);
  expect(screen.queryByLabelText(/^Equation:/)).toBeNull();
  await pressControl('Maths: \\frac{x^{2}}{3}');

  expect(await screen.findByLabelText('Equation: \\frac{x^{2}}{3}')).toBeOnTheScreen();
});
