import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Illustration } from '@/components/ui/Illustration';
import { MessageView } from '@/components/ui/MessageView';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';

export interface CameraFallbackProps {
  cause: 'denied' | 'unavailable';
  onOpenGallery: () => void;
  onRetry: () => void;
}

/** Offers the gallery, and the app's settings or another try, when the camera cannot be used. */
export function CameraFallback({ cause, onOpenGallery, onRetry }: CameraFallbackProps): ReactNode {
  const { t } = useTranslation(['tools', 'common']);
  const settingsAction = useAsyncAction(useServices().openAppSettings);

  return (
    <MessageView
      illustration={<Illustration icon="camera-outline" />}
      title={t(`ocr.${cause}.title`)}
      message={t(`ocr.${cause}.message`)}
    >
      <ActionButton label={t('ocr.gallery')} icon="images-outline" onPress={onOpenGallery} />
      {cause === 'denied' ? (
        <ActionButton
          label={t('ocr.openSettings')}
          icon="settings-outline"
          variant="tinted"
          onPress={settingsAction.run}
        />
      ) : (
        <ActionButton
          label={t('common:tryAgain')}
          icon="refresh"
          variant="tinted"
          onPress={onRetry}
        />
      )}
    </MessageView>
  );
}
