import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { CardList } from '@/components/ui/CardList';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconAction } from '@/components/ui/IconAction';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { palette, space } from '@/constants/tokens';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import {
  assignLevels,
  canShiftItem,
  removeOutlineItem,
  shiftItem,
  suggestTopLevel,
  type OutlineRow,
} from '@/lib/syllabus/outlineTree';
import type { OutlineItem } from '@/lib/syllabus/parseOutline';
import { getChildLevels, type SyllabusLevel, type SyllabusNode } from '@/lib/syllabus/syllabusNode';

import { OutlineRowView } from './OutlineRowView';

export interface ReviewedOutline {
  items: OutlineItem[];
  /** The level of the outermost items. Without it, one is suggested. */
  topLevel?: SyllabusLevel;
}

export interface OutlineReviewProps {
  outline: ReviewedOutline;
  parent: SyllabusNode | null;
  onChange: (outline: ReviewedOutline) => void;
  /** If it rejects, the review stays open. */
  onSubmit: (rows: OutlineRow[]) => Promise<void>;
  onBack: () => void;
}

/** A pasted outline as the tree that Add will create. */
export function OutlineReview({
  outline,
  parent,
  onChange,
  onSubmit,
  onBack,
}: OutlineReviewProps): ReactNode {
  const { t } = useTranslation(['syllabus', 'common']);
  const { items } = outline;
  const [undoStack, setUndoStack] = useState<OutlineItem[][]>([]);
  const [menuIndex, setMenuIndex] = useState<number | null>(null);
  const parentLevel = parent?.level ?? null;
  const topLevel = outline.topLevel ?? suggestTopLevel(items, parentLevel);
  const rows = useMemo(() => assignLevels(items, topLevel), [items, topLevel]);
  const submitAction = useAsyncAction(() => onSubmit(rows));
  const levelChoices = getChildLevels(parentLevel).map((value) => ({
    value,
    label: t(`levels.${value}`),
  }));

  function setItems(nextItems: OutlineItem[]): void {
    setUndoStack([...undoStack, items]);
    onChange({ ...outline, items: nextItems });
  }

  function undoEdit(): void {
    setUndoStack(undoStack.slice(0, -1));
    onChange({ ...outline, items: undoStack.at(-1) ?? items });
  }

  const buildMenuItems = (index: number): MenuItem[] => [
    {
      icon: 'arrow-forward',
      label: t('outline.moveIn'),
      isDisabled: !canShiftItem(items, index, 1),
      onPress: () => setItems(shiftItem(items, index, 1)),
    },
    {
      icon: 'arrow-back',
      label: t('outline.moveOut'),
      isDisabled: !canShiftItem(items, index, -1),
      onPress: () => setItems(shiftItem(items, index, -1)),
    },
    {
      icon: 'trash-outline',
      label: t('outline.remove'),
      isDestructive: true,
      onPress: () => setItems(removeOutlineItem(items, index)),
    },
  ];

  return (
    <Screen
      footer={
        <ActionButton
          label={t('outline.add', { count: rows.length })}
          isDisabled={rows.length === 0}
          isBusy={submitAction.isRunning}
          onPress={submitAction.run}
        />
      }
    >
      <TopBar title={t('outline.reviewTitle')} subtitle={parent?.name} onLeave={onBack}>
        <IconAction
          icon="arrow-undo-outline"
          label={t('common:undo')}
          isDisabled={undoStack.length === 0}
          onPress={undoEdit}
        />
      </TopBar>
      {levelChoices.length > 1 && (
        <View style={styles.levels}>
          <AppText size="caption" weight="medium" color={palette.muted} style={styles.label}>
            {t('outline.topLevel')}
          </AppText>
          <ChipGroup
            layout="scroll"
            label={t('outline.topLevel')}
            choices={levelChoices}
            value={topLevel}
            onChange={(level) => onChange({ items, topLevel: level })}
          />
        </View>
      )}
      <CardList
        data={rows}
        ItemSeparatorComponent={null}
        renderItem={({ item, index }) => (
          <OutlineRowView
            row={item}
            nextDepth={rows[index + 1]?.depth}
            onOpenMenu={() => setMenuIndex(index)}
          />
        )}
      />
      {menuIndex !== null && (
        <MenuSheet
          title={rows[menuIndex]?.name ?? ''}
          items={buildMenuItems(menuIndex)}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  levels: { gap: space.xs, paddingBottom: space.sm },
  label: { paddingHorizontal: space.lg },
});
