import { POINTS_PER_MM } from '@/lib/page/pageSetup';
import { buildPaperDocument } from '@/lib/paper/print/buildPaperDocument';
import { convertPlainText } from '@/lib/richText/builders';
import { findNodes, getPlainText } from '@/lib/richText/traversal';
import {
  createOptions,
  createPaper,
  createQuestion,
  createSection,
} from '@/test/support/factories';
import {
  createPaperWith,
  findPrintedNodes,
  getPrintedText,
  getQuestionLines,
} from '@/test/support/printedPaper';

function createStemQuestion(stem, fields = {}) {
  return createQuestion({ stem: convertPlainText(stem), ...fields });
}

describe('header', () => {
  test('prints time, date and maximum marks on one line', () => {
    const paper = {
      ...createPaperWith([createQuestion({ marks: 1.5 })]),
      durationMin: 90,
      examDate: '2027-01-18',
    };

    expect(getPrintedText(paper)).toContain(
      'Time: 1 hour 30 minutes\tDate: 18 January 2027\tMaximum marks: 1½',
    );
  });

  test('prints Hindi labels and month names', () => {
    const paper = {
      ...createPaperWith([], { labelLanguage: 'hi' }),
      durationMin: 180,
      examDate: '2027-01-18',
    };

    expect(getPrintedText(paper)).toContain('समय: 3 घंटे\tदिनांक: 18 जनवरी 2027\tपूर्णांक: 0');
  });

  test('prints an empty paper with a total of 0', () => {
    expect(getPrintedText(createPaper({ examTitle: '' }))).toContain('Maximum marks: 0');
  });

  test('names the set in the footer of every page', () => {
    const { footer } = buildPaperDocument(createPaper({ variantCount: 2, className: '10' }), {
      variantIndex: 1,
    });

    expect(footer.text).toBe('Set B · Class 10');
  });

  test.each([true, false])('boxes the set when showsNameLine is %s', (showsNameLine) => {
    const { body } = buildPaperDocument({
      ...createPaperWith([], { showsNameLine }),
      variantCount: 2,
    });

    const boxedParagraphs = findNodes(body, 'paragraph').filter(({ attrs }) => attrs.isBoxed);

    expect(boxedParagraphs.map(getPlainText)).toEqual(['Set A']);
  });

  test.each([
    ['Riverside Public School', [1, 2]],
    ['Government Girls Senior Secondary School, Civil Lines, Jaipur', [2, 3]],
  ])('sets "%s" and the exam title as headings %j', (schoolName, expectedLevels) => {
    const headings = findNodes(buildPaperDocument(createPaper({ schoolName })).body, 'heading');

    expect(headings.map(({ attrs }) => attrs.level)).toEqual(expectedLevels);
  });

  test('ends with a rule under the title when there is no time, date or marks', () => {
    const { content } = buildPaperDocument(createPaperWith([], { showsMarks: false })).body;

    expect(content.at(-1)).toMatchObject({ type: 'heading', attrs: { hasBottomBorder: true } });
  });

  test('starts two columns after the header', () => {
    const { body, columnCount } = buildPaperDocument(
      createPaperWith([createQuestion()], { columnCount: 2 }),
    );

    expect([columnCount, findNodes(body, 'sectionBreak')[0].attrs.columns]).toEqual([1, 2]);
  });
});

describe('sections', () => {
  test.each([
    [false, [1, 3]],
    [true, [1, 1]],
  ])('with restartsNumbering %s, the sections start at %j', (restartsNumbering, expected) => {
    const sections = [
      createSection({ items: [createQuestion(), createQuestion()] }),
      createSection({ restartsNumbering, items: [createQuestion()] }),
    ];

    const lists = findNodes(buildPaperDocument(createPaper({ sections })).body, 'orderedList');

    expect(lists.map(({ attrs }) => attrs.start)).toEqual(expected);
  });

  test('prints "any N" with the marks that can be attempted', () => {
    const section = createSection({
      attemptCount: 2,
      items: [3, 3, 3].map((marks) => createQuestion({ marks })),
    });

    expect(getPrintedText(createPaper({ sections: [section] }))).toContain(
      'Attempt any 2 of the following 3 questions.\t2 × 3 = 6',
    );
  });

  test("puts the first question's page break before the section title", () => {
    const sections = [
      createSection({ items: [createQuestion()] }),
      createSection({ title: 'Section B', items: [createQuestion({ hasPageBreakBefore: true })] }),
    ];

    const { content } = buildPaperDocument(createPaper({ sections })).body;

    expect(getPlainText(content[content.findIndex(({ type }) => type === 'pageBreak') + 1])).toBe(
      'SECTION B',
    );
  });

  test('omits a section that has no questions', () => {
    const sections = [
      createSection({ items: [createQuestion()] }),
      createSection({ title: 'Maps' }),
    ];

    expect(getPrintedText(createPaper({ sections }))).not.toContain('Maps');
  });

  test('leaves space above the instructions of a section without a title', () => {
    const sections = [
      createSection({ title: '', instructions: 'Solve.', items: [createQuestion()] }),
    ];

    const { content } = buildPaperDocument(createPaper({ sections })).body;

    expect(content.at(-2).attrs.spaceBeforePt).toBe(14);
  });

  test('does not repeat the maximum marks as the total of an only section', () => {
    const items = [createQuestion({ marks: 2 }), createQuestion({ marks: 3 })];
    const sections = [createSection({ instructions: 'Solve.', items })];

    expect(getPrintedText(createPaper({ sections }))).not.toContain('5 marks');
  });

  test('omits the default title of an only section', () => {
    expect(getPrintedText(createPaperWith([createQuestion()]))).not.toContain('SECTION A');
  });

  test.each([
    'All questions in Section-A are compulsory.',
    'This section has no choice.',
    "खण्ड 'क' अनिवार्य है।",
  ])('keeps the default title of an only section under "%s"', (instruction) => {
    const paper = createPaperWith([createQuestion()]);

    expect(getPrintedText({ ...paper, instructions: convertPlainText(instruction) })).toContain(
      'SECTION A',
    );
  });

  test('keeps the instructions, choice and marks of an only section', () => {
    const items = [createQuestion(), createQuestion(), createQuestion()];
    const sections = [createSection({ instructions: 'Solve.', attemptCount: 2, items })];

    expect(getPrintedText(createPaper({ sections }))).toContain(
      'Solve.\nAttempt any 2 of the following 3 questions.\t2 × 1 = 2',
    );
  });

  test('balances two columns with nothing after the last question to start a blank page', () => {
    const printable = buildPaperDocument(createPaperWith([createQuestion()], { columnCount: 2 }));

    expect(printable.balancesLastPage).toBe(true);
    expect(printable.body.content.at(-1).type).toBe('orderedList');
  });
});

describe('questions', () => {
  test('prints no marks when they are switched off', () => {
    expect(
      getPrintedText(createPaperWith([createQuestion({ marks: 7 })], { showsMarks: false })),
    ).not.toMatch(/7|marks/);
  });

  test('holds nothing from the answer key', () => {
    const part = createQuestion({ answerKey: convertPlainText('SECRET') });

    expect(
      JSON.stringify(
        buildPaperDocument(createPaperWith([part, createQuestion({ parts: [part] })])),
      ),
    ).not.toContain('SECRET');
  });

  test('ignores options left from an earlier type', () => {
    expect(
      getQuestionLines(createStemQuestion('Why?', { options: createOptions('Yes', 'No') })),
    ).toEqual(['Why?\t[1]']);
  });

  test('prints equal marks of alternatives once', () => {
    const alternatives = [
      createStemQuestion('First', { marks: 3 }),
      createStemQuestion('Second', { marks: 3 }),
    ];

    expect(getQuestionLines(createStemQuestion('', { alternatives }))).toEqual([
      'First\t[3]',
      'OR',
      'Second',
    ]);
  });

  test('prints unequal marks beside each alternative', () => {
    const alternatives = [
      createStemQuestion('First', { marks: 3 }),
      createStemQuestion('Second', { marks: 2 }),
    ];

    expect(getQuestionLines(createStemQuestion('', { alternatives }))).toEqual([
      'First\t[3]',
      'OR',
      'Second\t[2]',
    ]);
  });

  test('starts a part and its first sub-part on the line of the question number', () => {
    const firstPart = createStemQuestion('', {
      parts: [createStemQuestion('One'), createStemQuestion('Two')],
    });

    expect(
      getQuestionLines(createStemQuestion('', { parts: [firstPart, createStemQuestion('Three')] })),
    ).toEqual(['(a)\t(i)\tOne\t[1]', '(ii)\tTwo\t[1]', '(b)\tThree\t[1]']);
  });

  test('sets the parts after a lead-in as a list', () => {
    const question = createQuestion({ parts: [createQuestion(), createQuestion()] });

    expect(findPrintedNodes(question, 'orderedList')[1].attrs).toMatchObject({
      numberStyle: 'lowerAlpha',
      labelPattern: '(%)',
    });
  });

  test("leaves space between a part's answer lines and the next part", () => {
    const answerSpace = { style: 'lines', heightPt: 48 };
    const question = createQuestion({ parts: [createQuestion({ answerSpace }), createQuestion()] });

    expect(findPrintedNodes(question, 'paragraph').at(-1).attrs.spaceBeforePt).toBe(9);
  });

  test('makes a graph a whole number of 5 mm squares high', () => {
    const question = createQuestion({ answerSpace: { style: 'grid', heightPt: 48 } });

    const [{ attrs }] = findPrintedNodes(question, 'answerSpace');

    expect(attrs.heightPt / POINTS_PER_MM).toBeCloseTo(15);
  });

  test('keeps every paragraph of a question with the next, except its last', () => {
    const [listItem] = findNodes(
      buildPaperDocument(createPaperWith([createStemQuestion('One\nTwo\nThree')])).body,
      'listItem',
    );

    expect(listItem.content.map(({ attrs }) => attrs.keepWithNext)).toEqual([true, true, false]);
  });
});
