import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { SectionCard } from '@/components/ui/SectionCard';
import { palette, space } from '@/constants/tokens';
import { usePreviousSlot } from '@/hooks/backup/usePreviousSlot';
import { formatDateTime } from '@/lib/backup/labels';

import { SwitchWorkspacePrompt } from './SwitchWorkspacePrompt';

/** Offers to return to, or delete, the workspace that a restore replaced. */
export function PreviousWorkspaceCard(): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const { previousSlot, deletePreviousSlot } = usePreviousSlot();
  const [prompt, setPrompt] = useState<'switch' | 'delete' | null>(null);
  const closePrompt = (): void => setPrompt(null);

  if (!previousSlot) return null;
  const { replacedBy, replacedAt } = previousSlot;

  return (
    <SectionCard title={t('previous.title')}>
      <AppText color={palette.muted}>
        {t(`previous.messages.${replacedBy}`, { date: formatDateTime(replacedAt) })}
      </AppText>
      <View style={styles.actions}>
        <ActionButton
          label={t(replacedBy === 'restore' ? 'previous.undo' : 'previous.switch')}
          icon={replacedBy === 'restore' ? 'arrow-undo-outline' : 'swap-horizontal'}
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
          message={t('previous.deleteMessage')}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={deletePreviousSlot}
          onClose={closePrompt}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.md,
    marginBottom: space.xs,
  },
});
