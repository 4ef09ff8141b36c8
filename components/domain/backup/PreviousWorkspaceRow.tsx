import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { palette, space } from '@/constants/tokens';
import { formatDateTime } from '@/lib/backup/labels';
import type { PreviousSlot } from '@/lib/storage/slotState';

import { SwitchWorkspacePrompt } from './SwitchWorkspacePrompt';

export interface PreviousWorkspaceRowProps {
  previousSlot: PreviousSlot;
  isMostRecent: boolean;
  onDelete: () => Promise<void>;
}

/** Offers to return to, or delete, one previous workspace. */
export function PreviousWorkspaceRow({
  previousSlot,
  isMostRecent,
  onDelete,
}: PreviousWorkspaceRowProps): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const [prompt, setPrompt] = useState<'switch' | 'delete' | null>(null);
  const closePrompt = (): void => setPrompt(null);
  const date = formatDateTime(previousSlot.replacedAt);
  const isUndo = isMostRecent && previousSlot.replacedBy === 'restore';

  return (
    <View style={!isMostRecent && styles.olderRow}>
      <AppText color={palette.muted}>
        {t(`previous.messages.${previousSlot.replacedBy}`, { date })}
      </AppText>
      <View style={styles.actions}>
        <ActionButton
          label={t(isUndo ? 'previous.undo' : 'previous.switch')}
          icon={isUndo ? 'arrow-undo-outline' : 'swap-horizontal'}
          variant="tinted"
          isCompact
          onPress={() => setPrompt('switch')}
        />
        <ActionButton
          label={t('common:delete')}
          accessibilityLabel={t('previous.deleteLabel')}
          variant="text"
          tone="danger"
          isCompact
          onPress={() => setPrompt('delete')}
        />
      </View>
      {prompt === 'switch' && (
        <SwitchWorkspacePrompt previousSlot={previousSlot} onClose={closePrompt} />
      )}
      {prompt === 'delete' && (
        <ConfirmPrompt
          title={t('previous.deleteTitle')}
          message={t('previous.deleteMessage', { date })}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={onDelete}
          onClose={closePrompt}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  olderRow: { marginTop: space.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.md,
    marginBottom: space.xs,
  },
});
