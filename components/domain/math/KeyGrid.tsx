import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/tokens';
import {
  getKeyRows,
  NO_MODIFIERS,
  type KeyAction,
  type KeyTab,
  type MathKey,
} from '@/lib/math/keyboard/keyLayout';

import { KeyButton } from './KeyButton';
import { KeyFaceView } from './KeyFaceView';

export interface KeyGridProps {
  tab: KeyTab;
  rowHeight: number;
  isDisabled: boolean;
  onAction: (action: Exclude<KeyAction, { type: 'toggleModifier' }>) => void;
}

/** The keys of one tab. Memoised, so a key press renders none of them again. */
export const KeyGrid = memo(function KeyGrid({
  tab,
  rowHeight,
  isDisabled,
  onAction,
}: KeyGridProps): ReactNode {
  const [modifiers, setModifiers] = useState(NO_MODIFIERS);

  function handlePress(action: KeyAction): void {
    if (action.type !== 'toggleModifier') onAction(action);
    else setModifiers({ ...modifiers, [action.modifier]: !modifiers[action.modifier] });
  }

  function renderKey({ label, face, action, isShaded }: MathKey, index: number): ReactNode {
    const isChecked = action.type === 'toggleModifier' ? modifiers[action.modifier] : undefined;
    const restingVariant = isShaded ? 'shaded' : 'plain';
    return (
      <KeyButton
        key={index}
        label={label}
        role={isChecked === undefined ? 'button' : 'checkbox'}
        aria-checked={isChecked}
        disabled={isDisabled}
        variant={isChecked ? 'accent' : restingVariant}
        onPress={() => handlePress(action)}
      >
        <KeyFaceView face={face} color={isChecked ? palette.onAccent : palette.text} />
      </KeyButton>
    );
  }

  return getKeyRows(tab, modifiers).map((keys, rowIndex) => (
    <View key={rowIndex} style={[styles.row, { height: rowHeight }]}>
      {keys.map(renderKey)}
    </View>
  ));
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
