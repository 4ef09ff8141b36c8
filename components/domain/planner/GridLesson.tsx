import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { abbreviateGroupName } from '@/lib/planner/gridLabels';
import type { LessonSummary } from '@/lib/planner/lesson';

import { useGridMetrics } from './gridMetrics';
import { GridText } from './GridText';

export interface GridLessonProps {
  lesson: LessonSummary;
  color: string;
  icon: IconName;
}

/** A lesson in a grid cell: its group and status icon, above its title. */
export function GridLesson({ lesson, color, icon }: GridLessonProps): ReactNode {
  const { iconSize, lineCount } = useGridMetrics();

  return (
    <>
      <View style={styles.heading}>
        <GridText
          text={abbreviateGroupName(lesson.groupName ?? '')}
          weight="medium"
          color={color}
        />
        <Ionicons name={icon} size={iconSize} color={color} aria-hidden />
      </View>
      <GridText
        text={lesson.title}
        color={color}
        lineCount={lesson.hasConflict ? 1 : lineCount - 1}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
