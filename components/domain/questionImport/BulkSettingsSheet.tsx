import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TopicField } from '@/components/domain/syllabus/TopicField';
import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { NumberField } from '@/components/ui/NumberField';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import type { Review } from '@/hooks/questionImport/useReview';
import { yieldToEventLoop } from '@/lib/common/scheduling';
import { MAX_QUESTION_MARKS } from '@/lib/paper/marks';
import { QUESTION_TYPES, type QuestionType } from '@/lib/paper/question';
import { getEntryName } from '@/lib/questionImport/review/getEntryName';
import { applyOverrides, findSharedTopic, setTopic } from '@/lib/questionImport/review/reviewEdits';

const MIN_MARKS = 0.25;

export interface BulkSettingsSheetProps {
  review: Review;
  entryIds: ReadonlySet<string>;
}

/** Sets the type, marks and topic of several questions. An untouched field changes nothing. */
export function BulkSettingsSheet({ review, entryIds }: BulkSettingsSheetProps): ReactNode {
  const { t } = useTranslation(['questionImport', 'common']);
  const { generateId } = useServices();
  const [type, setType] = useState<QuestionType | null>(null);
  const [marks, setMarks] = useState<number | null>(null);
  const [areMarksValid, setAreMarksValid] = useState(true);
  const [nodeId, setNodeId] = useState<string | null>();

  const applyAction = useAsyncAction(async () => {
    await yieldToEventLoop();
    const overrides = {
      ...(type && { type, listKind: undefined }),
      ...(marks !== null && { marks }),
    };
    const entries =
      type || marks
        ? applyOverrides(review.entries, entryIds, overrides, generateId)
        : review.entries;
    review.applyEdit(nodeId === undefined ? entries : setTopic(entries, entryIds, nodeId));
  });
  const hasChanges = type !== null || marks !== null || nodeId !== undefined;
  const count = entryIds.size;
  const soleEntry = count === 1 && review.entries.find(({ id }) => entryIds.has(id));

  return (
    <BottomSheet
      title={
        soleEntry
          ? getEntryName(soleEntry, review.questionNumbers)
          : t('common:questionCount', { count })
      }
      onClose={review.closeSheet}
      footer={
        <ActionButton
          label={t('settings.apply')}
          isDisabled={!hasChanges || !areMarksValid}
          isBusy={applyAction.isRunning}
          onPress={applyAction.run}
        />
      }
    >
      <NumberField
        label={t('settings.marks')}
        placeholder={t('settings.unchanged')}
        value={marks}
        minimum={MIN_MARKS}
        maximum={MAX_QUESTION_MARKS}
        onChange={setMarks}
        onClear={() => setMarks(null)}
        onValidityChange={setAreMarksValid}
      />
      <ChipGroup
        label={t('settings.type')}
        choices={[
          { value: null, label: t('settings.unchanged') },
          ...QUESTION_TYPES.map((value) => ({ value, label: t(`common:questionTypes.${value}`) })),
        ]}
        value={type}
        onChange={setType}
      />
      <FieldFrame hint={review.destination.name === 'bank' ? undefined : t('settings.topicHint')}>
        <TopicField
          label={t('settings.topic')}
          value={nodeId === undefined ? findSharedTopic(review.entries, entryIds) : nodeId}
          onChange={setNodeId}
        />
      </FieldFrame>
    </BottomSheet>
  );
}
