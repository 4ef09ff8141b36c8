import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/app/useServices';
import type { ImportDestination, Review } from '@/hooks/questionImport/useReview';
import {
  getEntryLines,
  type QuestionOverrides,
  type SplitEntry,
} from '@/lib/questionImport/entries/entry';
import { getEntryName } from '@/lib/questionImport/review/getEntryName';
import {
  applyOverrides,
  canConvertToDirections,
  convertToDirections,
  convertToQuestion,
  acceptsMerge,
  listSplitIndexes,
  mergeEntries,
  removeEntries,
  splitEntry,
} from '@/lib/questionImport/review/reviewEdits';

import { AnswerSheet } from './AnswerSheet';
import { BulkSettingsSheet } from './BulkSettingsSheet';
import { SplitSheet } from './SplitSheet';

export interface EntryMenuProps {
  review: Review;
  entry: SplitEntry;
  destination: ImportDestination;
  onClose: () => void;
}

/** The corrections of one entry and the sheets that they lead to. Open while mounted. */
export function EntryMenu({ review, entry, destination, onClose }: EntryMenuProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const { generateId } = useServices();
  const [step, setStep] = useState<'menu' | 'split' | 'answer' | 'settings'>('menu');
  const { entries } = review;
  const name = getEntryName(entry, review.questionNumbers);
  const entryIds = new Set([entry.id]);
  const question = entry.kind === 'question' ? entry.question : null;
  const hasText = getEntryLines(entry).length > 0;
  const previous = entries[entries.indexOf(entry) - 1];
  const next = entries[entries.indexOf(entry) + 1];

  function finishEdit(editedEntries: SplitEntry[]): void {
    review.setEntries(editedEntries);
    onClose();
  }

  function overrideFields(overrides: QuestionOverrides): void {
    finishEdit(applyOverrides(entries, entryIds, overrides, generateId));
  }

  if (step === 'split')
    return (
      <SplitSheet
        entry={entry}
        onSelect={(lineIndex) => finishEdit(splitEntry(entries, entry, lineIndex, generateId))}
        onClose={onClose}
      />
    );
  if (step === 'answer' && question)
    return (
      <AnswerSheet
        question={question}
        onSelect={(correctOptionIndex) => overrideFields({ correctOptionIndex })}
        onClose={onClose}
      />
    );
  if (step === 'settings')
    return (
      <BulkSettingsSheet
        title={name}
        review={review}
        entryIds={entryIds}
        destination={destination}
        onClose={onClose}
      />
    );

  return (
    <BottomSheet title={name} onClose={onClose}>
      <View>
        {question && question.options.length > 0 && (
          <>
            <ListRow
              icon="checkmark-circle-outline"
              label={t('actions.chooseAnswer')}
              onPress={() => setStep('answer')}
            />
            <ListRow
              icon="swap-horizontal"
              label={t('actions.useParts')}
              onPress={() => overrideFields({ listKind: 'parts', type: undefined })}
            />
          </>
        )}
        {question && question.parts.length > 0 && (
          <ListRow
            icon="swap-horizontal"
            label={t('actions.useOptions')}
            onPress={() => overrideFields({ listKind: 'options', type: undefined })}
          />
        )}
        {question && (
          <ListRow
            icon="options-outline"
            label={t('actions.settings')}
            onPress={() => setStep('settings')}
          />
        )}
        {!question && hasText && (
          <ListRow
            icon="help-circle-outline"
            label={t('actions.makeQuestion')}
            onPress={() => finishEdit(convertToQuestion(entries, entry, generateId))}
          />
        )}
        {hasText && previous && acceptsMerge(previous) && (
          <ListRow
            icon="arrow-up"
            label={t('actions.mergeUp')}
            onPress={() => finishEdit(mergeEntries(entries, previous, entry, generateId))}
          />
        )}
        {next && acceptsMerge(entry) && acceptsMerge(next) && (
          <ListRow
            icon="arrow-down"
            label={t('actions.mergeDown')}
            onPress={() => finishEdit(mergeEntries(entries, entry, next, generateId))}
          />
        )}
        {listSplitIndexes(entry).length > 0 && (
          <ListRow icon="cut-outline" label={t('actions.split')} onPress={() => setStep('split')} />
        )}
        {hasText && canConvertToDirections(entry) && (
          <ListRow
            icon="reader-outline"
            label={t('actions.makeDirections')}
            onPress={() => finishEdit(convertToDirections(entries, entry, generateId))}
          />
        )}
        <ListRow
          icon="trash-outline"
          label={t('actions.remove')}
          isDestructive
          onPress={() => finishEdit(removeEntries(entries, entryIds))}
        />
      </View>
    </BottomSheet>
  );
}
