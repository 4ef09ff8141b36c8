import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import keyFaces from '@/assets/mathKeyFaces.json';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { serifFontFamilies, textSizes } from '@/constants/tokens';
import type { KeyArtwork, KeyFace } from '@/lib/math/keyboard/keyLayout';

/** Keys have a fixed size, so their text can grow only this much. */
export const MAX_KEY_FONT_SCALE = 1.15;
const MAX_FACE_SIZE = { width: 38, height: 32 };
const LETTER_FONT_SIZE = 22;

/** Written by `npm run key-faces`. */
const ARTWORK_BY_LATEX: Record<string, KeyArtwork> = keyFaces;

export interface KeyFaceViewProps {
  face: KeyFace;
  color: string;
}

function renderArtwork(
  { viewBox, pathData, widthEm, heightEm }: KeyArtwork,
  color: string,
): ReactNode {
  const emSize = Math.min(
    textSizes.title.fontSize,
    MAX_FACE_SIZE.width / widthEm,
    MAX_FACE_SIZE.height / heightEm,
  );
  return (
    <Svg viewBox={viewBox} width={widthEm * emSize} height={heightEm * emSize}>
      <Path d={pathData} fill={color} />
    </Svg>
  );
}

/** What a key shows. */
export function KeyFaceView({ face, color }: KeyFaceViewProps): ReactNode {
  if (face.type === 'shift') return <Icon name="arrow-up" color={color} />;
  if (face.type === 'latex') {
    const artwork = ARTWORK_BY_LATEX[face.latex];
    return artwork && renderArtwork(artwork, color);
  }
  return (
    <AppText
      size={face.type === 'text' && face.text.length > 1 ? 'body' : 'title'}
      color={color}
      maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}
      style={face.type !== 'text' && styles[face.type]}
    >
      {face.text}
    </AppText>
  );
}

// The full width keeps Android from clipping the overhang of an italic letter.
const letterStyle = { fontSize: LETTER_FONT_SIZE, width: '100%', textAlign: 'center' } as const;

const styles = StyleSheet.create({
  italicLetter: { ...letterStyle, fontFamily: serifFontFamilies.italic },
  uprightLetter: { ...letterStyle, fontFamily: serifFontFamilies.regular },
});
