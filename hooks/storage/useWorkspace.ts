import { createContext, use } from 'react';

import type { Workspace } from '@/lib/storage/workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace requires a WorkspaceContext provider');
  return workspace;
}
