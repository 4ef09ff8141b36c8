import fc from 'fast-check';

import { addDays } from '@/lib/planner/calendar';
import type { Lesson } from '@/lib/planner/lesson';
import type { Holiday } from '@/lib/planner/plannerSetup';
import { shiftLessons } from '@/lib/planner/shiftLessons';
import {
  createHoliday,
  createSetup,
  createTestLesson,
  createWeeklyGroup,
} from '@/test/support/planning';

const GROUP = createWeeklyGroup('10 A', [1, 2, 4]);
const MONDAY_LESSON = createGroupLesson('2027-01-25');

function createGroupLesson(date: string, fields: Partial<Lesson> = {}) {
  return createTestLesson(date, 1, { groupId: GROUP.id, ...fields });
}

function shiftMondayLesson(otherLessons: (typeof MONDAY_LESSON)[], holidays: Holiday[] = []) {
  const moves = shiftLessons(createSetup({ holidays }), GROUP, MONDAY_LESSON, [
    MONDAY_LESSON,
    ...otherLessons,
  ]);
  return moves.map(({ targetSlot }) => targetSlot.date);
}

test('moves each later lesson one slot on and keeps the gaps', () => {
  expect(shiftMondayLesson([createGroupLesson('2027-02-04')])).toEqual([
    '2027-01-26',
    '2027-02-08',
  ]);
});

test('skips a holiday of several weeks', () => {
  expect(shiftMondayLesson([], [createHoliday('2027-01-26', '2027-02-15')])).toEqual([
    '2027-02-16',
  ]);
});

test('leaves earlier lessons where they are', () => {
  expect(shiftMondayLesson([createGroupLesson('2027-01-21')])).toEqual(['2027-01-26']);
});

test.each([
  ['a taught lesson', { status: 'taught' }],
  ['a cancelled lesson of the group', { status: 'cancelled' }],
  ['a lesson of another group', { groupId: '10 B' }],
] as const)('steps over %s', (_description, fields) => {
  expect(shiftMondayLesson([createGroupLesson('2027-01-26', fields)])).toEqual(['2027-01-28']);
});

test("uses the slot of another group's cancelled lesson", () => {
  const cancelledLesson = createGroupLesson('2027-01-26', { groupId: '10 B', status: 'cancelled' });

  expect(shiftMondayLesson([cancelledLesson])).toEqual(['2027-01-26']);
});

test('moves into the second half of a double period', () => {
  const group = { ...GROUP, slots: [{ weekday: 1, periodId: 'period-2' }, ...GROUP.slots] };

  const [move] = shiftLessons(createSetup(), group, MONDAY_LESSON, [MONDAY_LESSON]);

  expect(move?.targetSlot).toEqual({ date: '2027-01-25', periodId: 'period-2' });
});

test('throws for a group without a slot on a working day', () => {
  const sundayGroup = createWeeklyGroup('10 A', [0]);

  expect(() => shiftLessons(createSetup(), sundayGroup, MONDAY_LESSON, [])).toThrow(
    'no timetable slot',
  );
});

test('gives any lessons distinct slots in their original order', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 30 })), (dayOffsets) => {
      const dates = shiftMondayLesson(
        dayOffsets.map((offset) => createGroupLesson(addDays(MONDAY_LESSON.date, offset))),
      );

      expect(dates).toHaveLength(dayOffsets.length + 1);
      expect(dates).toEqual([...new Set(dates)].sort());
    }),
    { seed: 1 },
  );
});
