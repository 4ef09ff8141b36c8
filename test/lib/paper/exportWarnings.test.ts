import { describeExportWarnings } from '@/lib/paper/exportWarnings';
import { convertPlainText } from '@/lib/richText/builders';
import { createPaper, createQuestion, createSection } from '@/test/support/factories';

function createSectionWithStems(stems, fields = {}) {
  return createSection({
    items: stems.map((stem) => createQuestion({ stem: convertPlainText(stem) })),
    ...fields,
  });
}

test('lists incomplete questions by number', () => {
  const paper = createPaper({ sections: [createSectionWithStems(['', 'Why?', ''])] });

  expect(describeExportWarnings(paper)).toEqual(['Questions 1, 3 are incomplete.']);
});

test('names the section when numbering restarts', () => {
  const sections = [
    createSectionWithStems(['Why?']),
    createSectionWithStems([''], { title: 'Part II', restartsNumbering: true }),
  ];

  expect(describeExportWarnings(createPaper({ sections }))).toEqual([
    'Question 1 (Part II) is incomplete.',
  ]);
});

test.each(['question 4', 'Q. No. 12', 'Q3', 'प्रश्न ५', 'previous question', 'पिछले प्रश्न'])(
  'warns of "%s" in a paper with sets',
  (reference) => {
    const paper = createPaper({
      variantCount: 2,
      sections: [createSectionWithStems([`Use ${reference} here.`])],
    });

    expect(describeExportWarnings(paper)).toEqual([expect.stringContaining(`“${reference}”`)]);
  },
);

test('accepts a question number in a paper with one set', () => {
  expect(
    describeExportWarnings(
      createPaper({ sections: [createSectionWithStems(['Use question 4.'])] }),
    ),
  ).toEqual([]);
});

test.each([
  [80, ['The paper adds up to 2 marks, but your target is 80.']],
  [2, []],
])('with a target of %d, a total of 2 gives %j', (targetMarks, expected) => {
  const paper = createPaper({ targetMarks, sections: [createSectionWithStems(['Why?', 'How?'])] });

  expect(describeExportWarnings(paper)).toEqual(expected);
});
