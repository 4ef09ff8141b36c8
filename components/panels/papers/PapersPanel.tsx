import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdBanner } from '@/components/domain/ads/AdBanner';
import { CreatePaperSheet } from '@/components/domain/papers/CreatePaperSheet';
import { PaperList } from '@/components/domain/papers/PaperList';
import { RenamePaperPrompt } from '@/components/domain/papers/RenamePaperPrompt';
import { NewPaperImporter } from '@/components/panels/questionImport/NewPaperImporter';
import { ActionButton } from '@/components/ui/ActionButton';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Illustration } from '@/components/ui/Illustration';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { TabTitleBar } from '@/components/ui/TabTitleBar';
import { usePaperListActions } from '@/hooks/papers/usePaperListActions';
import { useRecordListQuery } from '@/hooks/storage/useRecordListQuery';
import type { PaperSummary } from '@/lib/paper/paperSummary';
import { listPaperSummaries, PAPER_RECORD } from '@/lib/storage/paperRepository';

type ListSheet = { kind: 'create' | 'import' } | { kind: 'menu' | 'rename'; summary: PaperSummary };

/** The Papers tab. */
export function PapersPanel(): ReactNode {
  const { t } = useTranslation(['papers', 'common', 'bank']);
  const summariesQuery = useRecordListQuery(PAPER_RECORD, listPaperSummaries);
  const { createPaper, renamePaper, duplicatePaper, deletePaper } = usePaperListActions();
  const [sheet, setSheet] = useState<ListSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const openCreateSheet = useCallback(() => setSheet({ kind: 'create' }), []);
  const openMenu = useCallback((summary: PaperSummary) => setSheet({ kind: 'menu', summary }), []);

  const buildMenuItems = (summary: PaperSummary): MenuItem[] => [
    {
      label: t('common:rename'),
      icon: 'create-outline',
      onPress: () => setSheet({ kind: 'rename', summary }),
    },
    {
      label: t('common:duplicate'),
      icon: 'copy-outline',
      onPress: () => duplicatePaper(summary.id),
    },
    {
      label: t('common:delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deletePaper(summary.id),
    },
  ];

  return (
    <Screen tone="papers" isTab>
      <TabTitleBar title={t('common:tabs.papers')}>
        <ChoiceChip
          icon="albums-outline"
          label={t('bank:title')}
          onPress={() => router.navigate('/bank')}
        />
      </TabTitleBar>
      <AsyncContent source={summariesQuery}>
        {(summaries) =>
          summaries.length === 0 ? (
            <MessageView
              illustration={<Illustration />}
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
            >
              <ActionButton icon="add" label={t('list.create')} onPress={openCreateSheet} />
            </MessageView>
          ) : (
            <PaperList summaries={summaries} onOpenMenu={openMenu} onCreate={openCreateSheet} />
          )
        }
      </AsyncContent>
      <AdBanner />
      {sheet?.kind === 'create' && (
        <CreatePaperSheet
          onCreate={createPaper}
          onImport={() => setSheet({ kind: 'import' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'import' && <NewPaperImporter onClose={closeSheet} />}
      {sheet?.kind === 'menu' && (
        <MenuSheet
          title={sheet.summary.title || t('common:untitledPaper')}
          items={buildMenuItems(sheet.summary)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'rename' && (
        <RenamePaperPrompt
          initialValue={sheet.summary.title}
          onSubmit={(title) => renamePaper(sheet.summary.id, title)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
