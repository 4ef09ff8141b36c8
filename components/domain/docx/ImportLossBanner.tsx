import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { countLostItems, type ImportLoss } from '@/lib/docx/import/importedDocx';

import { ImportLossSheet } from './ImportLossSheet';

export interface ImportLossBannerProps {
  losses: ImportLoss[];
  style?: StyleProp<ViewStyle>;
}

/** Counts what an import lost and opens the list by kind. Renders nothing without losses. */
export function ImportLossBanner({ losses, style }: ImportLossBannerProps): ReactNode {
  const { t } = useTranslation('docx');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (losses.length === 0) return null;

  return (
    <>
      <NoticeBanner
        message={t('import.losses', { count: countLostItems(losses) })}
        action={{ label: t('import.showLosses'), onPress: () => setIsSheetOpen(true) }}
        style={style}
      />
      {isSheetOpen && <ImportLossSheet losses={losses} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
