import { screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';

import { renderProductionEntry } from '@/test/support/productionEntry';
import { advanceTime, pressControl } from '@/test/support/renderApp';

const mockLoadedLibraries: string[] = [];

jest.mock('react-native-mathjax-svg/mathjax/es5/js/mathjax', () =>
  mockLoadedLibraries.push('MathJax'),
);
jest.mock('docx', () => mockLoadedLibraries.push('docx'));
jest.mock('mammoth', () => mockLoadedLibraries.push('mammoth'));
jest.mock('xlsx', () => mockLoadedLibraries.push('xlsx'));
jest.mock('jszip', () => mockLoadedLibraries.push('jszip'));
jest.mock('pdfjs-dist/legacy/build/pdf.mjs', () => mockLoadedLibraries.push('pdf.js'));

async function startApp() {
  renderProductionEntry();
  await advanceTime(0);
  await screen.findByRole('heading', { name: 'Papers' });
}

test('keeps the splash screen until the fonts have loaded', async () => {
  renderProductionEntry();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await screen.findByRole('heading', { name: 'Papers' });
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('starts on the empty list of papers', async () => {
  await startApp();

  expect(await screen.findByText('No papers yet')).toBeOnTheScreen();
});

test.each(['Syllabus', 'Planner', 'Documents', 'Tools'])('opens the %s tab', async (name) => {
  await startApp();
  await pressControl(name, 'tab');

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('loads none of MathJax, docx, mammoth, xlsx, jszip or pdf.js', async () => {
  await startApp();
  // The router may evaluate any route's module before the route is opened.
  const loadRoute = getMockContext('./app');
  loadRoute.keys().forEach((key) => loadRoute(key));

  expect(mockLoadedLibraries).toEqual([]);
});
