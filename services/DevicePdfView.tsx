import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import { palette, space } from '@/constants/tokens';
import { clamp } from '@/lib/common/numbers';
import { MAX_PDF_SCALE, type PdfViewProps } from '@/lib/services/toolServices';

/** The native view ignores a repeated `scale` prop, even after a pinch has changed its scale. */
const SCALE_EPSILON = 0.001;

/** react-native-pdf decodes every URI, and Android crashes on a content URI that it cannot open. */
function escapeContentUri(uri: string): string {
  return uri.startsWith('content://') ? uri.replaceAll('%', '%25') : uri;
}

/** The platform's PDF renderer, with pinch and double-tap zoom. */
export function DevicePdfView({
  ref,
  uri,
  password,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactNode {
  const pdfRef = useRef<PdfRef>(null);
  const viewportRef = useRef({ page: 1, scale: 1 });
  // A change to any native prop reloads the file at `page` and `scale`, so they change together.
  const [request, setRequest] = useState({ uri, page: 1, scale: 1 });
  useEffect(() => setRequest({ uri, ...viewportRef.current }), [uri]);

  useImperativeHandle(ref, () => ({
    showPage(pageNumber) {
      viewportRef.current.page = pageNumber;
      pdfRef.current?.setPage(pageNumber);
    },
    multiplyScale(factor) {
      const scale = clamp(viewportRef.current.scale * factor, 1, MAX_PDF_SCALE);
      viewportRef.current.scale = scale === request.scale ? scale + SCALE_EPSILON : scale;
      setRequest({ uri, ...viewportRef.current });
    },
  }));

  function handlePageChange(pageNumber: number): void {
    viewportRef.current.page = pageNumber;
    onPageChange(pageNumber);
  }

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri: escapeContentUri(request.uri) }}
      password={password}
      page={request.page}
      scale={request.scale}
      maxScale={MAX_PDF_SCALE}
      fitPolicy={0}
      spacing={space.sm}
      renderActivityIndicator={() => <View />}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={handlePageChange}
      onScaleChanged={(scale) => (viewportRef.current.scale = scale)}
      onError={({ message }) =>
        onError(/password required/i.test(message) ? 'password' : 'corrupt')
      }
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: palette.insetStrong },
});
