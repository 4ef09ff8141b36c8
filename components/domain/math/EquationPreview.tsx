import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { getCaretKey } from '@/lib/math/expression/caret';
import type { Caret } from '@/lib/math/expression/types';
import {
  findNearestCaret,
  fitPreview,
  type CaretBox,
  type PreviewLayout,
} from '@/lib/math/keyboard/previewLayout';

import { BlinkingCaret } from './BlinkingCaret';
import { CaretScrollView } from './CaretScrollView';
import { EmptySlot, type EmptySlotProps } from './EmptySlot';
import { EquationSvg } from './EquationSvg';

export interface EquationPreviewProps {
  latex: string;
  layout: PreviewLayout;
  /** `null` hides the caret. */
  caret: Caret | null;
  /** Marks the caret's slot as the one that needs filling. */
  isSlotFlagged: boolean;
  onSelectCaret: (caret: Caret) => void;
}

/** The equation being edited, with its caret and empty slots. A tap moves the caret. */
export function EquationPreview({
  latex,
  layout,
  caret,
  isSlotFlagged,
  onSelectCaret,
}: EquationPreviewProps): ReactNode {
  const { t } = useTranslation('math');
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const touchPointRef = useRef({ x: 0, y: 0 });

  const { fontSize, width, height, origin } = fitPreview(layout, viewport);

  function getPosition(leftEm: number, topEm: number): { left: number; top: number } {
    return { left: origin.left + leftEm * fontSize, top: origin.top + topEm * fontSize };
  }

  function getFrame(box: CaretBox): EmptySlotProps['frame'] {
    return {
      ...getPosition(box.left, box.top),
      width: (box.right - box.left) * fontSize,
      height: (box.bottom - box.top) * fontSize,
    };
  }

  function selectTouchedCaret(): void {
    const { x, y } = touchPointRef.current;
    onSelectCaret(
      findNearestCaret(layout, (x - origin.left) / fontSize, (y - origin.top) / fontSize),
    );
  }

  const caretKey = caret && getCaretKey(caret);
  const caretBox = layout.caretBoxes.find((box) => box.caretKey === caretKey);
  const caretFrame = caretBox ? getFrame(caretBox) : { left: 0, top: 0, width: 0, height: 0 };
  const emptySlots = layout.caretBoxes.filter((box) => box.isEmptySlot);

  return (
    <View
      onLayout={(event) => setViewport(event.nativeEvent.layout)}
      style={[styles.viewport, viewport.width === 0 && styles.unmeasured]}
    >
      <CaretScrollView
        caretOffset={caretFrame.top + caretFrame.height / 2}
        viewportLength={viewport.height}
      >
        <CaretScrollView
          isHorizontal
          caretOffset={caretFrame.left + caretFrame.width / 2}
          viewportLength={viewport.width}
        >
          <View>
            <Pressable
              role="img"
              aria-label={t('preview.label', { latex })}
              onPressIn={({ nativeEvent }) => {
                touchPointRef.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
              }}
              onPress={selectTouchedCaret}
              style={{ width, height }}
            >
              {layout.chunks.map(({ rendering, leftEm, topEm }, index) => (
                <View key={index} style={[styles.artwork, getPosition(leftEm, topEm)]}>
                  <EquationSvg rendering={rendering} fontSize={fontSize} />
                </View>
              ))}
            </Pressable>
            {emptySlots.map((box, index) => (
              <EmptySlot
                key={box.caretKey}
                label={t('preview.emptySlot', { number: index + 1 })}
                frame={getFrame(box)}
                isActive={box === caretBox}
                isFlagged={isSlotFlagged}
                onSelect={() => onSelectCaret(box.caret)}
              />
            ))}
            {caretBox && !caretBox.isEmptySlot && (
              <BlinkingCaret key={caretKey} frame={caretFrame} />
            )}
          </View>
        </CaretScrollView>
      </CaretScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  unmeasured: { opacity: 0 },
  artwork: { position: 'absolute', pointerEvents: 'none' },
});
