import { useCallback, useMemo, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { RecoveryPanel } from '@/components/panels/backup/RecoveryPanel';
import { LoadingView } from '@/components/ui/LoadingView';
import { Screen } from '@/components/ui/Screen';
import { showAutosaveErrorToast } from '@/hooks/app/toastStore';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { ServicesContext, useServices } from '@/hooks/app/useServices';
import { StorageContext, type StorageAccess } from '@/hooks/backup/useStorage';
import { useWorkspaceCleanup } from '@/hooks/backup/useWorkspaceCleanup';
import { WorkspaceContext } from '@/hooks/storage/useWorkspace';
import { deleteStaleFiles } from '@/lib/backup/cleanUpStorage';
import { activateSlot } from '@/lib/storage/slotState';
import { flushWorkspace, openWorkspace } from '@/lib/storage/workspace';

export interface WorkspaceLoaderProps {
  /** Must remount this component. */
  onReopen: () => void;
  children: ReactNode;
}

/** Opens the active workspace for its children, or shows the recovery screen. */
export function WorkspaceLoader({ onReopen, children }: WorkspaceLoaderProps): ReactNode {
  const services = useServices();
  const openResult = useAsyncValue(
    useCallback(async () => {
      // A file that cannot be deleted must not stop the app from starting.
      await deleteStaleFiles(services).catch(() => undefined);
      return openWorkspace(services, showAutosaveErrorToast);
    }, [services]),
  );
  const workspace = openResult.status === 'ready' ? openResult.value : null;
  useWorkspaceCleanup(workspace);

  const workspaceServices = useMemo(
    () => workspace && { ...services, fileStore: workspace.fileStore },
    [services, workspace],
  );
  const storageAccess = useMemo<StorageAccess>(
    () => ({
      storage: services,
      async switchWorkspace(slotIndex, replacedBy) {
        if (workspace) await flushWorkspace(workspace);
        await activateSlot(services, slotIndex, replacedBy);
        try {
          await workspace?.database.close();
        } finally {
          onReopen();
        }
      },
    }),
    [services, workspace, onReopen],
  );

  if (openResult.status === 'loading') {
    return (
      <Screen>
        <LoadingView />
      </Screen>
    );
  }
  return (
    <StorageContext value={storageAccess}>
      {openResult.status === 'error' ? (
        <Portal.Host>
          <RecoveryPanel error={openResult.error} onRetry={onReopen} />
        </Portal.Host>
      ) : (
        <ServicesContext value={workspaceServices}>
          <WorkspaceContext value={workspace}>{children}</WorkspaceContext>
        </ServicesContext>
      )}
    </StorageContext>
  );
}
