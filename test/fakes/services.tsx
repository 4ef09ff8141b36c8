import { TextInput } from 'react-native';

import { openNodeSqliteConnection } from '@/dev/node/nodeSqlite';
import type { DateTimePickerProps } from '@/lib/services/coreServices';
import { PDF_MIME_TYPE } from '@/lib/services/exportServices';
import { generateTestId, TEST_TIME } from '@/test/support/factories';

import { createFakeFileStore } from './fileStore';
import { createFakePictureServices } from './pictureServices';
import { createFakeToolServices } from './toolServices';

/** Takes a local date and time as text, such as `2027-01-18T09:00`. */
function FakeDateTimePicker({ mode, onChange }: DateTimePickerProps) {
  return (
    <TextInput aria-label={`Pick a ${mode}`} onChangeText={(text) => onChange(new Date(text))} />
  );
}

/** Fake device services over real SQLite. The database outlives the app, as a file would. */
export function createFakeServices() {
  const connection = { ...openNodeSqliteConnection(), closeAsync: async () => undefined };
  const fileStore = createFakeFileStore();

  return {
    openSqliteConnection: jest.fn(async () => connection),
    fileStore,
    pickFile: jest.fn().mockResolvedValue(null),
    readClipboardText: jest.fn().mockResolvedValue(''),
    dateTimePicker: { presentation: 'inline' as const, Picker: FakeDateTimePicker },
    playHaptic: jest.fn(),
    getCurrentTime: jest.fn(() => TEST_TIME),
    generateId: generateTestId,
    createPdf: jest.fn(async ({ fileName }) => ({
      uri: `file:///cache/${fileName}`,
      name: fileName,
      mimeType: PDF_MIME_TYPE,
    })),
    printPdf: jest.fn().mockResolvedValue(undefined),
    shareFile: jest.fn().mockResolvedValue(undefined),
    saveFile: jest.fn().mockResolvedValue('saved'),
    ...createFakePictureServices(fileStore),
    ...createFakeToolServices(fileStore),
  };
}
