import { create } from 'zustand';

import { i18n } from '@/lib/i18n';
import { isStorageFullError, UnreadableRecordError } from '@/lib/storage/errors';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

/** `sequenceNumber` restarts the display time when a toast replaces an identical one. */
export const useToastStore = create<{ toast: Toast | null; sequenceNumber: number }>(() => ({
  toast: null,
  sequenceNumber: 0,
}));

export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState(({ sequenceNumber }) => ({
    toast: { message, action },
    sequenceNumber: sequenceNumber + 1,
  }));
}

export function showUndoToast(message: string, onUndo: () => unknown): void {
  showToast(message, { label: i18n.t('undo'), onPress: onUndo });
}

export function showErrorToast(error: unknown): void {
  if (isStorageFullError(error)) showToast(i18n.t('errors.storageFull'));
  else if (error instanceof UnreadableRecordError) showToast(i18n.t('errors.unreadableRecord'));
  else showToast(i18n.t('errors.actionFailed'));
}

export function showAutosaveErrorToast(error: unknown): void {
  showToast(
    i18n.t(isStorageFullError(error) ? 'errors.autosaveStorageFull' : 'errors.autosaveFailed'),
  );
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
