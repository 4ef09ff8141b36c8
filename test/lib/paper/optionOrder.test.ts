import { isOptionOrderLocked } from '@/lib/paper/optionOrder';
import { createOptions, createQuestion } from '@/test/support/factories';

function createMcq(lastOption, fields = {}) {
  return createQuestion({
    type: 'mcq',
    options: createOptions('Iron', 'Copper', lastOption),
    ...fields,
  });
}

test.each([
  'None of these',
  'All of the above',
  'all the above',
  'Both A and B',
  'Both (a) & (c)',
  'Neither (i) nor (ii)',
  'Both 1 and 2',
  'None',
  'None of the given options',
  'कोई भी नहीं',
  'A is true but R is false.',
  'Assertion is false',
  'इनमें से कोई नहीं',
  'उपर्युक्त सभी',
  '(क) और (ख)',
])('locks options that include "%s"', (text) => {
  expect(isOptionOrderLocked(createMcq(text))).toBe(true);
});

test.each(['Zinc', '2 and 3', 'Salt and water', 'All prime numbers'])(
  'does not lock options that include "%s"',
  (text) => {
    expect(isOptionOrderLocked(createMcq(text))).toBe(false);
  },
);

test("the teacher's choice overrides the text", () => {
  expect(isOptionOrderLocked(createMcq('None of these', { isOptionOrderLocked: false }))).toBe(
    false,
  );
});
