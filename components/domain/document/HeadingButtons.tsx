import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ToolbarButton } from '@/components/domain/editor/ToolbarButton';
import type { DocumentSession } from '@/lib/document/editing/documentSession';

const HEADING_LEVELS = [1, 2, 3] as const;

export interface HeadingButtonsProps {
  session: DocumentSession;
}

/** A toggle for each heading level. */
export function HeadingButtons({ session }: HeadingButtonsProps): ReactNode {
  const { t } = useTranslation('documents');
  const { headingLevel, allowsHeading } = useStore(session.stateStore, (state) => state.context);

  return HEADING_LEVELS.map((level) => (
    <ToolbarButton
      key={level}
      icon={{ material: `format-header-${level}` }}
      label={t('tools.heading', { level })}
      isActive={level === headingLevel}
      isDisabled={!allowsHeading}
      onPress={() => {
        session.editDocument({ name: 'toggleHeading', level });
        session.startTyping();
      }}
    />
  ));
}
