import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { IconAction } from '@/components/ui/IconAction';
import { useTone } from '@/components/ui/theme';
import { fontWeights, palette, radii, sizes, space } from '@/constants/tokens';
import { clamp, parseDecimal } from '@/lib/common/numbers';
import { formatMarks, MAX_QUESTION_MARKS } from '@/lib/paper/marks';
import { areMarksValid } from '@/lib/paper/questionValidation';

/** The steps are ½, 1, 2, 3 and so on. Other values are typed. */
const LOWEST_STEP = 0.5;
/** The value and its caption share one row, whose height does not grow with the font. */
const MAX_STEPPER_FONT_SCALE = 1.15;

export interface MarksStepperProps {
  marks: number;
  isInvalid: boolean;
  /** Receives 0 while the text is not valid marks, which leaves the question incomplete. */
  onChange: (marks: number) => void;
}

function parseMarks(text: string): number {
  const marks = parseDecimal(text) ?? 0;
  return areMarksValid(marks) ? marks : 0;
}

/** A compact marks field that can be typed or stepped. */
export function MarksStepper({ marks, isInvalid, onChange }: MarksStepperProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { accent, tint } = useTone(isInvalid ? 'danger' : undefined);
  const [typedText, setTypedText] = useState(formatMarks(marks));
  // Removing a part can change `marks` without any typing.
  const text = parseMarks(typedText) === marks ? typedText : formatMarks(marks);
  const label = t('marks.label');
  const typedMarks = Math.max(0, parseDecimal(text) ?? 0);

  function changeText(nextText: string): void {
    setTypedText(nextText);
    onChange(parseMarks(nextText));
  }

  function stepToMarks(nextMarks: number): void {
    changeText(formatMarks(clamp(nextMarks, LOWEST_STEP, MAX_QUESTION_MARKS)));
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
        <AppTextInput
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
    fontWeight: fontWeights.medium,
  },
});
