import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorView } from '@/components/ui/ErrorView';
import { Illustration } from '@/components/ui/Illustration';
import { LoadingView } from '@/components/ui/LoadingView';
import { MessageView } from '@/components/ui/MessageView';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { space } from '@/constants/tokens';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { describeReaderError } from '@/lib/reader/readerError';
import { hasHiddenText, NO_HIDDEN_INDEXES, type Sheet } from '@/lib/reader/sheet';

import { SheetGrid } from './SheetGrid';

export interface SheetViewProps {
  sheet: Sheet;
}

/** One sheet, which reads further rows as the teacher scrolls. */
export function SheetView({ sheet }: SheetViewProps): ReactNode {
  const { t } = useTranslation('reader');
  const [readRows, setReadRows] = useState(() => sheet.readFirstRows);
  const [showsHidden, setShowsHidden] = useState(false);
  const result = useAsyncValue(readRows);

  if (result.status === 'loading') return <LoadingView message={t('opening')} />;
  if (result.status === 'error') {
    return <ErrorView title={t('errors.title')} message={describeReaderError(result.error)} />;
  }
  const { rows, hidden, readMore } = result.value;
  if (rows.length === 0) {
    return (
      <MessageView
        illustration={<Illustration icon="grid-outline" />}
        title={t('sheet.emptyTitle')}
        message={t('sheet.emptyMessage')}
      />
    );
  }
  return (
    <>
      {hasHiddenText(result.value) && (
        <View style={styles.notice}>
          <NoticeBanner
            tone="neutral"
            icon="eye-off-outline"
            message={t('sheet.hidden')}
            action={{
              label: t(showsHidden ? 'sheet.hide' : 'sheet.show'),
              onPress: () => setShowsHidden(!showsHidden),
            }}
          />
        </View>
      )}
      <SheetGrid
        rows={rows}
        hidden={showsHidden ? NO_HIDDEN_INDEXES : hidden}
        onEndReached={() => readMore && setReadRows(() => readMore)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
