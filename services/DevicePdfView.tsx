import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import { palette, space } from '@/constants/tokens';
import { clamp } from '@/lib/common/numbers';
import { MAX_PDF_SCALE, type PdfViewProps } from '@/lib/services/toolServices';

/** The native view ignores a repeated `scale` prop, even after a pinch has changed its scale. */
const SCALE_EPSILON = 0.001;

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
  const currentScaleRef = useRef(1);
  const [requestedScale, setRequestedScale] = useState(1);

  useImperativeHandle(ref, () => ({
    showPage: (pageNumber) => pdfRef.current?.setPage(pageNumber),
    multiplyScale(factor) {
      const scale = clamp(currentScaleRef.current * factor, 1, MAX_PDF_SCALE);
      currentScaleRef.current = scale;
      setRequestedScale(scale === requestedScale ? scale + SCALE_EPSILON : scale);
    },
  }));

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri }}
      password={password}
      scale={requestedScale}
      maxScale={MAX_PDF_SCALE}
      fitPolicy={0}
      spacing={space.sm}
      renderActivityIndicator={() => <View />}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onScaleChanged={(scale) => (currentScaleRef.current = scale)}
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
