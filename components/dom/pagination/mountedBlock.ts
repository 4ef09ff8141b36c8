import type { PrintFont } from '@/lib/page/pageSetup';
import type { TextBlock } from '@/lib/pagination/blocks';
import { formatFontStyle, TEXT_CSS } from '@/lib/pagination/html/css';
import type { FloatArea, TextMetrics } from '@/lib/pagination/textMetrics';

import type { InlinePiece } from './inlinePieces';

/** A text block while it is in the DOM. The measuring steps fill in `metrics`. */
export interface MountedBlock {
  block: TextBlock;
  /** The floats of earlier blocks that reach this one. */
  floats: FloatArea[];
  element: HTMLElement;
  pieces: InlinePiece[];
  metrics: TextMetrics;
}

/** Centres scripts on their line, so that any text rectangle locates the line. */
const MEASURING_CSS = `${TEXT_CSS}.print-text.print-measuring :is(sub,sup){top:-.13em}`;

let styleElement: HTMLStyleElement | undefined;

/** Lays `html` out, hidden and unscaled, with its left edge at 0, for the duration of `read`. */
export function readMountedHtml<Result>(
  html: string,
  font: PrintFont,
  read: (root: HTMLElement) => Result,
): Result {
  styleElement ??= document.head.appendChild(
    Object.assign(document.createElement('style'), { textContent: MEASURING_CSS }),
  );
  const root = document.createElement('div');
  root.className = 'print-text print-measuring';
  root.dir = 'ltr';
  root.style.cssText = `position:fixed;left:0;top:0;contain:strict;visibility:hidden;${formatFontStyle(font)}`;
  root.innerHTML = html;
  document.body.append(root);
  try {
    return read(root);
  } finally {
    root.remove();
  }
}
