import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { TextScanner } from '@/components/domain/ocr/TextScanner';
import { ActionButton } from '@/components/ui/ActionButton';
import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { IconAction } from '@/components/ui/IconAction';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { Screen } from '@/components/ui/Screen';
import { TextArea } from '@/components/ui/TextArea';
import { TopBar } from '@/components/ui/TopBar';
import { useInputText } from '@/components/ui/useInputText';
import { space } from '@/constants/tokens';
import { showToast, showUndoToast } from '@/hooks/app/toastStore';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useBackButton } from '@/hooks/app/useBackButton';
import { useServices } from '@/hooks/app/useServices';

import { SourceTile } from './SourceTile';

export interface TextSourceScreenProps {
  labels: Record<'title' | 'field' | 'placeholder' | 'hint' | 'submit', string>;
  value: string;
  onChangeText: (text: string) => void;
  /** Returns why a pasted text is refused, which keeps a huge one out of the field. */
  validatePaste: (text: string) => string | null;
  errorMessage?: string;
  isBusy?: boolean;
  onSubmit: (text: string) => void;
  onOpenFile?: () => void;
  onClose: () => void;
}

/** Collects text by paste, scan or typing. A paste into the empty field is submitted at once. */
export function TextSourceScreen({
  labels,
  value,
  onChangeText,
  validatePaste,
  errorMessage,
  isBusy,
  onSubmit,
  onOpenFile,
  onClose,
}: TextSourceScreenProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const { readClipboardText } = useServices();
  const [text, changeText] = useInputText(value, onChangeText);
  const [overlay, setOverlay] = useState<'scanner' | 'discard' | null>(null);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isEmpty = text.trim() === '';
  const closeOverlay = (): void => setOverlay(null);
  const requestClose = isEmpty ? onClose : (): void => setOverlay('discard');
  useBackButton(requestClose);

  function appendText(addedText: string): void {
    changeText(isEmpty ? addedText : `${text.trimEnd()}\n${addedText}`);
    closeOverlay();
  }

  function clearText(): void {
    changeText('');
    showUndoToast(t('source.cleared'), () => changeText(text));
  }

  const pasteAction = useAsyncAction(async () => {
    const pastedText = await readClipboardText();
    const refusal =
      pastedText.trim() === '' ? t('source.emptyClipboard') : validatePaste(pastedText);
    if (refusal) return showToast(refusal);
    appendText(pastedText);
    if (isEmpty) onSubmit(pastedText);
  });

  return (
    <Screen
      footer={
        <ActionButton
          label={labels.submit}
          isDisabled={isEmpty}
          isBusy={isBusy}
          onPress={() => onSubmit(text)}
        />
      }
    >
      <TopBar title={labels.title} leaveIcon="close" onLeave={requestClose}>
        {!isEmpty && (
          <IconAction icon="trash-outline" label={t('source.clear')} onPress={clearText} />
        )}
        {isKeyboardVisible && (
          <IconAction
            icon="chevron-down"
            label={t('source.hideKeyboard')}
            onPress={Keyboard.dismiss}
          />
        )}
      </TopBar>
      <View style={styles.content}>
        {!isKeyboardVisible && (
          <View style={styles.tiles}>
            <SourceTile
              icon="clipboard-outline"
              variant="filled"
              label={t('source.paste')}
              onPress={pasteAction.run}
            />
            <SourceTile
              icon="scan-outline"
              label={t('source.scan')}
              onPress={() => setOverlay('scanner')}
            />
            {onOpenFile && (
              <SourceTile
                icon="folder-open-outline"
                label={t('source.openFile')}
                onPress={onOpenFile}
              />
            )}
          </View>
        )}
        {!!errorMessage && <NoticeBanner tone="danger" message={errorMessage} />}
        <TextArea
          label={labels.field}
          hint={isKeyboardVisible ? undefined : labels.hint}
          autoCorrect={false}
          placeholder={labels.placeholder}
          value={text}
          onChangeText={changeText}
        />
      </View>
      {overlay === 'scanner' && <TextScanner onSubmit={appendText} onClose={closeOverlay} />}
      {overlay === 'discard' && (
        <DiscardPrompt
          title={t('source.discardTitle')}
          message={t('source.discardMessage')}
          onConfirm={onClose}
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  tiles: { flexDirection: 'row', gap: space.md },
});
