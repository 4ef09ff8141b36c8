import { screen } from 'expo-router/testing-library';

import { createDocumentRecord } from '@/lib/document/document';
import { writeDocument } from '@/lib/storage/documentRepository';
import { writePaper } from '@/lib/storage/paperRepository';
import { listResources } from '@/lib/storage/resourceRepository';
import { insertLink } from '@/lib/storage/syllabusLinkRepository';
import { createPaper, TEST_TIME } from '@/test/support/factories';
import { createPlan, NODE_CHAIN } from '@/test/support/planning';
import { pressControl } from '@/test/support/renderApp';
import { pressLabel, renderPlanning } from '@/test/support/renderPlanning';

const FILE_BYTES = new Uint8Array([72, 105]);
const PICKED_FILE = {
  uri: 'file:///picked',
  name: '../Notes.TXT',
  mimeType: 'text/plain',
  sizeBytes: 2,
};

function renderLinkedNode() {
  const records = { nodes: NODE_CHAIN, plans: [createPlan('Overview', 'Algebra')] };
  return renderPlanning('/syllabus/Algebra', records, async (transaction) => {
    await writePaper(transaction, createPaper({ id: 'paper', examTitle: 'Unit test' }));
    await writeDocument(
      transaction,
      createDocumentRecord(() => 'handout', TEST_TIME, { title: 'Handout' }),
    );
    await insertLink(transaction, 'Algebra', { targetKind: 'paper', targetId: 'paper' });
    await insertLink(transaction, 'Algebra', { targetKind: 'document', targetId: 'handout' });
  });
}

async function attachFile(uri = PICKED_FILE.uri) {
  const app = await renderPlanning('/syllabus', { nodes: NODE_CHAIN });
  app.services.fileStore.filesByUri.set(uri, FILE_BYTES);
  app.services.pickFile.mockResolvedValue({ ...PICKED_FILE, uri });
  await pressLabel(/^Algebra,/);
  await pressLabel('Attach file');
  return app;
}

async function openAttachedFiles() {
  await pressLabel('More actions');
  await pressLabel('Attached files');
}

test.each([
  ['Unit test', '/papers/paper'],
  ['Handout', '/documents/handout'],
  ['Overview', '/lesson-plans/Overview'],
])('opens "%s" at %s', async (label, pathname) => {
  await renderLinkedNode();

  await pressControl(label);

  expect(screen).toHavePathname(pathname);
});

test('returns from a child node to its parent', async () => {
  await renderLinkedNode();
  await pressLabel(/^Quadratics,/);

  await pressLabel('Back');

  expect(screen).toHavePathname('/syllabus/Algebra');
});

test('restores an unlinked paper with Undo', async () => {
  await renderLinkedNode();
  await pressLabel('Unlink Unit test');
  expect(screen.queryByRole('button', { name: 'Unit test' })).toBeNull();

  await pressControl('Undo');

  expect(screen.getByRole('button', { name: 'Unit test' })).toBeOnTheScreen();
});

test('links a paper from the node', async () => {
  await renderPlanning('/syllabus/Algebra', { nodes: NODE_CHAIN }, (transaction) =>
    writePaper(transaction, createPaper({ examTitle: 'Unit test' })),
  );

  await pressLabel('Link');
  await pressControl('Unit test', 'checkbox');
  await pressLabel('Done');

  expect(screen.getByLabelText('Unlink Unit test')).toBeOnTheScreen();
});

test('unlinks a document by clearing its tick', async () => {
  await renderLinkedNode();

  await pressLabel('Link');
  await pressControl('Handout', 'checkbox');
  await pressLabel('Done');

  expect(screen.queryByText('Handout')).toBeNull();
});

test("deletes the picker's cached copy of an attached file", async () => {
  const uri = 'file:///cache/picked';

  const { services } = await attachFile(uri);

  expect(services.fileStore.filesByUri.has(uri)).toBe(false);
});

test('confirms an attachment, whose row may be below the screen', async () => {
  await attachFile();

  expect(screen.getByText(`Attached ${PICKED_FILE.name}`)).toBeOnTheScreen();
});

test('copies an attached file to a path that takes only its extension', async () => {
  const { services, database } = await attachFile();

  const [resource] = await listResources(database);

  expect(
    services.fileStore.filesByUri.get(`file:///documents/resources/${resource?.id}.txt`),
  ).toEqual(FILE_BYTES);
});

test('opens an attached file in the reader', async () => {
  const { database } = await attachFile();
  const [resource] = await listResources(database);

  await pressControl(PICKED_FILE.name);

  expect(screen).toHavePathnameWithParams(`/reader?resourceId=${resource?.id}`);
});

test('reports a full disk and stores no resource when the copy fails', async () => {
  const { services, database } = await renderLinkedNode();
  services.pickFile.mockResolvedValue(PICKED_FILE);
  jest.spyOn(services.fileStore, 'copyFile').mockRejectedValue(new Error('ENOSPC'));

  await pressLabel('Attach file');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(await listResources(database)).toEqual([]);
});

test('links the file of a deleted node to another node', async () => {
  await attachFile();
  await pressLabel('More actions');
  await pressLabel('Delete');
  await pressLabel('Delete');
  await openAttachedFiles();
  expect(await screen.findByText('1 KB · Not linked')).toBeOnTheScreen();

  await pressLabel(`More actions for ${PICKED_FILE.name}`);
  await pressLabel('Link to syllabus');
  await pressLabel('Mathematics');
  await pressLabel('Done');

  expect(screen.getByText('1 KB · Mathematics')).toBeOnTheScreen();
});

test('deletes the copy of a file and leaves the original', async () => {
  const { services } = await attachFile();
  await pressLabel('Back');
  await openAttachedFiles();

  await pressLabel(`More actions for ${PICKED_FILE.name}`);
  await pressLabel('Delete');
  await pressLabel('Delete');

  expect([...services.fileStore.filesByUri.keys()]).toEqual([PICKED_FILE.uri]);
});
