import { useCallback, useState } from 'react';

import { showToast } from '@/hooks/app/toastStore';
import { useAsyncValue, type AsyncValue } from '@/hooks/app/useAsyncValue';
import { useServices } from '@/hooks/app/useServices';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { i18n } from '@/lib/i18n';
import { openFile, type FileReference, type OpenedFile } from '@/lib/reader/openFile';

/** `progress` is set only for formats whose parser reports it. */
export function useOpenedFile({ resourceId, recentId, externalKey }: FileReference): {
  result: AsyncValue<OpenedFile>;
  progress: number | undefined;
} {
  const services = useServices();
  const { database } = useWorkspace();
  const [progress, setProgress] = useState<number>();

  const result = useAsyncValue(
    useCallback(
      () =>
        openFile(
          { resourceId, recentId, externalKey },
          {
            database,
            services,
            onProgress: setProgress,
            onRecentListError: () => showToast(i18n.t('reader:recent.notUpdated')),
          },
        ),
      [resourceId, recentId, externalKey, database, services],
    ),
  );
  return { result, progress };
}
