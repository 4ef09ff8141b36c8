import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { TabTitleBar } from '@/components/ui/TabTitleBar';

export default function DocumentsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen tone="documents" isTab>
      <TabTitleBar title={t('tabs.documents')} />
    </Screen>
  );
}
