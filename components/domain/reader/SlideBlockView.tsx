import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { palette, space } from '@/constants/tokens';
import type { SlideBlock, SlideTable } from '@/lib/reader/slide';

import { SlidePictureView } from './SlidePictureView';
import { SlideTextView } from './SlideTextView';

/** A small phone shows three columns and part of a fourth, which invites a scroll. */
const MIN_COLUMN_WIDTH = 88;

export interface SlideBlockViewProps {
  block: SlideBlock;
}

type TableRow = SlideTable['rows'][number];

function countColumns(cells: TableRow = []): number {
  return cells.reduce((count, cell) => count + cell.columnSpan, 0);
}

function renderTableRow(cells: TableRow, rowIndex: number): ReactNode {
  return (
    <View key={rowIndex} style={[styles.row, rowIndex === 0 && styles.firstRow]}>
      {cells.map((cell, index) => (
        <SlideTextView
          key={index}
          content={cell}
          style={[styles.cell, { width: `${(100 * cell.columnSpan) / countColumns(cells)}%` }]}
        />
      ))}
    </View>
  );
}

/** A title, paragraph, table or picture of a slide. */
export function SlideBlockView({ block }: SlideBlockViewProps): ReactNode {
  const { t } = useTranslation('reader');

  switch (block.kind) {
    case 'title':
      return <SlideTextView content={block} isTitle />;
    case 'paragraph':
      return (
        <View style={[styles.row, { paddingLeft: block.indentLevel * space.lg }]}>
          {block.marker !== '' && <AppText style={styles.marker}>{block.marker}</AppText>}
          <SlideTextView content={block} style={styles.text} />
        </View>
      );
    case 'table':
      return (
        <ScrollView
          horizontal
          tabIndex={0}
          contentContainerStyle={[
            styles.table,
            { minWidth: countColumns(block.rows[0]) * MIN_COLUMN_WIDTH },
          ]}
        >
          {block.rows.map(renderTableRow)}
        </ScrollView>
      );
    case 'picture':
      return <SlidePictureView picture={block} />;
    case 'unsupported':
      return (
        <NoticeBanner tone="neutral" icon="shapes-outline" message={t('slides.unsupported')} />
      );
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  marker: { paddingRight: space.sm, color: palette.muted },
  text: { flex: 1 },
  table: {
    width: '100%',
    flexDirection: 'column',
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: palette.insetStrong,
  },
  firstRow: { backgroundColor: palette.background },
  cell: {
    padding: space.sm,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.insetStrong,
  },
});
