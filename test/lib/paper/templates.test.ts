import {
  DEFAULT_PAPER_LAYOUT,
  getPaperQuestions,
  paperSchema,
  type Paper,
} from '@/lib/paper/paper';
import {
  changePaperLayout,
  createNextSection,
  createPaperFromTemplate,
  hasOnlyDefaultSection,
  TEMPLATE_NAMES,
  type TemplateName,
} from '@/lib/paper/templates';
import { createPaper, createSection, generateTestId } from '@/test/support/factories';

function applyTemplate(name: TemplateName, lastPaper: Paper | null = null) {
  return createPaperFromTemplate(name, lastPaper, generateTestId, 0);
}

test.each(TEMPLATE_NAMES)('the %s template survives storage', (name) => {
  const paper = applyTemplate(name);

  expect(paperSchema.parse(JSON.parse(JSON.stringify(paper)))).toEqual(paper);
});

test.each(TEMPLATE_NAMES)('the %s template has no placeholder questions', (name) => {
  expect(getPaperQuestions(applyTemplate(name))).toEqual([]);
});

test('the board pattern has five sections and a target of 80', () => {
  expect(applyTemplate('boardPattern')).toMatchObject({ targetMarks: 80, sections: { length: 5 } });
});

test('a worksheet has answer lines and no printed marks', () => {
  expect(applyTemplate('worksheet')).toMatchObject({
    targetMarks: null,
    layout: { showsMarks: false },
    sections: [{ questionDefaults: { answerSpace: { style: 'lines' } } }],
  });
});

test('an MCQ test has two columns of MCQs', () => {
  expect(applyTemplate('mcqTest')).toMatchObject({
    layout: { columnCount: 2 },
    sections: [{ questionDefaults: { type: 'mcq' } }],
  });
});

test('a blank paper takes the last school name, logo and layout', () => {
  const fields = {
    schoolName: 'Hill School',
    logo: { filePath: 'pictures/logo.png', aspectRatio: 1 },
    layout: { ...DEFAULT_PAPER_LAYOUT, showsNameLine: false },
  };

  expect(applyTemplate('blank', createPaper(fields))).toMatchObject({ ...fields, examTitle: '' });
});

test('a class test prints marks even after a worksheet', () => {
  expect(applyTemplate('classTest', applyTemplate('worksheet')).layout.showsMarks).toBe(true);
});

test('titles sections in Hindi after a paper with Hindi labels', () => {
  const lastPaper = createPaper({ layout: { ...DEFAULT_PAPER_LAYOUT, labelLanguage: 'hi' } });

  const { sections } = applyTemplate('classTest', lastPaper);

  expect(sections.map(({ title }) => title)).toEqual(['खंड क', 'खंड ख', 'खंड ग']);
});

test('a new section skips a title that is in use', () => {
  const paper = createPaper({ sections: [createSection({ title: 'Section B' })] });

  expect(createNextSection(paper, generateTestId).title).toBe('Section C');
});

test("Hindi labels translate a template's titles and instructions", () => {
  const paper = changePaperLayout(applyTemplate('classTest'), { labelLanguage: 'hi' });

  const { instructions, sections } = applyTemplate('classTest', paper);

  expect(paper).toMatchObject({
    instructions,
    sections: sections.map((section) => ({ ...section, id: expect.any(String) })),
  });
});

test('Hindi labels keep the text that the teacher wrote', () => {
  const sections = [createSection({ title: 'Section A: Grammar', instructions: 'Be brief.' })];

  expect(changePaperLayout(createPaper({ sections }), { labelLanguage: 'hi' }).sections).toEqual(
    sections,
  );
});

test.each([
  [['Section A'], true],
  [['Grammar'], false],
  [['Section A', 'Section B'], false],
])('the titles %j are only the default section: %s', (titles, expected) => {
  const paper = createPaper({ sections: titles.map((title) => createSection({ title })) });

  expect(hasOnlyDefaultSection(paper)).toBe(expected);
});
