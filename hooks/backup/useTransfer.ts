import { useEffect, useState } from 'react';

import type { TransferOptions } from '@/lib/backup/transferProgress';

export interface Transfer {
  title: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

export interface TransferRunner {
  transfer: Transfer | null;
  /** Resolves to `null` when the teacher cancels. */
  runTransfer<Result>(
    title: string,
    task: (options: TransferOptions) => Promise<Result>,
  ): Promise<Result | null>;
}

/** Tracks the writing or reading of an archive. Unmounting cancels it. */
export function useTransfer(): TransferRunner {
  const [active, setActive] = useState<{ title: string; controller: AbortController } | null>(null);
  const [fraction, setFraction] = useState(0);

  useEffect(() => () => active?.controller.abort(), [active]);

  const runTransfer: TransferRunner['runTransfer'] = async (title, task) => {
    const controller = new AbortController();
    const { signal } = controller;
    setFraction(0);
    setActive({ title, controller });
    try {
      const result = await task({ signal, onProgress: setFraction });
      return signal.aborted ? null : result;
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      setActive(null);
    }
  };

  return {
    transfer: active && {
      title: active.title,
      fraction,
      onCancel: () => active.controller.abort(),
    },
    runTransfer,
  };
}
