import type { LiteElement } from 'react-native-mathjax-svg/mathjax/es5/js/adaptors/lite/Element';
import type { LiteText } from 'react-native-mathjax-svg/mathjax/es5/js/adaptors/lite/Text';

import { escapeMarkup } from '@/lib/common/escapeMarkup';

import { findExtenderBars } from './extenderBars';
import { estimateAdvanceEm } from './textMetrics';
import {
  appendTransform,
  enclosePoints,
  IDENTITY_TRANSFORM,
  transformBounds,
  type Bounds,
  type Transform,
} from './transform';

export const UNITS_PER_EM = 1000;
const TABLE_RULE_WIDTH = 50;
const TEXT_FONT_FAMILIES = 'Tinos, Noto Serif Devanagari, Noto Sans Devanagari, serif';
/** Adjacent characters differ by MathJax's rounding, which is far below this distance. */
const TEXT_JOIN_TOLERANCE = 5;

/** Characters that MathJax's fonts lack. They share one `<text>`, so that the font shapes them. */
interface TextRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
}

function roundTo(value: number, decimalCount = 1): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

function writeGlyph(pathData: string, { scaleX, scaleY, x, y }: Transform): string {
  const matrix = [roundTo(scaleX, 3), 0, 0, roundTo(scaleY, 3), roundTo(x), roundTo(y)];
  return pathData ? `<path transform="matrix(${matrix.join(' ')})" d="${pathData}"/>` : '';
}

function writeStroke(pathData: string, width: number): string {
  return `<path fill="none" stroke="currentColor" stroke-width="${width}" d="${pathData}"/>`;
}

function traceRectangle(bounds: Bounds, transform: Transform): string {
  const { left, top, right, bottom } = transformBounds(bounds, transform);
  return `M${roundTo(left)} ${roundTo(top)}H${roundTo(right)}V${roundTo(bottom)}H${roundTo(left)}Z`;
}

function writeShape(element: LiteElement, transform: Transform): string {
  const { attributes } = element;
  const readNumber = (name: string): number => Number(attributes[name] ?? 0);
  const strokeWidth = readNumber('stroke-width') || TABLE_RULE_WIDTH;

  switch (element.kind) {
    case 'path':
      return writeGlyph(attributes.d, transform);
    case 'svg':
      return findExtenderBars(element)
        .map((bar) => `<path d="${traceRectangle(bar, transform)}"/>`)
        .join('');
    case 'rect': {
      const [x, y] = [readNumber('x'), readNumber('y')];
      const bounds = enclosePoints([x, x + readNumber('width')], [y, y + readNumber('height')]);
      const pathData = traceRectangle(bounds, transform);
      const isOutline = attributes.fill === 'none' || 'data-frame' in attributes;
      return isOutline ? writeStroke(pathData, strokeWidth) : `<path d="${pathData}"/>`;
    }
    case 'line': {
      const points = ['1', '2'].map((suffix) => [
        roundTo(transform.x + readNumber(`x${suffix}`) * transform.scaleX),
        roundTo(transform.y + readNumber(`y${suffix}`) * transform.scaleY),
      ]);
      return writeStroke(`M${points.join('L')}`, strokeWidth);
    }
    default:
      throw new Error(`Unsupported SVG element <${element.kind}>`);
  }
}

function appendCharacter(textRuns: TextRun[], character: string, transform: Transform): void {
  const fontSize = UNITS_PER_EM * transform.scaleX;
  const right = transform.x + estimateAdvanceEm(character) * fontSize;
  const run = textRuns.at(-1);
  if (
    run &&
    Math.hypot(run.right - transform.x, run.baseline - transform.y) < TEXT_JOIN_TOLERANCE
  ) {
    run.text += character;
    run.right = right;
  } else {
    textRuns.push({ text: character, left: transform.x, right, baseline: transform.y, fontSize });
  }
}

/** Centres the run, which spreads the error of its estimated width over both sides. */
function writeTextRun({ text, left, right, baseline, fontSize }: TextRun): string {
  const position = `x="${roundTo((left + right) / 2)}" y="${roundTo(baseline)}"`;
  const font = `font-size="${roundTo(fontSize)}" font-family="${TEXT_FONT_FAMILIES}"`;
  return `<text ${position} text-anchor="middle" ${font}>${escapeMarkup(text)}</text>`;
}

/**
 * Rewrites the content of MathJax's `<svg>` as a flat list of paths and text. The result needs no
 * style sheet, takes one native view per shape, and has no attribute that came from the LaTeX.
 */
export function flattenSvg(root: LiteElement): {
  markup: string;
  groupTransforms: Map<LiteElement, Transform>;
} {
  const shapes: string[] = [];
  const textRuns: TextRun[] = [];
  const groupTransforms = new Map<LiteElement, Transform>();

  function visitChildren(parent: LiteElement, parentTransform: Transform): void {
    for (const element of parent.children as LiteElement[]) {
      const transform = appendTransform(parentTransform, element.attributes.transform);
      if (element.kind === 'g') {
        groupTransforms.set(element, transform);
        visitChildren(element, transform);
      } else if (element.kind === 'text') {
        appendCharacter(textRuns, (element.children[0] as LiteText).value, transform);
      } else {
        shapes.push(writeShape(element, transform));
      }
    }
  }

  visitChildren(root, IDENTITY_TRANSFORM);
  return { markup: [...shapes, ...textRuns.map(writeTextRun)].join(''), groupTransforms };
}
