import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OmrForm } from '@/components/domain/omr/OmrForm';
import { OmrPreview } from '@/components/domain/omr/OmrPreview';
import { ExportActions } from '@/components/domain/preview/ExportActions';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { TopBarChip } from '@/components/ui/TopBarChip';
import { useServices } from '@/hooks/app/useServices';
import { useEditableRecord } from '@/hooks/storage/useEditableRecord';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { joinDetails } from '@/lib/common/joinDetails';
import { buildFileName } from '@/lib/export/fileName';
import { buildOmrHtml } from '@/lib/omr/drawOmrSheet';
import { chooseOmrGrid } from '@/lib/omr/omrGrid';
import { getOmrTitle, type OmrTemplate } from '@/lib/omr/omrTemplate';
import type { LocalFile } from '@/lib/services/coreServices';
import { OMR_TEMPLATE_RECORD } from '@/lib/storage/omrTemplateRepository';

export interface OmrEditorProps {
  /** One that is not stored yet is saved on its first edit or export, or through Save. */
  initialTemplate: OmrTemplate;
}

/** A sheet's form, live preview and export. */
export function OmrEditor({ initialTemplate }: OmrEditorProps): ReactNode {
  const { t } = useTranslation(['tools', 'common']);
  const { createPdf } = useServices();
  const { recordStore } = useWorkspace();
  const { record, saveStatus } = useEditableRecord(OMR_TEMPLATE_RECORD, initialTemplate.id);
  const [validityByField, setValidityByField] = useState<Record<string, boolean>>({});
  const storedTemplate = record.status === 'ready' ? record.value : undefined;
  const template = storedTemplate ?? initialTemplate;
  const pageSummary = t('omr.pageSummary', {
    pageSize: template.pageSize,
    pageCount: chooseOmrGrid(template).pageCount,
  });

  function saveFields(fields: Partial<OmrTemplate>): void {
    recordStore.putRecord(OMR_TEMPLATE_RECORD, { ...template, ...fields });
  }

  function createFile(): Promise<LocalFile> {
    if (!storedTemplate) saveFields({});
    return createPdf({
      html: buildOmrHtml(template),
      pageSize: template.pageSize,
      fileName: buildFileName(getOmrTitle(template), 'pdf'),
    });
  }

  const hasInvalidField = Object.values(validityByField).includes(false);
  return (
    <Screen
      tone="tools"
      footer={<ExportActions createFile={createFile} isDisabled={hasInvalidField} />}
    >
      <TopBar
        title={t('omr.editorTitle')}
        subtitle={joinDetails([
          storedTemplate && t(`common:saveStatus.${saveStatus}`),
          pageSummary,
        ])}
      >
        {storedTemplate === null && (
          <TopBarChip label={t('common:save')} onPress={() => saveFields({})} />
        )}
      </TopBar>
      <OmrPreview template={template} />
      <OmrForm
        template={template}
        onChange={saveFields}
        onValidityChange={(name, isValid) =>
          setValidityByField({ ...validityByField, [name]: isValid })
        }
      />
    </Screen>
  );
}
