import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { NumberField } from '@/components/ui/NumberField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { space } from '@/constants/tokens';
import {
  AXIS_FIELDS,
  DEFAULT_AXES,
  getAxisNames,
  MAX_AXIS_STEP_COUNT,
  MAX_AXIS_VALUE,
  validateAxis,
  type AxisField,
} from '@/lib/figure/axes';
import type { Axes } from '@/lib/figure/figure';

export interface AxesSheetProps {
  initialAxes: Axes | null;
  onSubmit: (axes: Axes) => void;
  onClose: () => void;
}

/** Asks for the range and grid step of a coordinate plane or a number line. */
export function AxesSheet({ initialAxes, onSubmit, onClose }: AxesSheetProps): ReactNode {
  const { t } = useTranslation(['figure', 'common']);
  const [axes, setAxes] = useState(initialAxes ?? DEFAULT_AXES);
  const [isTextValid, setIsTextValid] = useState<Partial<Record<AxisField, boolean>>>({});
  const axisNames = getAxisNames(axes);
  const errors = axisNames.flatMap((axisName) => validateAxis(axes, axisName) ?? []);
  const changeAxes = (fields: Partial<Axes>): void =>
    setAxes((current) => ({ ...current, ...fields }));

  /** Resets the y axis, whose fields a number line hides along with their errors. */
  function changeKind(isNumberLine: boolean): void {
    if (isNumberLine === axes.isNumberLine) return;
    const { yMin, yMax, yStep } = initialAxes ?? DEFAULT_AXES;
    changeAxes({ isNumberLine, yMin, yMax, yStep });
    setIsTextValid((current) => ({ ...current, yMin: true, yMax: true, yStep: true }));
  }

  function describeError(field: AxisField): string | undefined {
    const error = errors.find((candidate) => candidate.field === field);
    return error && t(`axes.errors.${error.code}`, { maximum: MAX_AXIS_STEP_COUNT });
  }

  const footer = (
    <ActionButton
      label={t(initialAxes ? 'common:done' : 'axes.add')}
      isDisabled={errors.length > 0 || Object.values(isTextValid).includes(false)}
      onPress={() => onSubmit(axes)}
    />
  );

  return (
    <BottomSheet title={t('axes.title')} onClose={onClose} footer={footer}>
      <SegmentedControl
        label={t('axes.kind')}
        choices={[
          { value: false, label: t('templates.coordinatePlane') },
          { value: true, label: t('templates.numberLine') },
        ]}
        value={axes.isNumberLine}
        onChange={changeKind}
      />
      {axisNames.map((axisName) => (
        <View key={axisName} style={styles.row}>
          {AXIS_FIELDS[axisName].map((field) => (
            <NumberField
              key={field}
              label={t(`axes.fields.${field}`)}
              value={axes[field]}
              minimum={-MAX_AXIS_VALUE}
              maximum={MAX_AXIS_VALUE}
              error={describeError(field)}
              onChange={(value) => changeAxes({ [field]: value })}
              onValidityChange={(isValid) =>
                setIsTextValid((current) => ({ ...current, [field]: isValid }))
              }
              style={styles.field}
            />
          ))}
        </View>
      ))}
      <View>
        {!axes.isNumberLine && (
          <SwitchRow
            label={t('axes.showsGrid')}
            value={axes.showsGrid}
            onChange={(showsGrid) => changeAxes({ showsGrid })}
          />
        )}
        <SwitchRow
          label={t('axes.showsNumbers')}
          value={axes.showsNumbers}
          onChange={(showsNumbers) => changeAxes({ showsNumbers })}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  field: { flex: 1 },
});
