import { screen } from '@testing-library/react-native';

import type { LessonStatus } from '@/lib/planner/lesson';
import { TEST_TIME } from '@/test/support/factories';
import {
  createHoliday,
  createTestLesson,
  createWeeklyGroup,
  listStoredLessons,
} from '@/test/support/planning';
import { pressControl } from '@/test/support/renderApp';
import { pressLabel, renderPlanning } from '@/test/support/renderPlanning';

describe('a planned lesson on a holiday', () => {
  function renderHolidayLesson(date: string) {
    return renderPlanning('/planner', {
      holidays: [createHoliday(date)],
      lessons: [createTestLesson(date, 1, { title: 'Revision' })],
    });
  }

  test('names the holiday in its sheet', async () => {
    await renderHolidayLesson('2027-01-14');

    await pressLabel(/^Thu 14 Jan, period 1/);

    expect(screen.getByText('This is a day off: Republic Day.')).toBeOnTheScreen();
  });

  test('is rescheduled with Move when it has no timetable', async () => {
    await renderHolidayLesson('2027-01-14');

    await pressLabel('Reschedule: Revision');

    expect(screen.getByLabelText('Move here')).toBeOnTheScreen();
  });

  test('is rescheduled with Push back when its group has a timetable', async () => {
    const { database } = await renderPlanning('/planner', {
      groups: [createWeeklyGroup('10 A', [4, 5])],
      holidays: [createHoliday('2027-01-14')],
      lessons: [createTestLesson('2027-01-14', 1, { title: 'Revision', groupId: '10 A' })],
    });

    await pressLabel('Reschedule: Revision');
    await pressLabel('Push back 1 lesson');

    expect(await listStoredLessons(database)).toMatchObject([{ date: '2027-01-15' }]);
  });

  test('is not offered for marking as taught once it is past', async () => {
    await renderHolidayLesson('2027-01-11');

    expect(await screen.findByText('Holiday · Mon, period 1')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Mark taught/)).toBeNull();
  });
});

describe('Push back', () => {
  async function openShiftLessonsSheet(status: LessonStatus = 'planned') {
    const { database } = await renderPlanning('/planner', {
      groups: [createWeeklyGroup('10 A', [1, 2, 4])],
      holidays: [createHoliday('2027-01-26')],
      lessons: [
        createTestLesson('2027-01-25', 1, { title: 'First', groupId: '10 A', status }),
        createTestLesson('2027-01-28', 1, { title: 'Second', groupId: '10 A' }),
      ],
    });
    await pressLabel('Next week');
    await pressLabel('Next week');
    await pressLabel(/^Mon 25 Jan, period 1, .*First/);
    await pressLabel('Push back');
    return database;
  }

  test('shows each move before it is made', async () => {
    await openShiftLessonsSheet();

    expect(screen.getByText('Mon 1 Feb, period 1 was Thu 28 Jan, period 1')).toBeOnTheScreen();
  });

  test('moves lessons of 25 and 28 January past the holiday, to 28 January and 1 February', async () => {
    const database = await openShiftLessonsSheet();

    await pressLabel('Push back 2 lessons');

    expect(await listStoredLessons(database)).toMatchObject([
      { title: 'First', date: '2027-01-28' },
      { title: 'Second', date: '2027-02-01' },
    ]);
  });

  test('plans a cancelled lesson again', async () => {
    const database = await openShiftLessonsSheet('cancelled');

    await pressLabel('Push back 2 lessons');

    expect(await listStoredLessons(database)).toContainEqual(
      expect.objectContaining({ title: 'First', date: '2027-01-28', status: 'planned' }),
    );
  });

  test("keeps a cancelled lesson's old slot cancelled", async () => {
    const database = await openShiftLessonsSheet('cancelled');

    await pressLabel('Push back 2 lessons');

    expect(await listStoredLessons(database)).toContainEqual(
      expect.objectContaining({ groupId: '10 A', date: '2027-01-25', status: 'cancelled' }),
    );
  });

  test('leaves no copy of a cancelled lesson after Undo', async () => {
    const database = await openShiftLessonsSheet('cancelled');
    const expectedLessons = await listStoredLessons(database);
    await pressLabel('Push back 2 lessons');

    await pressControl('Undo');

    expect(await listStoredLessons(database)).toEqual(expectedLessons);
  });

  test('reverts every move with one Undo', async () => {
    const database = await openShiftLessonsSheet();
    await pressLabel('Push back 2 lessons');

    await pressControl('Undo');

    expect(await listStoredLessons(database)).toMatchObject([
      { date: '2027-01-25' },
      { date: '2027-01-28' },
    ]);
  });
});

describe('a taught lesson', () => {
  const TAUGHT_FIELDS = { title: 'Proof', status: 'taught', taughtAt: TEST_TIME } as const;

  function renderAfterCancelledLesson() {
    return renderPlanning('/planner', {
      groups: [createWeeklyGroup('10 A', [1, 2, 4])],
      lessons: [
        createTestLesson('2027-01-11', 1, { title: 'Quiz', groupId: '10 A', status: 'cancelled' }),
        createTestLesson('2027-01-12', 1, { ...TAUGHT_FIELDS, groupId: '10 A' }),
      ],
    });
  }

  test('stays as it is when an earlier, cancelled lesson is pushed back', async () => {
    const { database } = await renderAfterCancelledLesson();
    await pressLabel(/^Mon 11 Jan, period 1, .*Quiz/);

    await pressLabel('Push back');
    await pressLabel('Push back 1 lesson');

    expect(await listStoredLessons(database)).toMatchObject([
      { title: 'Quiz', date: '2027-01-11' },
      { ...TAUGHT_FIELDS, date: '2027-01-12' },
      { title: 'Quiz', date: '2027-01-14' },
    ]);
  });

  test('keeps its status and time when it is moved', async () => {
    const { database } = await renderAfterCancelledLesson();
    await pressLabel(/^Tue 12 Jan, period 1, .*Proof/);

    await pressLabel('Move');
    await pressLabel(/^Tue 12 Jan, period 4/);
    await pressLabel('Move here');

    expect((await listStoredLessons(database))[1]).toMatchObject({
      ...TAUGHT_FIELDS,
      periodId: 'period-4',
    });
  });
});
