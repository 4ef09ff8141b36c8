import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupsCard } from '@/components/domain/planner/settings/GroupsCard';
import { HolidaysCard } from '@/components/domain/planner/settings/HolidaysCard';
import { PeriodsCard } from '@/components/domain/planner/settings/PeriodsCard';
import { WeekRulesCard } from '@/components/domain/planner/settings/WeekRulesCard';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { hideToast } from '@/hooks/app/toastStore';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { readPlannerSetup } from '@/lib/storage/plannerSetupRepository';

/** Working days, periods, the timetable and holidays. */
export function PlannerSettingsPanel(): ReactNode {
  const { t } = useTranslation('planner');
  const setupQuery = useDatabaseQuery(readPlannerSetup);
  // A pending Undo could restore a lesson to a day or period that is removed here.
  useEffect(() => hideToast(), []);

  return (
    <Screen tone="planner">
      <TopBar title={t('settings.title')} />
      <AsyncContent source={setupQuery}>
        {(setup) => (
          <FormScrollView>
            <WeekRulesCard workingDays={setup.workingDays} weekStart={setup.weekStart} />
            <PeriodsCard periods={setup.periods} />
            <GroupsCard setup={setup} />
            <HolidaysCard holidays={setup.holidays} />
          </FormScrollView>
        )}
      </AsyncContent>
    </Screen>
  );
}
