import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useTone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { elevations, palette, radii, serifFontFamilies, space } from '@/constants/tokens';
import type { CalculatorKey } from '@/lib/calculator/keypad';

/** Five labels as long as sinh⁻¹ must fit across a small phone. */
const MAX_KEY_FONT_SCALE = 1.1;

export interface CalculatorKeyButtonProps {
  calculatorKey: CalculatorKey;
  /** When set, the key is a toggle. */
  isChecked?: boolean;
  onPress: () => void;
}

/** One key of the calculator. */
export function CalculatorKeyButton({
  calculatorKey: { name, face, isNumeric, command },
  isChecked,
  onPress,
}: CalculatorKeyButtonProps): ReactNode {
  const { t } = useTranslation('tools');
  const { accent } = useTone();
  const isAccented = isChecked || command === 'equals';
  const color = isAccented ? palette.onAccent : palette.text;
  const restingColor = isNumeric ? palette.surface : palette.insetStrong;

  /** Starts with the key's own letters, which a voice control user says to press it. */
  function getSpokenLabel(): string {
    if (!name) return face.text;
    const label = t(`calculator.keys.${name}`);
    const faceText = [face.prefix, face.text, face.superscript].join(' ').trim();
    return faceText.length > 1 ? `${faceText}, ${label}` : label;
  }

  function renderText(text: string, ...textStyles: (TextStyle | false | undefined)[]): ReactNode {
    return (
      <AppText
        size="large"
        color={color}
        maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}
        style={[face.isItalic && styles.italic, textStyles]}
      >
        {text}
      </AppText>
    );
  }

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={getSpokenLabel()}
      onPress={onPress}
      style={[styles.key, { backgroundColor: isAccented ? accent : restingColor }]}
    >
      {!!face.prefix && renderText(face.prefix, styles.raised)}
      {command === 'backspace' ? (
        <Icon name="backspace-outline" size="lg" />
      ) : (
        renderText(face.text, (face.isItalic || face.text.length === 1) && styles.symbol)
      )}
      {!!face.superscript && renderText(face.superscript, styles.raised)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    ...elevations.card,
  },
  symbol: { fontSize: 22, lineHeight: 30 },
  italic: { fontFamily: serifFontFamilies.italic, paddingHorizontal: 1 },
  raised: { fontSize: 13, marginBottom: space.md },
});
