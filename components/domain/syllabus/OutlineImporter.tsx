import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/domain/planner/DiscardGuard';
import { TextSourceScreen } from '@/components/domain/questionImport/TextSourceScreen';
import { Overlay } from '@/components/ui/Overlay';
import { showUndoToast } from '@/hooks/app/toastStore';
import { useServices } from '@/hooks/app/useServices';
import { useFormDraft } from '@/hooks/storage/useFormDraft';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { deleteNode, expandNodes, insertSubtrees } from '@/lib/storage/syllabusRepository';
import { buildSubtrees, type OutlineRow } from '@/lib/syllabus/outlineTree';
import {
  isOutlineTooLong,
  MAX_OUTLINE_LINE_COUNT,
  parseOutline,
  type OutlineItem,
} from '@/lib/syllabus/parseOutline';
import type { SyllabusNode } from '@/lib/syllabus/syllabusNode';

import { OutlineReview } from './OutlineReview';

export interface OutlineImporterProps {
  /** `null` adds roots. */
  parent: SyllabusNode | null;
  onClose: () => void;
}

/** Adds a pasted, scanned or typed outline under `parent`. Open while mounted. */
export function OutlineImporter({ parent, onClose }: OutlineImporterProps): ReactNode {
  const { t } = useTranslation('syllabus');
  const { generateId } = useServices();
  const { database } = useWorkspace();
  const draft = useFormDraft(`outline:${parent?.id}`, '');
  const [items, setItems] = useState<OutlineItem[]>([]);
  const [errorMessage, setErrorMessage] = useState<string>();

  function validateLength(outline: string): string | null {
    return isOutlineTooLong(outline)
      ? t('outline.tooLong', { limit: MAX_OUTLINE_LINE_COUNT.toLocaleString() })
      : null;
  }

  function submitText(outline: string): void {
    const refusal = validateLength(outline);
    const parsedItems = refusal ? [] : parseOutline(outline);
    setErrorMessage(parsedItems.length === 0 ? (refusal ?? t('outline.empty')) : undefined);
    setItems(parsedItems);
  }

  async function addRows(rows: OutlineRow[]): Promise<void> {
    const nodeIds = await draft.save(async (transaction) => {
      const ids = await insertSubtrees(
        transaction,
        parent?.id ?? null,
        buildSubtrees(rows),
        generateId,
      );
      await expandNodes(transaction, parent ? [parent.id, ...ids] : ids);
      return ids;
    });
    onClose();
    showUndoToast(t('outline.added', { count: rows.length }), () =>
      database.runTransaction(async (transaction) => {
        for (const nodeId of nodeIds) await deleteNode(transaction, nodeId);
      }),
    );
  }

  function discardText(): void {
    draft.release();
    onClose();
  }

  function renderStep(requestClose: () => void): ReactNode {
    // The text step can only discard, so after a failed save Back offers to keep the outline.
    const leaveReview = draft.isRetained ? requestClose : (): void => setItems([]);
    return (
      <Overlay label={t('outline.title')} onClose={leaveReview}>
        {items.length > 0 ? (
          <OutlineReview
            initialItems={items}
            parent={parent}
            onSubmit={addRows}
            onBack={leaveReview}
          />
        ) : (
          <TextSourceScreen
            labels={{
              title: t('outline.title'),
              field: t('outline.field'),
              placeholder: t('outline.placeholder'),
              hint: t('outline.hint'),
              submit: t('outline.submit'),
            }}
            value={draft.value}
            onChangeText={draft.setValue}
            validatePaste={validateLength}
            errorMessage={errorMessage}
            onSubmit={submitText}
            onClose={discardText}
          />
        )}
      </Overlay>
    );
  }

  return (
    <DiscardGuard draft={draft} onClose={onClose}>
      {renderStep}
    </DiscardGuard>
  );
}
