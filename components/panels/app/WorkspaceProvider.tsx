import { useCallback, type ReactNode } from 'react';

import { AsyncContent } from '@/components/ui/AsyncContent';
import { Screen } from '@/components/ui/Screen';
import { showAutosaveErrorToast } from '@/hooks/app/toastStore';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { useServices } from '@/hooks/app/useServices';
import { WorkspaceContext } from '@/hooks/storage/useWorkspace';
import { openWorkspace } from '@/lib/storage/workspace';

export interface WorkspaceProviderProps {
  children: ReactNode;
}

/** Opens the database before it renders its children. */
export function WorkspaceProvider({ children }: WorkspaceProviderProps): ReactNode {
  const services = useServices();
  const workspace = useAsyncValue(
    useCallback(() => openWorkspace(services, showAutosaveErrorToast), [services]),
  );

  if (workspace.status !== 'ready')
    return (
      <Screen>
        <AsyncContent source={workspace} />
      </Screen>
    );
  return <WorkspaceContext value={workspace.value}>{children}</WorkspaceContext>;
}
