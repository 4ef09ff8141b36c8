import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { useServices } from '@/hooks/app/useServices';
import { formatLocalDate } from '@/lib/common/dates';
import { formatDateRange } from '@/lib/planner/labels';
import type { Holiday } from '@/lib/planner/plannerSetup';

import { HolidaySheet } from './HolidaySheet';

export interface HolidaysCardProps {
  holidays: Holiday[];
}

/** Lists the holidays and opens their sheet. */
export function HolidaysCard({ holidays }: HolidaysCardProps): ReactNode {
  const { t } = useTranslation('planner');
  const { generateId, getCurrentTime } = useServices();
  const [openHoliday, setOpenHoliday] = useState<Holiday | null>(null);

  function openNewHoliday(): void {
    const today = formatLocalDate(getCurrentTime());
    setOpenHoliday({ id: generateId(), name: '', startDate: today, endDate: today });
  }

  return (
    <>
      <SectionCard
        title={t('holidays.title')}
        emptyMessage={t('holidays.empty')}
        action={{ label: t('holidays.add'), icon: 'add', onPress: openNewHoliday }}
      >
        {holidays.map((holiday) => (
          <ListRow
            key={holiday.id}
            icon="sunny-outline"
            label={holiday.name}
            description={formatDateRange([holiday.startDate, holiday.endDate])}
            onPress={() => setOpenHoliday(holiday)}
          />
        ))}
      </SectionCard>
      {openHoliday && (
        <HolidaySheet
          initialHoliday={openHoliday}
          isStored={holidays.some(({ id }) => id === openHoliday.id)}
          onClose={() => setOpenHoliday(null)}
        />
      )}
    </>
  );
}
