import { useCallback, useEffect, useMemo } from 'react';

import { useAsyncValue, type AsyncValue } from '@/hooks/app/useAsyncValue';
import { useServices } from '@/hooks/app/useServices';
import { useDraft } from '@/hooks/storage/useDraft';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { EMPTY_FIGURE } from '@/lib/figure/figure';
import { offerDraft } from '@/lib/figure/studio/studioState';
import { defineDraftSetting, readFigure } from '@/lib/storage/figureRepository';

import { createStudioStore, hasUnsavedChanges, type StudioStore } from './studioStore';

export interface Studio {
  /** Its value is `null` when the stored figure is missing or unreadable. */
  store: AsyncValue<StudioStore | null>;
  deleteDraft: () => void;
}

/** Opens the figure `figureId`, or a new one for `null`. Every edit is autosaved as its draft. */
export function useStudio(figureId: string | null): Studio {
  const { loadGraphics } = useServices();
  const { database } = useWorkspace();
  const { readDraft, writeDraft } = useDraft(
    useMemo(() => defineDraftSetting(figureId), [figureId]),
  );
  const store = useAsyncValue(
    useCallback(async () => {
      const figure = figureId === null ? EMPTY_FIGURE : await readFigure(database, figureId);
      if (!figure) return null;
      const [graphics, draft] = await Promise.all([loadGraphics(), readDraft()]);
      const newStore = createStudioStore(figure, graphics);
      if (draft) newStore.dispatch(offerDraft, draft);
      return newStore;
    }, [figureId, database, loadGraphics, readDraft]),
  );
  const readyStore = store.status === 'ready' ? store.value : null;

  useEffect(
    () =>
      readyStore?.subscribe(({ figure }, previousState) => {
        if (figure === previousState.figure) return;
        writeDraft(hasUnsavedChanges(readyStore) ? figure : null);
      }),
    [readyStore, writeDraft],
  );

  return { store, deleteDraft: () => writeDraft(null) };
}
