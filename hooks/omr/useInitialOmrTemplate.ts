import { useCallback } from 'react';

import { useAsyncValue, type AsyncValue } from '@/hooks/app/useAsyncValue';
import { useServices } from '@/hooks/app/useServices';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { describePaperSheet, type PaperSheetProblem } from '@/lib/omr/describePaperSheet';
import { createOmrTemplate, type OmrTemplate } from '@/lib/omr/omrTemplate';
import { OMR_TEMPLATE_RECORD } from '@/lib/storage/omrTemplateRepository';
import { PAPER_RECORD } from '@/lib/storage/paperRepository';

export type OmrSource = {
  /** A saved template's id, or `new`. */
  templateId: string;
  /** Fills a new sheet from this paper's MCQs. */
  paperId?: string;
};

/** Its value is `null` when the template or the paper does not exist. */
export function useInitialOmrTemplate({
  templateId,
  paperId,
}: OmrSource): AsyncValue<OmrTemplate | PaperSheetProblem | null> {
  const { generateId, getCurrentTime } = useServices();
  const { recordStore } = useWorkspace();

  return useAsyncValue(
    useCallback(async () => {
      if (templateId !== 'new') return recordStore.loadRecord(OMR_TEMPLATE_RECORD, templateId);
      if (!paperId) return createOmrTemplate(generateId, getCurrentTime());
      const paper = await recordStore.loadRecord(PAPER_RECORD, paperId);
      if (!paper) return null;
      const sheet = describePaperSheet(paper);
      return typeof sheet === 'string'
        ? sheet
        : createOmrTemplate(generateId, getCurrentTime(), sheet);
    }, [templateId, paperId, recordStore, generateId, getCurrentTime]),
  );
}
