import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, type ActionButtonProps } from '@/components/ui/ActionButton';
import { showToast } from '@/hooks/app/toastStore';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import type { LocalFile } from '@/lib/services/coreServices';

export interface ExternalAppButtonProps extends Pick<ActionButtonProps, 'variant'> {
  file: LocalFile;
}

/** Hands a file to another app. */
export function ExternalAppButton({ file, variant }: ExternalAppButtonProps): ReactNode {
  const { t } = useTranslation('reader');
  const openAction = useAsyncAction(useServices().openInExternalApp, () =>
    showToast(t('external.noApp')),
  );

  return (
    <ActionButton
      label={t('external.open')}
      icon="open-outline"
      variant={variant}
      onPress={() => openAction.run(file)}
    />
  );
}
