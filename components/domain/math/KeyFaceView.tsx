import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import keyFaces from '@/assets/mathKeyFaces.json';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { serifFontFamilies, textSizes } from '@/constants/tokens';
import type { KeyFace } from '@/lib/math/keyboard/keyLayout';
import type { RenderedEquation } from '@/lib/richText/assets';

import { EquationSvg } from './EquationSvg';

/** Keys have a fixed size, so their text can grow only this much. */
export const MAX_KEY_FONT_SCALE = 1.15;
const MAX_FACE_SIZE = { maxWidth: 38, maxHeight: 32 };
const LETTER_FONT_SIZE = 22;

/** Written by `npm run key-faces`. */
const RENDERINGS = keyFaces as Record<string, RenderedEquation>;

export interface KeyFaceViewProps {
  face: KeyFace;
  color: string;
}

function chooseTextSize(text: string): keyof typeof textSizes {
  if (text.length === 1) return 'title';
  return text.length <= 4 ? 'body' : 'caption';
}

/** What a key shows. */
export function KeyFaceView({ face, color }: KeyFaceViewProps): ReactNode {
  if (face.type === 'shift') return <Icon name="arrow-up" color={color} />;
  if (face.type === 'latex') {
    const rendering = RENDERINGS[face.latex];
    const { fontSize } = textSizes.title;
    return (
      rendering && (
        <EquationSvg rendering={rendering} fontSize={fontSize} color={color} {...MAX_FACE_SIZE} />
      )
    );
  }
  return (
    <AppText
      size={face.type === 'text' ? chooseTextSize(face.text) : 'title'}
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
