import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiscardGuard } from '@/components/domain/planner/DiscardGuard';
import { InsetChipRow } from '@/components/domain/planner/InsetChipRow';
import { listNamedChoices } from '@/components/domain/planner/namedChoices';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconAction } from '@/components/ui/IconAction';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { TopBar } from '@/components/ui/TopBar';
import { palette, space } from '@/constants/tokens';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { useFormDraft } from '@/hooks/storage/useFormDraft';
import { useTransactionAction } from '@/hooks/storage/useTransactionAction';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { describeSharedSlot } from '@/lib/planner/labels';
import {
  validateGroupName,
  type PlannerSetup,
  type TeachingGroup,
} from '@/lib/planner/plannerSetup';
import { countGroupLessons } from '@/lib/storage/lessonCountRepository';
import { deleteGroup, writeGroup } from '@/lib/storage/plannerSetupRepository';
import { listRootNodes } from '@/lib/storage/syllabusRepository';

import { TimetableGrid } from './TimetableGrid';

export interface GroupEditorProps {
  setup: PlannerSetup;
  initialGroup: TeachingGroup;
  onClose: () => void;
}

/** Adds, edits or deletes a teaching group and its weekly slots. Open while mounted. */
export function GroupEditor({ setup, initialGroup, onClose }: GroupEditorProps): ReactNode {
  const { t } = useTranslation(['planner', 'common']);
  const { database } = useWorkspace();
  const isStored = setup.groups.some(({ id }) => id === initialGroup.id);
  const draft = useFormDraft(`group:${isStored ? initialGroup.id : 'new'}`, initialGroup);
  const { value: group, setValue: setGroup } = draft;
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [deletedLessonCount, setDeletedLessonCount] = useState<number | null>(null);
  const rootsQuery = useDatabaseQuery(listRootNodes);
  const roots = rootsQuery.status === 'ready' ? rootsQuery.value : [];
  const title = t(isStored ? 'groups.edit' : 'groups.add');
  const nameError = validateGroupName(group, setup.groups);
  const sharedSlotNotice = describeSharedSlot(setup, group);
  const saveGroup = useAsyncAction(async () => {
    setWasSubmitted(true);
    if (nameError) return;
    await draft.save((transaction) =>
      writeGroup(transaction, { ...group, name: group.name.trim() }),
    );
    onClose();
  });
  const removeGroup = useTransactionAction(
    (transaction) => deleteGroup(transaction, group.id),
    onClose,
  );
  const requestDeletion = useAsyncAction(async () =>
    setDeletedLessonCount(await countGroupLessons(database, group.id)),
  );

  const footer = (
    <>
      {!!sharedSlotNotice && <NoticeBanner message={sharedSlotNotice} />}
      <ActionButton label={t('common:save')} onPress={saveGroup.run} />
    </>
  );

  return (
    <DiscardGuard draft={draft} onClose={onClose}>
      {(requestClose) => (
        <Overlay label={title} onClose={requestClose}>
          <Screen footer={footer}>
            <TopBar
              title={title}
              subtitle={t('groups.slotCount', { count: group.slots.length })}
              leaveIcon="close"
              onLeave={requestClose}
            >
              {isStored && (
                <IconAction
                  icon="trash-outline"
                  label={t('groups.delete')}
                  onPress={requestDeletion.run}
                />
              )}
            </TopBar>
            <View style={styles.fields}>
              <TextField
                label={t('groups.name')}
                placeholder={t('groups.namePlaceholder')}
                returnKeyType="done"
                value={group.name}
                onChangeText={(name) => setGroup({ ...group, name })}
                error={wasSubmitted ? nameError : undefined}
              />
              {roots.length > 0 && (
                <FieldFrame label={t('groups.class')}>
                  <InsetChipRow<string | null>
                    label={t('groups.class')}
                    choices={[
                      ...listNamedChoices(roots),
                      { value: null, label: t('groups.noClass') },
                    ]}
                    value={group.rootNodeId}
                    onChange={(rootNodeId) => setGroup({ ...group, rootNodeId })}
                  />
                </FieldFrame>
              )}
              <AppText size="caption" weight="medium" color={palette.muted}>
                {t('groups.slotHint')}
              </AppText>
            </View>
            <TimetableGrid
              setup={setup}
              group={group}
              onChange={(slots) => setGroup({ ...group, slots })}
            />
            {deletedLessonCount !== null && (
              <ConfirmPrompt
                title={t('groups.deleteTitle', { name: initialGroup.name })}
                message={t('groups.deleteMessage', { count: deletedLessonCount })}
                confirmLabel={t('common:delete')}
                isDestructive
                onConfirm={removeGroup.run}
                onClose={() => setDeletedLessonCount(null)}
              />
            )}
          </Screen>
        </Overlay>
      )}
    </DiscardGuard>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
