import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RichTextView } from '@/components/domain/richText/RichTextView';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { palette } from '@/constants/tokens';
import { getEntryLines, type SplitEntry } from '@/lib/questionImport/entries/entry';
import { listSplitIndexes } from '@/lib/questionImport/review/reviewEdits';
import { writeRichText } from '@/lib/questionImport/text/writeLines';

import { ChoiceRow } from './ChoiceRow';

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
        {getEntryLines(entry).map((line, index) => {
          const canSplit = splitIndexes.has(index);
          return (
            <ChoiceRow
              key={index}
              icon="cut-outline"
              onPress={canSplit ? () => onSelect(index) : undefined}
            >
              <RichTextView
                richText={writeRichText([line])}
                numberOfLines={2}
                color={canSplit ? palette.text : palette.muted}
              />
            </ChoiceRow>
          );
        })}
      </View>
    </BottomSheet>
  );
}
