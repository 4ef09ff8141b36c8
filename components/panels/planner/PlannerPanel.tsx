import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdBanner } from '@/components/domain/ads/AdBanner';
import { CalendarView } from '@/components/domain/planner/CalendarView';
import { LessonPlanList } from '@/components/domain/planner/LessonPlanList';
import { UnplacedLessonList } from '@/components/domain/planner/UnplacedLessonList';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconAction } from '@/components/ui/IconAction';
import { Screen } from '@/components/ui/Screen';
import { TabTitleBar } from '@/components/ui/TabTitleBar';
import { space } from '@/constants/tokens';
import { usePlannerWeek } from '@/hooks/planner/usePlannerWeek';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { countUnplacedLessons } from '@/lib/storage/lessonCountRepository';

type PlannerView = 'week' | 'day' | 'plans' | 'unplaced';

/** The Planner tab. */
export function PlannerPanel(): ReactNode {
  const { t } = useTranslation(['planner', 'common']);
  const [view, setView] = useState<PlannerView>('week');
  const [weekQuery, selection] = usePlannerWeek();
  const unplacedQuery = useDatabaseQuery(countUnplacedLessons);
  const unplacedCount = unplacedQuery.status === 'ready' ? unplacedQuery.value : 0;

  return (
    <Screen tone="planner" isTab>
      <TabTitleBar title={t('common:tabs.planner')}>
        <IconAction
          icon="share-outline"
          label={t('export.week')}
          onPress={() => router.navigate(`/planner/preview?date=${selection.date}`)}
        />
        <IconAction
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => router.navigate('/planner/settings')}
        />
      </TabTitleBar>
      <ChipGroup<PlannerView>
        layout="scroll"
        label={t('views.label')}
        choices={[
          { value: 'week', label: t('views.week') },
          { value: 'day', label: t('views.day') },
          { value: 'plans', label: t('views.plans') },
          { value: 'unplaced', label: t('views.unplaced', { count: unplacedCount }) },
        ]}
        value={view}
        onChange={setView}
      />
      {view === 'week' || view === 'day' ? (
        <AsyncContent source={weekQuery}>
          {(week) => <CalendarView unit={view} week={week} selection={selection} />}
        </AsyncContent>
      ) : (
        <>
          <View style={styles.list}>
            {view === 'plans' ? (
              <LessonPlanList />
            ) : (
              <UnplacedLessonList onShowWeek={() => setView('week')} />
            )}
          </View>
          <AdBanner />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingTop: space.sm },
});
