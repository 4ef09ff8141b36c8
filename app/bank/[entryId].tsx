import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BankEntryPanel } from '@/components/panels/bank/BankEntryPanel';

export default function BankEntryRoute(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return <BankEntryPanel key={entryId} entryId={entryId} />;
}
