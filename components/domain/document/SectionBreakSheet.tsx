import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { palette } from '@/constants/tokens';
import type { SectionBreakNode } from '@/lib/richText/types';

import { ColumnPicker } from './ColumnPicker';

export interface SectionBreakSheetProps {
  onInsert: (node: SectionBreakNode) => void;
  onClose: () => void;
}

/** Asks for the columns of the section that a new break starts. */
export function SectionBreakSheet({ onInsert, onClose }: SectionBreakSheetProps): ReactNode {
  const { t } = useTranslation('documents');

  return (
    <BottomSheet title={t('blocks.sectionBreak')} onClose={onClose}>
      <ColumnPicker
        label={t('layout.newColumns')}
        value={null}
        onChange={(columns) => onInsert({ type: 'sectionBreak', attrs: { columns } })}
      />
      <AppText color={palette.muted}>{t('layout.newColumnsHint')}</AppText>
    </BottomSheet>
  );
}
