import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { Illustration } from '@/components/ui/Illustration';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useInitialOmrTemplate, type OmrSource } from '@/hooks/omr/useInitialOmrTemplate';
import { OMR_RANGES } from '@/lib/omr/omrTemplate';

import { OmrEditor } from './OmrEditor';

/** Opens a saved, blank or paper-based sheet, or says why the paper cannot have one. */
export function OmrSheetPanel(source: OmrSource): ReactNode {
  const { t } = useTranslation('tools');
  const result = useInitialOmrTemplate(source);

  if (result.status === 'ready' && result.value && typeof result.value !== 'string') {
    return <OmrEditor key={result.value.id} initialTemplate={result.value} />;
  }
  return (
    <Screen tone="tools">
      <TopBar title={t('omr.editorTitle')} />
      <AsyncContent source={result}>
        {(problem) =>
          typeof problem === 'string' && (
            <MessageView
              illustration={<Illustration icon="radio-button-on" />}
              title={t(`omr.problems.${problem}.title`)}
              message={t(`omr.problems.${problem}.message`, {
                questionLimit: OMR_RANGES.questionCount.maximum,
                optionLimit: OMR_RANGES.optionCount.maximum,
              })}
            >
              <ActionButton
                label={t('omr.blankSheet')}
                onPress={() => router.replace('/omr/new')}
              />
            </MessageView>
          )
        }
      </AsyncContent>
    </Screen>
  );
}
