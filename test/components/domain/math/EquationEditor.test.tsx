import { fireEvent, screen } from '@testing-library/react-native';

import { EquationEditor } from '@/components/domain/math/EquationEditor';
import {
  addRecentEquation,
  EQUATION_DRAFT,
  RECENT_EQUATIONS,
} from '@/lib/math/keyboard/recentEquations';
import { AUTOSAVE_DELAY_MS } from '@/lib/storage/autosave';
import { readSetting, writeSetting } from '@/lib/storage/settingRepository';
import { QUADRATIC_FORMULA, QUADRATIC_FORMULA_KEYS } from '@/test/support/mathKeys';
import { advanceTime, enterText, renderInApp } from '@/test/support/renderApp';

async function renderEditor(latex?: string, options?: Parameters<typeof renderInApp>[1]) {
  const handlers = { onSubmit: jest.fn(), onClose: jest.fn() };
  const initialEquation = latex ? { latex, isDisplay: false } : null;
  const app = await renderInApp(
    <EquationEditor initialEquation={initialEquation} {...handlers} />,
    options,
  );
  await advanceTime(1);
  return { ...app, ...handlers };
}

async function tapControls(labels: string) {
  for (const label of labels.split(', ')) {
    fireEvent.press(screen.queryByLabelText(label) ?? screen.getByText(label));
    await advanceTime(0);
  }
}

function expectPreview(latex: string) {
  expect(screen.getByLabelText(`Equation: ${latex}`)).toBeOnTheScreen();
}

test('the quadratic formula takes at most 18 taps', async () => {
  const { onSubmit } = await renderEditor();
  const taps = `${QUADRATIC_FORMULA_KEYS}, Insert`;

  await tapControls(taps);

  expect(onSubmit).toHaveBeenCalledWith({ latex: QUADRATIC_FORMULA, isDisplay: false });
  expect(taps.split(', ').length).toBeLessThanOrEqual(18);
});

test('Insert with an empty slot points to that slot', async () => {
  const { onSubmit } = await renderEditor();

  await tapControls('Fraction, Next box, 2, Insert');

  expect(onSubmit).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Empty box 1')).toBeChecked();
  expect(screen.getByText('Fill in the marked box, or delete it.')).toBeOnTheScreen();
});

test.each(['\\frac12 + {x}^2 ', '\\unknown{x}', 'x^{}'])(
  'inserting %s without an edit keeps its source',
  async (latex) => {
    const { onSubmit } = await renderEditor(latex);

    await tapControls('Move left, Insert');

    expect(onSubmit).toHaveBeenCalledWith({ latex, isDisplay: false });
  },
);

test('closes without a question when nothing was edited', async () => {
  const { onClose } = await renderEditor('x^2');

  await tapControls('Move left, Close');

  expect(onClose).toHaveBeenCalled();
});

test('asks before discarding an edit', async () => {
  const { onClose } = await renderEditor();

  await tapControls('x, Close, Keep editing');

  expect(onClose).not.toHaveBeenCalled();
  expectPreview('x');
});

test('Own line makes a display equation', async () => {
  const { onSubmit } = await renderEditor('x');

  await tapControls('Own line, Insert');

  expect(onSubmit).toHaveBeenCalledWith({ latex: 'x', isDisplay: true });
});

test('unsupported LaTeX shows as raw text with a warning', async () => {
  await renderEditor('\\href{javascript:x}{y}');

  expect(screen.getByText('\\href{javascript:x}{y}')).toBeOnTheScreen();
  expect(screen.getByText(/can't draw this LaTeX/)).toBeOnTheScreen();
});

test('LaTeX past the length limit states the limit', async () => {
  await renderEditor('x'.repeat(2001));

  expect(screen.getByText(/2000 characters/)).toBeOnTheScreen();
});

test('pasted LaTeX stays editable with the keys', async () => {
  await renderEditor();

  await tapControls('LaTeX');
  await enterText('LaTeX code', ' $\\sqrt2$ ');
  await tapControls('LaTeX, Move left, 5');

  expectPreview('\\sqrt{25}');
});

test('the matrix picker adds up to 6 by 6 slots', async () => {
  await renderEditor();

  await tapControls('Matrix, 6 by 6, Add 6 × 6 matrix');

  expect(screen.getAllByLabelText(/^Empty box/)).toHaveLength(36);
});

test('typed words go in as upright text', async () => {
  await renderEditor('60');

  await tapControls('abc, Text in any language');
  await enterText(/^Text in any language/, 'km/h');
  await tapControls('Add');

  expectPreview('60\\text{ km/h}');
});

test('the letter modifiers give upright capitals', async () => {
  await renderEditor();

  await tapControls('abc, Capitals, Upright unit letters, Upright Capital K');

  expectPreview('\\mathrm{K}');
});

test('backspace repeats until it is released', async () => {
  await renderEditor('123456789');

  fireEvent(screen.getByLabelText('Backspace'), 'longPress');
  await advanceTime(250);
  fireEvent(screen.getByLabelText('Backspace'), 'pressOut');
  await advanceTime(500);

  expectPreview('12345');
});

test('an inserted equation joins the recent ones', async () => {
  const { database } = await renderEditor();

  await tapControls('x, Square, Insert');

  expect(await readSetting(database, RECENT_EQUATIONS)).toEqual(['x^{2}']);
});

test('a recent equation goes in at the caret', async () => {
  await renderEditor('2', { seed: (transaction) => addRecentEquation(transaction, '\\pi r') });

  await tapControls('Recent: \\pi r');

  expectPreview('2\\pi r');
});

test('an equation that is still open is stored as a draft', async () => {
  const { database } = await renderEditor();

  await tapControls('x, Fraction');
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(await readSetting(database, EQUATION_DRAFT)).toBe('\\frac{x}{}');
});

test('the draft of a killed process is offered as a recent equation', async () => {
  await renderEditor(undefined, {
    seed: (transaction) => writeSetting(transaction, EQUATION_DRAFT, '\\frac{x}{}'),
  });

  await tapControls('Recent: \\frac{x}{}, 2');

  expectPreview('\\frac{x}{2}');
});

test('a discarded equation leaves no draft', async () => {
  const { database } = await renderEditor();
  await tapControls('x');
  await advanceTime(AUTOSAVE_DELAY_MS);

  await tapControls('Close, Discard');
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(await readSetting(database, EQUATION_DRAFT)).toBeNull();
});

test('the subject tab last used follows the general tabs when the keys are next shown', async () => {
  await renderEditor('x');

  await tapControls('Chemistry, abc, LaTeX, LaTeX');

  expect(screen.getAllByRole('radio')[3]).toHaveAccessibleName('Chemistry');
});
