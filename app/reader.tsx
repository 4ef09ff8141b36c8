import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FilePanel } from '@/components/panels/reader/FilePanel';
import type { FileReference } from '@/lib/reader/openFile';

export default function ReaderRoute(): ReactNode {
  const reference = useLocalSearchParams<FileReference>();
  // A second "Open with" changes the parameters of the open screen.
  return <FilePanel key={JSON.stringify(reference)} {...reference} />;
}
