import { useAsyncAction, type AsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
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
    }
  });
}
