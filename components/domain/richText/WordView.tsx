import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/tokens';
import type { FlowText } from '@/lib/richText/flowItems';

import { SerifText } from './SerifText';
import type { TextAppearance } from './textStyles';

export interface WordViewProps {
  /** The word's differently marked parts, such as "CO" and a subscript "2". */
  texts: FlowText[];
  marginRight: number;
  appearance: TextAppearance;
}

/** A word as one item of a baseline-aligned row. */
export function WordView({ texts, marginRight, appearance }: WordViewProps): ReactNode {
  const textViews = texts.map(({ text, marks }, index) => (
    <SerifText
      key={index}
      appearance={appearance}
      marks={marks}
      style={[styles.text, index === texts.length - 1 && { marginRight }]}
    >
      {/* Text measurement may leave out a trailing space, but never a no-break space. */}
      {text.replaceAll(' ', '\u00a0')}
    </SerifText>
  ));

  return texts.length === 1 ? textViews : <View style={styles.group}>{textViews}</View>;
}

const styles = StyleSheet.create({
  group: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  // iOS centres text in a set line height by shifting its baseline, so margins space the lines.
  text: { maxWidth: '100%', lineHeight: undefined, marginVertical: space.xxs },
});
