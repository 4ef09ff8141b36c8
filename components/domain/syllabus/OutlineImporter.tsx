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
} from '@/lib/syllabus/parseOutline';
import type { SyllabusNode } from '@/lib/syllabus/syllabusNode';

import { OutlineReview, type ReviewedOutline } from './OutlineReview';

interface OutlineDraft {
  text: string;
  /** Absent in the text step. */
  outline?: ReviewedOutline;
}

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
  const draft = useFormDraft<OutlineDraft>(`outline:${parent?.id}`, { text: '' });
  const { text, outline } = draft.value;
  const [errorMessage, setErrorMessage] = useState<string>();

  function validateLength(source: string): string | null {
    return isOutlineTooLong(source)
      ? t('outline.tooLong', { limit: MAX_OUTLINE_LINE_COUNT.toLocaleString() })
      : null;
  }

  function submitText(source: string): void {
    const refusal = validateLength(source);
    const items = refusal ? [] : parseOutline(source);
    setErrorMessage(items.length === 0 ? (refusal ?? t('outline.empty')) : undefined);
    if (items.length > 0) draft.setValue({ text: source, outline: { items } });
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
    draft.releaseValue();
    onClose();
  }

  function renderStep(requestClose: () => void): ReactNode {
    // The text step can only discard, so after a failed save Back offers to keep the outline.
    const leaveReview = draft.isRetained ? requestClose : (): void => draft.setValue({ text });
    return (
      <Overlay label={t('outline.title')} onClose={leaveReview}>
        {outline ? (
          <OutlineReview
            outline={outline}
            parent={parent}
            onChange={(editedOutline) => draft.setValue({ text, outline: editedOutline })}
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
            value={text}
            onChangeText={(editedText) => draft.setValue({ text: editedText })}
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
