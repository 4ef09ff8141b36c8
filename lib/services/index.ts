import type { CoreServices } from './coreServices';
import type { ExportServices } from './exportServices';
import type { PictureServices } from './pictureServices';
import type { ToolServices } from './toolServices';

/** Everything that screens need from the device. Each entry point supplies an implementation. */
export type Services = CoreServices & ExportServices & PictureServices & ToolServices;

/** The services behind the workspace and its backups. */
export type StorageServices = Pick<
  Services,
  'openSqliteConnection' | 'databaseFiles' | 'fileStore' | 'readFileRange' | 'getCurrentTime'
>;
