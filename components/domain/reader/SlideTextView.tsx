import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RichTextView } from '@/components/domain/richText/RichTextView';
import { AppText } from '@/components/ui/AppText';
import type { SlideText } from '@/lib/reader/slide';

export interface SlideTextViewProps {
  content: SlideText;
  isTitle?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Selectable text, or text with its equations drawn. */
export function SlideTextView({ content, isTitle, style }: SlideTextViewProps): ReactNode {
  const size = isTitle ? 'title' : 'body';

  return (
    <View style={style}>
      {content.richText ? (
        <RichTextView richText={content.richText} size={size} />
      ) : (
        <AppText
          selectable
          role={isTitle ? 'heading' : undefined}
          size={size}
          weight={isTitle ? 'medium' : undefined}
        >
          {content.text}
        </AppText>
      )}
    </View>
  );
}
