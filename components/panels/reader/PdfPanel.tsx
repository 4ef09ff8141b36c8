import { useState, type ReactNode } from 'react';

import type { PickedFile } from '@/lib/services/coreServices';

import { FileErrorPanel } from './FileErrorPanel';
import { PdfPagesPanel } from './PdfPagesPanel';
import { PdfPasswordPanel } from './PdfPasswordPanel';

export interface PdfPanelProps {
  file: PickedFile;
}

/** Opens a PDF, asking for its password if it has one. The password lives only in this state. */
export function PdfPanel({ file }: PdfPanelProps): ReactNode {
  const [password, setPassword] = useState<string>();
  const [failure, setFailure] = useState<'password' | 'corrupt' | null>(null);

  function retryWithPassword(enteredPassword: string): void {
    setPassword(enteredPassword);
    setFailure(null);
  }

  if (failure === 'corrupt') return <FileErrorPanel file={file} />;
  if (failure === 'password') {
    return (
      <PdfPasswordPanel
        fileName={file.name}
        wasRejected={password !== undefined}
        onSubmit={retryWithPassword}
      />
    );
  }
  return <PdfPagesPanel file={file} password={password} onError={setFailure} />;
}
