import type { ReactNode } from 'react';

import { CardRow, type CardRowProps } from '@/components/ui/CardRow';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';

export interface ToolCardProps extends Pick<
  CardRowProps,
  'title' | 'subtitle' | 'tone' | 'onPress'
> {
  icon: IconName;
}

/** One entry of the Tools tab. */
export function ToolCard({ icon, ...rowProps }: ToolCardProps): ReactNode {
  return <CardRow {...rowProps} leading={<IconTile icon={icon} tone={rowProps.tone} />} />;
}
