import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuestionDetails } from '@/components/domain/papers/QuestionDetails';
import { QuestionExcerpt } from '@/components/domain/papers/QuestionExcerpt';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { Tag } from '@/components/ui/Tag';
import { space } from '@/constants/tokens';
import type { BankEntry } from '@/lib/bank/bankEntry';
import type { BankSearchRow } from '@/lib/storage/bankSearch';

import { BankEntryOptions } from './BankEntryOptions';

export interface BankEntryContentProps extends Pick<BankSearchRow, 'usedCount' | 'topicName'> {
  /** `null` when the entry is unreadable. */
  entry: BankEntry | null;
  isInPaper?: boolean;
}

/** A bank question with its marks, use count, topic and tags. */
export const BankEntryContent = memo(function BankEntryContent({
  entry,
  usedCount,
  topicName,
  isInPaper = false,
}: BankEntryContentProps): ReactNode {
  const { t } = useTranslation('bank');
  if (!entry)
    return (
      <NoticeBanner tone="danger" icon="warning" message={t('damaged')} style={styles.banner} />
    );
  const hasTags = isInPaper || topicName !== null || entry.tags.length > 0;

  return (
    <View style={styles.content}>
      <QuestionExcerpt question={entry.question} />
      <BankEntryOptions question={entry.question} />
      <QuestionDetails
        question={entry.question}
        extraDetail={t('usedCount', { count: usedCount })}
      />
      {hasTags && (
        <View style={styles.tags}>
          {isInPaper && <Tag icon="checkmark" label={t('picker.inPaper')} />}
          {topicName !== null && <Tag tone="syllabus" label={topicName} />}
          {entry.tags.map((tag) => (
            <Tag key={tag} tone="neutral" label={tag} />
          ))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  banner: { flex: 1 },
  content: { flex: 1, gap: space.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
