import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdBanner } from '@/components/domain/ads/AdBanner';
import { BankBrowser } from '@/components/domain/bank/BankBrowser';
import { BankEntryCard } from '@/components/domain/bank/BankEntryCard';
import { BankImporter } from '@/components/panels/questionImport/BankImporter';
import { ActionButton } from '@/components/ui/ActionButton';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Illustration } from '@/components/ui/Illustration';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { TopBarChip } from '@/components/ui/TopBarChip';
import { useBankSearch } from '@/hooks/bank/useBankSearch';
import { useRecordDeletion } from '@/hooks/storage/useRecordDeletion';
import { useRecordListQuery } from '@/hooks/storage/useRecordListQuery';
import { BANK_RECORD, setBankEntryDeletedAt } from '@/lib/storage/bankRepository';
import { countBankEntries } from '@/lib/storage/bankSearch';

function openEntry(entryId: string): void {
  router.navigate({ pathname: '/bank/[entryId]', params: { entryId } });
}

function openNewEntry(): void {
  router.navigate('/bank/new');
}

/** The question bank: search, add, edit and delete entries. */
export function BankPanel(): ReactNode {
  const { t } = useTranslation(['bank', 'common', 'questionImport']);
  const search = useBankSearch();
  const [menuEntryId, setMenuEntryId] = useState<string | null>(null);
  const [isImporting, setIsImporting] = useState(false);
  const hasEntries = search.hasEntries.status === 'ready' && search.hasEntries.value;
  const countQuery = useRecordListQuery(BANK_RECORD, countBankEntries);
  const entryCount = countQuery.status === 'ready' ? countQuery.value : 0;
  const deleteEntry = useRecordDeletion(BANK_RECORD, setBankEntryDeletedAt, t('deleted'));

  const buildMenuItems = (entryId: string): MenuItem[] => [
    { label: t('common:edit'), icon: 'create-outline', onPress: () => openEntry(entryId) },
    {
      label: t('common:delete'),
      description: t('deleteHint'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteEntry(entryId),
    },
  ];

  return (
    <Screen tone="papers">
      <TopBar
        title={t('title')}
        subtitle={entryCount > 0 ? t('common:questionCount', { count: entryCount }) : undefined}
      >
        {hasEntries && (
          <TopBarChip
            label={t('questionImport:shortTitle')}
            accessibilityLabel={t('questionImport:title')}
            onPress={() => setIsImporting(true)}
          />
        )}
      </TopBar>
      {hasEntries ? (
        <BankBrowser
          search={search}
          renderRow={(row) => (
            <BankEntryCard
              row={row}
              onPress={() => openEntry(row.id)}
              onOpenMenu={() => setMenuEntryId(row.id)}
            />
          )}
        >
          <FloatingButton label={t('addQuestion')} onPress={openNewEntry} />
        </BankBrowser>
      ) : (
        <AsyncContent source={search.hasEntries}>
          {() => (
            <MessageView
              illustration={<Illustration icon="albums-outline" />}
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            >
              <ActionButton icon="add" label={t('addQuestion')} onPress={openNewEntry} />
              <ActionButton
                variant="text"
                icon="flash-outline"
                label={t('questionImport:title')}
                onPress={() => setIsImporting(true)}
              />
            </MessageView>
          )}
        </AsyncContent>
      )}
      <AdBanner />
      {isImporting && <BankImporter onClose={() => setIsImporting(false)} />}
      {menuEntryId !== null && (
        <MenuSheet
          title={t('entryTitle')}
          items={buildMenuItems(menuEntryId)}
          onClose={() => setMenuEntryId(null)}
        />
      )}
    </Screen>
  );
}
