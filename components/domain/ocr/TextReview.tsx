import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { IconAction } from '@/components/ui/IconAction';
import { Screen } from '@/components/ui/Screen';
import { TextArea } from '@/components/ui/TextArea';
import { TopBar } from '@/components/ui/TopBar';
import { space } from '@/constants/tokens';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useBackButton } from '@/hooks/app/useBackButton';

export interface TextReviewProps {
  recognizedText: string;
  onSubmit: (text: string) => unknown;
  onRetake: () => void;
  onDiscard: () => void;
}

/** The recognised text in an editable field. Leaving after a correction asks first. */
export function TextReview({
  recognizedText,
  onSubmit,
  onRetake,
  onDiscard,
}: TextReviewProps): ReactNode {
  const { t } = useTranslation(['tools', 'common']);
  const [text, setText] = useState(recognizedText);
  const [pendingExit, setPendingExit] = useState<{ run: () => void } | null>(null);
  const insertAction = useAsyncAction(() => onSubmit(text.trim()));

  function requestExit(run: () => void): void {
    if (text === recognizedText) run();
    else setPendingExit({ run });
  }
  useBackButton(() => requestExit(onRetake));

  const footer = (
    <View style={styles.actions}>
      <ActionButton
        label={t('common:discard')}
        variant="tinted"
        tone="neutral"
        onPress={() => requestExit(onDiscard)}
        style={styles.action}
      />
      <ActionButton
        label={t('ocr.insert')}
        isDisabled={text.trim() === ''}
        onPress={insertAction.run}
        style={styles.action}
      />
    </View>
  );

  return (
    <Screen footer={footer}>
      <TopBar title={t('ocr.reviewTitle')} leaveIcon="close" onLeave={() => requestExit(onDiscard)}>
        <IconAction
          icon="camera-outline"
          label={t('ocr.retake')}
          onPress={() => requestExit(onRetake)}
        />
      </TopBar>
      <TextArea
        label={t('ocr.reviewLabel')}
        hint={t('ocr.reviewHint')}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      {pendingExit && (
        <DiscardPrompt
          title={t('ocr.discardTitle')}
          message={t('ocr.discardMessage')}
          onConfirm={pendingExit.run}
          onClose={() => setPendingExit(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flex: 1 },
  field: { padding: space.lg, paddingTop: space.xs },
});
