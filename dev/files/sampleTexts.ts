import { createRange } from '@/lib/common/createRange';

const FIRST_NAMES = ['Aarav', 'Diya', 'Ishaan', 'Kavya', 'Meera', 'Nikhil', 'Rohan', 'Sana'];
const SURNAMES = ['Sharma', 'Iyer', 'Khan', 'Das', 'Nair', 'Patel', 'Singh'];
const SUBJECTS = ['Maths', 'Science', 'English', 'Hindi', 'History', 'Civics', 'Art', 'Sport'];

export const MEETING_NOTES = `Staff meeting, 8 January

1. The unit tests for classes 9 and 10 start on 18 January. Papers are due by the 14th.
2. The science exhibition moves to the library.
3. अभिभावक बैठक शनिवार को सुबह 10 बजे होगी।
`;

/** A header and `pupilCount` rows of ten columns. */
export function createMarkRows(pupilCount: number): (string | number)[][] {
  return [
    ['Roll no.', 'Name', ...SUBJECTS],
    ...createRange(pupilCount).map((index) => [
      String(index + 1).padStart(3, '0'),
      `${FIRST_NAMES[index % FIRST_NAMES.length]} ${SURNAMES[index % SURNAMES.length]}`,
      ...SUBJECTS.map((_, subjectIndex) => 41 + (((index + 3) * (subjectIndex * 7 + 11)) % 59)),
    ]),
  ];
}

/** Five of the ten columns hold text that never repeats, the slowest kind of workbook to read. */
export function createRemarkRows(pupilCount: number): (string | number)[][] {
  return createMarkRows(pupilCount).map((row, rowIndex) =>
    row.map((cell, columnIndex) =>
      columnIndex < 5 ? `Remark ${columnIndex} on pupil ${rowIndex}: ${cell}` : cell,
    ),
  );
}
