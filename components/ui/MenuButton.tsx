import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { palette } from '@/constants/tokens';

import { IconAction } from './IconAction';

export interface MenuButtonProps {
  /** Names the row in the button's label. */
  name: string;
  onPress: () => void;
}

/** The button that opens the menu of one row or card. */
export function MenuButton({ name, onPress }: MenuButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconAction
      icon="ellipsis-vertical"
      size="md"
      color={palette.muted}
      label={t('moreActionsFor', { name })}
      onPress={onPress}
    />
  );
}
