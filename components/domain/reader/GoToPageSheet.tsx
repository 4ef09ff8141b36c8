import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { NumberField } from '@/components/ui/NumberField';

export interface GoToPageSheetProps {
  initialPageNumber: number;
  pageCount: number;
  onSubmit: (pageNumber: number) => void;
  onClose: () => void;
}

/** Asks for a page number, open while mounted. */
export function GoToPageSheet({
  initialPageNumber,
  pageCount,
  onSubmit,
  onClose,
}: GoToPageSheetProps): ReactNode {
  const { t } = useTranslation('reader');
  const [pageNumber, setPageNumber] = useState(initialPageNumber);
  const [isValid, setIsValid] = useState(true);

  function submitPageNumber(): void {
    onClose();
    onSubmit(pageNumber);
  }

  return (
    <BottomSheet
      title={t('pdf.goToPage')}
      onClose={onClose}
      footer={<ActionButton label={t('pdf.go')} isDisabled={!isValid} onPress={submitPageNumber} />}
    >
      <NumberField
        label={t('pdf.pageNumber')}
        hint={t('pdf.pageRange', { pageCount })}
        autoFocus
        isInteger
        minimum={1}
        maximum={pageCount}
        value={pageNumber}
        onChange={setPageNumber}
        onValidityChange={setIsValid}
      />
    </BottomSheet>
  );
}
