import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionDetails } from '@/components/domain/papers/QuestionDetails';
import { QuestionExcerpt } from '@/components/domain/papers/QuestionExcerpt';
import { RichTextView } from '@/components/domain/richText/RichTextView';
import { AppText } from '@/components/ui/AppText';
import type { DraggableRowProps } from '@/components/ui/DragList';
import { Tag } from '@/components/ui/Tag';
import { palette, tones } from '@/constants/tokens';
import type { PaperEditor } from '@/hooks/papers/usePaperEditor';
import type { LabelLanguage, SectionItem } from '@/lib/paper/paper';
import { formatItemName } from '@/lib/paper/screenLabels';
import { describeQuestionWarnings } from '@/lib/paper/structureWarnings';

import { OutlineRowFrame } from './OutlineRowFrame';

const DIRECTIONS_LINE_COUNT = 3;

export interface ItemRowProps
  extends DraggableRowProps, Pick<PaperEditor, 'editItem' | 'openSheet'> {
  item: SectionItem;
  /** `null` for a directions block. */
  questionNumber: number | null;
  labelLanguage: LabelLanguage;
}

/** A question or a directions block in the paper editor. */
export const ItemRow = memo(function ItemRow({
  item,
  questionNumber,
  labelLanguage,
  editItem,
  openSheet,
  ...dragProps
}: ItemRowProps): ReactNode {
  const { t } = useTranslation('papers');
  const frameProps = {
    ...dragProps,
    name: formatItemName(questionNumber),
    onPress: () => editItem(item.id),
    onOpenMenu: () => openSheet({ kind: 'itemMenu', itemId: item.id }),
  };

  if (item.kind === 'directions') {
    return (
      <OutlineRowFrame {...frameProps} warnings={[]}>
        <RichTextView richText={item.content} numberOfLines={DIRECTIONS_LINE_COUNT} />
        <AppText size="caption" color={palette.muted}>
          {frameProps.name}
        </AppText>
      </OutlineRowFrame>
    );
  }

  const marker = (
    <AppText size="large" weight="medium" color={tones.papers.accent}>
      {questionNumber}
    </AppText>
  );
  return (
    <OutlineRowFrame
      {...frameProps}
      marker={marker}
      warnings={describeQuestionWarnings(item, labelLanguage)}
    >
      <QuestionExcerpt question={item} labelLanguage={labelLanguage} />
      <QuestionDetails question={item}>
        {item.hasPageBreakBefore && <Tag tone="neutral" label={t('question.pageBreak')} />}
      </QuestionDetails>
    </OutlineRowFrame>
  );
});
