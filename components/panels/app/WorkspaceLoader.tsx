import { useCallback, useMemo, type ReactNode } from 'react';

import { RecoveryPanel } from '@/components/panels/backup/RecoveryPanel';
import { LoadingView } from '@/components/ui/LoadingView';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { Screen } from '@/components/ui/Screen';
import { showAutosaveErrorToast } from '@/hooks/app/toastStore';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { ServicesContext, useServices } from '@/hooks/app/useServices';
import { StorageContext, type StorageAccess } from '@/hooks/backup/useStorage';
import { useWorkspaceCleanup } from '@/hooks/backup/useWorkspaceCleanup';
import { WorkspaceContext } from '@/hooks/storage/useWorkspace';
import { loadActiveWorkspace, switchActiveWorkspace } from '@/lib/backup/activeWorkspace';

export interface WorkspaceLoaderProps {
  /** Must remount this component. */
  onReopen: () => void;
  children: ReactNode;
}

/** Opens the active workspace for its children, or shows the recovery screen. */
export function WorkspaceLoader({ onReopen, children }: WorkspaceLoaderProps): ReactNode {
  const services = useServices();
  const openResult = useAsyncValue(
    useCallback(() => loadActiveWorkspace(services, showAutosaveErrorToast), [services]),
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
        await switchActiveWorkspace(services, slotIndex, replacedBy);
        onReopen();
      },
    }),
    [services, onReopen],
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
        <OverlayHost>
          <RecoveryPanel error={openResult.error} onRetry={onReopen} />
        </OverlayHost>
      ) : (
        <ServicesContext value={workspaceServices}>
          <WorkspaceContext value={workspace}>{children}</WorkspaceContext>
        </ServicesContext>
      )}
    </StorageContext>
  );
}
