import { relabelReferences } from '@/lib/questionImport/review/relabelReferences';
import { splitLines, summarizeQuestions } from '@/test/support/questionImport';

function relabelThirdOption(text: string, style) {
  return summarizeQuestions(relabelReferences(splitLines(text), style))[0].options[2];
}

test.each([
  ['Q1. Which?\n(1) x\n(2) y\n(3) Both (1) and (2)', 'upperAlpha', 'Both (A) and (B)'],
  ['1. कौन?\n(अ) x\n(ब) y\n(स) दोनों (अ) और (ब)', 'devanagariAlpha', 'दोनों (क) और (ख)'],
])("gives the reference in %j the paper's labels", (text, style, expected) => {
  expect(relabelThirdOption(text, style)).toBe(expected);
});

test.each([
  [
    'Q1. Which hold?\n1. Ice floats.\n2. Oil floats.\n(1) None\n(2) One\n(3) Both (1) and (2)',
    'Both (1) and (2)',
  ],
  ['1. Which?\n(A) x\n(B) y\n(C) Both (A) and (R) are true', 'Both (A) and (R) are true'],
  [
    'Q1. Which parts of the figure are roots?\n(1) None\n(2) (1) and (3)\n(3) (1) and (2)',
    '(1) and (2)',
  ],
  [
    'Q1. Statement 1: Ice floats. Statement 2: Oil sinks.\n(1) None\n(2) One\n(3) Both (1) and (2)',
    'Both (1) and (2)',
  ],
  ['Q1. Which equals 2?\n(1) 3\n(2) 5\n(3) (1)(2)', '(1)(2)'],
])('leaves the labels that name no option in %j', (text, expected) => {
  expect(relabelThirdOption(text, 'lowerAlpha')).toBe(expected);
});

test.each([
  ['upperAlpha', ['relabeledReference']],
  ['decimal', []],
] as const)('with %s labels, a reference to (1) and (2) has the warnings %j', (style, expected) => {
  const entries = splitLines('Q1. Which?', '(1) x', '(2) y', '(3) Both (1) and (2)', '(4) None');

  expect(summarizeQuestions(relabelReferences(entries, style))[0].warnings).toEqual(expected);
});

test.each([
  ['Both 1 and 2', 'upperAlpha', ['possibleReference']],
  ['Only (1)', 'upperAlpha', ['possibleReference']],
  ['Both 1 and 2', 'decimal', []],
  ['Only 1 root', 'upperAlpha', []],
] as const)('the option %j with %s labels has the warnings %j', (option, style, expected) => {
  const entries = splitLines('Q1. Which?', '(1) x', '(2) y', `(3) ${option}`, '(4) None');

  expect(summarizeQuestions(relabelReferences(entries, style))[0].warnings).toEqual(expected);
});
