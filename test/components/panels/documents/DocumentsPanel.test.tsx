import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { syllabusSeeds } from '@/dev/seeds/syllabusSeeds';
import { createDocumentRecord } from '@/lib/document/document';
import { DOCX_MIME_TYPE } from '@/lib/docx/mimeType';
import { convertPlainText } from '@/lib/richText/builders';
import { findNodes } from '@/lib/richText/traversal';
import {
  listDocumentSummaries,
  readDocument,
  writeDocument,
} from '@/lib/storage/documentRepository';
import { listLinkedNodeIds } from '@/lib/storage/syllabusLinkRepository';
import {
  createCompoundFile,
  createDocxFile,
  importValidDocx,
  PNG_MEDIA,
  writeParagraph,
  writePicture,
  writeRun,
} from '@/test/support/docxFiles';
import { TEST_TIME } from '@/test/support/factories';
import { advanceTime, enterText, pressControl, renderApp } from '@/test/support/renderApp';
import { fillStorage } from '@/test/support/storageFaults';

const DOCUMENTS = [
  {
    id: 'optics',
    title: 'Optics notes',
    body: convertPlainText('Light travels in straight lines.'),
  },
  { id: 'letter', title: 'Letter', body: convertPlainText('Dear parents') },
];

let navigate: jest.SpyInstance;

beforeEach(() => {
  navigate = jest.spyOn(router, 'navigate').mockImplementation(() => undefined);
});

afterEach(() => navigate.mockRestore());

function renderDocuments(documents = DOCUMENTS) {
  return renderApp({
    path: '/documents',
    async seed(transaction) {
      for (const fields of documents) {
        await writeDocument(
          transaction,
          createDocumentRecord(() => '', TEST_TIME - 1, fields),
        );
      }
    },
  });
}

function getOpenedDocumentId() {
  return navigate.mock.lastCall?.[0].params.documentId;
}

async function chooseMenuItem(label: string) {
  await pressControl('More actions for Optics notes');
  await pressControl(label);
}

describe('the list', () => {
  test('creates and opens a document from the empty state', async () => {
    const { database } = await renderDocuments([]);

    await pressControl('New document');

    expect(await listDocumentSummaries(database)).toMatchObject([{ id: getOpenedDocumentId() }]);
  });

  test('opens a document from its row', async () => {
    await renderDocuments();

    await pressControl(/^Letter/);

    expect(getOpenedDocumentId()).toBe('letter');
  });

  test('searches titles and opening words', async () => {
    await renderDocuments();

    await enterText('Search documents', 'LIGHT optics');

    expect(screen.getByText('Optics notes')).toBeVisible();
    expect(screen.queryByText('Letter')).toBeNull();
  });

  test('says when a search finds nothing', async () => {
    await renderDocuments();

    await enterText('Search documents', '%');

    expect(screen.getByText('Nothing found')).toBeVisible();
  });

  test('renames a document', async () => {
    await renderDocuments();

    await chooseMenuItem('Rename');
    await enterText('Title', 'Reflection');
    await pressControl('Save');

    expect(await screen.findByText('Reflection')).toBeVisible();
  });

  test('duplicates a document', async () => {
    const { database } = await renderDocuments();

    await chooseMenuItem('Duplicate');

    const [{ id }] = await listDocumentSummaries(database);
    expect(await readDocument(database, id)).toMatchObject({
      title: 'Optics notes (copy)',
      body: DOCUMENTS[0].body,
    });
  });

  test('links a document to the syllabus, and its copy too', async () => {
    const { database, services } = await renderDocuments();
    await act(() =>
      database.runTransaction((transaction) => syllabusSeeds.sample(transaction, services)),
    );

    await chooseMenuItem('Link to syllabus');
    await pressControl('Class 10', 'checkbox');
    await pressControl('Done');
    await chooseMenuItem('Duplicate');

    const [copy] = await listDocumentSummaries(database);
    expect(
      await listLinkedNodeIds(database, { targetKind: 'document', targetId: copy.id }),
    ).toEqual(['class-10']);
  });

  test('restores a deleted document with Undo', async () => {
    await renderDocuments();

    await chooseMenuItem('Delete');
    expect(screen.queryByText('Optics notes')).toBeNull();
    await pressControl('Undo');

    expect(await screen.findByText('Optics notes')).toBeVisible();
  });

  test('shares a document as a Word file through Export', async () => {
    navigate.mockRestore();
    const { services } = await renderDocuments();

    await chooseMenuItem('Export');
    await pressControl(/Word/, 'radio');
    await screen.findByText(/1 of 1/);
    await pressControl('Share');
    await waitFor(() => expect(services.shareFile).toHaveBeenCalled(), { timeout: 60_000 });

    const [{ name, uri }] = services.shareFile.mock.lastCall;
    const reopening = importValidDocx(await services.fileStore.readBytes(uri));
    await advanceTime(1000);
    expect(name).toBe('Optics notes.docx');
    expect((await reopening).text).toBe('Light travels in straight lines.');
  });
});

describe('Import DOCX', () => {
  function createPictureFile(text = 'Question', media = PNG_MEDIA) {
    return createDocxFile(writeParagraph(writeRun(text) + writePicture('photo.png')), { media });
  }

  /** Renders an empty list whose file picker returns `bytes`. */
  async function renderWithFile(bytes: Uint8Array, sizeBytes = bytes.length) {
    const { services, database } = await renderDocuments([]);
    const { filesByUri } = services.fileStore;
    const file = {
      uri: 'file:///picked',
      name: 'Term 1.docx',
      mimeType: DOCX_MIME_TYPE,
      sizeBytes,
    };
    filesByUri.set(file.uri, bytes);
    services.pickFile.mockResolvedValue(file);
    const countStored = async () => ({
      documentCount: (await listDocumentSummaries(database)).length,
      pictureCount: [...filesByUri.keys()].filter((uri) => uri.includes('/pictures/')).length,
    });
    return { services, database, countStored };
  }

  async function runImport() {
    await pressControl('Import DOCX');
    await advanceTime(1000);
  }

  // JSZip needs real timers to build the files.
  beforeEach(() => jest.useRealTimers());

  test('stores the document with its picture and opens it', async () => {
    const { database, services } = await renderWithFile(await createPictureFile());

    await runImport();

    const record = await readDocument(database, getOpenedDocumentId());
    const [picture] = findNodes(record.body, 'picture');
    expect(record).toMatchObject({ title: 'Term 1', importedFrom: 'Term 1.docx' });
    expect(await services.fileStore.resolveUri(picture.attrs.filePath)).not.toBeNull();
  });

  test('counts the losses and lists them by kind', async () => {
    await renderWithFile(
      await createDocxFile(
        writeParagraph(writePicture('a.wmf').repeat(2) + writeRun('x', '<w:strike/>')),
      ),
    );

    await runImport();
    expect(screen.getByText('Some formatting was not imported (3 items)')).toBeOnTheScreen();
    await pressControl('Details');

    expect(screen.getByText("Pictures that can't be shown")).toBeOnTheScreen();
    expect(screen.getByText('Paragraphs with crossed-out text')).toBeOnTheScreen();
  });

  test('counts a picture that the phone cannot decode', async () => {
    await renderWithFile(await createPictureFile('Question', { 'photo.png': new Uint8Array(9) }));

    await runImport();

    expect(screen.getByText('Some formatting was not imported (1 item)')).toBeOnTheScreen();
  });

  test('refuses a file over 20 MB without reading it', async () => {
    const { services } = await renderWithFile(new Uint8Array(), 20 * 1024 * 1024 + 1);
    const readBytes = jest.spyOn(services.fileStore, 'readBytes');

    await runImport();

    expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  test.each([
    ['a renamed .doc', /old Office 97–2003 format/, () => createCompoundFile('WordDocument')],
    ['an encrypted file', /password-protected/, () => createCompoundFile('EncryptedPackage')],
    [
      'a truncated file',
      /its end is missing/,
      async () => (await createPictureFile()).slice(0, 500),
    ],
  ])('names the cause for %s and stores nothing', async (_, expectedMessage, createBytes) => {
    const { countStored } = await renderWithFile(await createBytes());

    await runImport();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await countStored()).toEqual({ documentCount: 0, pictureCount: 0 });
  });

  test('removes the pictures when storage is too full for the record', async () => {
    const { database, countStored } = await renderWithFile(
      await createPictureFile('word '.repeat(5000)),
    );
    await fillStorage(database);

    await runImport();

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(await countStored()).toEqual({ documentCount: 0, pictureCount: 0 });
  });

  test('stores no document when storage is too full for its picture', async () => {
    const { services, countStored } = await renderWithFile(await createPictureFile());
    jest.spyOn(services.fileStore, 'copyFile').mockRejectedValue(new Error('ENOSPC'));

    await runImport();

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(await countStored()).toEqual({ documentCount: 0, pictureCount: 0 });
  });

  test('stores nothing after Cancel', async () => {
    const bytes = await createPictureFile();
    const { services, countStored } = await renderWithFile(bytes);
    jest
      .spyOn(services.fileStore, 'readBytes')
      .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 5000, bytes)));

    await runImport();
    await pressControl('Cancel');
    await advanceTime(10_000);

    expect(await countStored()).toEqual({ documentCount: 0, pictureCount: 0 });
  });
});
