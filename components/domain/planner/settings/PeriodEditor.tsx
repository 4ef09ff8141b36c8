import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/domain/planner/DiscardGuard';
import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TopBar } from '@/components/ui/TopBar';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { useSingleTapAction } from '@/hooks/planner/useSingleTapAction';
import { useFormDraft } from '@/hooks/storage/useFormDraft';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import {
  createNextPeriod,
  MAX_PERIOD_COUNT,
  setPeriodTime,
  shiftPeriodTimes,
  validatePeriod,
} from '@/lib/planner/periods';
import type { Period } from '@/lib/planner/plannerSetup';
import { countLessonsOutsidePeriods } from '@/lib/storage/lessonCountRepository';
import { replacePeriods } from '@/lib/storage/plannerSetupRepository';

import { PeriodFields } from './PeriodFields';

export interface PeriodEditorProps {
  initialPeriods: Period[];
  onClose: () => void;
}

/** Edits all periods as one draft, so that they may overlap on the way. Open while mounted. */
export function PeriodEditor({ initialPeriods, onClose }: PeriodEditorProps): ReactNode {
  const { t } = useTranslation(['planner', 'common']);
  const { generateId } = useServices();
  const { database } = useWorkspace();
  const draft = useFormDraft('periods', initialPeriods);
  const { value: periods, setValue: setPeriods } = draft;
  const [unplacedCount, setUnplacedCount] = useState(0);
  const [shiftsLaterTimes, setShiftsLaterTimes] = useState(true);
  const applyEdit = shiftsLaterTimes ? shiftPeriodTimes : setPeriodTime;
  const lastPeriod = periods.at(-1);
  const hasErrors = periods.some((period) => validatePeriod(period, periods) !== null);
  const removePeriod = useSingleTapAction((period: Period) =>
    setPeriods(periods.filter((other) => other !== period)),
  );
  const savePeriods = useAsyncAction(async () => {
    await draft.save((transaction) => replacePeriods(transaction, periods));
    onClose();
  });
  const requestSave = useAsyncAction(async () => {
    const lessonCount = await countLessonsOutsidePeriods(database, periods);
    if (lessonCount > 0) setUnplacedCount(lessonCount);
    else await savePeriods.run();
  });

  const footer = (
    <>
      {hasErrors && <NoticeBanner tone="danger" message={t('periods.invalid')} />}
      <ActionButton label={t('common:save')} isDisabled={hasErrors} onPress={requestSave.run} />
    </>
  );

  return (
    <DiscardGuard draft={draft} onClose={onClose}>
      {(requestClose) => (
        <Overlay label={t('periods.edit')} onClose={requestClose}>
          <Screen footer={footer}>
            <TopBar title={t('periods.edit')} leaveIcon="close" onLeave={requestClose} />
            <FormScrollView>
              <SurfaceCard>
                <SwitchRow
                  label={t('periods.shiftLaterTimes')}
                  description={t('periods.shiftLaterTimesHint')}
                  value={shiftsLaterTimes}
                  onChange={setShiftsLaterTimes}
                />
              </SurfaceCard>
              <SurfaceCard>
                {periods.map((period) => (
                  <PeriodFields
                    key={period.id}
                    period={period}
                    periods={periods}
                    onEdit={(edit) => setPeriods(applyEdit(periods, edit))}
                    onRemove={() => removePeriod.run(period)}
                  />
                ))}
              </SurfaceCard>
              {lastPeriod && periods.length < MAX_PERIOD_COUNT && (
                <ActionButton
                  label={t('periods.add')}
                  icon="add"
                  variant="tinted"
                  onPress={() =>
                    setPeriods([...periods, createNextPeriod(generateId(), lastPeriod)])
                  }
                />
              )}
            </FormScrollView>
            {unplacedCount > 0 && (
              <ConfirmPrompt
                title={t('periods.removeTitle')}
                message={t('settings.unplaceMessage', { count: unplacedCount })}
                confirmLabel={t('lesson.remove')}
                isDestructive
                onConfirm={savePeriods.run}
                onClose={() => setUnplacedCount(0)}
              />
            )}
          </Screen>
        </Overlay>
      )}
    </DiscardGuard>
  );
}
