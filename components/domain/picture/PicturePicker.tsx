import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { useServices } from '@/hooks/app/useServices';
import { choosePictureFormat } from '@/lib/picture/pictureFormat';
import { calculateInitialPictureSize } from '@/lib/picture/pictureSize';
import type { PictureNode } from '@/lib/richText/types';
import type {
  PictureServices,
  SourceImage,
  TransformedImage,
} from '@/lib/services/pictureServices';

import { ImageCropPanel } from './ImageCropPanel';

export interface PicturePickerProps {
  maxWidthPt: number;
  title?: string;
  onSubmit: (attrs: PictureNode['attrs']) => void;
  onClose: () => void;
}

/** Takes a picture from the camera or the gallery, crops it and copies it into app storage. */
export function PicturePicker({
  maxWidthPt,
  title,
  onSubmit,
  onClose,
}: PicturePickerProps): ReactNode {
  const { t } = useTranslation('figure');
  const { fileStore, generateId, openAppSettings, pickGalleryImage, readPendingImage, takePhoto } =
    useServices();
  const pendingQuery = useAsyncValue(readPendingImage);
  const pendingImage = pendingQuery.status === 'ready' ? pendingQuery.value : null;
  const [pickResult, setPickResult] = useState<SourceImage | 'denied' | 'failed' | null>(null);
  const pickAction = useAsyncAction(
    async (pickImage: PictureServices['takePhoto']) => setPickResult(await pickImage()),
    () => setPickResult('failed'),
  );
  const settingsAction = useAsyncAction(openAppSettings);

  async function storePicture(image: TransformedImage, mimeType: string): Promise<void> {
    const filePath = `pictures/${generateId()}.${choosePictureFormat(mimeType)}`;
    await fileStore.copyFile(image.uri, filePath);
    onSubmit({ filePath, wrap: 'inline', ...calculateInitialPictureSize(image, maxWidthPt) });
  }

  if (pickResult !== null && typeof pickResult === 'object') {
    return (
      <ImageCropPanel
        image={pickResult}
        onSubmit={(image) => storePicture(image, pickResult.mimeType)}
        onClose={() => setPickResult(null)}
      />
    );
  }
  return (
    <BottomSheet title={title ?? t('picker.title')} onClose={onClose}>
      {pickResult && <NoticeBanner message={t(`picker.${pickResult}`)} />}
      <View>
        {pendingImage && (
          <ListRow
            icon="time-outline"
            label={t('picker.pending')}
            description={t('picker.pendingDescription')}
            onPress={() => setPickResult(pendingImage)}
          />
        )}
        <ListRow
          icon="camera-outline"
          label={t('picker.camera')}
          description={t('picker.cameraDescription')}
          onPress={() => pickAction.run(takePhoto)}
        />
        <ListRow
          icon="images-outline"
          label={t('picker.gallery')}
          description={t('picker.galleryDescription')}
          onPress={() => pickAction.run(pickGalleryImage)}
        />
        {pickResult === 'denied' && (
          <ListRow
            icon="settings-outline"
            label={t('picker.openSettings')}
            onPress={settingsAction.run}
          />
        )}
      </View>
    </BottomSheet>
  );
}
