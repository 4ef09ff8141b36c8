import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/test/support/renderApp';

const EMPTY_STATES_BY_TAB = {
  Papers: 'No papers yet',
  Syllabus: 'No syllabus yet',
  Planner: 'No lessons this week',
  Documents: 'Notes, handouts and worksheets',
  Tools: 'File reader',
};

const EMPTY_STATES_BY_PATH = {
  '/bank': 'No saved questions yet',
  '/files': 'No files opened yet',
  '/omr': 'No OMR sheets yet',
};

test('acceptance 1: a fresh install offline shows each tab empty, with no ad space', async () => {
  const { services } = await renderApp();

  for (const [tabName, emptyState] of Object.entries(EMPTY_STATES_BY_TAB)) {
    await pressControl(tabName, 'tab');
    expect(await screen.findByText(emptyState)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Advertisement')).toBeNull();
  }
  expect(services.loadBannerAd).not.toHaveBeenCalled();
});

test.each(Object.entries(EMPTY_STATES_BY_PATH))(
  'acceptance 1: the list at %s starts empty, with no ad space',
  async (path, emptyState) => {
    await renderApp({ path });

    expect(await screen.findByText(emptyState)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Advertisement')).toBeNull();
  },
);
