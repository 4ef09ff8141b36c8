import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { useServices } from '@/hooks/app/useServices';
import type { Review } from '@/hooks/questionImport/useReview';
import {
  getEntryLines,
  type QuestionEntry,
  type SplitEntry,
} from '@/lib/questionImport/entries/entry';
import { getEntryName } from '@/lib/questionImport/review/getEntryName';
import {
  acceptsMerge,
  canConvertToDirections,
  convertToDirections,
  convertToQuestion,
  listSplitIndexes,
  mergeEntries,
} from '@/lib/questionImport/review/reviewEdits';

export interface EntryMenuProps {
  review: Review;
  entry: SplitEntry;
}

/** The corrections that apply to one entry. Open while mounted. */
export function EntryMenu({ review, entry }: EntryMenuProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const { generateId } = useServices();
  const { entries, applyEdit, actions } = review;
  const hasText = getEntryLines(entry).length > 0;
  const previous = entries[entries.indexOf(entry) - 1];
  const next = entries[entries.indexOf(entry) + 1];

  function listQuestionItems(questionEntry: QuestionEntry): (MenuItem | false)[] {
    const { options, parts } = questionEntry.question;
    return [
      options.length > 0 && {
        icon: 'checkmark-circle-outline',
        label: t('actions.chooseAnswer'),
        onPress: () => actions.openSheet({ name: 'answer', entry: questionEntry }),
      },
      options.length + parts.length > 0 && {
        icon: 'swap-horizontal',
        label: t(options.length > 0 ? 'actions.useParts' : 'actions.useOptions'),
        onPress: () => actions.switchList(questionEntry),
      },
      {
        icon: 'options-outline',
        label: t('actions.settings'),
        onPress: () => actions.openSheet({ name: 'settings', entryIds: new Set([entry.id]) }),
      },
    ];
  }

  const items: (MenuItem | false)[] = [
    ...(entry.kind === 'question' ? listQuestionItems(entry) : []),
    hasText &&
      entry.kind !== 'question' && {
        icon: 'help-circle-outline',
        label: t('actions.makeQuestion'),
        onPress: () => applyEdit(convertToQuestion(entries, entry, generateId)),
      },
    hasText &&
      !!previous &&
      acceptsMerge(previous) && {
        icon: 'arrow-up',
        label: t('actions.mergeUp'),
        onPress: () => applyEdit(mergeEntries(entries, previous, entry, generateId)),
      },
    !!next &&
      acceptsMerge(entry) &&
      acceptsMerge(next) && {
        icon: 'arrow-down',
        label: t('actions.mergeDown'),
        onPress: () => applyEdit(mergeEntries(entries, entry, next, generateId)),
      },
    listSplitIndexes(entry).length > 0 && {
      icon: 'cut-outline',
      label: t('actions.split'),
      onPress: () => actions.openSheet({ name: 'split', entry }),
    },
    hasText &&
      canConvertToDirections(entry) && {
        icon: 'reader-outline',
        label: t('actions.makeDirections'),
        onPress: () => applyEdit(convertToDirections(entries, entry, generateId)),
      },
    {
      icon: 'trash-outline',
      label: t('actions.remove'),
      isDestructive: true,
      onPress: () => actions.removeEntry(entry.id),
    },
  ];

  return (
    <MenuSheet
      title={getEntryName(entry, review.questionNumbers)}
      items={items.filter((item) => item !== false)}
      onClose={review.closeSheet}
    />
  );
}
