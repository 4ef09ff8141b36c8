import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { space } from '@/constants/tokens';
import { useFileExport, type ExportTarget } from '@/hooks/preview/useFileExport';
import type { LocalFile } from '@/lib/services/coreServices';

import { PrintButton, type PrintButtonProps } from './PrintButton';

export interface ExportActionsProps {
  createFile: () => Promise<LocalFile>;
  /** Pass `false` when the file is not a PDF. */
  canPrint?: boolean;
  isDisabled?: boolean;
  /** Listed for confirmation before an export goes on. */
  warnings?: string[];
  onAcceptWarnings?: () => void;
}

/** The Print, Save to files and Share buttons. */
export function ExportActions({
  createFile,
  canPrint = true,
  isDisabled = false,
  warnings = [],
  onAcceptWarnings,
}: ExportActionsProps): ReactNode {
  const { t } = useTranslation('preview');
  const { activeTarget, exportFile } = useFileExport(createFile);
  const [unconfirmedTarget, setUnconfirmedTarget] = useState<ExportTarget | null>(null);

  function getButtonProps(target: ExportTarget): PrintButtonProps {
    return {
      isBusy: activeTarget === target,
      isDisabled: isDisabled || (activeTarget !== null && activeTarget !== target),
      onPress: () => (warnings.length > 0 ? setUnconfirmedTarget(target) : exportFile(target)),
    };
  }

  function exportDespiteWarnings(target: ExportTarget): Promise<void> {
    onAcceptWarnings?.();
    return exportFile(target);
  }

  return (
    <View style={styles.row}>
      {canPrint && <PrintButton {...getButtonProps('print')} />}
      <ActionButton
        {...getButtonProps('save')}
        label={t('saveToFiles')}
        icon="download-outline"
        variant="tinted"
        style={styles.button}
      />
      <ActionButton
        {...getButtonProps('share')}
        label={t('share')}
        icon="share-outline"
        style={styles.button}
      />
      {unconfirmedTarget && (
        <ConfirmPrompt
          title={t('warnings.title')}
          message={t('warnings.message')}
          confirmLabel={t('warnings.confirm')}
          onConfirm={() => exportDespiteWarnings(unconfirmedTarget)}
          onClose={() => setUnconfirmedTarget(null)}
        >
          <View style={styles.warnings}>
            {warnings.map((warning, index) => (
              <NoticeBanner key={index} message={warning} />
            ))}
          </View>
        </ConfirmPrompt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.md },
  warnings: { gap: space.sm },
});
