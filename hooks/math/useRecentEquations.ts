import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { addRecentEquation, RECENT_EQUATIONS } from '@/lib/math/keyboard/recentEquations';
import type { EquationNode } from '@/lib/richText/types';
import type { DatabaseReader } from '@/lib/storage/database';
import { readSetting } from '@/lib/storage/settingRepository';

const NO_EQUATIONS: EquationNode['attrs'][] = [];

async function readRecentEquations(reader: DatabaseReader): Promise<EquationNode['attrs'][]> {
  const sources = await readSetting(reader, RECENT_EQUATIONS);
  return sources.map((latex) => ({ latex, isDisplay: false }));
}

export function useRecentEquations(): {
  recentEquations: EquationNode['attrs'][];
  saveRecentEquation: (latex: string) => void;
} {
  const { database } = useWorkspace();
  const query = useDatabaseQuery(readRecentEquations);

  function saveRecentEquation(latex: string): void {
    database
      .runTransaction((transaction) => addRecentEquation(transaction, latex), { isSilent: true })
      // The list is only a shortcut. Autosave reports a failure to store the equation itself.
      .catch(() => undefined);
  }

  return {
    recentEquations: query.status === 'ready' ? query.value : NO_EQUATIONS,
    saveRecentEquation,
  };
}
