import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconAction } from '@/components/ui/IconAction';
import { LoadingView } from '@/components/ui/LoadingView';
import { useTone } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, space } from '@/constants/tokens';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { useCameraPermission } from '@/hooks/ocr/useCameraPermission';
import type { SourceImage } from '@/lib/services/pictureServices';
import type { ViewfinderHandle } from '@/lib/services/toolServices';

import { CameraFallback } from './CameraFallback';

const SHUTTER_SIZE = 60;

export interface CameraCaptureProps {
  onCapture: (image: SourceImage) => void;
  onOpenGallery: () => void;
}

/** The viewfinder with its shutter, gallery and torch buttons. */
export function CameraCapture({ onCapture, onOpenGallery }: CameraCaptureProps): ReactNode {
  const { t } = useTranslation('tools');
  const { accent, tint } = useTone();
  const { camera } = useServices();
  const permission = useCameraPermission();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const captureAction = useAsyncAction(async () => {
    if (viewfinderRef.current) onCapture(await viewfinderRef.current.captureImage());
  });

  if (permission === 'pending') return <LoadingView />;
  if (permission === 'denied' || cameraStatus === 'failed') {
    const cause = permission === 'denied' ? 'denied' : 'unavailable';
    return (
      <CameraFallback
        cause={cause}
        onOpenGallery={onOpenGallery}
        onRetry={() => setCameraStatus('starting')}
      />
    );
  }
  return (
    <>
      <View style={styles.viewfinder}>
        <camera.Viewfinder
          ref={viewfinderRef}
          isTorchOn={isTorchOn}
          onReady={() => setCameraStatus('ready')}
          onError={() => setCameraStatus('failed')}
        />
        <View style={styles.hint}>
          <AppText size="caption" weight="medium" color={palette.onAccent} align="center">
            {t('ocr.hint')}
          </AppText>
        </View>
      </View>
      <View style={styles.controls}>
        <View style={[styles.sideButton, { backgroundColor: tint }]}>
          <IconAction
            icon="images-outline"
            color={accent}
            label={t('ocr.gallery')}
            onPress={onOpenGallery}
          />
        </View>
        <Touchable
          aria-label={t('ocr.capture')}
          disabled={cameraStatus !== 'ready'}
          onPress={captureAction.run}
          style={[styles.shutterRing, { borderColor: accent }]}
        >
          <View style={[styles.shutter, { backgroundColor: accent }]}>
            {captureAction.isRunning ? (
              <ActivityIndicator color={palette.onAccent} aria-hidden />
            ) : (
              <Icon name="scan" size="xl" color={palette.onAccent} />
            )}
          </View>
        </Touchable>
        <View style={[styles.sideButton, { backgroundColor: tint }]}>
          <IconAction
            icon={isTorchOn ? 'flash' : 'flash-off-outline'}
            color={accent}
            label={t(isTorchOn ? 'ocr.torchOff' : 'ocr.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: space.lg,
    borderRadius: radii.xl,
    overflow: 'hidden',
    backgroundColor: palette.text,
  },
  hint: {
    margin: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.full,
    backgroundColor: palette.text,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: space.lg,
  },
  sideButton: { padding: space.xs, borderRadius: radii.full },
  shutterRing: { padding: space.xs, borderRadius: radii.full, borderWidth: 3 },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
