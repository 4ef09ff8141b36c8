import { z } from 'zod';

import type { GenerateId } from '@/lib/common/ids';
import { i18n } from '@/lib/i18n';
import { PAGE_SIZES } from '@/lib/page/pageSetup';
import { OPTION_LABEL_STYLES } from '@/lib/paper/paper';
import { MAX_VARIANT_COUNT } from '@/lib/paper/variants';

export const MAX_OMR_TITLE_LENGTH = 80;

export const OMR_RANGES = {
  questionCount: { minimum: 1, maximum: 200 },
  optionCount: { minimum: 2, maximum: 5 },
  idDigitCount: { minimum: 0, maximum: 12 },
  columnCount: { minimum: 1, maximum: 6 },
  variantCount: { minimum: 1, maximum: MAX_VARIANT_COUNT },
};

function createCountSchema(name: keyof typeof OMR_RANGES): z.ZodInt {
  return z.int().min(OMR_RANGES[name].minimum).max(OMR_RANGES[name].maximum);
}

export const omrTemplateSchema = z.object({
  id: z.string(),
  title: z.string(),
  questionCount: createCountSchema('questionCount'),
  /** A paper's own numbers, such as 7 or 12(a), one per question. Empty to number from 1. */
  questionLabels: z.array(z.string()),
  optionCount: createCountSchema('optionCount'),
  optionLabelStyle: z.enum(OPTION_LABEL_STYLES),
  idDigitCount: createCountSchema('idDigitCount'),
  /** A preference: the layout takes the nearest count that fits. */
  columnCount: createCountSchema('columnCount'),
  /** Above 1, the sheet has a bubble for each set. */
  variantCount: createCountSchema('variantCount'),
  pageSize: z.enum(PAGE_SIZES),
  updatedAt: z.number(),
});

export type OmrTemplate = z.infer<typeof omrTemplateSchema>;

export function createOmrTemplate(
  generateId: GenerateId,
  createdAt: number,
  fields: Partial<OmrTemplate> = {},
): OmrTemplate {
  return {
    id: generateId(),
    title: '',
    questionCount: 50,
    questionLabels: [],
    optionCount: 4,
    optionLabelStyle: 'upperAlpha',
    idDigitCount: 6,
    columnCount: 3,
    variantCount: 1,
    pageSize: 'A4',
    updatedAt: createdAt,
    ...fields,
  };
}

export function getOmrTitle({ title }: Pick<OmrTemplate, 'title'>): string {
  return title.trim() || i18n.t('tools:omr.sheet.defaultTitle');
}
