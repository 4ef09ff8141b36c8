import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { MAX_KEY_FONT_SCALE } from '@/components/domain/math/KeyFaceView';
import { AppText } from '@/components/ui/AppText';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, serifFontFamilies, sizes, space } from '@/constants/tokens';

export interface SymbolKey {
  text: string;
  /** Shown in place of `text`, for a symbol that is hard to recognise alone. */
  caption?: string;
  /** Follows the selected text instead of replacing it. */
  isSuffix?: boolean;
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
  selectTextOnFocus,
  children,
  ...fieldProps
}: SymbolTextFieldProps): ReactNode {
  const { t } = useTranslation('figure');
  const { value, maxLength, onChangeText } = fieldProps;
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef({ start: selectTextOnFocus ? 0 : value.length, end: value.length });
  // Set only after a key: a selection that is always controlled fights Android's keyboards.
  const [caret, setCaret] = useState<{ start: number; end: number }>();
  const [isEdited, setIsEdited] = useState(false);

  function insertSymbol({ text, isSuffix }: SymbolKey): void {
    const { end } = selectionRef.current;
    const start = isSuffix ? end : selectionRef.current.start;
    const nextValue = value.slice(0, start) + text + value.slice(end);
    if (nextValue.length > maxLength) return;
    selectionRef.current = { start: start + text.length, end: start + text.length };
    onChangeText(nextValue);
    setIsEdited(true);
    setCaret(selectionRef.current);
    inputRef.current?.focus();
  }

  function changeText(text: string): void {
    const caretIndex = Math.max(0, selectionRef.current.end + text.length - value.length);
    selectionRef.current = { start: caretIndex, end: caretIndex };
    setCaret(undefined);
    setIsEdited(true);
    onChangeText(text);
  }

  return (
    <View style={styles.group}>
      <TextField
        ref={inputRef}
        autoFocus
        selectTextOnFocus={selectTextOnFocus && !isEdited}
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
          {keys.map(({ text, isSuffix, caption = text.trim() }) => (
            <Touchable
              key={text}
              aria-label={t('label.insertSymbol', { symbol: caption })}
              onPress={() => insertSymbol({ text, isSuffix })}
              style={styles.key}
            >
              <View style={styles.cap}>
                <AppText
                  size="title"
                  maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}
                  style={styles.symbol}
                >
                  {caption}
                </AppText>
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  row: { flexDirection: 'row', marginHorizontal: -space.xs },
  key: { flex: 1, paddingHorizontal: space.xs },
  cap: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: palette.inset,
  },
  symbol: { fontFamily: serifFontFamilies.regular },
});
