import type { ReactNode } from 'react';

import { NotFoundView } from '@/components/ui/NotFoundView';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen>
      <NotFoundView />
    </Screen>
  );
}
