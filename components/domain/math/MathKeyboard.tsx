import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextPrompt } from '@/components/ui/TextPrompt';
import { palette, radii, sizes, space } from '@/constants/tokens';
import { clamp } from '@/lib/common/numbers';
import type { KeyTab } from '@/lib/math/keyboard/keyLayout';
import type { MatrixEnvironment } from '@/lib/math/keyboard/templates';

import { ControlKeys, type ControlKeysProps } from './ControlKeys';
import { KeyGrid, type KeyGridProps } from './KeyGrid';
import { KeyTabs } from './KeyTabs';
import { MatrixPicker } from './MatrixPicker';

const MAX_ROW_HEIGHT = 56;
const ROW_SHARE_OF_SAFE_HEIGHT = 0.064;

export type MathKeyboardProps = Omit<ControlKeysProps, 'height'>;

/** The tabs and keys, with the sheets that some keys open. `onCommand` must be stable. */
export const MathKeyboard = memo(function MathKeyboard({
  isDisabled,
  canUndo,
  canRedo,
  onCommand,
}: MathKeyboardProps): ReactNode {
  const { t } = useTranslation(['math', 'common']);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const safeHeight = height - insets.top - insets.bottom;
  const rowHeight = Math.round(
    clamp(safeHeight * ROW_SHARE_OF_SAFE_HEIGHT, sizes.touchTarget, MAX_ROW_HEIGHT),
  );
  const [tab, setTab] = useState<KeyTab>('basic');
  const [matrixEnvironment, setMatrixEnvironment] = useState<MatrixEnvironment | null>(null);
  const [isTextPromptOpen, setIsTextPromptOpen] = useState(false);

  const handleAction = useCallback<KeyGridProps['onAction']>(
    (action) => {
      if (action.type === 'openMatrixPicker') setMatrixEnvironment(action.environment);
      else if (action.type === 'openTextPrompt') setIsTextPromptOpen(true);
      else onCommand(action);
    },
    [onCommand],
  );

  function insertMatrix(latex: string): void {
    onCommand({ type: 'insertLatex', latex });
    setMatrixEnvironment(null);
    setTab('basic');
  }

  // The background continues through the safe area that the screen leaves below its content.
  const insetStyle = { marginBottom: -insets.bottom, paddingBottom: insets.bottom };
  return (
    <View style={[styles.keyboard, insetStyle, width > sizes.contentMaxWidth && styles.centered]}>
      <KeyTabs selectedTab={tab} onSelect={setTab} />
      <View style={styles.keys}>
        <KeyGrid tab={tab} rowHeight={rowHeight} isDisabled={isDisabled} onAction={handleAction} />
        <ControlKeys
          height={rowHeight}
          isDisabled={isDisabled}
          canUndo={canUndo}
          canRedo={canRedo}
          onCommand={onCommand}
        />
      </View>
      {matrixEnvironment && (
        <MatrixPicker
          initialEnvironment={matrixEnvironment}
          onSubmit={insertMatrix}
          onClose={() => setMatrixEnvironment(null)}
        />
      )}
      {isTextPromptOpen && (
        <TextPrompt
          title={t('text.title')}
          label={t('text.field')}
          confirmLabel={t('common:add')}
          onSubmit={(text) => onCommand({ type: 'insertText', text })}
          onClose={() => setIsTextPromptOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  keyboard: {
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.inset,
  },
  centered: { borderTopWidth: 0, borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  keys: { padding: space.xs, paddingTop: space.xxs },
});
