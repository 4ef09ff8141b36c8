import { router } from 'expo-router';

import { useAsyncAction, type AsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { registerExternalFile } from '@/lib/reader/externalFiles';

/** Opens a picked file in the reader. Every file is offered, since many have a generic type. */
export function useFilePickerAction(navigation: 'navigate' | 'replace'): AsyncAction<[]> {
  const { pickFile } = useServices();

  return useAsyncAction(async () => {
    const file = await pickFile();
    if (file) router[navigation](registerExternalFile(file));
  });
}
