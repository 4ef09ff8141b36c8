/** Stage 1: rich text becomes trimmed lines, with markup parsed and automatic numbers typed out. */
import {
  createBlockLine,
  createLine,
  prependLabel,
  removeMatch,
  replaceNodes,
  sliceLine,
  type Cell,
  type Line,
} from '@/lib/questionImport/text/line';
import { compilePatterns } from '@/lib/questionImport/text/patterns';
import { createText } from '@/lib/richText/builders';
import { formatListLabel } from '@/lib/richText/listLabels';
import type {
  InlineNode,
  ListNode,
  TableNode,
  TextBlockNode,
  TopLevelNode,
} from '@/lib/richText/types';

import { joinEquationLines } from './equations';
import { parseInlineMarkup } from './inlineMarkup';
import { parseMarkdownTables } from './markdownTables';

const TAB_INDENT = 4;
const LINE_END = /\r\n|[\r\n\v\f\u0085\u2028\u2029]/;
const UNUSUAL_SPACE = /[\u00A0\u2000-\u200A\u202F\u3000]|&(?:nb|en|em)sp;/g;
const INVISIBLE_CHARACTER = /[\u00AD\u200B\u200E\u200F\u2060\uFE0F\uFEFF]/g;
/** The time and sender that WhatsApp puts before each of several messages. */
const MESSAGE_PREFIX = compilePatterns(
  [
    /^\[(?=[^\]]*\d:\d\d)(?=[^\]]*\d\/\d)[\d/:, apm.]{8,28}\] [^:]{1,40}: /, // [8/1, 9:14 pm] Asha:
    /^\d+\/\d+\/\d+, \d+:\d\d(?: ?[ap]m)? - [^:]{1,40}: /, // 8/1/27, 21:14 - Asha:
  ],
  'i',
);
const HORIZONTAL_RULE = /^(?:[-*=—─━⸻]{3,}|⸻|___|```\w*)$/;
const MARKDOWN_HEADING = /^#{1,6} +/;
const MARKDOWN_QUOTE = /^>(?: (?!\d)|$)/;

function splitTextBlock({ type, attrs, content = [] }: TextBlockNode): Line[] {
  const nodeRows: InlineNode[][] = [[]];
  for (const node of content) {
    if (node.type === 'hardBreak') {
      nodeRows.push([]);
    } else if (node.type === 'text') {
      const texts = node.text
        .replace(UNUSUAL_SPACE, ' ')
        .replace(INVISIBLE_CHARACTER, '')
        .split(LINE_END);
      texts.forEach((text, index) => {
        if (index > 0) nodeRows.push([]);
        if (text) nodeRows.at(-1)?.push({ ...node, text });
      });
    } else {
      nodeRows.at(-1)?.push(node.type === 'tab' ? createText('\t') : node);
    }
  }
  const emptyLine = createLine('', { isHeading: type === 'heading', align: attrs.align });
  return nodeRows.map((nodes) => replaceNodes(emptyLine, nodes));
}

function flattenList(list: ListNode): Line[] {
  return list.content
    .flatMap((item, index) =>
      prependLabel(
        list.type === 'orderedList' ? formatListLabel(list.attrs, index) : '•',
        item.content.flatMap(flattenBlock),
      ),
    )
    .map((line) => ({ ...line, indent: line.indent + TAB_INDENT }));
}

function flattenBlock(block: TopLevelNode): Line[] {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return splitTextBlock(block);
    case 'orderedList':
    case 'bulletList':
      return flattenList(block);
    case 'table':
    case 'answerSpace':
      return [createBlockLine(block)];
    default:
      return [];
  }
}

function cleanLine(source: Line, followsGap: boolean): Line {
  const margin = source.text.slice(0, source.text.length - source.text.trimStart().length);
  const indent = source.indent + margin.replaceAll('\t', ' '.repeat(TAB_INDENT)).length;
  const line = [MESSAGE_PREFIX, MARKDOWN_QUOTE, HORIZONTAL_RULE].reduce(
    removeMatch,
    sliceLine(source, 0),
  );
  const isHeading = line.isHeading || MARKDOWN_HEADING.test(line.text);
  return {
    ...sliceLine(parseInlineMarkup(removeMatch(line, MARKDOWN_HEADING)), 0),
    indent,
    followsGap,
    isHeading,
  };
}

export function readLines(blocks: TopLevelNode[]): Line[] {
  const lines: Line[] = [];
  let followsGap = false;
  for (const source of joinEquationLines(blocks.flatMap(flattenBlock))) {
    const line: Line = source.text === '' ? source : cleanLine(source, followsGap);
    followsGap = line.text === '';
    if (!followsGap) lines.push(line);
  }
  return parseMarkdownTables(lines);
}

export function readTableCells(table: TableNode): Cell[][] {
  return table.content.map(({ content = [] }) => content.map((cell) => readLines(cell.content)));
}
