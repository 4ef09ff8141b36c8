import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ChipScroller } from '@/components/ui/ChipScroller';
import { palette, space } from '@/constants/tokens';
import type { StudioStore } from '@/hooks/figure/studioStore';
import type { FigureObject } from '@/lib/figure/figure';
import { listWiderAngles } from '@/lib/figure/studio/corners';
import { getOwnName } from '@/lib/figure/studio/descriptions';
import { isShapeMovable } from '@/lib/figure/studio/dragging';
import type { Hit } from '@/lib/figure/studio/hitTesting';
import { nudgeSelection, updateAngle, updateObject } from '@/lib/figure/studio/studioCommands';
import { showSheet } from '@/lib/figure/studio/studioState';
import { createShadingCutout, listStyleToggles } from '@/lib/figure/studio/styleToggles';

import { NudgePad } from './NudgePad';
import { SecondaryToolChips } from './SecondaryToolChips';
import { StudioChip } from './StudioChip';
import { SubsegmentChips } from './SubsegmentChips';

export interface ObjectActionsProps {
  store: StudioStore;
  object: FigureObject;
}

/** The label, notation and move actions of the selected object, before the less common tools. */
export function ObjectActions({ store, object }: ObjectActionsProps): ReactNode {
  const { t } = useTranslation('figure');
  const figure = useStore(store, (state) => state.figure);
  const [nudgedPart, setNudgedPart] = useState<Hit['part'] | null>(null);
  const hasLabel = 'label' in object && object.label !== '';
  const cutout = createShadingCutout(figure, object);
  const widerAngles = object.kind === 'angle' ? listWiderAngles(figure, object) : [];

  if (nudgedPart) {
    return (
      <NudgePad
        onNudge={(direction) => store.dispatch(nudgeSelection, nudgedPart, direction)}
        onClose={() => setNudgedPart(null)}
      />
    );
  }
  return (
    <ChipScroller>
      {object.kind === 'line' && <SubsegmentChips store={store} line={object} />}
      {object.kind === 'graph' && (
        <StudioChip
          icon="analytics-outline"
          label={t('selection.editGraph')}
          onPress={() => store.dispatch(showSheet, { kind: 'graph', objectId: object.id })}
        />
      )}
      {'label' in object && (
        <StudioChip
          icon="create-outline"
          label={t(hasLabel ? 'selection.editLabel' : 'selection.addLabel')}
          onPress={() => store.dispatch(showSheet, { kind: 'label', figure, objectId: object.id })}
        />
      )}
      {widerAngles.map((angle) => (
        <StudioChip
          key={angle.pointIds.join()}
          label={t('selection.widenAngle', { name: getOwnName(figure, angle) }).trim()}
          onPress={() => store.dispatch(updateAngle, angle)}
        />
      ))}
      {listStyleToggles(object, figure.axes !== null).map(
        ({ property, name, isOn, toggledObject }) => (
          <StudioChip
            key={property}
            role={isOn === undefined ? 'button' : 'checkbox'}
            label={t(`styles.${name}`)}
            isOn={isOn}
            onPress={() => store.dispatch(updateObject, toggledObject)}
          />
        ),
      )}
      {cutout && (
        <StudioChip
          label={t('selection.cutOut')}
          onPress={() => store.dispatch(updateObject, cutout)}
        />
      )}
      {object.kind === 'point' && object.constraint && (
        <StudioChip
          icon="unlink-outline"
          label={t('selection.detach')}
          onPress={() => store.dispatch(updateObject, { ...object, constraint: null })}
        />
      )}
      {isShapeMovable(object) && (
        <StudioChip
          icon="move-outline"
          label={t('selection.move.object')}
          onPress={() => setNudgedPart('object')}
        />
      )}
      {hasLabel && (
        <StudioChip label={t('selection.move.label')} onPress={() => setNudgedPart('label')} />
      )}
      <View style={styles.divider} />
      <SecondaryToolChips store={store} />
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  divider: { width: 1, height: space.xl, backgroundColor: palette.insetStrong },
});
