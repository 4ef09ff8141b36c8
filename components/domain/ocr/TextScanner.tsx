import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { ImageCropPanel } from '@/components/domain/picture/ImageCropPanel';
import { ActionButton } from '@/components/ui/ActionButton';
import { Illustration } from '@/components/ui/Illustration';
import { LoadingView } from '@/components/ui/LoadingView';
import { MessageView } from '@/components/ui/MessageView';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TopBar } from '@/components/ui/TopBar';
import { space } from '@/constants/tokens';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { useSetting } from '@/hooks/storage/useSetting';
import { joinWrappedLines } from '@/lib/ocr/joinWrappedLines';
import type { SourceImage, TransformedImage } from '@/lib/services/pictureServices';
import { TEXT_SCRIPTS, type TextScript } from '@/lib/services/toolServices';
import type { SettingDefinition } from '@/lib/storage/settingRepository';

import { CameraCapture } from './CameraCapture';
import { TextReview } from './TextReview';

const SCRIPT_SETTING: SettingDefinition<TextScript> = {
  key: 'ocr.script',
  schema: z.enum(TEXT_SCRIPTS),
  defaultValue: 'latin',
};

type ScanStep =
  | { name: 'capture' | 'recognizing' | 'empty' | 'failed' }
  | { name: 'crop'; image: SourceImage }
  | { name: 'review'; text: string };

export interface TextScannerProps {
  /** Receives the reviewed text, with its lines separated by `\n`. */
  onSubmit: (text: string) => unknown;
  onClose: () => void;
}

/** Turns a photo of a printed page into text that the teacher has reviewed. Open while mounted. */
export function TextScanner({ onSubmit, onClose }: TextScannerProps): ReactNode {
  const { t } = useTranslation('tools');
  const { textRecognizer, pickGalleryImage } = useServices();
  const [script, setScript] = useSetting(SCRIPT_SETTING);
  const [step, setStep] = useState<ScanStep>({ name: 'capture' });

  const recognizeAction = useAsyncAction(
    async ({ uri }: TransformedImage) => {
      setStep({ name: 'recognizing' });
      const text = joinWrappedLines(await textRecognizer.recognize(uri, script)).trim();
      setStep(text === '' ? { name: 'empty' } : { name: 'review', text });
    },
    () => setStep({ name: 'failed' }),
  );
  const galleryAction = useAsyncAction(async () => {
    const image = await pickGalleryImage();
    if (image) setStep({ name: 'crop', image });
  });

  function restartCapture(): void {
    setStep({ name: 'capture' });
  }

  function renderStep(): ReactNode {
    if (step.name === 'review') {
      return (
        <TextReview
          recognizedText={step.text}
          onSubmit={onSubmit}
          onRetake={restartCapture}
          onDiscard={onClose}
        />
      );
    }
    return (
      <Screen>
        <TopBar title={t('ocr.title')} leaveIcon="close" onLeave={onClose} />
        {step.name === 'capture' && textRecognizer.scripts.length > 1 && (
          <View style={styles.scripts}>
            <SegmentedControl
              label={t('ocr.script')}
              choices={textRecognizer.scripts.map((value) => ({
                value,
                label: t(`ocr.scripts.${value}`),
              }))}
              value={script}
              onChange={setScript}
            />
          </View>
        )}
        {step.name === 'capture' && (
          <CameraCapture
            onCapture={(image) => setStep({ name: 'crop', image })}
            onOpenGallery={galleryAction.run}
          />
        )}
        {step.name === 'crop' && (
          <ImageCropPanel
            image={step.image}
            hint={t('ocr.cropHint')}
            confirmLabel={t('ocr.recognize')}
            onSubmit={recognizeAction.run}
            onClose={restartCapture}
          />
        )}
        {step.name === 'recognizing' && <LoadingView message={t('ocr.recognizing')} />}
        {(step.name === 'empty' || step.name === 'failed') && (
          <MessageView
            illustration={<Illustration icon="scan" />}
            title={t(`ocr.${step.name}.title`)}
            message={t(`ocr.${step.name}.message`)}
          >
            <ActionButton label={t('ocr.retake')} icon="camera-outline" onPress={restartCapture} />
            <ActionButton
              label={t('ocr.gallery')}
              icon="images-outline"
              variant="tinted"
              onPress={galleryAction.run}
            />
          </MessageView>
        )}
      </Screen>
    );
  }

  return (
    <Overlay label={t('ocr.title')} onClose={onClose}>
      {renderStep()}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scripts: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
