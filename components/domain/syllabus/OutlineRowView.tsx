import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaptionedText } from '@/components/ui/CaptionedText';
import { MenuButton } from '@/components/ui/MenuButton';
import { palette, space } from '@/constants/tokens';
import { createRange } from '@/lib/common/createRange';
import { joinDetails } from '@/lib/common/joinDetails';
import type { OutlineRow } from '@/lib/syllabus/outlineTree';

import { TreeCardRow } from './TreeCardRow';

export interface OutlineRowViewProps {
  row: OutlineRow;
  nextDepth: number | undefined;
  onOpenMenu: () => void;
}

/** One item of a pasted outline. */
export function OutlineRowView({ row, nextDepth, onOpenMenu }: OutlineRowViewProps): ReactNode {
  const { t } = useTranslation(['syllabus', 'planner']);
  const { name, level, plannedPeriods, depth } = row;
  const caption = joinDetails([
    t(`levels.${level}`),
    plannedPeriods > 0 && t('planner:periodCount', { count: plannedPeriods }),
  ]);

  return (
    <TreeCardRow depth={depth} nextDepth={nextDepth} style={styles.row}>
      {createRange(depth).map((index) => (
        <View key={index} style={styles.guide} />
      ))}
      <View style={styles.text}>
        <CaptionedText
          text={name}
          caption={caption}
          size={depth === 0 ? 'large' : 'body'}
          weight={level === 'topic' ? 'regular' : 'medium'}
        />
      </View>
      <MenuButton name={name} onPress={onOpenMenu} />
    </TreeCardRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  guide: {
    alignSelf: 'stretch',
    width: space.lg,
    marginLeft: space.xs,
    borderLeftWidth: 2,
    borderLeftColor: palette.border,
  },
  text: { flex: 1, flexDirection: 'row', paddingVertical: space.sm },
});
