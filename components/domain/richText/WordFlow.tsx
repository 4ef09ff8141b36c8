import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useEquationRenderings } from '@/hooks/math/useEquationRenderings';
import { getEquationKey } from '@/lib/richText/assets';
import { splitIntoWords, type FlowItem } from '@/lib/richText/flowItems';

import { InlineEquation } from './InlineEquation';
import { SerifText } from './SerifText';
import type { TextAppearance } from './textStyles';
import { useLineClamp } from './useLineClamp';
import { WordView } from './WordView';

/** The advance of a space in Tinos. */
const SPACE_WIDTH_EM = 0.25;

export interface WordFlowProps {
  items: FlowItem[];
  appearance: TextAppearance;
  numberOfLines?: number;
}

/**
 * Words and equations in a wrapping row, aligned on their baselines. A view inside `Text` would
 * not do: Android and iOS stand it on the baseline and reserve no space for a denominator.
 */
export function WordFlow({ items, appearance, numberOfLines }: WordFlowProps): ReactNode {
  const rowRef = useRef<View>(null);
  const reportedWidthRef = useRef(0);
  const [rowSize, setRowSize] = useState({ width: Infinity });
  const renderings = useEquationRenderings(
    useMemo(() => items.flatMap((item) => (item.type === 'equation' ? [item.attrs] : [])), [items]),
  );
  const entries = useMemo(
    () =>
      splitIntoWords(items).map((word) => ({
        ...word,
        rendering:
          word.item.type === 'equation' ? renderings[getEquationKey(word.item.attrs)] : undefined,
      })),
    [items, renderings],
  );
  const visibleEntries = useLineClamp(entries, { rowRef, rowSize, numberOfLines });
  // The ellipsis hangs in the row's padding, so it never wraps.
  const ellipsisWidth = numberOfLines === undefined ? 0 : Math.ceil(appearance.fontSize);

  /** A hidden screen has a width of 0 and cannot be measured, so its rows wait until it is shown. */
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.width !== reportedWidthRef.current)
      setRowSize({ width: layout.width });
    reportedWidthRef.current = layout.width;
  }

  return (
    <View
      ref={rowRef}
      onLayout={handleLayout}
      style={[styles.row, { paddingRight: ellipsisWidth }]}
    >
      {visibleEntries.map(({ item, joinedTexts, hasTrailingSpace, rendering }, index) => {
        if (item.type === 'lineBreak') return <View key={index} style={styles.lineBreak} />;
        const marginRight = hasTrailingSpace ? SPACE_WIDTH_EM * appearance.fontSize : 0;
        return item.type === 'text' ? (
          <WordView
            key={index}
            texts={[item, ...joinedTexts]}
            marginRight={marginRight}
            appearance={appearance}
          />
        ) : (
          <InlineEquation
            key={index}
            latex={item.attrs.latex}
            rendering={rendering}
            isOnOwnLine={item.attrs.isDisplay && numberOfLines === undefined}
            maxWidth={rowSize.width - ellipsisWidth}
            marginRight={marginRight}
            appearance={appearance}
          />
        );
      })}
      {visibleEntries.length < entries.length && (
        <SerifText
          appearance={appearance}
          style={{ width: ellipsisWidth, marginRight: -ellipsisWidth }}
        >
          …
        </SerifText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  lineBreak: { width: '100%' },
});
