import type { ReactNode } from 'react';

import { useServices } from '@/hooks/app/useServices';
import type { Review } from '@/hooks/questionImport/useReview';
import { applyOverrides, splitEntry } from '@/lib/questionImport/review/reviewEdits';

import { AnswerSheet } from './AnswerSheet';
import { BulkSettingsSheet } from './BulkSettingsSheet';
import { EntryMenu } from './EntryMenu';
import { SplitSheet } from './SplitSheet';

export interface ReviewSheetHostProps {
  review: Review;
}

/** The sheet that is open over the review, if any. */
export function ReviewSheetHost({ review }: ReviewSheetHostProps): ReactNode {
  const { generateId } = useServices();
  const { sheet, entries, applyEdit, closeSheet } = review;

  switch (sheet?.name) {
    case 'menu':
      return <EntryMenu review={review} entry={sheet.entry} />;
    case 'settings':
      return <BulkSettingsSheet review={review} entryIds={sheet.entryIds} />;
    case 'split':
      return (
        <SplitSheet
          entry={sheet.entry}
          onSelect={(lineIndex) =>
            applyEdit(splitEntry(entries, sheet.entry, lineIndex, generateId))
          }
          onClose={closeSheet}
        />
      );
    case 'answer':
      return (
        <AnswerSheet
          question={sheet.entry.question}
          numberStyle={review.layout.optionLabelStyle}
          onSelect={(correctOptionIndex) =>
            applyEdit(
              applyOverrides(
                entries,
                new Set([sheet.entry.id]),
                { correctOptionIndex },
                generateId,
              ),
            )
          }
          onClose={closeSheet}
        />
      );
    default:
      return null;
  }
}
