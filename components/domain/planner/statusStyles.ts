import type { IconName } from '@/components/ui/Icon';
import type { ToneName } from '@/constants/tokens';
import type { DisplayStatus } from '@/lib/planner/lesson';

export const STATUS_STYLES: Record<DisplayStatus | 'conflict', { tone: ToneName; icon: IconName }> =
  {
    planned: { tone: 'planner', icon: 'ellipse-outline' },
    taught: { tone: 'success', icon: 'checkmark-circle' },
    cancelled: { tone: 'neutral', icon: 'close-circle' },
    notMarked: { tone: 'warning', icon: 'time' },
    conflict: { tone: 'danger', icon: 'alert-circle' },
  };
