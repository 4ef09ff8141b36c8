import { screen } from '@testing-library/react-native';

import * as structureWarnings from '@/lib/paper/structureWarnings';
import { getPlainText } from '@/lib/richText/traversal';
import { AUTOSAVE_DELAY_MS } from '@/lib/storage/autosave';
import { listLinkedItems } from '@/lib/storage/syllabusLinkRepository';
import { addSourceImage } from '@/test/fakes/pictureServices';
import { writeTopics } from '@/test/support/bank';
import { parseOutline } from '@/test/support/outline';
import { renderPaperEditor } from '@/test/support/paperScreens';
import { advanceTime, enterText, pressControl } from '@/test/support/renderApp';

const paper = parseOutline('A: one two');

async function openDetails(initialPaper = paper) {
  const app = await renderPaperEditor(initialPaper);
  await pressControl('Paper details');
  return app;
}

test('saves every header field', async () => {
  const { readSavedPaper } = await openDetails();

  await enterText('School name', 'Hill School');
  await enterText('Exam title', 'Half-yearly');
  await enterText('Class', '10');
  await enterText('Subject', 'Maths');
  await enterText('Duration (minutes)', '90');
  await pressControl('School exam', 'radio');
  await pressControl('Date, Choose date');
  await enterText('Pick a date', '2027-01-18T09:00');
  await pressControl('Done');

  expect(await readSavedPaper()).toMatchObject({
    schoolName: 'Hill School',
    examTitle: 'Half-yearly',
    className: '10',
    subject: 'Maths',
    durationMin: 90,
    examType: 'schoolExam',
    examDate: '2027-01-18',
  });
});

test('saves the general instructions', async () => {
  const { readSavedPaper } = await openDetails();

  await pressControl('Add instructions');
  await enterText('General instructions', 'Use a blue pen.');

  expect(getPlainText((await readSavedPaper()).instructions)).toBe('Use a blue pen.');
});

test('adds a logo from the gallery', async () => {
  const { services, readSavedPaper } = await openDetails();
  services.pickGalleryImage.mockResolvedValue(await addSourceImage(services.fileStore));

  await pressControl('Add logo');
  await pressControl('Choose from gallery');
  await pressControl('Use picture');

  expect((await readSavedPaper()).logo?.filePath).toMatch(/^pictures\//);
});

test('removes the logo', async () => {
  const logo = { filePath: 'pictures/logo.png', aspectRatio: 1 };
  const { readSavedPaper } = await openDetails({ ...paper, logo });

  await pressControl('Remove logo');

  expect((await readSavedPaper()).logo).toBeNull();
});

test('explains a duration that is not a number', async () => {
  await openDetails();

  await enterText('Duration (minutes)', '2 hours');

  expect(screen.getByText('Enter a whole number from 1 to 1440.')).toBeOnTheScreen();
});

test('keeps the previous duration when the form closes on an invalid one', async () => {
  const { readSavedPaper } = await openDetails({ ...paper, durationMin: 90 });
  await enterText('Duration (minutes)', '150');
  await enterText('Duration (minutes)', '1500');

  await pressControl('Close');

  expect((await readSavedPaper()).durationMin).toBe(90);
});

test('shows the total against the target', async () => {
  await openDetails();

  await enterText('Target marks', '80');
  await pressControl('Done');

  expect(screen.getByText('2 of 80 marks')).toBeOnTheScreen();
});

test('says by how much the total exceeds the target', async () => {
  await renderPaperEditor({ ...paper, targetMarks: 1.5 });

  expect(screen.getByText('½ mark over')).toBeOnTheScreen();
});

test.each([
  [null, 'Half-yearly'],
  ['Renamed', 'Renamed'],
])('with the custom title %s, a new exam title gives "%s"', async (customTitle, expected) => {
  await openDetails({ ...paper, customTitle });

  await enterText('Exam title', 'Half-yearly');
  await pressControl('Done');

  expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
});

test('shows Saving until the autosave has run', async () => {
  await renderPaperEditor(paper);
  await pressControl('Add section');
  expect(screen.getByText('Saving…')).toBeOnTheScreen();

  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('typing in the header renders no question row', async () => {
  const describeWarnings = jest.spyOn(structureWarnings, 'describeQuestionWarnings');
  await openDetails();
  expect(describeWarnings).toHaveBeenCalled();
  describeWarnings.mockClear();

  await enterText('School name', 'Hill School');

  expect(describeWarnings).not.toHaveBeenCalled();
});

test('links the paper to the syllabus', async () => {
  const { database } = await renderPaperEditor(paper, writeTopics);

  await pressControl('More actions');
  await pressControl('Link to syllabus');
  await pressControl('Geometry', 'checkbox');

  expect(await listLinkedItems(database, 'geometry')).toMatchObject([{ targetId: paper.id }]);
});

test.each(['Preview', 'Export'])('%s opens the preview', async (buttonName) => {
  await renderPaperEditor(paper);

  await pressControl(buttonName);

  expect(await screen.findByRole('heading', { name: 'Preview' })).toBeOnTheScreen();
});
