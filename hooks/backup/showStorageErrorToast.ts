import { showErrorToast, showToast } from '@/hooks/app/toastStore';
import { i18n } from '@/lib/i18n';
import { SlotLimitError, UnsavedEditsError } from '@/lib/storage/errors';

export function showStorageErrorToast(error: unknown): void {
  if (error instanceof UnsavedEditsError) showToast(i18n.t('backup:unsavedEdits'));
  else if (error instanceof SlotLimitError) showToast(i18n.t('backup:previous.limitReached'));
  else showErrorToast(error);
}
