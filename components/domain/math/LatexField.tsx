import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/tokens';
import { stripMathDelimiters } from '@/lib/math/keyboard/templates';

export interface LatexFieldProps {
  initialLatex: string;
  onChange: (latex: string) => void;
}

/** The equation's source, typed on the system keyboard. */
export function LatexField({ initialLatex, onChange }: LatexFieldProps): ReactNode {
  const { t } = useTranslation('math');
  const [text, setText] = useState(initialLatex);

  function changeText(nextText: string): void {
    setText(nextText);
    onChange(stripMathDelimiters(nextText));
  }

  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.scroller}>
      <TextField
        label={t('latex.field')}
        placeholder={t('latex.placeholder')}
        value={text}
        onChangeText={changeText}
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        style={styles.field}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, maxHeight: '40%' },
  field: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
