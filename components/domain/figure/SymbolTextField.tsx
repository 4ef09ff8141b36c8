import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, serifFontFamilies, sizes, space } from '@/constants/tokens';

export interface SymbolKey {
  text: string;
  /** Shown in place of `text`, for a symbol that is hard to recognise alone. */
  caption?: string;
}

export interface SymbolTextFieldProps extends TextFieldProps {
  keyRows: SymbolKey[][];
  maxLength: number;
  /** Shown between the field and the keys. */
  children?: ReactNode;
}

/** A focused text field with keys for symbols that a phone's keyboard hides. */
export function SymbolTextField({
  keyRows,
  children,
  ...fieldProps
}: SymbolTextFieldProps): ReactNode {
  const { t } = useTranslation('figure');
  const { value, maxLength, onChangeText } = fieldProps;
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef({ start: value.length, end: value.length });
  // Set only after a key: a selection that is always controlled fights Android's keyboards.
  const [caret, setCaret] = useState<{ start: number; end: number }>();

  function insertText(text: string): void {
    const { start, end } = selectionRef.current;
    const nextValue = value.slice(0, start) + text + value.slice(end);
    if (nextValue.length > maxLength) return;
    selectionRef.current = { start: start + text.length, end: start + text.length };
    onChangeText(nextValue);
    setCaret(selectionRef.current);
    inputRef.current?.focus();
  }

  function changeText(text: string): void {
    const caretIndex = Math.max(0, selectionRef.current.end + text.length - value.length);
    selectionRef.current = { start: caretIndex, end: caretIndex };
    setCaret(undefined);
    onChangeText(text);
  }

  return (
    <View style={styles.group}>
      <TextField
        ref={inputRef}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        {...fieldProps}
        selection={caret}
        onChangeText={changeText}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setCaret(undefined);
        }}
      />
      {children}
      {keyRows.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map(({ text, caption = text.trim() }) => (
            <Touchable
              key={text}
              aria-label={t('label.insertSymbol', { symbol: caption })}
              onPress={() => insertText(text)}
              style={styles.key}
            >
              <AppText size="title" style={styles.symbol}>
                {caption}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  key: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: palette.inset,
  },
  symbol: { fontFamily: serifFontFamilies.regular },
});
