import { create } from 'zustand';

import { i18n } from '@/lib/i18n';
import { isStorageFullError, UnreadableRecordError } from '@/lib/storage/errors';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

interface ToastState {
  toast: Toast | null;
  /** From `performance.now()`. */
  shownAtMs: number;
}

/** A younger toast belongs to the action that is still opening an overlay. */
const STALE_TOAST_AGE_MS = 500;

export const useToastStore = create<ToastState>(() => ({ toast: null, shownAtMs: 0 }));

export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { message, action }, shownAtMs: performance.now() });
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

/** Hides the toast of an earlier action. */
export function hideStaleToast(): void {
  if (performance.now() - useToastStore.getState().shownAtMs > STALE_TOAST_AGE_MS) hideToast();
}
