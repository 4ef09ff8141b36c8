import { readFileSync } from 'node:fs';
import path from 'node:path';

import { addEmptyBases } from '@/lib/math/expression/edits';
import { parseLatex } from '@/lib/math/expression/parseLatex';
import { serializeLatex } from '@/lib/math/expression/serializeLatex';
import { openLatex } from '@/lib/math/keyboard/previewEngine';
import { renderEquation } from '@/lib/math/renderEquation';

const expressions: string[] = JSON.parse(
  readFileSync(path.join(String(process.env.CORPUS_DIR), 'latex/expressions.json'), 'utf8'),
);
const renderedExpressions = expressions.filter(
  (latex) => renderEquation(latex, false).status === 'rendered',
);

test('at least 99% of the expressions render', () => {
  expect(renderedExpressions.length / expressions.length).toBeGreaterThanOrEqual(0.99);
});

test.each([false, true])(
  'parsing and serialising keeps every glyph and position (isDisplay: %s)',
  (isDisplay) => {
    const renderJson = (latex: string) => JSON.stringify(renderEquation(latex, isDisplay));

    const changedExpressions = renderedExpressions.filter(
      (latex) => renderJson(serializeLatex(parseLatex(latex))) !== renderJson(latex),
    );

    expect(changedExpressions).toEqual([]);
  },
);

test('at least 99% open in the keyboard as their full tree, not as one unit', () => {
  const editableExpressions = renderedExpressions.filter(
    (latex) =>
      JSON.stringify(openLatex(latex)) === JSON.stringify(addEmptyBases(parseLatex(latex))),
  );

  expect(editableExpressions.length / renderedExpressions.length).toBeGreaterThanOrEqual(0.99);
});
