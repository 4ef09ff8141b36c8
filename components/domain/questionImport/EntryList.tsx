import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RichTextView } from '@/components/domain/richText/RichTextView';
import { CardList } from '@/components/ui/CardList';
import { useScrollReset } from '@/components/ui/useScrollReset';
import type { SourceFile } from '@/hooks/questionImport/useImportSource';
import type { ImportDestination, Review } from '@/hooks/questionImport/useReview';
import type { Paper } from '@/lib/paper/paper';
import type { SplitEntry } from '@/lib/questionImport/entries/entry';
import { getEntryName } from '@/lib/questionImport/review/getEntryName';

import { HeadingCard } from './HeadingCard';
import type { LabelLayout } from './PrintedQuestion';
import { QuestionCard } from './QuestionCard';
import { ReviewNotices } from './ReviewNotices';
import { SectionHeading } from './SectionHeading';
import { TextCard } from './TextCard';

export interface EntryListProps {
  review: Review;
  destination: ImportDestination;
  /** The existing paper that takes the questions. */
  paper?: Paper;
  layout: LabelLayout;
  file?: SourceFile;
  onOpenMenu: (entry: SplitEntry) => void;
}

/** The scrolling cards of the review. */
export function EntryList({
  review,
  destination,
  paper,
  layout,
  file,
  onOpenMenu,
}: EntryListProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const { visibleEntries, summary, questionNumbers, selectedIds, toggleSelection } = review;
  const listRef = useScrollReset<SplitEntry>(review.filter);

  function renderEntry({ item: entry }: { item: SplitEntry }): ReactElement {
    const headerProps = {
      name: getEntryName(entry, questionNumbers),
      onOpenMenu: selectedIds ? undefined : () => onOpenMenu(entry),
    };
    switch (entry.kind) {
      case 'heading':
        return (
          <HeadingCard
            {...headerProps}
            details={entry.details}
            destination={destination}
            paper={paper}
          />
        );
      case 'section':
        return (
          <SectionHeading
            {...headerProps}
            entry={entry}
            destination={destination}
            marks={summary.marksBySectionId.get(entry.id) ?? 0}
          />
        );
      case 'directions':
        return (
          <TextCard
            {...headerProps}
            icon="reader-outline"
            warning={entry.isFlagged ? t('review.notQuestion') : undefined}
            caption={destination === 'bank' ? t('review.directionsInBank') : null}
          >
            <RichTextView richText={entry.content} />
          </TextCard>
        );
      case 'question':
        return (
          <QuestionCard
            entry={entry}
            number={questionNumbers.get(entry.question.id) ?? 1}
            layout={layout}
            isSelected={selectedIds?.has(entry.id)}
            onToggle={toggleSelection}
            onOpenMenu={onOpenMenu}
          />
        );
    }
  }

  return (
    <CardList
      ref={listRef}
      data={visibleEntries}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={renderEntry}
      ListHeaderComponent={
        <ReviewNotices summary={summary} destination={destination} file={file} />
      }
    />
  );
}
