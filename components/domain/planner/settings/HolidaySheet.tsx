import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DiscardGuard } from '@/components/domain/planner/DiscardGuard';
import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/tokens';
import { showUndoToast } from '@/hooks/app/toastStore';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useFormDraft } from '@/hooks/storage/useFormDraft';
import { useTransactionAction } from '@/hooks/storage/useTransactionAction';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import type { Holiday } from '@/lib/planner/plannerSetup';
import { deleteHoliday, writeHoliday } from '@/lib/storage/plannerSetupRepository';

/** Fits a date at the default font size. */
const DATE_FIELD_WIDTH = 155;

export interface HolidaySheetProps {
  initialHoliday: Holiday;
  isStored: boolean;
  onClose: () => void;
}

/** Adds, edits or deletes a holiday of one day or more. Open while mounted. */
export function HolidaySheet({ initialHoliday, isStored, onClose }: HolidaySheetProps): ReactNode {
  const { t } = useTranslation(['planner', 'common']);
  const { database } = useWorkspace();
  const draft = useFormDraft(`holiday:${isStored ? initialHoliday.id : 'new'}`, initialHoliday);
  const { value: holiday, setValue: setHoliday } = draft;
  const { fontScale } = useWindowDimensions();
  const dateStyle = [styles.date, { flexBasis: DATE_FIELD_WIDTH * fontScale }];
  const isEndBeforeStart = holiday.endDate < holiday.startDate;
  const saveHoliday = useAsyncAction(async () => {
    const name = holiday.name.trim() || t('holiday');
    await draft.save((transaction) => writeHoliday(transaction, { ...holiday, name }));
    onClose();
  });
  const removeHoliday = useTransactionAction(
    (transaction) => deleteHoliday(transaction, holiday.id),
    () => {
      onClose();
      showUndoToast(t('holidays.deleted', { name: initialHoliday.name }), () =>
        database.runTransaction((transaction) => writeHoliday(transaction, initialHoliday)),
      );
    },
  );

  function changeStartDate(startDate: string): void {
    const isSingleDay = holiday.startDate === holiday.endDate;
    setHoliday({ ...holiday, startDate, endDate: isSingleDay ? startDate : holiday.endDate });
  }

  const footer = (
    <>
      <ActionButton
        label={t('common:save')}
        isDisabled={isEndBeforeStart}
        onPress={saveHoliday.run}
      />
      {isStored && (
        <ActionButton
          label={t('common:delete')}
          variant="text"
          tone="danger"
          isCompact
          onPress={removeHoliday.run}
        />
      )}
    </>
  );

  return (
    <DiscardGuard draft={draft} onClose={onClose}>
      {(requestClose) => (
        <BottomSheet
          title={t(isStored ? 'holidays.edit' : 'holidays.add')}
          onClose={requestClose}
          footer={footer}
        >
          <TextField
            label={t('holidays.name')}
            placeholder={t('holiday')}
            returnKeyType="done"
            value={holiday.name}
            onChangeText={(name) => setHoliday({ ...holiday, name })}
          />
          <View style={styles.dates}>
            <DateTimeField
              mode="date"
              label={t('holidays.startDate')}
              value={holiday.startDate}
              onChange={changeStartDate}
              style={dateStyle}
            />
            <DateTimeField
              mode="date"
              label={t('holidays.endDate')}
              value={holiday.endDate}
              error={isEndBeforeStart ? t('holidays.endBeforeStart') : undefined}
              onChange={(endDate) => setHoliday({ ...holiday, endDate })}
              style={dateStyle}
            />
          </View>
        </BottomSheet>
      )}
    </DiscardGuard>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  date: { flexGrow: 1, flexShrink: 1 },
});
