import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { space } from '@/constants/tokens';
import type { DisplayStatus } from '@/lib/planner/lesson';

import { STATUS_STYLES } from './statusStyles';

export interface LessonTagsProps {
  status: DisplayStatus;
  hasConflict: boolean;
}

/** A lesson's status and, when it has one, its conflict badge. */
export function LessonTags({ status, hasConflict }: LessonTagsProps): ReactNode {
  const { t } = useTranslation('planner');

  return (
    <View style={styles.tags}>
      <Tag label={t(`status.${status}`)} {...STATUS_STYLES[status]} />
      {hasConflict && <Tag label={t('conflict')} {...STATUS_STYLES.conflict} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
