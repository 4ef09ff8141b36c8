import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InsetChipRow } from '@/components/domain/planner/InsetChipRow';
import { listNamedChoices } from '@/components/domain/planner/namedChoices';
import { SchedulePreview } from '@/components/domain/planner/SchedulePreview';
import { GroupEditor } from '@/components/domain/planner/settings/GroupEditor';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { palette } from '@/constants/tokens';
import { useServices } from '@/hooks/app/useServices';
import { useSubtreeSchedule, type SubtreeProposal } from '@/hooks/syllabus/useSubtreeSchedule';
import { formatLocalDate } from '@/lib/common/dates';
import { joinDetails } from '@/lib/common/joinDetails';
import { formatSlot } from '@/lib/planner/labels';
import { createGroup, type TeachingGroup } from '@/lib/planner/plannerSetup';
import type { SyllabusOverview } from '@/lib/storage/progressRepository';
import { findRootProgress, getNodeProgress } from '@/lib/syllabus/progress';
import type { SyllabusNode } from '@/lib/syllabus/syllabusNode';

import { EditNodeSheet } from './EditNodeSheet';

export interface SubtreeScheduleSheetProps {
  node: SyllabusNode;
  overview: SyllabusOverview;
  onClose: () => void;
}

/** "Schedule this chapter": shows the lessons that it will create. Open while mounted. */
export function SubtreeScheduleSheet({
  node,
  overview: { tree, progress },
  onClose,
}: SubtreeScheduleSheetProps): ReactNode {
  const { t } = useTranslation(['planner', 'syllabus']);
  const { generateId, getCurrentTime } = useServices();
  const rootProgress = findRootProgress(tree, progress, node.id);
  const [groupId, setGroupId] = useState(rootProgress?.selectedGroup?.id);
  const [startDate, setStartDate] = useState(() => formatLocalDate(getCurrentTime()));
  const [editedGroup, setEditedGroup] = useState<TeachingGroup | null>(null);
  const [isNodeFormOpen, setIsNodeFormOpen] = useState(false);
  const [proposalQuery, commitProposal] = useSubtreeSchedule(
    { tree, node, groupId, startDate },
    onClose,
  );
  const proposal = proposalQuery.status === 'ready' ? proposalQuery.value : null;

  function openTimetable(groups: TeachingGroup[]): void {
    setEditedGroup(
      groups.find(({ id }) => id === groupId) ??
        createGroup(generateId(), rootProgress?.root.id ?? null),
    );
  }

  function renderProposal({ setup, eligibleGroups, group, lessons }: SubtreeProposal): ReactNode {
    if (getNodeProgress(progress, node.id).plannedPeriods === 0) {
      return (
        <>
          <AppText color={palette.muted}>{t('subtree.noPeriods', { name: node.name })}</AppText>
          <ActionButton label={t('subtree.setPeriods')} onPress={() => setIsNodeFormOpen(true)} />
        </>
      );
    }
    if (!group) {
      return (
        <>
          <AppText color={palette.muted}>{t('subtree.noTimetable')}</AppText>
          <ActionButton
            label={t('subtree.setUpTimetable')}
            onPress={() => openTimetable(setup.groups)}
          />
        </>
      );
    }
    const rows = lessons.map((lesson, index) => ({
      ...lesson,
      caption: joinDetails([
        formatSlot(setup.periods, lesson),
        lesson.planId === null && lesson.node !== lessons[index - 1]?.node && t('subtree.newPlan'),
      ]),
    }));
    return (
      <>
        <InsetChipRow
          label={t('add.group')}
          choices={listNamedChoices(eligibleGroups)}
          value={group.id}
          onChange={setGroupId}
        />
        {rows.length > 0 ? (
          <>
            <DateTimeField
              mode="date"
              label={t('subtree.startDate')}
              value={startDate}
              onChange={setStartDate}
            />
            <SchedulePreview rows={rows} />
          </>
        ) : (
          <NoticeBanner
            tone="success"
            icon="checkmark-circle"
            message={t('subtree.complete', { group: group.name })}
          />
        )}
      </>
    );
  }

  const footer = proposal && proposal.lessons.length > 0 && (
    <ActionButton
      label={t('slotPicker.schedule', { count: proposal.lessons.length })}
      isBusy={commitProposal.isRunning}
      onPress={() => commitProposal.run(proposal)}
    />
  );

  return (
    <>
      <BottomSheet
        title={t(`syllabus:scheduleLevel.${node.level}`)}
        onClose={onClose}
        footer={footer}
      >
        <AsyncContent source={proposalQuery}>{renderProposal}</AsyncContent>
      </BottomSheet>
      {isNodeFormOpen && (
        <EditNodeSheet
          tree={tree}
          node={node}
          focusedField="plannedPeriods"
          onClose={() => setIsNodeFormOpen(false)}
        />
      )}
      {proposal && editedGroup && (
        <GroupEditor
          setup={proposal.setup}
          initialGroup={editedGroup}
          onClose={() => setEditedGroup(null)}
        />
      )}
    </>
  );
}
