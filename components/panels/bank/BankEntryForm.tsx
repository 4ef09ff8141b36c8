import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BankLabelFields } from '@/components/domain/bank/BankLabelFields';
import { QuestionForm, type QuestionFormProps } from '@/components/domain/question/QuestionForm';
import { navigateBack } from '@/hooks/app/navigateBack';
import type { BankEntry } from '@/lib/bank/bankEntry';
import { calculateColumnWidthPt, DEFAULT_PAGE_SETUP } from '@/lib/page/pageSetup';

export interface BankEntryFormProps extends Pick<
  QuestionFormProps,
  'title' | 'saveStatus' | 'onAddNext'
> {
  entry: BankEntry;
  onChange: (fields: Partial<BankEntry>) => void;
}

/** The question form for a bank entry, with its topic and tags among the settings. */
export function BankEntryForm({ entry, onChange, ...formProps }: BankEntryFormProps): ReactNode {
  const { t } = useTranslation('bank');
  return (
    <QuestionForm
      {...formProps}
      subtitle={t('title')}
      initialQuestion={entry.question}
      maxImageWidthPt={calculateColumnWidthPt(DEFAULT_PAGE_SETUP, 1)}
      bank={{
        fields: <BankLabelFields labels={entry} onChange={onChange} />,
        summary: t('labelsSummary'),
      }}
      onChange={(question) => onChange({ question })}
      onClose={navigateBack}
    />
  );
}
