import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { TabTitleBar } from '@/components/ui/TabTitleBar';

export default function PapersRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen tone="papers" isTab>
      <TabTitleBar title={t('tabs.papers')} />
    </Screen>
  );
}
