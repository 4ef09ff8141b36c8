import type { ComponentType } from 'react';

import type { GenerateId } from '@/lib/common/ids';
import type { SqliteConnection } from '@/lib/storage/database';

import type { DatabaseFiles } from './databaseFiles';
import type { FileStore } from './fileStore';

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface PickedFile extends LocalFile {
  sizeBytes: number;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  accentColor: string;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export interface CoreServices {
  /** Creates a missing database. `databaseName` defaults to `DEFAULT_DATABASE_NAME`. */
  openSqliteConnection(databaseName?: string): Promise<SqliteConnection>;
  databaseFiles: DatabaseFiles;
  fileStore: FileStore;
  /** Resolves to `null` when the teacher cancels. Without `mimeTypes`, offers every file. */
  pickFile(mimeTypes?: string[]): Promise<PickedFile | null>;
  /** Empty when the clipboard holds no text or the teacher refuses access. */
  readClipboardText(): Promise<string>;
  dateTimePicker: {
    /** A `dialog` opens when mounted and reports once; an `inline` view reports every change. */
    presentation: 'dialog' | 'inline';
    Picker: ComponentType<DateTimePickerProps>;
  };
  playHaptic(kind: 'tap' | 'drag' | 'success' | 'error'): void;
  /** Milliseconds since the Unix epoch. */
  getCurrentTime(): number;
  generateId: GenerateId;
}
