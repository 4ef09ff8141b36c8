import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

export interface ReaderScreenProps {
  fileName?: string;
  subtitle?: string;
  topBarAction?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen of the reader. */
export function ReaderScreen({
  fileName,
  subtitle,
  topBarAction,
  footer,
  children,
}: ReaderScreenProps): ReactNode {
  const { t } = useTranslation('reader');

  return (
    <Screen tone="tools" footer={footer}>
      <TopBar title={fileName ?? t('title')} subtitle={subtitle}>
        {topBarAction}
      </TopBar>
      {children}
    </Screen>
  );
}
