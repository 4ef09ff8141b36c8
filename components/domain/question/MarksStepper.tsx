import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconAction } from '@/components/ui/IconAction';
import { useTone } from '@/components/ui/theme';
import { fontWeights, palette, radii, sizes, space, textSizes } from '@/constants/tokens';
import { clamp, parseDecimal } from '@/lib/common/numbers';
import { formatMarks, MAX_QUESTION_MARKS } from '@/lib/paper/marks';
import { areMarksValid } from '@/lib/paper/questionValidation';

/** The steps are ½, 1, 2, 3 and so on. Other values are typed. */
const LOWEST_STEP = 0.5;
/** The value and its caption share one row, whose height does not grow with the font. */
const MAX_STEPPER_FONT_SCALE = 1.15;

export interface MarksStepperProps {
  /** Read on mount only: key the stepper by its question. */
  initialMarks: number;
  isInvalid: boolean;
  /** Receives 0 while the text is not valid marks, which leaves the question incomplete. */
  onChange: (marks: number) => void;
}

/** A compact marks field that can be typed or stepped. */
export function MarksStepper({ initialMarks, isInvalid, onChange }: MarksStepperProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { accent, tint } = useTone(isInvalid ? 'danger' : undefined);
  const [text, setText] = useState(formatMarks(initialMarks));
  const label = t('marks.label');
  const typedMarks = Math.max(0, parseDecimal(text) ?? 0);

  function changeText(nextText: string): void {
    const marks = parseDecimal(nextText) ?? 0;
    setText(nextText);
    onChange(areMarksValid(marks) ? marks : 0);
  }

  function stepToMarks(marks: number): void {
    changeText(formatMarks(clamp(marks, LOWEST_STEP, MAX_QUESTION_MARKS)));
  }

  return (
    <View style={[styles.stepper, { backgroundColor: tint }]}>
      <IconAction
        icon="remove"
        size="md"
        color={accent}
        label={t('common:fields.decrease', { label })}
        isDisabled={typedMarks <= LOWEST_STEP}
        onPress={() => stepToMarks(Math.ceil(typedMarks) - 1)}
      />
      <View>
        <AppText
          aria-hidden
          size="caption"
          color={palette.muted}
          align="center"
          maxFontSizeMultiplier={MAX_STEPPER_FONT_SCALE}
          style={styles.caption}
        >
          {label}
        </AppText>
        <TextInput
          aria-label={label}
          value={text}
          onChangeText={changeText}
          keyboardType="decimal-pad"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_STEPPER_FONT_SCALE}
          style={styles.input}
        />
      </View>
      <IconAction
        icon="add"
        size="md"
        color={accent}
        label={t('common:fields.increase', { label })}
        isDisabled={typedMarks >= MAX_QUESTION_MARKS}
        onPress={() => stepToMarks(Math.floor(typedMarks) + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.md },
  caption: { position: 'absolute', left: 0, right: 0, bottom: space.xxs, pointerEvents: 'none' },
  input: {
    width: sizes.field,
    height: sizes.field,
    padding: 0,
    paddingBottom: space.lg,
    textAlign: 'center',
    fontSize: textSizes.large.fontSize,
    fontWeight: fontWeights.medium,
    color: palette.text,
  },
});
