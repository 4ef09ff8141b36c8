import { createBankEntry } from '@/lib/bank/bankEntry';
import { createDocumentRecord } from '@/lib/document/document';
import { createOmrTemplate } from '@/lib/omr/omrTemplate';
import { createLessonPlan } from '@/lib/planner/lessonPlan';
import { createInlineRichText } from '@/lib/richText/builders';
import { BANK_RECORD } from '@/lib/storage/bankRepository';
import { DOCUMENT_RECORD } from '@/lib/storage/documentRepository';
import { LESSON_PLAN_RECORD } from '@/lib/storage/lessonPlanRepository';
import { OMR_TEMPLATE_RECORD } from '@/lib/storage/omrTemplateRepository';
import { PAPER_RECORD } from '@/lib/storage/paperRepository';
import type { EditableRecord, RecordKind } from '@/lib/storage/recordStore';

import { createPaper, createQuestion, createSection, generateTestId } from './factories';

interface EditableKind {
  kind: RecordKind<EditableRecord>;
  /** Creates a record that contains `text` and was last updated at time 0. */
  createRecord(id: string, text: string): EditableRecord;
}

function createTextQuestion(id: string, text: string) {
  return createQuestion({ id, stem: createInlineRichText(text) });
}

/** Each kind of record that an editor autosaves. */
export const EDITABLE_KINDS: Record<string, EditableKind> = {
  paper: {
    kind: PAPER_RECORD,
    createRecord(id, text) {
      const items = [createTextQuestion('question', text)];
      return createPaper({ id, sections: [createSection({ id: 'section', items })], updatedAt: 0 });
    },
  },
  document: {
    kind: DOCUMENT_RECORD,
    createRecord: (id, text) =>
      createDocumentRecord(generateTestId, 0, { id, body: createInlineRichText(text) }),
  },
  bankEntry: {
    kind: BANK_RECORD,
    createRecord: (id, text) => createBankEntry(createTextQuestion(id, text), 0),
  },
  lessonPlan: {
    kind: LESSON_PLAN_RECORD,
    createRecord: (id, text) => createLessonPlan(id, 0, { title: 'Triangles', activities: text }),
  },
  omrTemplate: {
    kind: OMR_TEMPLATE_RECORD,
    createRecord: (id, text) => createOmrTemplate(generateTestId, 0, { id, title: text }),
  },
};
