import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/hooks/app/navigateBack';

import { ActionButton } from './ActionButton';
import { Illustration } from './Illustration';
import { MessageView } from './MessageView';

/** Shown for a record or route that does not exist. */
export function NotFoundView(): ReactNode {
  const { t } = useTranslation();

  return (
    <MessageView
      illustration={<Illustration icon="help" />}
      title={t('errors.notFoundTitle')}
      message={t('errors.notFoundMessage')}
    >
      <ActionButton label={t('errors.goBack')} onPress={navigateBack} />
    </MessageView>
  );
}
