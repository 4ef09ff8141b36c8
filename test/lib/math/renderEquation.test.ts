import { LATEX_LIMITS } from '@/lib/math/latexLimits';
import { renderEquation } from '@/lib/math/renderEquation';

function renderInline(latex: string) {
  const rendering = renderEquation(latex, false);
  if (rendering.status !== 'rendered') throw new Error(`"${latex}" is unsupported`);
  return rendering;
}

function nestRoots(depth: number) {
  return `${'\\sqrt{'.repeat(depth)}x${'}'.repeat(depth)}`;
}

test('reports the depth of a descender below the baseline', () => {
  expect(renderInline('y').depthEm - renderInline('x').depthEm).toBeCloseTo(0.2, 1);
});

test('draws an inline fraction at full size', () => {
  expect(renderInline('\\frac{3}{5}')).toEqual(renderInline('\\dfrac{3}{5}'));
});

test('keeps \\tfrac small', () => {
  expect(renderInline('\\tfrac{3}{5}').heightEm).toBeLessThan(1.4);
});

test('enlarges an integral on its own line', () => {
  expect(renderEquation('\\int x', true)).not.toEqual(renderInline('\\int x'));
});

test('writes each Devanagari word as one text element', () => {
  const { svg } = renderInline('\\frac{\\text{दूरी}}{\\text{समय}}');

  expect(svg.match(/[^>]+(?=<\/text>)/g)).toEqual(['दूरी', 'समय']);
});

test('draws stretched brackets, boxes and table rules as plain paths', () => {
  const { svg } = renderInline(
    '\\left(\\begin{array}{c|c}1&2\\\\\\hline 3&4\\\\5&\\boxed{6}\\end{array}\\right)',
  );

  expect(new Set(svg.slice(1).match(/<\w+/g))).toEqual(new Set(['<path']));
});

test('draws markup in text as glyphs', () => {
  expect(renderInline('\\text{<script>x</script>}').svg).not.toContain('script');
});

test.each([
  ['30\\degree', '30{{}^{\\circ}}'],
  ['\\text{5\\degree C}', '\\text{5${{}^{\\circ}}$C}'],
  ['\\cosec x', '\\operatorname{cosec}x'],
  ['\\abs{\\abs x}', '\\left|\\left|x\\right|\\right|'],
  ['\\SI{5}{\\kilo\\metre}', '5\\,\\mathrm{k}\\mathrm{m}'],
  ['\\color{red}x', 'x'],
  ['50% + x', '50\\%+x'],
])('renders %s as %s', (schoolLatex, standardLatex) => {
  expect(renderInline(schoolLatex)).toEqual(renderInline(standardLatex));
});

test.each([
  '\\href{javascript:x}{y}',
  '\\text{\\href{javascript:x}{y}}',
  '\\mmlToken{mi}[href="javascript:x"]{y}',
  '\\class{a}{y}',
  '\\def\\a{\\a}\\a',
  '\\newcommand{\\a}{\\a\\a}\\a',
  '\\DeclareMathOperator{\\sin}{\\sin}\\sin',
  '\\begin{alignat}{999999999}a\\end{alignat}',
  '\\rule{1em}{9999em}',
  '\\unknown',
  '\\constructor',
  '\\frac{1}',
  '{x',
])('%s is unsupported', (latex) => {
  expect(renderEquation(latex, false)).toEqual({ status: 'unsupported' });
});

test('the column limit of alignat does not apply to a fraction', () => {
  expect(renderEquation('\\frac{u+at}{100}', false).status).toBe('rendered');
});

test('a failed equation does not affect the next one', () => {
  const expectedRendering = renderInline('\\begin{align}a&=b\\end{align}');
  renderEquation('\\begin{align}\\bf\\left(\\unknown', false);

  expect(renderInline('\\begin{align}a&=b\\end{align}')).toEqual(expectedRendering);
});

test.each([
  ['length', (excess: number) => '1'.repeat(LATEX_LIMITS.maxLength + excess)],
  ['nesting', (excess: number) => nestRoots(LATEX_LIMITS.maxDepth + excess)],
])('renders up to the %s limit and no further', (_limit, buildLatex) => {
  const statuses = [0, 1].map((excess) => renderEquation(buildLatex(excess), false).status);

  expect(statuses).toEqual(['rendered', 'unsupported']);
});
