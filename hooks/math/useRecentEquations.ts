import { useCallback } from 'react';

import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { addRecentEquation, readRecentEquations } from '@/lib/math/keyboard/recentEquations';
import type { EquationNode } from '@/lib/richText/types';
import { runOptionalWrite } from '@/lib/storage/optionalWrite';

const NO_EQUATIONS: EquationNode['attrs'][] = [];

export function useRecentEquations(): {
  recentEquations: EquationNode['attrs'][];
  saveRecentEquation: (latex: string) => void;
} {
  const { database } = useWorkspace();
  const query = useAsyncValue(
    useCallback(async () => {
      const sources = await readRecentEquations(database);
      return sources.map((latex) => ({ latex, isDisplay: false }));
    }, [database]),
  );

  function saveRecentEquation(latex: string): void {
    runOptionalWrite(database, (transaction) => addRecentEquation(transaction, latex));
  }

  return {
    recentEquations: query.status === 'ready' ? query.value : NO_EQUATIONS,
    saveRecentEquation,
  };
}
