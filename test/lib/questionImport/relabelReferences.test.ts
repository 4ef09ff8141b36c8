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
])('leaves the reference to statements in %j', (text, expected) => {
  expect(relabelThirdOption(text, 'lowerAlpha')).toBe(expected);
});
