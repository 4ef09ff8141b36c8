import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { palette, space, tones } from '@/constants/tokens';
import type { EntryActions } from '@/hooks/questionImport/useReview';
import type { PaperLayout } from '@/lib/paper/paper';
import { describeQuestion, formatItemName } from '@/lib/paper/screenLabels';
import type { QuestionEntry } from '@/lib/questionImport/entries/entry';

import { entryCardStyle } from './entryCardStyle';
import { EntryHeader } from './EntryHeader';
import { PrintedQuestion } from './PrintedQuestion';
import { QuestionWarnings } from './QuestionWarnings';
import { TopicTag } from './TopicTag';

export interface QuestionCardProps {
  entry: QuestionEntry;
  number: number;
  layout: PaperLayout;
  /** `undefined` while the teacher is not selecting. */
  isSelected: boolean | undefined;
  actions: EntryActions;
}

/** One question of the review, with the reasons to check it. */
export const QuestionCard = memo(function QuestionCard({
  entry,
  number,
  layout,
  isSelected,
  actions,
}: QuestionCardProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const { question, hasMarks, source } = entry;
  const { syllabusNodeId, tags } = source.labels;
  const isSelecting = isSelected !== undefined;
  const name = formatItemName(number);
  const description = describeQuestion(question);

  return (
    <View style={[entryCardStyle, isSelected && styles.selected]}>
      <EntryHeader
        name={name}
        onOpenMenu={isSelecting ? undefined : () => actions.openSheet({ name: 'menu', entry })}
      >
        <AppText size="large" weight="medium" color={tones.papers.accent}>
          {number}
        </AppText>
        <AppText size="caption" color={palette.muted} style={styles.description}>
          {hasMarks ? description : t('review.assumedMarks', { description })}
        </AppText>
        {isSelecting && (
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            size="lg"
            color={isSelected ? tones.papers.accent : palette.control}
          />
        )}
      </EntryHeader>
      <PrintedQuestion question={question} layout={layout} />
      {(syllabusNodeId !== null || tags.length > 0) && (
        <View style={styles.tags}>
          {syllabusNodeId !== null && <TopicTag nodeId={syllabusNodeId} />}
          {tags.map((tag) => (
            <Tag key={tag} tone="neutral" label={tag} />
          ))}
        </View>
      )}
      <QuestionWarnings entry={entry} actions={isSelecting ? undefined : actions} />
      {isSelecting && (
        <Touchable
          role="checkbox"
          aria-label={name}
          aria-checked={isSelected}
          onPress={() => actions.toggleSelection(entry.id)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  selected: { borderColor: tones.papers.accent },
  description: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.sm },
});
