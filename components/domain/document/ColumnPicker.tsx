import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { fieldBoxStyle, FieldFrame } from '@/components/ui/FieldFrame';
import { useTone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, sizes, space } from '@/constants/tokens';
import { createRange } from '@/lib/common/createRange';
import type { ColumnCount } from '@/lib/richText/types';

const COLUMN_COUNTS = [1, 2, 3] as const;
const SKETCH_LINE_COUNT = 5;

export interface ColumnPickerProps {
  label: string;
  value: ColumnCount | null;
  onChange: (columnCount: ColumnCount) => void;
}

/** One, two or three columns, each shown as a sketch of its lines. */
export function ColumnPicker({ label, value, onChange }: ColumnPickerProps): ReactNode {
  const { t } = useTranslation('documents');
  const { accent, tint } = useTone();

  function renderChoice(columnCount: ColumnCount): ReactNode {
    const isSelected = columnCount === value;
    const color = isSelected ? accent : palette.muted;
    return (
      <Touchable
        key={columnCount}
        role="radio"
        aria-checked={isSelected}
        onPress={isSelected ? undefined : () => onChange(columnCount)}
        style={[styles.choice, isSelected && { borderColor: accent, backgroundColor: tint }]}
      >
        <View style={styles.sketch}>
          {createRange(columnCount).map((columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {createRange(SKETCH_LINE_COUNT).map((lineIndex) => (
                <View key={lineIndex} style={[styles.line, { backgroundColor: color }]} />
              ))}
            </View>
          ))}
        </View>
        <AppText weight="medium" color={color}>
          {t(`layout.columnCounts.${columnCount}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {COLUMN_COUNTS.map(renderChoice)}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: space.sm },
  choice: {
    ...fieldBoxStyle,
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  sketch: { width: sizes.touchTarget, flexDirection: 'row', gap: space.xs },
  column: { flex: 1, gap: space.xs },
  line: { height: space.xxs, borderRadius: radii.full },
});
