import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdBanner } from '@/components/domain/ads/AdBanner';
import { CalendarView } from '@/components/domain/planner/CalendarView';
import { LessonPlanList } from '@/components/domain/planner/LessonPlanList';
import { PlannerViewChips, type PlannerView } from '@/components/domain/planner/PlannerViewChips';
import { UnplacedLessonList } from '@/components/domain/planner/UnplacedLessonList';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { IconAction } from '@/components/ui/IconAction';
import { Screen } from '@/components/ui/Screen';
import { TabTitleBar } from '@/components/ui/TabTitleBar';
import { space } from '@/constants/tokens';
import { usePlannerWeek } from '@/hooks/planner/usePlannerWeek';

/** The Planner tab. */
export function PlannerPanel(): ReactNode {
  const { t } = useTranslation(['planner', 'common']);
  const [view, setView] = useState<PlannerView>('week');
  const [weekQuery, selection] = usePlannerWeek();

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
      <PlannerViewChips value={view} onChange={setView} />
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
