import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { space } from '@/constants/tokens';
import { parseNextChunk, type Sheet } from '@/lib/reader/sheet';

import { SheetView } from './SheetView';

/** For a workbook that holds only charts. */
const EMPTY_SHEET: Sheet = { name: '', readFirstRows: () => parseNextChunk([]) };

export interface WorkbookViewProps {
  sheets: Sheet[];
}

/** A workbook's sheet tabs and the selected sheet. */
export function WorkbookView({ sheets }: WorkbookViewProps): ReactNode {
  const { t } = useTranslation('reader');
  const [sheetIndex, setSheetIndex] = useState(0);

  return (
    <>
      {sheets.length > 1 && (
        <View style={styles.tabs}>
          <ChipGroup
            layout="scroll"
            label={t('sheet.tabs')}
            choices={sheets.map(({ name }, value) => ({ value, label: name }))}
            value={sheetIndex}
            onChange={setSheetIndex}
          />
        </View>
      )}
      <SheetView key={sheetIndex} sheet={sheets[sheetIndex] ?? EMPTY_SHEET} />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingBottom: space.sm },
});
