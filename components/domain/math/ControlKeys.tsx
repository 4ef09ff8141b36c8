import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { palette } from '@/constants/tokens';
import type { EquationCommand } from '@/lib/math/keyboard/editorState';

import { KeyButton } from './KeyButton';
import { MAX_KEY_FONT_SCALE } from './KeyFaceView';

export interface ControlKeysProps {
  height: number;
  /** Leaves only undo and redo available. */
  isDisabled: boolean;
  canUndo: boolean;
  canRedo: boolean;
  onCommand: (command: EquationCommand) => void;
}

/** The keyboard's bottom row: history, caret movement and backspace. */
export function ControlKeys({
  height,
  isDisabled,
  canUndo,
  canRedo,
  onCommand,
}: ControlKeysProps): ReactNode {
  const { t } = useTranslation(['math', 'common']);

  return (
    <View style={[styles.row, { height }]}>
      {(['undo', 'redo'] as const).map((type) => (
        <KeyButton
          key={type}
          label={t(`common:${type}`)}
          variant="shaded"
          disabled={type === 'undo' ? !canUndo : !canRedo}
          onPress={() => onCommand({ type })}
        >
          <Icon name={`arrow-${type}-outline`} size="lg" />
        </KeyButton>
      ))}
      {(['left', 'right'] as const).map((direction) => (
        <KeyButton
          key={direction}
          label={t(`controls.${direction}`)}
          variant="shaded"
          isRepeating
          disabled={isDisabled}
          onPress={() => onCommand({ type: 'moveCaret', direction })}
        >
          <Icon name={direction === 'left' ? 'chevron-back' : 'chevron-forward'} size="lg" />
        </KeyButton>
      ))}
      <KeyButton
        label={t('controls.nextSlot')}
        variant="accent"
        columnCount={2}
        disabled={isDisabled}
        onPress={() => onCommand({ type: 'moveToNextSlot' })}
      >
        <AppText
          weight="medium"
          color={palette.onAccent}
          maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}
        >
          {t('controls.nextSlot')}
        </AppText>
      </KeyButton>
      <KeyButton
        label={t('controls.backspace')}
        variant="shaded"
        isRepeating
        disabled={isDisabled}
        onPress={() => onCommand({ type: 'deleteBackward' })}
      >
        <Icon name="backspace-outline" size="lg" />
      </KeyButton>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
