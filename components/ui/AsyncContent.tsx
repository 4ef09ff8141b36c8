import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AsyncValue } from '@/hooks/app/useAsyncValue';
import { UnreadableRecordError } from '@/lib/storage/errors';

import { ErrorView } from './ErrorView';
import { LoadingView } from './LoadingView';
import { NotFoundView } from './NotFoundView';

export interface AsyncContentProps<Value> {
  source: AsyncValue<Value | null>;
  children?: (value: Value) => ReactNode;
}

/** Shows the loading, error or not-found state of `source`, or else its content. */
export function AsyncContent<Value>({ source, children }: AsyncContentProps<Value>): ReactNode {
  const { t } = useTranslation();

  switch (source.status) {
    case 'loading':
      return <LoadingView />;
    case 'error':
      return source.error instanceof UnreadableRecordError ? (
        <ErrorView message={t('errors.unreadableRecord')} />
      ) : (
        <ErrorView message={t('errors.loadFailed')} onRetry={source.reload} />
      );
    case 'ready':
      return source.value === null ? <NotFoundView /> : children?.(source.value);
  }
}
