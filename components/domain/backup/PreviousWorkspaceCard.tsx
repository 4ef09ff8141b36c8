import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionCard } from '@/components/ui/SectionCard';
import { usePreviousSlots } from '@/hooks/backup/usePreviousSlots';

import { PreviousWorkspaceRow } from './PreviousWorkspaceRow';

/** Lists the workspaces that a restore, switch or reset replaced. */
export function PreviousWorkspaceCard(): ReactNode {
  const { t } = useTranslation('backup');
  const { previousSlots, deletePreviousSlot } = usePreviousSlots();

  if (previousSlots.length === 0) return null;
  return (
    <SectionCard title={t('previous.title')}>
      {previousSlots.map((previousSlot, index) => (
        <PreviousWorkspaceRow
          key={previousSlot.slotIndex}
          previousSlot={previousSlot}
          isMostRecent={index === 0}
          onDelete={() => deletePreviousSlot(previousSlot.slotIndex)}
        />
      ))}
    </SectionCard>
  );
}
