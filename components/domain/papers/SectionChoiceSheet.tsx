import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { joinDetails } from '@/lib/common/joinDetails';
import { calculateSectionMarks } from '@/lib/paper/marks';
import { formatMarksLabel } from '@/lib/paper/marksLabel';
import { getSectionQuestions, type Section } from '@/lib/paper/paper';
import { getSectionName } from '@/lib/paper/screenLabels';

export interface SectionChoiceSheetProps {
  title: string;
  sections: Section[];
  selectedSectionId: string;
  /** Called only for a section other than the selected one. */
  onChange: (section: Section) => void;
  onClose: () => void;
}

/** Chooses one of a paper's sections. */
export function SectionChoiceSheet({
  title,
  sections,
  selectedSectionId,
  onChange,
  onClose,
}: SectionChoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const items = sections.map((section, index) => ({
    label: getSectionName(section, index),
    description: joinDetails([
      t('questionCount', { count: getSectionQuestions(section).length }),
      formatMarksLabel(calculateSectionMarks(section)),
    ]),
    isChecked: section.id === selectedSectionId,
    onPress: () => section.id !== selectedSectionId && onChange(section),
  }));

  return <MenuSheet title={title} items={items} onClose={onClose} />;
}
