import { renameSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import JSZip from 'jszip';

import { createDocumentRecord } from '@/lib/document/document';
import { createImageLoader } from '@/lib/picture/imageLoader';
import { createInlineRichText } from '@/lib/richText/builders';
import { findNodes } from '@/lib/richText/traversal';
import { readDocument, writeDocument } from '@/lib/storage/documentRepository';
import { createFakePictureServices, createImageBytes } from '@/test/fakes/pictureServices';
import { createTestDirectory, launchDevice } from '@/test/support/device';
import { createPrintable, exportPrintable } from '@/test/support/docxExport';
import { generateTestId, TEST_TIME } from '@/test/support/factories';

const PICTURE_PATH = 'pictures/photo.jpeg';

describe.each([
  ['the first workspace', false],
  ['a restored workspace', true],
])('after the storage root of %s moves', (_description, isRestored) => {
  async function launchMovedDevice() {
    const device = await launchDevice();
    const body = createInlineRichText([
      {
        type: 'picture',
        attrs: { filePath: PICTURE_PATH, widthPt: 72, heightPt: 36, wrap: 'inline' },
      },
    ]);
    const record = createDocumentRecord(generateTestId, TEST_TIME, { id: 'notes', body });
    await device.workspace.fileStore.writeBytes(PICTURE_PATH, await createImageBytes(200, 100));
    await device.runTransaction((transaction) => writeDocument(transaction, record));
    if (isRestored) await device.restoreBackup(await device.saveBackup());
    await device.close();

    const movedDirectory = path.join(createTestDirectory(), 'moved');
    renameSync(device.rootDirectory, movedDirectory);
    return launchDevice(movedDirectory);
  }

  test('a picture resolves to a URI under the new root', async () => {
    const { workspace, rootDirectory } = await launchMovedDevice();

    expect(await workspace.fileStore.resolveUri(PICTURE_PATH)).toContain(
      pathToFileURL(rootDirectory).href,
    );
  });

  test('a document exports with its picture', async () => {
    const { database, fileStore } = (await launchMovedDevice()).workspace;
    const { body } = (await readDocument(database, 'notes'))!;
    const services = { fileStore, ...createFakePictureServices(fileStore) };
    const images = await createImageLoader(database, services)(findNodes(body, 'picture'));

    const bytes = await exportPrintable(createPrintable(body.content), {
      assets: { equations: {}, images },
    });

    expect((await JSZip.loadAsync(bytes)).file(/^word\/media\/.+\.jpe?g$/)).toHaveLength(1);
  });
});
