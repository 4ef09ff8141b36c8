import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PdfPageControls } from '@/components/domain/reader/PdfPageControls';
import { PdfTextLoader } from '@/components/domain/reader/PdfTextLoader';
import { SearchHitBar } from '@/components/domain/reader/SearchHitBar';
import { SearchHitList } from '@/components/domain/reader/SearchHitList';
import { IconAction } from '@/components/ui/IconAction';
import { LoadingView } from '@/components/ui/LoadingView';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/constants/tokens';
import { useBackButton } from '@/hooks/app/useBackButton';
import { useServices } from '@/hooks/app/useServices';
import { usePdfHighlights } from '@/hooks/reader/usePdfHighlights';
import { usePdfSearch } from '@/hooks/reader/usePdfSearch';
import { hasDevanagari } from '@/lib/reader/devanagariPattern';
import type { PickedFile } from '@/lib/services/coreServices';
import type { PdfViewHandle, PdfViewProps } from '@/lib/services/toolServices';

import { ReaderScreen } from './ReaderScreen';

export interface PdfPagesPanelProps extends Pick<PdfViewProps, 'password' | 'onError'> {
  file: PickedFile;
}

/** The pages of a PDF, with zoom, "Go to page" and text search. */
export function PdfPagesPanel({ file, password, onError }: PdfPagesPanelProps): ReactNode {
  const { t } = useTranslation('reader');
  const { PdfView } = useServices();
  const viewRef = useRef<PdfViewHandle>(null);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [pageNumber, setPageNumber] = useState(1);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [pageTexts, setPageTexts] = useState<string[] | null>(null);

  function showPage(number: number): void {
    viewRef.current?.showPage(number);
  }
  const search = usePdfSearch(pageTexts, showPage);
  const highlights = usePdfHighlights(file, search);
  const { query, hits, hitIndex, changeQuery, selectHit } = search;
  const isHitListShown = hits !== null && hitIndex === null;

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    changeQuery('');
  }
  useBackButton(toggleSearch, isSearchOpen);

  return (
    <ReaderScreen
      fileName={file.name}
      topBarAction={
        <IconAction
          icon={isSearchOpen ? 'close' : 'search'}
          label={t(isSearchOpen ? 'pdf.closeSearch' : 'pdf.search')}
          isDisabled={pageCount === null}
          onPress={toggleSearch}
        />
      }
      footer={
        !!hits?.length && <SearchHitBar hits={hits} hitIndex={hitIndex} onSelect={selectHit} />
      }
    >
      {isSearchOpen && (
        <View style={styles.search}>
          <SearchField label={t('pdf.search')} value={query} onChangeText={changeQuery} autoFocus />
          {(pageTexts === null || highlights.isSupported) && (
            <PdfTextLoader
              file={file}
              password={password}
              hasPageTexts={pageTexts !== null}
              highlights={highlights}
              onLoad={setPageTexts}
            />
          )}
          {pageTexts?.every((text) => text === '') && <NoticeBanner message={t('pdf.noText')} />}
          {hits?.length === 0 && hasDevanagari(query) && (
            <NoticeBanner message={t('pdf.hindiNote')} />
          )}
        </View>
      )}
      <View style={styles.pages}>
        <PdfView
          ref={viewRef}
          uri={highlights.uri}
          password={password}
          onLoad={setPageCount}
          onPageChange={setPageNumber}
          onError={pageCount === null ? onError : highlights.discardCopy}
        />
        {pageCount === null && (
          <View style={StyleSheet.absoluteFill}>
            <LoadingView />
          </View>
        )}
        {pageCount !== null && !isHitListShown && (
          <PdfPageControls
            pageNumber={pageNumber}
            pageCount={pageCount}
            onShowPage={showPage}
            onZoom={(factor) => viewRef.current?.multiplyScale(factor)}
          />
        )}
        {isHitListShown && (
          <SearchHitList hits={hits} onSelect={selectHit} onClear={() => changeQuery('')} />
        )}
      </View>
    </ReaderScreen>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  pages: { flex: 1 },
});
