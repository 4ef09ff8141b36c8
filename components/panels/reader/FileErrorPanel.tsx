import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalAppButton } from '@/components/domain/reader/ExternalAppButton';
import { ActionButton } from '@/components/ui/ActionButton';
import { ErrorView } from '@/components/ui/ErrorView';
import { useFilePickerAction } from '@/hooks/reader/useFilePickerAction';
import { describeReaderError } from '@/lib/reader/readerError';
import type { LocalFile } from '@/lib/services/coreServices';

import { ReaderScreen } from './ReaderScreen';

export interface FileErrorPanelProps {
  file?: LocalFile;
  error?: unknown;
}

/** "Can't open this file", with the cause where it is known. */
export function FileErrorPanel({ file, error }: FileErrorPanelProps): ReactNode {
  const { t } = useTranslation('reader');
  const pickAction = useFilePickerAction('replace');

  return (
    <ReaderScreen fileName={file?.name}>
      <ErrorView title={t('errors.title')} message={describeReaderError(error)}>
        <ActionButton
          label={t('errors.chooseAnother')}
          icon="folder-open-outline"
          isBusy={pickAction.isRunning}
          onPress={pickAction.run}
        />
        {file && <ExternalAppButton file={file} variant="tinted" />}
      </ErrorView>
    </ReaderScreen>
  );
}
