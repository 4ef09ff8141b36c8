import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { Illustration } from '@/components/ui/Illustration';
import { MessageView } from '@/components/ui/MessageView';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useBankSearch } from '@/hooks/bank/useBankSearch';
import { useBankSelection } from '@/hooks/bank/useBankSelection';
import type { PaperEditor } from '@/hooks/papers/usePaperEditor';
import { getPaperQuestions } from '@/lib/paper/paper';
import { getPaperName } from '@/lib/paper/screenLabels';

import { BankBrowser } from './BankBrowser';
import { BankChoiceCard } from './BankChoiceCard';
import { BankPickerFooter } from './BankPickerFooter';

export interface BankPickerProps {
  editor: PaperEditor;
  initialSectionId: string;
}

/** Chooses bank questions and inserts copies of them into a section of the paper. */
export function BankPicker({ editor, initialSectionId }: BankPickerProps): ReactNode {
  const { t } = useTranslation('bank');
  const { paper, closeSheet } = editor;
  const search = useBankSearch();
  const selection = useBankSelection();
  const paperQuestions = useMemo(() => getPaperQuestions(paper), [paper]);
  const hasEntries = search.hasEntries.status === 'ready' && search.hasEntries.value;

  const footer = hasEntries && (
    <BankPickerFooter editor={editor} selection={selection} initialSectionId={initialSectionId} />
  );

  return (
    <Overlay label={t('picker.title')} onClose={closeSheet}>
      <Screen footer={footer}>
        <TopBar
          title={t('picker.title')}
          subtitle={getPaperName(paper)}
          leaveIcon="close"
          onLeave={closeSheet}
        />
        {hasEntries ? (
          <BankBrowser
            search={search}
            renderRow={(row) => (
              <BankChoiceCard
                row={row}
                paperQuestions={paperQuestions}
                isSelected={selection.entryIds.includes(row.id)}
                onToggle={selection.toggleEntry}
              />
            )}
          />
        ) : (
          <AsyncContent source={search.hasEntries}>
            {() => (
              <MessageView
                illustration={<Illustration icon="albums-outline" />}
                title={t('emptyTitle')}
                message={t('picker.emptyMessage')}
              >
                <ActionButton
                  variant="tinted"
                  label={t('picker.backToPaper')}
                  onPress={closeSheet}
                />
              </MessageView>
            )}
          </AsyncContent>
        )}
      </Screen>
    </Overlay>
  );
}
