import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardList } from '@/components/ui/CardList';
import { Illustration } from '@/components/ui/Illustration';
import { MessageView } from '@/components/ui/MessageView';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useTone } from '@/components/ui/theme';
import { palette, space } from '@/constants/tokens';
import type { Slide } from '@/lib/reader/slide';

import { SlideBlockView } from './SlideBlockView';

export interface SlideListProps {
  slides: Slide[];
}

/** A card for each slide, with its title first. */
export function SlideList({ slides }: SlideListProps): ReactNode {
  const { t } = useTranslation('reader');
  const { accent } = useTone();

  function renderSlide({ item: { blocks }, index }: { item: Slide; index: number }): ReactElement {
    const orderedBlocks = [
      ...blocks.filter(({ kind }) => kind === 'title'),
      ...blocks.filter(({ kind }) => kind !== 'title'),
    ];
    // The key stops a recycled card from showing the previous slide's picture.
    return (
      <SurfaceCard key={index} style={styles.card}>
        <AppText size="caption" weight="medium" color={accent}>
          {t('slides.number', { slideNumber: index + 1 })}
        </AppText>
        {orderedBlocks.map((block, blockIndex) => (
          <SlideBlockView key={blockIndex} block={block} />
        ))}
        {blocks.length === 0 && <AppText color={palette.muted}>{t('slides.blank')}</AppText>}
      </SurfaceCard>
    );
  }

  if (slides.length === 0) {
    return (
      <MessageView
        illustration={<Illustration icon="easel-outline" />}
        title={t('slides.emptyTitle')}
        message={t('slides.emptyMessage')}
      />
    );
  }
  return <CardList data={slides} renderItem={renderSlide} />;
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
});
