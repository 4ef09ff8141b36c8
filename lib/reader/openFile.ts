import type { ProgressListener } from '@/lib/common/scheduling';
import { i18n } from '@/lib/i18n';
import type { Services } from '@/lib/services';
import type { PickedFile } from '@/lib/services/coreServices';
import type { Database } from '@/lib/storage/database';
import { listRecentFiles, markRecentFileOpened } from '@/lib/storage/recentFileRepository';
import { readResource } from '@/lib/storage/resourceRepository';

import { getExternalFile } from './externalFiles';
import { findFileFormat, getSpecificMimeType } from './fileFormat';
import { ReaderError } from './readerError';
import { readFileContent, type FileContent } from './readFileContent';
import { addRecentFile } from './recentFiles';

/** The reader's route parameters, of which one is set. */
export type FileReference = { resourceId?: string; recentId?: string; externalKey?: string };

export interface OpenedFile {
  file: PickedFile;
  /** An unreadable file can still be passed on to another app. */
  content: FileContent | { kind: 'error'; error: unknown };
}

interface OpenFileContext {
  database: Database;
  services: Services;
  onProgress: ProgressListener;
  /** The file still opens when the list cannot be written, as on a full phone. */
  onRecentListError: () => void;
}

async function describeIncomingFile(uri: string, services: Services): Promise<PickedFile> {
  const file = await services.describeIncomingFile(uri).catch((cause: unknown) => {
    throw new ReaderError('missing', `${uri} is not readable: ${String(cause)}`);
  });
  // A name without an extension is an opaque id from the URI.
  if (/\.[a-z]\w{1,4}$/i.test(file.name)) return file;
  const name = [i18n.t('reader:incomingFileName'), findFileFormat(file)].filter(Boolean).join('.');
  return { ...file, name };
}

async function locateFile(
  { resourceId, recentId, externalKey = '' }: FileReference,
  { database, services }: OpenFileContext,
): Promise<PickedFile> {
  const externalFile = getExternalFile(externalKey);
  if (typeof externalFile === 'string') return describeIncomingFile(externalFile, services);
  if (externalFile) return externalFile;

  const stored = resourceId
    ? await readResource(database, resourceId)
    : (await listRecentFiles(database)).find(({ id }) => id === recentId);
  const uri = stored && (await services.fileStore.resolveUri(stored.filePath));
  if (!uri) throw new ReaderError('missing', `No file has the id ${resourceId ?? recentId}`);
  return { uri, name: stored.name, mimeType: stored.mimeType, sizeBytes: stored.sizeBytes };
}

/** Returns the URI of the copy that an external file gets. */
async function updateRecentList(
  { recentId, externalKey }: FileReference,
  file: PickedFile,
  { database, services }: OpenFileContext,
): Promise<string | null> {
  if (recentId) {
    await database.runTransaction((transaction) =>
      markRecentFileOpened(transaction, recentId, services.getCurrentTime()),
    );
  }
  if (!externalKey) return null;
  const { filePath } = await addRecentFile(file, database, services);
  return services.fileStore.resolveUri(filePath);
}

/** Finds and reads a file, and lists it as recent. Rejects when the file is no longer there. */
export async function openFile(
  reference: FileReference,
  context: OpenFileContext,
): Promise<OpenedFile> {
  const { services, onProgress, onRecentListError } = context;
  const locatedFile = await locateFile(reference, context);
  const file = { ...locatedFile, mimeType: getSpecificMimeType(locatedFile) };
  const content = await readFileContent(file, () => services.fileStore.readBytes(file.uri), {
    generateId: services.generateId,
    onProgress,
  }).catch((error: unknown) => ({ kind: 'error' as const, error }));
  if (['error', 'legacy', 'unsupported'].includes(content.kind)) return { file, content };

  const copyUri = await updateRecentList(reference, file, context).catch(onRecentListError);
  return { file: { ...file, uri: copyUri ?? file.uri }, content };
}
