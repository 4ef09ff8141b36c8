import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RichTextView } from '@/components/domain/richText/RichTextView';
import { ActionButton } from '@/components/ui/ActionButton';
import { CardList } from '@/components/ui/CardList';
import { Illustration } from '@/components/ui/Illustration';
import { MessageView } from '@/components/ui/MessageView';
import { useScrollReset } from '@/components/ui/useScrollReset';
import type { SourceFile } from '@/hooks/questionImport/useImportSource';
import type { Review } from '@/hooks/questionImport/useReview';
import type { SplitEntry } from '@/lib/questionImport/entries/entry';
import { getEntryName } from '@/lib/questionImport/review/getEntryName';

import { HeadingCard } from './HeadingCard';
import { QuestionCard } from './QuestionCard';
import { ReviewNotices } from './ReviewNotices';
import { SectionHeading } from './SectionHeading';
import { TextCard } from './TextCard';

export interface EntryListProps {
  review: Review;
  file?: SourceFile;
}

/** The scrolling cards of the review. */
export function EntryList({ review, file }: EntryListProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const { destination, summary, questionNumbers, selectedIds, actions } = review;
  const listRef = useScrollReset<SplitEntry>(review.showsOnlyFlagged);
  const isForBank = destination.name === 'bank';

  function renderEntry({ item: entry }: { item: SplitEntry }): ReactElement {
    const headerProps = {
      name: getEntryName(entry, questionNumbers),
      onOpenMenu: selectedIds ? undefined : () => actions.openSheet({ name: 'menu', entry }),
    };
    switch (entry.kind) {
      case 'heading':
        return <HeadingCard {...headerProps} details={entry.details} destination={destination} />;
      case 'section':
        return (
          <SectionHeading
            {...headerProps}
            entry={entry}
            isForBank={isForBank}
            marks={summary.marksBySectionId.get(entry.id)}
          />
        );
      case 'directions': {
        const action = { label: t('actions.remove'), onPress: () => actions.removeEntry(entry.id) };
        return (
          <TextCard
            {...headerProps}
            icon="reader-outline"
            notice={entry.isFlagged ? { message: t('review.notQuestion'), action } : undefined}
            caption={isForBank ? t('review.directionsInBank') : null}
          >
            <RichTextView richText={entry.content} />
          </TextCard>
        );
      }
      case 'question':
        return (
          <QuestionCard
            entry={entry}
            number={questionNumbers.get(entry.question.id) ?? 1}
            layout={review.layout}
            isSelected={selectedIds?.has(entry.id)}
            actions={actions}
          />
        );
    }
  }

  if (review.entries.length === 0)
    return (
      <MessageView
        illustration={<Illustration icon="trash-outline" />}
        title={t('review.emptyTitle')}
        message={t('review.emptyMessage')}
      >
        <ActionButton label={t('review.restore')} onPress={review.undoEdit} />
      </MessageView>
    );
  return (
    <CardList
      ref={listRef}
      data={review.visibleEntries}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={renderEntry}
      ListHeaderComponent={<ReviewNotices review={review} file={file} />}
    />
  );
}
