import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { elevations, palette } from '@/constants/tokens';
import { PAGE_DIMENSIONS, type PageSize } from '@/lib/page/pageSetup';

const CHARACTERS_BY_ENTITY: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
};

/** react-native-svg's parser reads CDATA sections, but shows entities undecoded. */
function convertEntitiesToCdata(svg: string): string {
  return svg.replace(/&#?\w+;/g, (entity) => `<![CDATA[${CHARACTERS_BY_ENTITY[entity]}]]>`);
}

export interface OmrPageViewProps {
  svg: string;
  pageSize: PageSize;
  pageNumber: number;
  width: number;
}

/** One page of a sheet. */
export const OmrPageView = memo(function OmrPageView({
  svg,
  pageSize,
  pageNumber,
  width,
}: OmrPageViewProps): ReactNode {
  const { t } = useTranslation('tools');
  const { widthPt, heightPt } = PAGE_DIMENSIONS[pageSize];

  return (
    <View
      accessible
      role="img"
      aria-label={t('omr.previewPage', { pageNumber })}
      style={styles.page}
    >
      <SvgXml
        xml={convertEntitiesToCdata(svg)}
        width={width}
        height={(width * heightPt) / widthPt}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  page: { backgroundColor: palette.surface, pointerEvents: 'none', ...elevations.card },
});
