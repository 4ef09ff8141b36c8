import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { palette } from '@/constants/tokens';
import { getEntryLines, type SplitEntry } from '@/lib/questionImport/entries/entry';
import { listSplitIndexes } from '@/lib/questionImport/review/reviewEdits';
import { writeRichText } from '@/lib/questionImport/text/writeLines';

import { RichTextChoice } from './RichTextChoice';

export interface SplitSheetProps {
  entry: SplitEntry;
  onSelect: (lineIndex: number) => void;
  onClose: () => void;
}

/** Shows an entry's lines as they were typed, to choose where the next question starts. */
export function SplitSheet({ entry, onSelect, onClose }: SplitSheetProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const splitIndexes = new Set(listSplitIndexes(entry));

  return (
    <BottomSheet title={t('actions.split')} onClose={onClose}>
      <AppText color={palette.muted}>{t('split.prompt')}</AppText>
      <View>
        {getEntryLines(entry).map((line, index) => (
          <RichTextChoice
            key={index}
            richText={writeRichText([line])}

            icon="cut-outline"
            isDisabled={!splitIndexes.has(index)}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
