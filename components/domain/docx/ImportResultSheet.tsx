import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { palette } from '@/constants/tokens';
import type { StoredImport } from '@/hooks/docx/useImportWriter';
import { joinDetails } from '@/lib/common/joinDetails';
import { findNodes } from '@/lib/richText/traversal';

import { ImportedFileRow } from './ImportedFileRow';
import { ImportLossBanner } from './ImportLossBanner';

const COUNTED_NODE_TYPES = ['equation', 'picture', 'table'] as const;

export interface ImportResultSheetProps {
  result: StoredImport;
  onOpenDocument: (documentId: string) => void;
  onClose: () => void;
}

/** Says what an import kept and what it lost, before the document opens. */
export function ImportResultSheet({
  result: { record, losses },
  onOpenDocument,
  onClose,
}: ImportResultSheetProps): ReactNode {
  const { t } = useTranslation('docx');
  const countLabels = COUNTED_NODE_TYPES.flatMap((type) => {
    const count = findNodes(record.body, type).length;
    return count > 0 ? [t(`import.${type}Count`, { count })] : [];
  });

  function openDocument(): void {
    onClose();
    onOpenDocument(record.id);
  }

  return (
    <BottomSheet
      title={t('import.doneTitle')}
      onClose={onClose}
      footer={<ActionButton label={t('import.open')} onPress={openDocument} />}
    >
      <ImportedFileRow
        icon="checkmark"
        tone="success"
        name={record.title}
        detail={joinDetails(countLabels)}
      />
      <ImportLossBanner losses={losses} />
      <AppText size="caption" color={palette.muted}>
        {t('import.originalUnchanged')}
      </AppText>
    </BottomSheet>
  );
}
