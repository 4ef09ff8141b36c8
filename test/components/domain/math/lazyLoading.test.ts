import { screen } from '@testing-library/react-native';

import '@/components/domain/math/EquationEditor';
import '@/components/domain/richText/RichTextView';
import { renderApp } from '@/test/support/renderApp';

jest.mock('react-native-mathjax-svg/mathjax/es5/js/mathjax', () => {
  throw new Error('MathJax was loaded');
});

test('the app starts without loading MathJax', async () => {
  await renderApp();

  expect(await screen.findByRole('heading', { name: 'Papers' })).toBeOnTheScreen();
});
