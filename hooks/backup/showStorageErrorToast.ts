import { showErrorToast, showToast } from '@/hooks/app/toastStore';
import { i18n } from '@/lib/i18n';
import { UnsavedEditsError } from '@/lib/storage/errors';

export function showStorageErrorToast(error: unknown): void {
  if (error instanceof UnsavedEditsError) showToast(i18n.t('backup:unsavedEdits'));
  else showErrorToast(error);
}
