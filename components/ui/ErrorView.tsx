import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from './ActionButton';
import { Illustration } from './Illustration';
import { MessageView } from './MessageView';

export interface ErrorViewProps {
  title?: string;
  message: string;
  onRetry?: () => void;
  /** Further buttons. */
  children?: ReactNode;
}

/** Says what failed and offers a way on. */
export function ErrorView({ title, message, onRetry, children }: ErrorViewProps): ReactNode {
  const { t } = useTranslation();

  return (
    <MessageView
      illustration={<Illustration icon="warning-outline" tone="warning" />}
      title={title ?? t('errors.title')}
      message={message}
    >
      {onRetry && <ActionButton label={t('tryAgain')} icon="refresh" onPress={onRetry} />}
      {children}
    </MessageView>
  );
}
