import { showToast } from '@/hooks/app/toastStore';
import { useAsyncAction, type AsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { i18n } from '@/lib/i18n';
import { writeResource } from '@/lib/storage/resourceRepository';
import { insertLink } from '@/lib/storage/syllabusLinkRepository';
import { buildResourcePath } from '@/lib/syllabus/resource';

/** An action that picks a file, copies it into app storage and links it to `nodeId`. */
export function useFileAttachment(nodeId: string): AsyncAction<[]> {
  const { pickFile, fileStore, generateId, getCurrentTime } = useServices();
  const { database } = useWorkspace();

  return useAsyncAction(async () => {
    const file = await pickFile();
    if (!file) return;
    const id = generateId();
    const filePath = buildResourcePath(id, file.name);
    try {
      await fileStore.copyFile(file.uri, filePath);
      await database.runTransaction(async (transaction) => {
        await writeResource(transaction, { ...file, id, filePath, addedAt: getCurrentTime() });
        await insertLink(transaction, nodeId, { targetKind: 'resource', targetId: id });
      });
    } catch (error) {
      await fileStore.deleteFile(filePath);
      throw error;
    } finally {
      // The picker made a copy of its own in the cache.
      await fileStore.deleteTemporaryFile(file.uri);
    }
    showToast(i18n.t('syllabus:detail.attached', { name: file.name }));
  });
}
