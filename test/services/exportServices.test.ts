import { Directory } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PdfSizeLimitError } from '@/lib/services/exportServices';
import { createDeviceExportServices } from '@/services/exportServices';

/** The URIs that exist. The mock cannot read bytes, and refuses to overwrite as the devices do. */
const mockUris = new Set<string>();

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | { uri: string })[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
  }
  class MockDirectory extends Entry {
    static pickDirectoryAsync = jest.fn(async () => new MockDirectory('picked'));
    create() {}
    list() {
      return [...mockUris].filter((uri) => uri.startsWith(this.uri)).map((uri) => new Entry(uri));
    }
  }
  class MockFile extends Entry {
    parentDirectory = new MockDirectory();
    get exists() {
      return mockUris.has(this.uri);
    }
    async copy(target: Entry, { overwrite = false } = {}) {
      const uri = target instanceof MockDirectory ? `${target.uri}/${this.name}` : target.uri;
      if (mockUris.has(uri) && !overwrite) throw { code: 'ERR_DESTINATION_ALREADY_EXISTS' };
      mockUris.add(uri);
    }
    async move(target: Entry, options: object) {
      await this.copy(target, options);
      this.delete();
    }
    delete() {
      mockUris.delete(this.uri);
    }
  }
  return { Directory: MockDirectory, File: MockFile, Paths: { cache: 'cache' } };
});

const FILE = { uri: 'cache/exports/Test.pdf', name: 'Test.pdf', mimeType: 'application/pdf' };
const { createPdf, printPdf, saveFile } = createDeviceExportServices();

beforeEach(() => {
  mockUris.clear();
  mockUris.add(FILE.uri);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'cache/Print/1.pdf', numberOfPages: 1 });
});

test('prints at the page size, without margins or text scaling', async () => {
  await createPdf({ html: '<p>', pageSize: 'A4', fileName: 'Test.pdf' });

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
});

test('has the printed page load its fonts before the load event', async () => {
  await createPdf({ html: '<head></head>', pageSize: 'A4', fileName: 'Test.pdf' });

  expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]?.html).toContain('face.load()');
});

test('refuses HTML that Android would print as a blank page', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const result = createPdf({ html: 'क'.repeat(5_300_000), pageSize: 'A4', fileName: 'Test.pdf' });
  platform.restore();

  await expect(result).rejects.toThrow(PdfSizeLimitError);
});

test('saves a copy in the picked directory', async () => {
  await saveFile(FILE);

  expect([...mockUris]).toEqual([FILE.uri, 'picked/Test.pdf']);
});

test('numbers the copy when the name is taken', async () => {
  await saveFile(FILE);
  await saveFile(FILE);

  expect([...mockUris]).toEqual([FILE.uri, 'picked/Test.pdf', 'picked/Test (2).pdf']);
});

test('numbers the copy when the directory does not list the taken name', async () => {
  mockUris.add('picked/Test.pdf');
  jest.spyOn(Directory.prototype, 'list').mockReturnValueOnce([]);
  await saveFile(FILE);

  expect(mockUris).toContain('picked/Test (2).pdf');
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'treats %s as a cancelled save',
  async (code) => {
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValueOnce({ code });

    await expect(saveFile(FILE)).resolves.toBe('cancelled');
  },
);

test('treats a closed print sheet as no error', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printPdf(FILE)).resolves.toBeUndefined();
});
