import { clamp } from '@/lib/common/numbers';
import { findChild, findChildren, type XmlElement } from '@/lib/office/xml';
import { formatListNumber } from '@/lib/richText/listLabels';
import { NUMBER_STYLES, type NumberStyle } from '@/lib/richText/types';

import { MAX_LIST_LEVEL, NUMBER_FORMATS } from '../conventions';
import { readInteger, readValue } from './properties';

const MAX_START = 32_767;

export type ItemLabel =
  | { kind: 'bullet' }
  | { kind: 'number'; value: number; numberStyle: NumberStyle; labelPattern: string }
  /** A label that does not count, such as "Ans.". */
  | { kind: 'text'; text: string };

export interface CountedItem {
  level: number;
  /** The `w:lvl` element, with the level's indent and label formatting. */
  definition: XmlElement;
  label: ItemLabel;
  hasUnsupportedFormat: boolean;
}

function indexByAttribute(
  elements: XmlElement[],
  name: string,
): Map<string | undefined, XmlElement> {
  return new Map(elements.map((element) => [element.attributes[name], element]));
}

function findLevel(
  parent: XmlElement | undefined,
  name: string,
  level: number,
): XmlElement | undefined {
  return findChildren(parent, name).find((child) => readInteger(child, 'w:ilvl') === level);
}

function readFormat(definition: XmlElement | undefined): string {
  return readValue(findChild(definition, 'w:numFmt')) ?? NUMBER_FORMATS.decimal;
}

function findNumberStyle(definition: XmlElement | undefined): NumberStyle | undefined {
  return NUMBER_STYLES.find((style) => NUMBER_FORMATS[style] === readFormat(definition));
}

/** Computes the numbers that Word shows. mammoth restarts every list at 1. */
export class ListCounter {
  private readonly instances: Map<string | undefined, XmlElement>;
  private readonly abstractLists: Map<string | undefined, XmlElement>;
  /** The current value of each level. Instances of one abstract list count together. */
  private readonly counters = new Map<XmlElement, (number | undefined)[]>();
  private readonly appliedRestarts = new Set<XmlElement>();

  constructor(root: XmlElement | undefined) {
    this.instances = indexByAttribute(findChildren(root, 'w:num'), 'w:numId');
    this.abstractLists = indexByAttribute(findChildren(root, 'w:abstractNum'), 'w:abstractNumId');
  }

  /** Counts the paragraph that has `numbering` (a `w:numPr`). Call it in document order. */
  countItem(numbering: XmlElement | undefined): CountedItem | undefined {
    const instance = numbering && this.instances.get(readValue(findChild(numbering, 'w:numId')));
    const abstractList = instance && this.findAbstractList(instance);
    if (!abstractList) return undefined;
    const findDefinition = (index: number): XmlElement | undefined =>
      findChild(findLevel(instance, 'w:lvlOverride', index), 'w:lvl') ??
      findLevel(abstractList, 'w:lvl', index);
    const readStart = (index: number): number =>
      clamp(readInteger(findChild(findDefinition(index), 'w:start')) ?? 0, 0, MAX_START);

    const level = clamp(readInteger(findChild(numbering, 'w:ilvl')) ?? 0, 0, MAX_LIST_LEVEL);
    const definition = findDefinition(level);
    if (!definition) return undefined;

    const previousValues = this.counters.get(abstractList) ?? [];
    const values = Array.from(
      { length: level },
      (_, index) => previousValues[index] ?? readStart(index),
    );
    values.push(
      this.takeRestart(instance, level) ?? (previousValues[level] ?? readStart(level) - 1) + 1,
    );
    const innerValues = previousValues.map((value, index) =>
      readInteger(findChild(findDefinition(index), 'w:lvlRestart')) === 0 ? value : undefined,
    );
    this.counters.set(abstractList, [...values, ...innerValues.slice(level + 1)]);

    const label = buildLabel(values, findDefinition);
    const hasUnsupportedFormat = label.kind === 'number' && !findNumberStyle(definition);
    return { level, definition, label, hasUnsupportedFormat };
  }

  private findAbstractList(instance: XmlElement): XmlElement | undefined {
    const abstractList = this.abstractLists.get(readValue(findChild(instance, 'w:abstractNumId')));
    const styleId = readValue(findChild(abstractList, 'w:numStyleLink'));
    if (!styleId) return abstractList;
    return [...this.abstractLists.values()].find(
      (candidate) => readValue(findChild(candidate, 'w:styleLink')) === styleId,
    );
  }

  /** An instance's start override applies to its first item only. */
  private takeRestart(instance: XmlElement, level: number): number | undefined {
    const restart = findChild(findLevel(instance, 'w:lvlOverride', level), 'w:startOverride');
    if (!restart || this.appliedRestarts.has(restart)) return undefined;
    this.appliedRestarts.add(restart);
    return clamp(readInteger(restart) ?? 1, 0, MAX_START);
  }
}

/** Builds the label for the last of `values`, one per level. */
function buildLabel(
  values: number[],
  findDefinition: (level: number) => XmlElement | undefined,
): ItemLabel {
  const level = values.length - 1;
  const definition = findDefinition(level);
  const format = readFormat(definition);
  const template = readValue(findChild(definition, 'w:lvlText')) ?? '';
  if (format === 'bullet') return template.trim() ? { kind: 'bullet' } : { kind: 'text', text: '' };
  if (format === 'none') return { kind: 'text', text: template.replace(/%\d/g, '') };

  const getStyle = (index: number): NumberStyle =>
    (!findChild(definition, 'w:isLgl') && findNumberStyle(findDefinition(index))) || 'decimal';
  const formatLevel = (index: number): string =>
    formatListNumber(values[index] ?? 1, getStyle(index));
  const text = template.replace(/%(\d)/g, (_, digit: string) =>
    Number(digit) === level + 1 ? '%' : formatLevel(Number(digit) - 1),
  );
  // The exporter spells out the labels of क, ख, ग lists.
  const isSpelledOut = format === NUMBER_FORMATS.devanagariAlpha && !text.includes('%');
  const labelPattern = isSpelledOut ? text.replace(formatLevel(level), '%') : text;
  return labelPattern.includes('%')
    ? { kind: 'number', value: values[level] ?? 1, numberStyle: getStyle(level), labelPattern }
    : { kind: 'text', text };
}
