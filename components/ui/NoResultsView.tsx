import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from './ActionButton';
import { Illustration } from './Illustration';
import { MessageView } from './MessageView';

export interface NoResultsViewProps {
  /** Clears the query and any filters. */
  onClear: () => void;
}

/** Shown when a search or filter matches nothing. */
export function NoResultsView({ onClear }: NoResultsViewProps): ReactNode {
  const { t } = useTranslation();

  return (
    <MessageView
      illustration={<Illustration icon="search" />}
      title={t('search.noResultsTitle')}
      message={t('search.noResultsMessage')}
    >
      <ActionButton label={t('search.clear')} variant="tinted" onPress={onClear} />
    </MessageView>
  );
}
