import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import type { StudioStore } from '@/hooks/figure/studioStore';
import { findObject, type Figure } from '@/lib/figure/figure';
import {
  addText,
  applyAxes,
  applyTemplate,
  plotPoint,
  setGraph,
  setLabel,
} from '@/lib/figure/studio/studioCommands';
import { selectObject, showSheet } from '@/lib/figure/studio/studioState';
import type { PrintedSize } from '@/lib/picture/pictureSize';

import { AxesSheet } from './AxesSheet';
import { FigureSizeSheet } from './FigureSizeSheet';
import { GraphSheet } from './GraphSheet';
import { LabelSheet } from './LabelSheet';
import { PartsSheet } from './PartsSheet';
import { PlotPointSheet } from './PlotPointSheet';
import { TemplateSheet } from './TemplateSheet';

export interface StudioSheetsProps {
  store: StudioStore;
  columnWidthPt: number;
  currentWidthPt?: number;
  onSave: (figure: Figure, size: PrintedSize) => Promise<void>;
  onDiscard: () => void;
}

/** Whichever of the studio's sheets is open. */
export function StudioSheets({
  store,
  onSave,
  onDiscard,
  ...widths
}: StudioSheetsProps): ReactNode {
  const { t } = useTranslation('figure');
  const sheet = useStore(store, (state) => state.sheet);
  const figure = useStore(store, (state) => state.figure);
  const { graphics } = store;
  const { axes } = figure;
  const closeSheet = (): void => store.dispatch(showSheet, null);
  // A double tap can arrive after the first one has closed the sheet in the store.
  const submitSheet: StudioStore['dispatch'] = (transition, ...parameters) => {
    if (store.getState().sheet === sheet) store.dispatch(transition, ...parameters);
  };

  switch (sheet?.kind) {
    case undefined:
      return null;
    case 'templates':
      return (
        <TemplateSheet
          graphics={graphics}
          onSubmit={(name) => submitSheet(applyTemplate, name)}
          onClose={closeSheet}
        />
      );
    case 'label':
      return (
        <LabelSheet
          figure={sheet.figure}
          object={findObject(sheet.figure, sheet.objectId)}
          onSubmit={(label) => submitSheet(setLabel, sheet, label)}
          onClose={closeSheet}
        />
      );
    case 'newText':
      return (
        <LabelSheet
          figure={figure}
          onSubmit={(label) => submitSheet(addText, sheet.position, label)}
          onClose={closeSheet}
        />
      );
    case 'axes':
      return (
        <AxesSheet
          initialAxes={axes}
          onSubmit={(nextAxes) => submitSheet(applyAxes, nextAxes)}
          onClose={closeSheet}
        />
      );
    case 'plot':
      return (
        axes && (
          <PlotPointSheet
            axes={axes}
            onSubmit={(...parameters) => submitSheet(plotPoint, ...parameters)}
            onClose={closeSheet}
          />
        )
      );
    case 'graph': {
      const object = findObject(figure, sheet.objectId);
      return (
        axes && (
          <GraphSheet
            axes={axes}
            initialGraph={object?.kind === 'graph' ? object : undefined}
            onSubmit={(graph) => submitSheet(setGraph, sheet.objectId, graph)}
            onClose={closeSheet}
          />
        )
      );
    }
    case 'parts':
      return (
        <PartsSheet
          figure={figure}
          onSelect={(objectId) => submitSheet(selectObject, objectId)}
          onClose={closeSheet}
        />
      );
    case 'size':
      return (
        <FigureSizeSheet
          graphics={graphics}
          figure={figure}
          {...widths}
          onSubmit={(size) => onSave(figure, size)}
          onClose={closeSheet}
        />
      );
    case 'discard':
      return (
        <DiscardPrompt
          title={t('studio.discardTitle')}
          message={t('studio.discardMessage')}
          onConfirm={onDiscard}
          onClose={closeSheet}
        />
      );
  }
}
