import { wrappingInputRule, type InputRule } from 'prosemirror-inputrules';
import type { Node } from 'prosemirror-model';

import { formatListLabel } from '@/lib/richText/listLabels';
import { proseMirrorSchema } from '@/lib/richText/schema';
import type { NumberStyle, OrderedListAttrs } from '@/lib/richText/types';

const { bulletList, orderedList } = proseMirrorSchema.nodes;

/** Capitals are left out, because "A. " and "I. " also start a name. */
const NUMBER_STYLES_BY_FIRST_LABEL: Record<string, NumberStyle | undefined> = {
  a: 'lowerAlpha',
  i: 'lowerRoman',
  क: 'devanagariAlpha',
  '१': 'devanagariDigit',
};
const NUMBERED_LABEL_PATTERN = /^(\(?)(0|[1-9]\d{0,2}|[aiक१])([.)])\s$/;

function readListAttrs([, opening, number = '', closing]: string[]): Partial<OrderedListAttrs> {
  const labelPattern = `${opening}%${closing}`;
  const numberStyle = NUMBER_STYLES_BY_FIRST_LABEL[number];
  return numberStyle ? { labelPattern, numberStyle } : { labelPattern, start: Number(number) };
}

function continuesList([label = '']: string[], list: Node): boolean {
  return label.trim() === formatListLabel(list.attrs as OrderedListAttrs, list.childCount);
}

/** A label such as "46. ", "(a) " or "- ", typed at the start of a paragraph, begins a list. */
export const LIST_INPUT_RULES: InputRule[] = [
  wrappingInputRule(NUMBERED_LABEL_PATTERN, orderedList, readListAttrs, continuesList),
  wrappingInputRule(/^[-*•]\s$/, bulletList),
];
