import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { space } from '@/constants/tokens';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useTransactionAction } from '@/hooks/storage/useTransactionAction';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { toggleItem } from '@/lib/common/toggleItem';
import { listWeekdays, type WeekRules } from '@/lib/planner/calendar';
import { formatWeekday } from '@/lib/planner/labels';
import { countLessonsOutsideDays } from '@/lib/storage/lessonCountRepository';
import { replaceWorkingDays, WEEK_START } from '@/lib/storage/plannerSetupRepository';
import { writeSetting } from '@/lib/storage/settingRepository';

import { WeekdayToggle } from './WeekdayToggle';

/** Saturday, Sunday and Monday. */
const WEEK_START_DAYS = [6, 0, 1];

export type WeekRulesCardProps = WeekRules;

/** Sets the working days and the first day of the week. */
export function WeekRulesCard({ workingDays, weekStart }: WeekRulesCardProps): ReactNode {
  const { t } = useTranslation('planner');
  const { database } = useWorkspace();
  const [removal, setRemoval] = useState<{ weekday: number; lessonCount: number } | null>(null);
  const [error, setError] = useState<string>();
  const saveWeekStart = useTransactionAction((transaction, weekday: number) =>
    writeSetting(transaction, WEEK_START, weekday),
  );
  const toggleDay = useTransactionAction((transaction, weekday: number) =>
    replaceWorkingDays(transaction, toggleItem(workingDays, weekday)),
  );
  const requestToggle = useAsyncAction(async (weekday: number) => {
    const nextDays = toggleItem(workingDays, weekday);
    setError(nextDays.length === 0 ? t('settings.lastWorkingDay') : undefined);
    if (nextDays.length === 0) return;
    const lessonCount = await countLessonsOutsideDays(database, nextDays);
    if (lessonCount > 0) setRemoval({ weekday, lessonCount });
    else await toggleDay.run(weekday);
  });

  return (
    <SurfaceCard>
      <FieldFrame label={t('settings.workingDays')} error={error}>
        <View style={styles.days}>
          {listWeekdays(weekStart).map((weekday) => (
            <WeekdayToggle
              key={weekday}
              weekday={weekday}
              isSelected={workingDays.includes(weekday)}
              onPress={() => requestToggle.run(weekday)}
            />
          ))}
        </View>
      </FieldFrame>
      <SegmentedField
        label={t('settings.weekStart')}
        choices={WEEK_START_DAYS.map((value) => ({ value, label: formatWeekday(value, 'dddd') }))}
        value={weekStart}
        onChange={saveWeekStart.run}
      />

      {removal && (
        <ConfirmPrompt
          title={t('settings.removeDayTitle', { day: formatWeekday(removal.weekday, 'dddd') })}
          message={t('settings.unplaceMessage', { count: removal.lessonCount })}
          confirmLabel={t('lesson.remove')}
          isDestructive
          onConfirm={() => toggleDay.run(removal.weekday)}
          onClose={() => setRemoval(null)}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  // Leaves seven touch targets of 44 pt on a 360 pt screen.
  days: { flexDirection: 'row', marginHorizontal: -space.sm },
});
