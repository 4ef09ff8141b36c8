import { parseLatex } from '@/lib/math/expression/parseLatex';
import { layoutExpression, openLatex } from '@/lib/math/keyboard/previewEngine';
import { findNearestCaret } from '@/lib/math/keyboard/previewLayout';
import { renderEquation } from '@/lib/math/renderEquation';

test('a tap below the fraction bar selects the denominator', () => {
  const layout = layoutExpression(parseLatex('\\frac{123}{}'));
  const { widthEm, heightEm } = layout;

  expect(findNearestCaret(layout, widthEm / 2, heightEm)).toEqual({
    path: [{ nodeIndex: 0, slotIndex: 1 }],
    index: 0,
  });
});

test('a tap between two digits puts the caret there', () => {
  const layout = layoutExpression(parseLatex('1234'));

  expect(findNearestCaret(layout, layout.widthEm / 2, 0)).toEqual({ path: [], index: 2 });
});

test('a tap past the end leaves the last structure', () => {
  const layout = layoutExpression(parseLatex('\\sqrt{x}'));

  expect(findNearestCaret(layout, 5, 0.5)).toEqual({ path: [], index: 1 });
});

test.each(['x^{2}-5x+6=-1', '\\sin^{2}-x+\\frac{1}{2}\\le\\left(a\\right)-b'])(
  'the chunks of %s take the space of the printed equation',
  (latex) => {
    const { widthEm, heightEm } = layoutExpression(parseLatex(latex));

    expect(renderEquation(latex, true)).toMatchObject({
      widthEm: expect.closeTo(widthEm, 1),
      heightEm: expect.closeTo(heightEm, 1),
    });
  },
);

test('an edit typesets only the chunk that it changes', () => {
  const { chunks } = layoutExpression(parseLatex('\\sqrt{2}+1'));

  const editedLayout = layoutExpression(parseLatex('\\sqrt{2}+15'));

  expect(editedLayout.chunks[0].rendering).toBe(chunks[0].rendering);
});

test('valid LaTeX that the parser cannot split opens as one unit', () => {
  expect(openLatex('\\root 3 \\of x')).toEqual([{ type: 'atom', latex: '{\\root 3 \\of x}' }]);
});

test.each(['\\acute{a}', '\\genfrac(){0pt}{}{a}{b}', '\\rule[1pt]{1em}{1pt}', '\\kern 2pt'])(
  'the symbols around %s stay editable',
  (latex) => {
    expect(openLatex(`1${latex}+`)).toEqual(
      ['1', latex, '+'].map((atomLatex) => ({ type: 'atom', latex: atomLatex })),
    );
  },
);

test('unsupported LaTeX has no tree', () => {
  expect(openLatex('\\href{javascript:x}{y}')).toBeNull();
});
