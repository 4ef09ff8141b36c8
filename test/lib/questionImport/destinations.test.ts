import { insertItems } from '@/lib/paper/paperEdits';
import { attachDirections } from '@/lib/questionImport/destinations/addToBank';
import {
  addEntriesToPaper,
  createPaperFromEntries,
  removeAddition,
} from '@/lib/questionImport/destinations/addToPaper';
import {
  createPaper,
  createQuestion,
  createSection,
  generateTestId,
  TEST_TIME,
} from '@/test/support/factories';
import { listStems, splitLines } from '@/test/support/questionImport';

const TWO_SECTIONS = 'Annual exam\nSubject: Physics\nSection A\n1. Why?\nSection B\n2. How?';

function addText(paper, text: string) {
  return addEntriesToPaper(paper, splitLines(text), paper.sections[0].id, generateTestId);
}

function countItems(paper) {
  return paper.sections.map(({ title, items }) => [title, items.length]);
}

test('appends questions without a heading to the target section', () => {
  const paper = createPaper({ sections: [createSection({ items: [createQuestion()] })] });

  expect(countItems(addText(paper, '1. Why?\n2. How?'))).toEqual([['Section A', 3]]);
});

test("gives written questions the answer lines of a worksheet's section", () => {
  const questionDefaults = {
    type: 'short',
    marks: 1,
    answerSpace: { style: 'lines', heightPt: 60 },
  };
  const paper = createPaper({ sections: [createSection({ questionDefaults })] });

  const [{ items }] = addText(paper, '1. Why?\n2. Which? (a) x (b) y').sections;

  expect(items.map(({ answerSpace }) => answerSpace.style)).toEqual(['lines', 'none']);
});

test('fills an empty section of the same letter and appends the others', () => {
  expect(countItems(addText(createPaper({ sections: [createSection()] }), TWO_SECTIONS))).toEqual([
    ['Section A', 1],
    ['Section B', 1],
  ]);
});

test('fills only the details that the paper lacks', () => {
  expect(addText(createPaper({ sections: [createSection()] }), TWO_SECTIONS)).toMatchObject({
    examTitle: 'Unit test',
    subject: 'Physics',
  });
});

test('undoes an addition and keeps what was typed after it', () => {
  const before = createPaper({ sections: [createSection()] });
  const after = addText(before, TWO_SECTIONS);
  const question = createQuestion();
  const editPaper = (paper) =>
    insertItems({ ...paper, className: '9' }, paper.sections[0].id, [question]);

  expect(removeAddition(editPaper(after), before, after)).toEqual(editPaper(before));
});

test('gives a new paper the language and option labels of the text', () => {
  const entries = splitLines('1. कौन सा ग्रह लाल है? (क) मंगल (ख) शुक्र');

  expect(createPaperFromEntries(entries, null, generateTestId, TEST_TIME).layout).toMatchObject({
    labelLanguage: 'hi',
    optionLabelStyle: 'devanagariAlpha',
  });
});

test('keeps directions in the bank as part of the next question', () => {
  expect(
    listStems(attachDirections(splitLines('Read the poem.', '1. Who sang?', '2. Why?'))),
  ).toEqual(['Read the poem.\nWho sang?', 'Why?']);
});
