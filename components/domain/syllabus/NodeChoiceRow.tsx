import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaptionedText } from '@/components/ui/CaptionedText';
import { Icon } from '@/components/ui/Icon';
import { useTone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, space } from '@/constants/tokens';
import type { TreeRow } from '@/lib/syllabus/syllabusTree';

import { ExpandToggle } from './ExpandToggle';

const ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

export interface NodeChoiceRowProps {
  row: TreeRow;
  role: keyof typeof ICONS;
  isSelected: boolean;
  onSelect: (nodeId: string) => void;
  onToggle: (nodeId: string) => void;
}

/** A selectable row of the syllabus tree. */
export function NodeChoiceRow({
  row,
  role,
  isSelected,
  onSelect,
  onToggle,
}: NodeChoiceRowProps): ReactNode {
  const { t } = useTranslation('syllabus');
  const { accent, tint } = useTone();
  const { node } = row;

  return (
    <View style={[styles.row, isSelected && { backgroundColor: tint }]}>
      <ExpandToggle row={row} onToggle={onToggle} />
      <Touchable
        role={role}
        aria-label={node.name}
        aria-checked={isSelected}
        onPress={() => onSelect(node.id)}
        style={styles.choice}
      >
        <CaptionedText
          text={node.name}
          weight={node.level === 'topic' ? 'regular' : 'medium'}
          caption={t(`levels.${node.level}`)}
        />
        <Icon
          name={isSelected ? ICONS[role].selected : ICONS[role].unselected}
          size="lg"
          color={isSelected ? accent : palette.control}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: space.xxs, borderRadius: radii.md },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingRight: space.md,
  },
});
