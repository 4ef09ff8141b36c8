import { i18n } from '@/lib/i18n';

import type { LabelLanguage } from './paper';

const NUMBERED_CLASS_PATTERN = /^([\d०-९]|[IVX]+\b)/;
const CLASS_WORD_PATTERN = /\b(class|grade|standard|std|year|sem|semester)\b|कक्षा/i;

/** Adds the word Class to "10 A" or "XII". "Grade 5", "5th Std" and "Nursery" stay as typed. */
export function formatClassLabel(className: string, language: LabelLanguage = 'en'): string {
  const name = className.trim();
  const needsPrefix = NUMBERED_CLASS_PATTERN.test(name) && !CLASS_WORD_PATTERN.test(name);
  return needsPrefix ? i18n.t('printedPaper:className', { name, lng: language }) : name;
}
