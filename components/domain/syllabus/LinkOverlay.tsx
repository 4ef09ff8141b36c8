import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

export interface LinkOverlayProps {
  title: string;
  linkCount: number;
  onClose: () => void;
  children: ReactNode;
}

/** The full-screen frame of a list in which each tick is a link. */
export function LinkOverlay({ title, linkCount, onClose, children }: LinkOverlayProps): ReactNode {
  const { t } = useTranslation(['syllabus', 'common']);

  return (
    <Overlay label={title} onClose={onClose}>
      <Screen footer={<ActionButton label={t('common:done')} onPress={onClose} />}>
        <TopBar
          title={title}
          subtitle={t('picker.linkedCount', { count: linkCount })}
          leaveIcon="close"
          onLeave={onClose}
        />
        {children}
      </Screen>
    </Overlay>
  );
}
