import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CaptionedIcon } from '@/components/ui/CaptionedIcon';
import { useTone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { palette, space } from '@/constants/tokens';
import type { StudioStore } from '@/hooks/figure/studioStore';
import { AXES_ID } from '@/lib/figure/figure';
import { chooseAxes } from '@/lib/figure/studio/studioCommands';
import { chooseTool } from '@/lib/figure/studio/studioState';

import { ToolIcon, type ToolIconName } from './ToolIcon';

const TOOL_NAMES: ToolIconName[] = [
  'select',
  'point',
  'segment',
  'line',
  'circle',
  'triangle',
  'polygon',
  'angle',
  'label',
  'axes',
];

export interface ToolPaletteProps {
  store: StudioStore;
}

/** The ten main tools, in two rows. */
export function ToolPalette({ store }: ToolPaletteProps): ReactNode {
  const { t } = useTranslation('figure');
  const { accent, tint } = useTone();
  const activeName = useStore(store, ({ tool, selectedId }) =>
    selectedId === AXES_ID ? 'axes' : tool,
  );

  function activateTool(name: ToolIconName): void {
    if (name === 'axes') store.dispatch(chooseAxes);
    else store.dispatch(chooseTool, name);
  }

  return (
    <View role="radiogroup" aria-label={t('studio.tools')} style={styles.palette}>
      {TOOL_NAMES.map((name) => {
        const isActive = name === activeName;
        const color = isActive ? accent : palette.text;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isActive}
            onPress={() => activateTool(name)}
            style={styles.tool}
          >
            <CaptionedIcon
              caption={t(`tools.${name}`)}
              color={color}
              tint={isActive ? tint : undefined}
            >
              <ToolIcon name={name} color={color} />
            </CaptionedIcon>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, margin: -space.xs },
  tool: { width: '20%', alignItems: 'center' },
});
