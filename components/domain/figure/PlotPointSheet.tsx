import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { NumberField } from '@/components/ui/NumberField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { space } from '@/constants/tokens';
import { AXIS_FIELDS, getAxisNames, type AxisName, type AxisValues } from '@/lib/figure/axes';
import type { Axes } from '@/lib/figure/figure';

export interface PlotPointSheetProps {
  axes: Axes;
  onSubmit: (values: AxisValues, showsCoordinates: boolean) => void;
  onClose: () => void;
}

/** Asks for the coordinates of a point within the axes' range. */
export function PlotPointSheet({ axes, onSubmit, onClose }: PlotPointSheetProps): ReactNode {
  const { t } = useTranslation('figure');
  const [values, setValues] = useState<Record<AxisName, number | null>>({ x: null, y: null });
  const [isTextValid, setIsTextValid] = useState({ x: false, y: false });
  const [showsCoordinates, setShowsCoordinates] = useState(!axes.isNumberLine);
  const axisNames = getAxisNames(axes);

  const footer = (
    <ActionButton
      label={t('plot.confirm')}
      isDisabled={!axisNames.every((axisName) => isTextValid[axisName])}
      onPress={() => onSubmit({ xValue: values.x ?? 0, yValue: values.y ?? 0 }, showsCoordinates)}
    />
  );

  return (
    <BottomSheet title={t('plot.title')} onClose={onClose} footer={footer}>
      <View style={styles.row}>
        {axisNames.map((axisName) => {
          const [minField, maxField] = AXIS_FIELDS[axisName];
          return (
            <NumberField
              key={axisName}
              label={t(`plot.${axisName}`)}
              value={values[axisName]}
              minimum={axes[minField]}
              maximum={axes[maxField]}
              autoFocus={axisName === 'x'}
              onChange={(value) => setValues((current) => ({ ...current, [axisName]: value }))}
              onValidityChange={(isValid) =>
                setIsTextValid((current) => ({ ...current, [axisName]: isValid }))
              }
              style={styles.field}
            />
          );
        })}
      </View>
      <SwitchRow
        label={t('plot.showsCoordinates')}
        value={showsCoordinates}
        onChange={setShowsCoordinates}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  field: { flex: 1 },
});
