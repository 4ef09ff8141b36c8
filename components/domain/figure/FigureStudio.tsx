import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { ErrorView } from '@/components/ui/ErrorView';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useServices } from '@/hooks/app/useServices';
import { hasUnsavedChanges } from '@/hooks/figure/studioStore';
import { useStudio } from '@/hooks/figure/useStudio';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import type { Figure } from '@/lib/figure/figure';
import { showSheet } from '@/lib/figure/studio/studioState';
import type { PrintedSize } from '@/lib/picture/pictureSize';
import type { FigureNode } from '@/lib/richText/types';
import { writeFigure } from '@/lib/storage/figureRepository';

import { StudioScreen } from './StudioScreen';
import { StudioSheets } from './StudioSheets';

export interface FigureStudioProps {
  /** `null` starts a new figure. */
  initialFigure: FigureNode['attrs'] | null;
  maxWidthPt: number;
  /** Called once the figure is stored. */
  onSubmit: (attrs: FigureNode['attrs']) => void;
  onClose: () => void;
}

/** The geometry studio, a full-screen overlay. */
export function FigureStudio({
  initialFigure,
  maxWidthPt,
  onSubmit,
  onClose,
}: FigureStudioProps): ReactNode {
  const { t } = useTranslation('figure');
  const { generateId } = useServices();
  const { database } = useWorkspace();
  const [sourceId, setSourceId] = useState(initialFigure?.figureId ?? null);
  const { store: studio, deleteDraft } = useStudio(sourceId);
  const store = studio.status === 'ready' ? studio.value : null;

  function leaveStudio(): void {
    if (store && hasUnsavedChanges(store)) store.dispatch(showSheet, { kind: 'discard' });
    else onClose();
  }

  function discardChanges(): void {
    deleteDraft();
    onClose();
  }

  async function saveFigure(figure: Figure, size: PrintedSize): Promise<void> {
    const figureId = generateId();
    await database.runTransaction(
      (transaction) => writeFigure(transaction, { ...figure, id: figureId, widthPt: size.widthPt }),
      { isSilent: true },
    );
    deleteDraft();
    onSubmit({ figureId, wrap: initialFigure?.wrap ?? 'inline', ...size });
  }

  return (
    <Overlay label={t('studio.title')} onClose={leaveStudio}>
      {store ? (
        <>
          <StudioScreen store={store} onLeave={leaveStudio} />
          <StudioSheets
            store={store}
            columnWidthPt={maxWidthPt}
            currentWidthPt={initialFigure?.widthPt}
            onSave={saveFigure}
            onDiscard={discardChanges}
          />
        </>
      ) : (
        <Screen>
          <TopBar title={t('studio.title')} leaveIcon="close" onLeave={onClose} />
          {studio.status === 'ready' ? (
            <ErrorView title={t('studio.missingTitle')} message={t('studio.missingMessage')}>
              <ActionButton label={t('studio.drawAgain')} onPress={() => setSourceId(null)} />
            </ErrorView>
          ) : (
            <AsyncContent source={studio} />
          )}
        </Screen>
      )}
    </Overlay>
  );
}
