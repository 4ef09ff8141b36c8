import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fontWeights, radii, sizes, space } from '@/constants/tokens';
import { clamp } from '@/lib/common/numbers';

import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldFrame } from './FieldFrame';
import { IconAction } from './IconAction';
import { useTone } from './theme';
import { useNumberText, type NumberInputOptions } from './useNumberText';

const SIGNIFICANT_DIGIT_COUNT = 12;

export interface StepperRowProps extends Omit<NumberInputOptions, 'onClear'> {
  label: string;
  value: number;
  step?: number;
  error?: string;
}

/** A labelled number that can be typed or stepped. */
export function StepperRow({ label, step = 1, error, ...options }: StepperRowProps): ReactNode {
  const { t } = useTranslation();
  const { accent, tint } = useTone();
  const { text, changeText, rangeError, keyboardType } = useNumberText(options);
  const { value, minimum, maximum } = options;

  function addToValue(increment: number): void {
    const sum = Number((value + increment).toPrecision(SIGNIFICANT_DIGIT_COUNT));
    changeText(String(clamp(sum, minimum, maximum)));
  }

  return (
    <FieldFrame error={rangeError ?? error}>
      <View style={styles.row}>
        <AppText weight="medium" style={styles.label}>
          {label}
        </AppText>
        <View style={[styles.button, { backgroundColor: tint }]}>
          <IconAction
            icon="remove"
            size="md"
            color={accent}
            label={t('fields.decrease', { label })}
            isDisabled={value <= minimum}
            onPress={() => addToValue(-step)}
          />
        </View>
        <AppTextInput
          aria-label={label}
          value={text}
          onChangeText={changeText}
          keyboardType={keyboardType}
          returnKeyType="done"
          selectTextOnFocus
          style={styles.input}
        />
        <View style={[styles.button, { backgroundColor: tint }]}>
          <IconAction
            icon="add"
            size="md"
            color={accent}
            label={t('fields.increase', { label })}
            isDisabled={value >= maximum}
            onPress={() => addToValue(step)}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingRight: space.sm },
  button: { borderRadius: radii.md },
  input: {
    width: sizes.touchTarget + space.lg,
    minHeight: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    fontWeight: fontWeights.medium,
  },
});
