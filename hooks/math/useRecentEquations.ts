import { useCallback } from 'react';

import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { useDraft } from '@/hooks/storage/useDraft';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import {
  addRecentEquation,
  EQUATION_DRAFT,
  RECENT_EQUATIONS,
} from '@/lib/math/keyboard/recentEquations';
import type { EquationNode } from '@/lib/richText/types';
import { runOptionalWrite } from '@/lib/storage/optionalWrite';
import { readSetting } from '@/lib/storage/settingRepository';

const NO_EQUATIONS: EquationNode['attrs'][] = [];

/** An equation that was being edited when the process was killed comes first. */
export function useRecentEquations(): {
  recentEquations: EquationNode['attrs'][];
  saveRecentEquation: (latex: string) => void;
} {
  const { database } = useWorkspace();
  const { readDraft } = useDraft(EQUATION_DRAFT);
  const query = useAsyncValue(
    useCallback(async () => {
      const draft = await readDraft();
      const sources = await readSetting(database, RECENT_EQUATIONS);
      return [...new Set(draft ? [draft, ...sources] : sources)].map((latex) => ({
        latex,
        isDisplay: false,
      }));
    }, [database, readDraft]),
  );

  function saveRecentEquation(latex: string): void {
    runOptionalWrite(database, (transaction) => addRecentEquation(transaction, latex));
  }

  return {
    recentEquations: query.status === 'ready' ? query.value : NO_EQUATIONS,
    saveRecentEquation,
  };
}
