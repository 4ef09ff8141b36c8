import { screen } from '@testing-library/react-native';

import { TYPED_OUTLINE } from '@/dev/files/sampleQuestions';
import { getPaperQuestions } from '@/lib/paper/paper';
import { createParagraph } from '@/lib/richText/builders';
import { listPaperSummaries } from '@/lib/storage/paperRepository';
import { readSyllabusTree } from '@/lib/storage/syllabusRepository';
import { searchBankStems, writeTopics } from '@/test/support/bank';
import { createPrintable, exportPrintable } from '@/test/support/docxExport';
import { createPaper, createSection } from '@/test/support/factories';
import { chooseMenuItem, renderPaperEditor } from '@/test/support/paperScreens';
import { addExternalFile } from '@/test/support/reader';
import { enterText, pressControl, renderApp } from '@/test/support/renderApp';
import { scanPage } from '@/test/support/scanner';

const TWO_QUESTIONS = '1. Define mass.\n2. Define work.';

async function pasteText({ services }, text: string) {
  services.readClipboardText.mockResolvedValueOnce(text);
  await pressControl('Paste');
}

async function openFile({ services }, name: string, content: string | Uint8Array) {
  services.pickFile.mockResolvedValueOnce(addExternalFile(services, name, content));
  await pressControl('Open file');
}

async function openInPaper() {
  const app = await renderPaperEditor(createPaper({ sections: [createSection()] }), writeTopics);
  await pressControl('Add many questions to Section A');
  return app;
}

async function openInBank() {
  const app = await renderApp({ path: '/bank' });
  await pressControl('Add many questions');
  return app;
}

describe('in a paper', () => {
  test('saves nothing until Add', async () => {
    const app = await openInPaper();
    await pasteText(app, TWO_QUESTIONS);
    expect(getPaperQuestions(await app.readSavedPaper())).toHaveLength(0);

    await pressControl('Add 2 questions');

    expect(getPaperQuestions(await app.readSavedPaper())).toHaveLength(2);
  });

  test('names the details of a heading that the paper will not take', async () => {
    await pasteText(await openInPaper(), `Annual exam\nSubject: Physics\n${TWO_QUESTIONS}`);

    expect(
      await screen.findByText('Your paper keeps its own details. Not added: Annual exam'),
    ).toBeOnTheScreen();
  });

  test("follows the paper's option labels in an option that names others", async () => {
    await pasteText(await openInPaper(), 'Q1. Which?\n(1) x\n(2) y\n(3) Both (1) and (2)');

    expect(await screen.findByText('Both (A) and (B)')).toBeOnTheScreen();
  });

  test('sets the type and marks of many questions at once', async () => {
    const app = await openInPaper();
    await pasteText(app, TWO_QUESTIONS);

    await pressControl('Select');
    await pressControl('Select all');
    await pressControl('Type, marks and topic');
    await pressControl('Long', 'radio');
    await enterText('Marks for each question', '2,5');
    await pressControl('Apply');
    await pressControl('Add 2 questions');

    expect(getPaperQuestions(await app.readSavedPaper())).toMatchObject(
      Array(2).fill({ type: 'long', marks: 2.5 }),
    );
  });

  test('removes the questions, and the bank copy of one with a topic, with one Undo', async () => {
    const app = await openInPaper();
    await pasteText(app, TWO_QUESTIONS);
    await chooseMenuItem('Question 2', 'Type, marks and topic');
    await pressControl('Choose a topic');
    await pressControl('Geometry', 'radio');
    await pressControl('Apply');
    await pressControl('Add 2 questions');
    expect(await searchBankStems(app.database)).toEqual(['Define work.']);

    await pressControl('Undo');

    expect([
      getPaperQuestions(await app.readSavedPaper()),
      await searchBankStems(app.database),
    ]).toEqual([[], []]);
  });
});

describe('in the review', () => {
  const UNCLEAR_MCQ = '3. Which is odd? (a) 2 (b) 3\nAns: a or b';

  test('shows only the flagged questions while "to check" is on', async () => {
    await pasteText(await openInBank(), `${TWO_QUESTIONS}\n${UNCLEAR_MCQ}`);

    await pressControl('1 to check', 'switch');

    expect(screen.getByText('Which is odd?')).toBeOnTheScreen();
    expect(screen.queryByText('Define mass.')).toBeNull();
  });

  test('chooses an unclear answer from its warning', async () => {
    const app = await openInPaper();
    await pasteText(app, UNCLEAR_MCQ);

    await pressControl('Choose');
    await pressControl(/3$/, 'radio');
    await pressControl('Add 1 question');

    const [{ options, correctOptionId }] = getPaperQuestions(await app.readSavedPaper());
    expect(correctOptionId).toBe(options[1].id);
  });

  test('makes doubtful options parts from their warning', async () => {
    await pasteText(await openInBank(), '1. Simplify: (a) 2x+x (b) 3y-y (c) 4z+z (d) 5w-w');

    await pressControl('Make parts');

    expect(screen.getByText(/^4 parts/)).toBeOnTheScreen();
  });

  test("leaves out a chat assistant's remark from its warning", async () => {
    await pasteText(await openInBank(), `Sure! Here you are:\n${TWO_QUESTIONS}`);

    await pressControl('Leave out');

    expect(screen.queryByText('Sure! Here you are:')).toBeNull();
  });

  test('sets the marks of only the questions that have none', async () => {
    await pasteText(await openInBank(), `${TWO_QUESTIONS} [5]`);

    await pressControl('Set marks');
    await enterText('Marks for each question', '2');
    await pressControl('Apply');

    expect(await screen.findByLabelText('7 marks')).toBeOnTheScreen();
  });

  test('offers the last question back once everything is left out', async () => {
    await pasteText(await openInBank(), '1. Define mass.');
    await chooseMenuItem('Question 1', 'Leave out');

    await pressControl('Bring it back');

    expect(await screen.findByText('Define mass.')).toBeOnTheScreen();
  });
});

test('deletes a paper that was created from text with one Undo', async () => {
  const app = await renderApp();
  await pressControl('Create');
  await pressControl(/^From text or a file/);
  await pasteText(app, `Weekly test\n${TWO_QUESTIONS}`);
  await pressControl('Add 2 questions');
  expect(await listPaperSummaries(app.database, [])).toMatchObject([{ title: 'Weekly test' }]);

  await pressControl('Undo');

  expect(await screen.findByText('No papers yet')).toBeVisible();
});

describe('in the bank', () => {
  test("gives a reference to other options the bank's labels", async () => {
    const app = await openInBank();
    await pasteText(app, 'Q1. Which?\n(1) Iron\n(2) Zinc\n(3) Both (1) and (2)\n(4) None');

    await pressControl('Add 1 question');

    expect(await screen.findByText('Both (A) and (B)')).toBeOnTheScreen();
  });

  test('names a footer that it left out on the card above it', async () => {
    const app = await openInBank();

    await pasteText(app, '1. Write the full form of:\nP.T.O.');

    expect(await screen.findByText(/“P\.T\.O\.” was read as a label/)).toBeOnTheScreen();
  });

  test('merges two questions and splits them again', async () => {
    const app = await openInBank();
    await pasteText(app, TWO_QUESTIONS);

    await chooseMenuItem('Question 2', 'Merge with the one above');
    await chooseMenuItem('Question 1', 'Split in two');
    await pressControl('2. Define work.');
    await pressControl('Add 2 questions');

    expect(await searchBankStems(app.database)).toEqual(['Define mass.', 'Define work.']);
  });

  test('marks a section heading as not added', async () => {
    await pasteText(await openInBank(), `Section A\n${TWO_QUESTIONS}`);

    expect(await screen.findByText('Title not added')).toBeOnTheScreen();
  });

  test('keeps a heading that the teacher makes directions', async () => {
    const app = await openInBank();
    await pasteText(app, 'Mechanics\n1. Define mass.');

    await chooseMenuItem('Heading', 'Make it directions');
    await pressControl('Add 1 question');

    expect(await searchBankStems(app.database)).toEqual(['Mechanics\nDefine mass.']);
  });

  test('adds a repeated question once and says so', async () => {
    await pasteText(await openInBank(), '1. Define mass.\n2. Define mass.');

    await pressControl('Add 2 questions');

    expect(
      await screen.findByText('1 question added. 1 was already in the bank.'),
    ).toBeOnTheScreen();
  });

  test('skips a question that an earlier import added', async () => {
    const app = await openInBank();
    await pasteText(app, '1. Define work.');
    await pressControl('Add 1 question');
    await pressControl('Add many questions');
    await pasteText(app, TWO_QUESTIONS);

    await pressControl('Add 2 questions');

    expect((await searchBankStems(app.database)).sort()).toEqual(['Define mass.', 'Define work.']);
  });

  test('asks before dropping corrections, and keeps the text', async () => {
    await pasteText(await openInBank(), TWO_QUESTIONS);
    await chooseMenuItem('Question 2', 'Leave out');

    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.getByLabelText('Questions')).toHaveDisplayValue(TWO_QUESTIONS);
  });

  test('appends a scanned page to the text', async () => {
    const { services } = await openInBank();
    services.textRecognizer.recognize.mockResolvedValueOnce('2. Define work.');
    await enterText('Questions', '1. Define mass.');

    await pressControl('Scan');
    await scanPage();
    await pressControl('Insert');

    expect(screen.getByLabelText('Questions')).toHaveDisplayValue(TWO_QUESTIONS);
  });

  test('asks for the question column of a spreadsheet that names none', async () => {
    const app = await openInBank();
    await openFile(app, 'quiz.csv', 'Marks,Ask\n2,Define mass.');

    await pressControl(/^Column B/);
    await pressControl('Add 1 question');

    expect(await searchBankStems(app.database)).toEqual(['Define mass.']);
  });

  test('says what to do with a PDF', async () => {
    await openFile(await openInBank(), 'paper.pdf', '%PDF-1.4');

    expect(await screen.findByText(/^A PDF can't be split/)).toBeOnTheScreen();
  });

  test('says when there is nothing to paste', async () => {
    await pasteText(await openInBank(), ' ');

    expect(screen.getByText(/^Nothing to paste/)).toBeOnTheScreen();
  });

  test("deletes a Word file's pictures when its review is abandoned", async () => {
    jest.useRealTimers();
    const picture = {
      type: 'picture',
      attrs: { filePath: 'photo.png', widthPt: 50, heightPt: 50, wrap: 'inline' },
    };
    const bytes = await exportPrintable(
      createPrintable([createParagraph(['1. Name this. ', picture])]),
    );
    const app = await openInBank();
    const listPictureUris = () =>
      [...app.services.fileStore.filesByUri.keys()].filter((uri) => uri.includes('pictures/'));
    await openFile(app, 'paper.docx', bytes);
    await screen.findByRole('button', { name: 'Add 1 question' }, { timeout: 20_000 });
    expect(listPictureUris()).toHaveLength(1);

    await pressControl('Back');

    expect(listPictureUris()).toEqual([]);
  });
});

test('adds a pasted syllabus outline, and removes it with one Undo', async () => {
  const app = await renderApp({ path: '/syllabus' });
  const listNodes = async () => [...(await readSyllabusTree(app.database)).nodesById.values()];
  await pressControl('Paste an outline');
  await pasteText(app, TYPED_OUTLINE);
  await pressControl('Add 9 items');
  expect(await listNodes()).toContainEqual(
    expect.objectContaining({ name: 'Triangles', level: 'chapter', plannedPeriods: 15 }),
  );

  await pressControl('Undo');

  expect(await listNodes()).toEqual([]);
});
