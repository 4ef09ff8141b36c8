import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { space } from '@/constants/tokens';
import { useBackupExport } from '@/hooks/backup/useBackupExport';

import { TransferDialog } from './TransferDialog';

const BUTTONS = [
  { target: 'save', icon: 'download-outline', variant: 'tinted' },
  { target: 'share', icon: 'share-outline', variant: 'filled' },
] as const;

/** The buttons that make a backup. */
export function BackupActions(): ReactNode {
  const { t } = useTranslation('backup');
  const { exportBackup, activeTarget, transfer, shareConfirmation } = useBackupExport();

  return (
    <View style={styles.row}>
      {BUTTONS.map(({ target, ...appearance }) => (
        <ActionButton
          key={target}
          {...appearance}
          label={t(`export.${target}`)}
          isBusy={activeTarget === target}
          onPress={() => exportBackup(target)}
          style={styles.button}
        />
      ))}
      {transfer && <TransferDialog {...transfer} />}
      {shareConfirmation && (
        <ConfirmPrompt
          {...shareConfirmation}
          title={t('export.sentTitle')}
          message={t('export.sentMessage')}
          confirmLabel={t('export.sentConfirm')}
          cancelLabel={t('export.sentCancel')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.md },
});
