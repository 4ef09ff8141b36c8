import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { useServices } from '@/hooks/app/useServices';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { joinDetails } from '@/lib/common/joinDetails';
import { listWeekdays } from '@/lib/planner/calendar';
import { formatWeekday } from '@/lib/planner/labels';
import { createGroup, type PlannerSetup, type TeachingGroup } from '@/lib/planner/plannerSetup';
import { listRootNodes } from '@/lib/storage/syllabusRepository';

import { GroupEditor } from './GroupEditor';

export interface GroupsCardProps {
  setup: PlannerSetup;
}

/** Lists the teaching groups and opens their editor. */
export function GroupsCard({ setup }: GroupsCardProps): ReactNode {
  const { t } = useTranslation('planner');
  const { generateId } = useServices();
  const [openGroup, setOpenGroup] = useState<TeachingGroup | null>(null);
  const rootsQuery = useDatabaseQuery(listRootNodes);
  const onlyRoot =
    rootsQuery.status === 'ready' && rootsQuery.value.length === 1
      ? rootsQuery.value[0]
      : undefined;

  function describeSlots({ slots }: TeachingGroup): string {
    const dayNames = listWeekdays(setup.weekStart)
      .filter((weekday) => slots.some((slot) => slot.weekday === weekday))
      .map((weekday) => formatWeekday(weekday));
    return joinDetails([t('groups.slotCount', { count: slots.length }), dayNames.join(', ')]);
  }

  return (
    <>
      <SectionCard
        title={t('groups.title')}
        emptyMessage={t('groups.empty')}
        action={{
          label: t('groups.add'),
          icon: 'add',
          onPress: () => setOpenGroup(createGroup(generateId(), onlyRoot?.id ?? null)),
        }}
      >
        {setup.groups.map((group) => (
          <ListRow
            key={group.id}
            icon="people-outline"
            label={group.name}
            description={describeSlots(group)}
            onPress={() => setOpenGroup(group)}
          />
        ))}
      </SectionCard>
      {openGroup && (
        <GroupEditor setup={setup} initialGroup={openGroup} onClose={() => setOpenGroup(null)} />
      )}
    </>
  );
}
