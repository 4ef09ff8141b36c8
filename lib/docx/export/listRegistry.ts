import type { ILevelsOptions } from 'docx';

import { formatListLabel } from '@/lib/richText/listLabels';
import type { ListNode, OrderedListNode } from '@/lib/richText/types';

import { MAX_LIST_LEVEL, NUMBER_FORMATS } from '../conventions';
import { convertToTwips } from '../units';

export interface ListPosition {
  listDepth: number;
  listIndentPt: number;
}

export interface NumberingReference {
  reference: string;
  level: number;
}

/**
 * LibreOffice shows Word's क, ख, ग format as 1, 2, 3, which would contradict the answer key, so
 * each item of such a list spells out its label.
 */
export function hasFixedLabels(list: OrderedListNode): boolean {
  return list.attrs.numberStyle === 'devanagariAlpha';
}

function buildLevel(list: ListNode, { listDepth, listIndentPt }: ListPosition): ILevelsOptions {
  const level = Math.min(listDepth, MAX_LIST_LEVEL);
  const paragraph = {
    indent: {
      left: convertToTwips(listIndentPt + list.attrs.indentPt),
      hanging: convertToTwips(list.attrs.indentPt),
    },
  };
  if (list.type === 'bulletList')
    return { level, format: 'bullet', text: listDepth % 2 === 0 ? '•' : '–', style: { paragraph } };
  return {
    level,
    format: NUMBER_FORMATS[list.attrs.numberStyle],
    text: list.attrs.labelPattern.replace('%', `%${level + 1}`),
    style: { paragraph, run: { bold: list.attrs.isLabelBold } },
  };
}

/** Collects the numbering definitions of a document's lists. */
export class ListRegistry {
  readonly definitions: { reference: string; levels: ILevelsOptions[] }[] = [];
  /** The latest top-level sequence of each format. */
  private readonly sequences = new Map<string, { numbering: NumberingReference; next: number }>();

  /** Returns the numbering of each item of `list`. */
  registerList(list: ListNode, position: ListPosition): NumberingReference[] {
    const level = buildLevel(list, position);
    if (list.type === 'orderedList' && hasFixedLabels(list)) {
      return list.content.map((_, index) =>
        this.addDefinition({
          ...level,
          start: list.attrs.start + index,
          text: formatListLabel(list.attrs, index),
        }),
      );
    }
    const numbering =
      list.type === 'orderedList' ? this.registerSequence(list, level) : this.addDefinition(level);
    return list.content.map(() => numbering);
  }

  /** A top-level list that continues an earlier one joins it, so Word renumbers across sections. */
  private registerSequence(list: OrderedListNode, level: ILevelsOptions): NumberingReference {
    const { start } = list.attrs;
    const formatKey = JSON.stringify(level);
    const sequence = this.sequences.get(formatKey);
    const numbering =
      sequence?.next === start ? sequence.numbering : this.addDefinition({ ...level, start });
    if (level.level === 0) {
      this.sequences.set(formatKey, { numbering, next: start + list.content.length });
    }
    return numbering;
  }

  private addDefinition(options: ILevelsOptions): NumberingReference {
    const reference = `list${this.definitions.length}`;
    const outerLevels = Array.from({ length: options.level }, (_, level) => ({
      level,
      format: NUMBER_FORMATS.decimal,
      text: `%${level + 1}.`,
    }));
    this.definitions.push({ reference, levels: [...outerLevels, options] });
    return { reference, level: options.level };
  }
}
