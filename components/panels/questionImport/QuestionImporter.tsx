import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnPicker } from '@/components/domain/questionImport/ColumnPicker';
import { TextSourceScreen } from '@/components/domain/questionImport/TextSourceScreen';
import { LoadingView } from '@/components/ui/LoadingView';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useImportSource } from '@/hooks/questionImport/useImportSource';
import { MAX_QUESTION_COUNT, MAX_TEXT_LENGTH } from '@/lib/questionImport/limits';

import { ReviewScreen, type ReviewScreenProps } from './ReviewScreen';

export interface QuestionImporterProps extends Pick<ReviewScreenProps, 'destination' | 'onSubmit'> {
  onClose: () => void;
}

/** "Add many questions", from the source to the review. Open while mounted. */
export function QuestionImporter({ onClose, ...reviewProps }: QuestionImporterProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const [text, setText] = useState('');
  const { step, isSplitting, submitText, openFile, chooseColumn, returnToText } = useImportSource();
  const title = t(reviewProps.destination.name === 'newPaper' ? 'fromSource' : 'title');
  const limit = MAX_QUESTION_COUNT.toLocaleString();

  return (
    <Overlay label={title} onClose={returnToText}>
      {step.name === 'text' && (
        <TextSourceScreen
          labels={{
            title,
            field: t('source.label'),
            placeholder: t('source.placeholder'),
            hint: t('source.hint', { limit }),
            submit: t('source.submit'),
          }}
          value={text}
          onChangeText={setText}
          validatePaste={({ length }) =>
            length > MAX_TEXT_LENGTH ? t('errors.textTooLong', { limit }) : null
          }
          errorMessage={step.errorMessage}
          isBusy={isSplitting}
          onSubmit={submitText}
          onOpenFile={openFile}
          onClose={onClose}
        />
      )}
      {step.name === 'reading' && (
        <Screen>
          <TopBar title={title} onLeave={returnToText} />
          <LoadingView
            message={t('source.reading', { name: step.fileName })}
            progress={step.fraction}
          />
        </Screen>
      )}
      {step.name === 'column' && (
        <ColumnPicker
          table={step.table}
          fileName={step.file.name}
          onSelect={chooseColumn}
          onClose={returnToText}
        />
      )}
      {step.name === 'review' && (
        <ReviewScreen
          {...reviewProps}
          initialEntries={step.entries}
          file={step.file}
          onBack={returnToText}
        />
      )}
    </Overlay>
  );
}
