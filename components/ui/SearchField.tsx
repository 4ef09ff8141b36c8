import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { palette, radii, sizes, space } from '@/constants/tokens';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconAction } from './IconAction';
import { useInputText } from './useInputText';

const MAX_QUERY_LENGTH = 200;

export interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A search box with a clear button. */
export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
  style,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [text, changeText] = useInputText(value, onChangeText);

  return (
    <View style={[styles.box, style]}>
      <Icon name="search" color={palette.muted} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={changeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
      />
      {text !== '' && (
        <IconAction
          icon="close-circle"
          size="md"
          color={palette.muted}
          label={t('search.clear')}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radii.md,
    backgroundColor: palette.inset,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field,
    paddingHorizontal: space.sm,
  },
});
