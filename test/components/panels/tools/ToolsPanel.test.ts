import { screen } from 'expo-router/testing-library';

import { getPlainText } from '@/lib/richText/traversal';
import { readDocument } from '@/lib/storage/documentRepository';
import { createFakeServices } from '@/test/fakes/services';
import { RECOGNIZED_TEXT } from '@/test/fakes/toolServices';
import { pressControl, renderApp } from '@/test/support/renderApp';
import { scanPage } from '@/test/support/scanner';

test('opens scanned text as a new document', async () => {
  const { database } = await renderApp({ path: '/tools' });
  await pressControl(/Scan text/);
  await scanPage();

  await pressControl('Insert');

  const record = await readDocument(database, screen.getPathname().replace('/documents/', ''));
  expect(getPlainText(record.body)).toBe(RECOGNIZED_TEXT);
});

test.each(
  Object.entries({
    '/': 1,
    '/syllabus': 1,
    '/documents': 1,
    '/tools': 1,
    '/files': 1,
    '/omr': 1,
    '/omr/new': 0,
    '/calculator': 0,
  }),
)('%s shows %i ad banners while online', async (path, expectedCount) => {
  const services = createFakeServices();
  services.setOnline(true);

  await renderApp({ path, services });
  await screen.findAllByRole('heading');

  expect(screen.queryAllByLabelText('Advertisement')).toHaveLength(expectedCount);
});
