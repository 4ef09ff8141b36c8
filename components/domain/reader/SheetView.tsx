import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from '@/components/ui/ErrorView';
import { Illustration } from '@/components/ui/Illustration';
import { LoadingView } from '@/components/ui/LoadingView';
import { MessageView } from '@/components/ui/MessageView';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { describeReaderError } from '@/lib/reader/readerError';
import type { Sheet } from '@/lib/reader/sheet';

import { SheetGrid } from './SheetGrid';

export interface SheetViewProps {
  sheet: Sheet;
}

/** One sheet, which reads further rows as the teacher scrolls. */
export function SheetView({ sheet }: SheetViewProps): ReactNode {
  const { t } = useTranslation('reader');
  const [readRows, setReadRows] = useState(() => sheet.readFirstRows);
  const result = useAsyncValue(readRows);

  if (result.status === 'loading') return <LoadingView message={t('opening')} />;
  if (result.status === 'error') {
    return <ErrorView title={t('errors.title')} message={describeReaderError(result.error)} />;
  }
  const { rows, readMore } = result.value;
  if (rows.length === 0) {
    return (
      <MessageView
        illustration={<Illustration icon="grid-outline" />}
        title={t('sheet.emptyTitle')}
        message={t('sheet.emptyMessage')}
      />
    );
  }
  return <SheetGrid rows={rows} onEndReached={() => readMore && setReadRows(() => readMore)} />;
}
