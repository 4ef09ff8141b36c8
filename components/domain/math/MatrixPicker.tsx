import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useTone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, sizes, space } from '@/constants/tokens';
import { createRange } from '@/lib/common/createRange';
import {
  buildMatrixLatex,
  MAX_MATRIX_SIZE,
  type MatrixEnvironment,
} from '@/lib/math/keyboard/templates';

const ENVIRONMENTS: MatrixEnvironment[] = ['bmatrix', 'pmatrix', 'vmatrix'];
const COUNTS = createRange(MAX_MATRIX_SIZE, 1);

export interface MatrixPickerProps {
  initialEnvironment: MatrixEnvironment;
  onSubmit: (latex: string) => void;
  onClose: () => void;
}

/** A sheet that chooses the size and brackets of a matrix or determinant. */
export function MatrixPicker({
  initialEnvironment,
  onSubmit,
  onClose,
}: MatrixPickerProps): ReactNode {
  const { t } = useTranslation('math');
  const { accent, tint } = useTone();
  const [environment, setEnvironment] = useState(initialEnvironment);
  const [corner, setCorner] = useState({ rowCount: 2, columnCount: 2 });
  const isDeterminant = environment === 'vmatrix';
  const order = Math.max(corner.rowCount, corner.columnCount);
  const size = isDeterminant ? { rowCount: order, columnCount: order } : corner;

  function renderCell(rowCount: number, columnCount: number): ReactNode {
    const isIncluded = rowCount <= size.rowCount && columnCount <= size.columnCount;
    return (
      <Touchable
        key={columnCount}
        role="radio"
        aria-label={t('matrix.size', { rowCount, columnCount })}
        aria-checked={rowCount === size.rowCount && columnCount === size.columnCount}
        onPress={() => setCorner({ rowCount, columnCount })}
        style={styles.target}
      >
        <View
          style={[
            styles.cell,
            isIncluded && { borderWidth: 2, borderColor: accent, backgroundColor: tint },
          ]}
        />
      </Touchable>
    );
  }

  return (
    <BottomSheet
      title={t('matrix.title')}
      onClose={onClose}
      footer={
        <ActionButton
          label={t(isDeterminant ? 'matrix.addDeterminant' : 'matrix.addMatrix', size)}
          onPress={() => onSubmit(buildMatrixLatex(environment, size.rowCount, size.columnCount))}
        />
      }
    >
      <SegmentedControl
        label={t('matrix.brackets')}
        choices={ENVIRONMENTS.map((value) => ({ value, label: t(`matrix.${value}`) }))}
        value={environment}
        onChange={setEnvironment}
      />
      <View role="radiogroup" aria-label={t('matrix.title')} style={styles.grid}>
        {COUNTS.map((rowCount) => (
          <View key={rowCount} style={styles.row}>
            {COUNTS.map((columnCount) => renderCell(rowCount, columnCount))}
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center' },
  row: { flexDirection: 'row' },
  target: { width: sizes.field, height: sizes.field, padding: space.xs },
  cell: {
    flex: 1,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: palette.insetStrong,
    backgroundColor: palette.background,
  },
});
