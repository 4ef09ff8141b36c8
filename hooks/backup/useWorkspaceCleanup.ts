import { useEffect } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { cleanUpWorkspace } from '@/lib/backup/cleanUpStorage';
import type { Workspace } from '@/lib/storage/workspace';

/** Lets the first screen's queries run first. */
export const CLEANUP_DELAY_MS = 10_000;

/** Cleans up once after `workspace` opens. */
export function useWorkspaceCleanup(workspace: Workspace | null): void {
  const { getCurrentTime } = useServices();

  useEffect(() => {
    if (!workspace) return;
    const timer = setTimeout(() => {
      // A failed clean-up only leaves data in place, and the next launch repeats it.
      cleanUpWorkspace(workspace, getCurrentTime()).catch(() => undefined);
    }, CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [workspace, getCurrentTime]);
}
