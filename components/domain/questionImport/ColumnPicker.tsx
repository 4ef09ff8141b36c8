import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardList } from '@/components/ui/CardList';
import { CardRow } from '@/components/ui/CardRow';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { space } from '@/constants/tokens';
import { createRange } from '@/lib/common/createRange';
import { joinDetails } from '@/lib/common/joinDetails';
import type { QuestionTable } from '@/lib/questionImport/splitFile';
import { countColumns, formatColumnName } from '@/lib/reader/sheet';

const SAMPLE_CELL_COUNT = 3;

export interface ColumnPickerProps {
  table: QuestionTable;
  fileName: string;
  onSelect: (columnIndex: number) => void;
  onClose: () => void;
}

function listFilledColumns({
  rows,
  header,
}: QuestionTable): { index: number; title: string; sample: string }[] {
  const bodyRows = rows.slice(header.rowIndex + 1);
  return createRange(countColumns(rows))
    .map((index) => ({
      index,
      title: header.columns[index]?.title ?? '',
      sample: joinDetails(
        bodyRows.flatMap((row) => row[index]?.trim() || []).slice(0, SAMPLE_CELL_COUNT),
      ),
    }))
    .filter(({ title, sample }) => title || sample);
}

/** Asks which column of a spreadsheet holds the questions. */
export function ColumnPicker({ table, fileName, onSelect, onClose }: ColumnPickerProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const columns = useMemo(() => listFilledColumns(table), [table]);

  return (
    <Screen>
      <TopBar title={t('columns.title')} subtitle={fileName} onLeave={onClose} />
      <AppText size="title" weight="medium" style={styles.prompt}>
        {t('columns.prompt')}
      </AppText>
      <CardList
        data={columns}
        renderItem={({ item: { index, title, sample } }) => (
          <CardRow
            title={joinDetails([t('columns.name', { letter: formatColumnName(index) }), title])}
            subtitle={sample}
            onPress={() => onSelect(index)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
