import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { palette, space } from '@/constants/tokens';
import { splitTextBlocks } from '@/lib/reader/splitTextBlocks';

export interface TextFileViewProps {
  text: string;
}

/** Plain, selectable text. */
export function TextFileView({ text }: TextFileViewProps): ReactNode {
  const blocks = useMemo(() => splitTextBlocks(text), [text]);

  return (
    <View style={styles.page}>
      <FlashList
        data={blocks}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <AppText selectable size="large">
            {item}
          </AppText>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
  content: { padding: space.lg },
});
