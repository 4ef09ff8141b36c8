import { useReducer, type ReactNode } from 'react';

import { WorkspaceLoader } from './WorkspaceLoader';

export interface WorkspaceProviderProps {
  children: ReactNode;
}

/** Provides the workspace. After a restore it remounts its children, so no stale state remains. */
export function WorkspaceProvider({ children }: WorkspaceProviderProps): ReactNode {
  const [openCount, reopenWorkspace] = useReducer((count: number) => count + 1, 0);

  return (
    <WorkspaceLoader key={openCount} onReopen={reopenWorkspace}>
      {children}
    </WorkspaceLoader>
  );
}
