import type { EquationRendering } from '@/lib/richText/assets';

import { findExceededLimit } from './latexLimits';
import { createTypesetter } from './rendering/typesetter';

const UNSUPPORTED: EquationRendering = { status: 'unsupported' };
const MAX_WIDTH_EM = 2000;
const MAX_HEIGHT_EM = 60;

/** Commands that make links, or leave definitions and labels behind in the shared engine. */
const STATEFUL_COMMAND = /\\(mmlToken|DeclareMathOperator|label|ref|eqref|tag)(?![a-zA-Z])/;
/** Input whose layout time the length limit does not bound. */
const UNBOUNDED_INPUT = /(\\sideset[^]*){4}|align(ed)?at\*?\s*\}\s*(\[[^\]]*\]\s*)?\{\s*\d{3}/;
/** Text style would shrink these below what survives a photocopier. */
const STACKED_NOTATION = /\\(d?frac|binom|lim)(?![a-zA-Z])|\\(sum|prod|int)\s*[_^]/;

const typeset = createTypesetter();

/** Loads MathJax on import, so the app calls it through `useEquationRenderer`. */
export function renderEquation(latex: string, isDisplay: boolean): EquationRendering {
  if (findExceededLimit(latex) || STATEFUL_COMMAND.test(latex) || UNBOUNDED_INPUT.test(latex)) {
    return UNSUPPORTED;
  }
  try {
    const { rendering } = typeset(latex, isDisplay || STACKED_NOTATION.test(latex));
    const isPrintable = rendering.widthEm <= MAX_WIDTH_EM && rendering.heightEm <= MAX_HEIGHT_EM;
    return isPrintable ? rendering : UNSUPPORTED;
  } catch {
    return UNSUPPORTED;
  }
}
