import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExportPreview } from '@/components/domain/preview/ExportPreview';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { IconAction } from '@/components/ui/IconAction';
import { space } from '@/constants/tokens';
import { showUndoToast } from '@/hooks/app/toastStore';
import { useServices } from '@/hooks/app/useServices';
import type { MeasureWidths } from '@/lib/pagination/measureWidths';
import { describeExportWarnings } from '@/lib/paper/exportWarnings';
import type { Paper } from '@/lib/paper/paper';
import { buildPaperCopy } from '@/lib/paper/print/buildPaperCopy';
import { changePaperLayout } from '@/lib/paper/templates';
import { formatVariantLetter } from '@/lib/paper/variants';
import type { RecordUpdater } from '@/lib/storage/recordStore';

import { PaperLayoutSheet } from './PaperLayoutSheet';
import { VariantSheet } from './VariantSheet';

export interface PaperPreviewProps {
  paper: Paper;
  onUpdate: (updater: RecordUpdater<Paper>) => void;
}

/** The export screen of a paper: its pupil's copy or answer key, for any set. */
export function PaperPreview({ paper, onUpdate }: PaperPreviewProps): ReactNode {
  const { t } = useTranslation('paperPreview');
  const { generateId } = useServices();
  const [showsAnswerKey, setShowsAnswerKey] = useState(false);
  const [selectedVariantIndex, setSelectedVariantIndex] = useState(0);
  const [openSheet, setOpenSheet] = useState<'layout' | 'variants' | null>(null);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const variantIndex = Math.min(selectedVariantIndex, paper.variantCount - 1);
  const exportWarnings = useMemo(() => describeExportWarnings(paper), [paper]);

  const buildDocument = useCallback(
    (measureWidths: MeasureWidths) =>
      buildPaperCopy(paper, { isAnswerKey: showsAnswerKey, variantIndex }, measureWidths),
    [paper, showsAnswerKey, variantIndex],
  );

  function changePaper(changes: Partial<Paper>): void {
    onUpdate((current) => ({ ...current, ...changes }));
  }

  function reshuffleVariants(): void {
    const { shuffleSeed } = paper;
    changePaper({ shuffleSeed: generateId() });
    setOpenSheet(null);
    // Set A is never shuffled, so it would show no change.
    setSelectedVariantIndex(Math.max(1, variantIndex));
    showUndoToast(t('sets.reshuffled'), () => changePaper({ shuffleSeed }));
  }

  const controls = (
    <View style={styles.controls}>
      <ChipScroller>
        <ChoiceChip
          role="radio"
          label={t('paper')}
          isSelected={!showsAnswerKey}
          onPress={() => setShowsAnswerKey(false)}
        />
        <ChoiceChip
          role="radio"
          label={t('answerKey')}
          isSelected={showsAnswerKey}
          onPress={() => setShowsAnswerKey(true)}
        />
        <ChoiceChip
          label={
            paper.variantCount > 1
              ? t('sets.name', { letter: formatVariantLetter(variantIndex) })
              : t('sets.title')
          }
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('variants')}
        />
      </ChipScroller>
    </View>
  );

  return (
    <>
      <ExportPreview
        tone="papers"
        buildDocument={buildDocument}
        exportWarnings={exportWarnings}
        controls={controls}
        onPageCountChange={setPageCount}
        topBarAction={
          <IconAction
            icon="options-outline"
            label={t('layout.title')}
            onPress={() => setOpenSheet('layout')}
          />
        }
      />
      {openSheet === 'layout' && (
        <PaperLayoutSheet
          layout={paper.layout}
          pageCount={pageCount}
          onChange={(changes) => onUpdate((current) => changePaperLayout(current, changes))}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'variants' && (
        <VariantSheet
          variantCount={paper.variantCount}
          variantIndex={variantIndex}
          onChangeCount={(variantCount) => changePaper({ variantCount })}
          onSelect={setSelectedVariantIndex}
          onReshuffle={reshuffleVariants}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { marginBottom: space.sm },
});
