import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { abbreviateGroupName } from '@/lib/planner/gridLabels';
import type { LessonSummary } from '@/lib/planner/lesson';

import { GRID } from './gridMetrics';
import { GridText } from './GridText';

export interface GridLessonProps {
  lesson: LessonSummary;
  color: string;
  icon: IconName;
}

/** A lesson in a grid cell: its group and status icon, above its title. */
export function GridLesson({ lesson, color, icon }: GridLessonProps): ReactNode {
  return (
    <>
      <View style={styles.heading}>
        <GridText
          text={abbreviateGroupName(lesson.groupName ?? '')}
          weight="medium"
          color={color}
          numberOfLines={1}
        />
        <Ionicons name={icon} size={GRID.iconSize} color={color} aria-hidden />
      </View>
      <GridText
        text={lesson.title}
        color={color}
        numberOfLines={lesson.hasConflict ? 1 : GRID.maxLineCount}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
