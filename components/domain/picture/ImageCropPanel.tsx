import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { ErrorView } from '@/components/ui/ErrorView';
import { LoadingView } from '@/components/ui/LoadingView';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { palette, space } from '@/constants/tokens';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { useServices } from '@/hooks/app/useServices';
import { FULL_REGION, rotateRegion } from '@/lib/picture/cropRegion';
import { choosePictureFormat } from '@/lib/picture/pictureFormat';
import { STORED_LONG_EDGE_PX } from '@/lib/picture/pictureSize';
import type { SourceImage, TransformedImage } from '@/lib/services/pictureServices';
import { isStorageFullError } from '@/lib/storage/errors';

import { CropArea } from './CropArea';
import { TrimControls } from './TrimControls';

const PREVIEW_LONG_EDGE_PX = 1400;

export interface ImageCropPanelProps {
  image: SourceImage;
  hint?: string;
  confirmLabel?: string;
  /** Receives an upright temporary file. If it rejects, the panel shows a toast and stays open. */
  onSubmit: (croppedImage: TransformedImage) => unknown;
  /** Also called by "Choose another" when `image` cannot be decoded. */
  onClose: () => void;
}

/** A full-screen overlay that crops and rotates a picture. */
export function ImageCropPanel({
  image: { uri, mimeType },
  hint,
  confirmLabel,
  onSubmit,
  onClose,
}: ImageCropPanelProps): ReactNode {
  const { t } = useTranslation(['figure', 'common']);
  const { transformImage } = useServices();
  const [region, setRegion] = useState(FULL_REGION);
  const [quarterTurnCount, setQuarterTurnCount] = useState(0);
  const [isTrimming, setIsTrimming] = useState(false);
  const format = choosePictureFormat(mimeType);
  const preview = useAsyncValue(
    useCallback(
      () => transformImage(uri, { maxLongEdgePx: PREVIEW_LONG_EDGE_PX, format }),
      [transformImage, uri, format],
    ),
  );
  const isStorageFull = preview.status === 'error' && isStorageFullError(preview.error);
  const submitAction = useAsyncAction(async () => {
    const transform = { quarterTurnCount, region, maxLongEdgePx: STORED_LONG_EDGE_PX, format };
    await onSubmit(await transformImage(uri, transform));
  });

  function closeUnlessSubmitting(): void {
    if (!submitAction.isRunning) onClose();
  }

  function rotateImage(): void {
    setQuarterTurnCount((count) => (count + 1) % 4);
    setRegion(rotateRegion);
  }

  function resetImage(): void {
    setQuarterTurnCount(0);
    setRegion(FULL_REGION);
  }

  const footer = preview.status === 'ready' && (
    <ActionButton
      label={confirmLabel ?? t('crop.confirm')}
      isBusy={submitAction.isRunning}
      onPress={submitAction.run}
    />
  );

  return (
    <Overlay label={t('crop.title')} onClose={closeUnlessSubmitting}>
      <Screen footer={footer}>
        <TopBar title={t('crop.title')} leaveIcon="close" onLeave={closeUnlessSubmitting}>
          {(region !== FULL_REGION || quarterTurnCount > 0) && (
            <ActionButton label={t('crop.reset')} variant="text" isCompact onPress={resetImage} />
          )}
        </TopBar>
        {preview.status === 'loading' && <LoadingView message={t('crop.opening')} />}
        {isStorageFull && (
          <ErrorView message={t('common:errors.storageFull')} onRetry={preview.reload} />
        )}
        {preview.status === 'error' && !isStorageFull && (
          <ErrorView title={t('crop.unreadableTitle')} message={t('crop.unreadableMessage')}>
            <ActionButton label={t('crop.chooseAnother')} onPress={onClose} />
          </ErrorView>
        )}
        {preview.status === 'ready' && (
          <View style={styles.content}>
            <CropArea
              image={preview.value}
              quarterTurnCount={quarterTurnCount}
              region={region}
              onChange={setRegion}
            />
            {isTrimming ? (
              <TrimControls region={region} onChange={setRegion} />
            ) : (
              <AppText size="caption" color={palette.muted} align="center">
                {hint ?? t('crop.hint')}
              </AppText>
            )}
            <View style={styles.actions}>
              <ChoiceChip icon="refresh" label={t('crop.rotate')} onPress={rotateImage} />
              <ChoiceChip
                icon="crop"
                label={t('crop.trim')}
                role="checkbox"
                isSelected={isTrimming}
                onPress={() => setIsTrimming(!isTrimming)}
              />
            </View>
          </View>
        )}
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  actions: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
});
