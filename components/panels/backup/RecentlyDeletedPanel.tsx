import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DeletedRecordCard } from '@/components/domain/backup/DeletedRecordCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { CardList } from '@/components/ui/CardList';
import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { IconAction } from '@/components/ui/IconAction';
import { Illustration } from '@/components/ui/Illustration';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { palette, space } from '@/constants/tokens';
import { navigateBack } from '@/hooks/app/navigateBack';
import { showToast } from '@/hooks/app/toastStore';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { useTransactionAction } from '@/hooks/storage/useTransactionAction';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { describePurge, getDeletedRecordTitle } from '@/lib/backup/labels';
import { DELETED_RECORD_RETENTION_DAYS } from '@/lib/backup/retention';
import {
  listDeletedRecords,
  purgeRecords,
  undeleteRecord,
  type DeletedRecord,
} from '@/lib/storage/deletedRecordRepository';

/** The deleted papers and documents that can still be restored. */
export function RecentlyDeletedPanel(): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const { database } = useWorkspace();
  const recordsQuery = useDatabaseQuery(listDeletedRecords);
  const [menuRecord, setMenuRecord] = useState<DeletedRecord | null>(null);
  const [recordsToPurge, setRecordsToPurge] = useState<DeletedRecord[] | null>(null);
  const purgeAction = useTransactionAction(purgeRecords);
  const undeleteAction = useAsyncAction(async (record: DeletedRecord) => {
    await database.runTransaction((transaction) => undeleteRecord(transaction, record));
    showToast(t(`deleted.restored.${record.kind}`));
  });

  function renderRecords(records: DeletedRecord[]): ReactNode {
    if (records.length === 0) {
      return (
        <MessageView
          illustration={<Illustration icon="trash-outline" />}
          title={t('deleted.emptyTitle')}
          message={t('deleted.emptyMessage', { dayCount: DELETED_RECORD_RETENTION_DAYS })}
        >
          <ActionButton label={t('common:errors.goBack')} variant="tinted" onPress={navigateBack} />
        </MessageView>
      );
    }
    return (
      <CardList
        data={records}
        keyExtractor={({ kind, id }) => `${kind}:${id}`}
        ListHeaderComponent={
          <AppText color={palette.muted} style={styles.note}>
            {t('deleted.note', { dayCount: DELETED_RECORD_RETENTION_DAYS })}
          </AppText>
        }
        renderItem={({ item }) => (
          <DeletedRecordCard record={item} onOpenMenu={() => setMenuRecord(item)} />
        )}
      />
    );
  }

  return (
    <Screen tone="tools">
      <TopBar title={t('deleted.title')}>
        {recordsQuery.status === 'ready' && recordsQuery.value.length > 0 && (
          <IconAction
            icon="trash-outline"
            label={t('deleted.purgeAll')}
            onPress={() => setRecordsToPurge(recordsQuery.value)}
          />
        )}
      </TopBar>
      <AsyncContent source={recordsQuery}>{renderRecords}</AsyncContent>
      {menuRecord && (
        <MenuSheet
          title={getDeletedRecordTitle(menuRecord)}
          items={[
            {
              icon: 'arrow-undo-outline',
              label: t('deleted.restore'),
              onPress: () => undeleteAction.run(menuRecord),
            },
            {
              icon: 'trash-outline',
              label: t('deleted.purge'),
              isDestructive: true,
              onPress: () => setRecordsToPurge([menuRecord]),
            },
          ]}
          onClose={() => setMenuRecord(null)}
        />
      )}
      {recordsToPurge && (
        <ConfirmPrompt
          title={t('deleted.purgeTitle')}
          message={describePurge(recordsToPurge)}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={() => purgeAction.run(recordsToPurge)}
          onClose={() => setRecordsToPurge(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.xs, paddingBottom: space.md },
});
