import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { DragList, type DraggableRowProps } from '@/components/ui/DragList';
import { palette, radii, space } from '@/constants/tokens';
import { useServices } from '@/hooks/app/useServices';
import type { PaperEditor } from '@/hooks/papers/usePaperEditor';
import { buildOutlineRows, resolveDrop, type OutlineRow } from '@/lib/paper/outline';
import { insertSection } from '@/lib/paper/paperEdits';
import { getSectionName } from '@/lib/paper/screenLabels';
import { createNextSection } from '@/lib/paper/templates';

import { ItemRow } from './ItemRow';
import { PaperHeaderCard } from './PaperHeaderCard';
import { SectionFooterRow } from './SectionFooterRow';
import { SectionHeaderRow } from './SectionHeaderRow';

export type PaperOutlineProps = Pick<
  PaperEditor,
  'paper' | 'updatePaper' | 'applyEdit' | 'editItem' | 'openSheet'
>;

/** The paper's header card, and its sections and questions as one draggable list. */
export const PaperOutline = memo(function PaperOutline({
  paper,
  updatePaper,
  applyEdit,
  editItem,
  openSheet,
}: PaperOutlineProps): ReactNode {
  const { t } = useTranslation('papers');
  const { generateId } = useServices();
  const { id: paperId, sections } = paper;
  const { labelLanguage } = paper.layout;
  const rows = useMemo(() => buildOutlineRows(sections), [sections]);

  const renderRow = useCallback(
    (row: OutlineRow, dragProps: DraggableRowProps): ReactNode => {
      const name = getSectionName(row.section, row.sectionIndex);
      const sectionProps = { section: row.section, name, openSheet };
      switch (row.kind) {
        case 'sectionHeader':
          return <SectionHeaderRow {...sectionProps} {...dragProps} />;
        case 'sectionFooter':
          return <SectionFooterRow {...sectionProps} paperId={paperId} />;
        case 'item':
          return (
            <ItemRow
              {...dragProps}
              item={row.item}
              questionNumber={row.questionNumber}
              labelLanguage={labelLanguage}
              editItem={editItem}
              openSheet={openSheet}
            />
          );
      }
    },
    [paperId, labelLanguage, editItem, openSheet],
  );

  function moveRow(fromIndex: number, toIndex: number): void {
    const edit = resolveDrop(rows, fromIndex, toIndex);
    if (edit) applyEdit(edit);
  }

  function addSection(): void {
    updatePaper((current) => insertSection(current, createNextSection(current, generateId)));
  }

  return (
    <DragList
      rows={rows}
      renderRow={renderRow}
      onDrop={moveRow}
      scrollsToAddedRows
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <PaperHeaderCard paper={paper} onPress={() => openSheet({ kind: 'details' })} />
          {sections.length === 0 && (
            <AppText color={palette.muted} align="center">
              {t('editor.noSections')}
            </AppText>
          )}
        </View>
      }
      ListFooterComponent={
        <ActionButton
          variant="text"
          icon="add"
          isCompact
          label={t('editor.addSection')}
          onPress={addSection}
          style={styles.addSection}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingTop: space.xs },
  header: { gap: space.xl, marginBottom: space.md },
  addSection: {
    paddingVertical: space.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.control,
  },
});
