import type { PrintableDocument } from '@/lib/page/printableDocument';
import { buildLessonPlanDocument } from '@/lib/planner/lessonPlanDocument';
import { buildWeekDocument } from '@/lib/planner/weekDocument';
import { getPlainText } from '@/lib/richText/traversal';
import { richTextSchema } from '@/lib/richText/validation';
import { readLessonPlanContext } from '@/lib/storage/lessonPlanRepository';
import { readPlannerWeek } from '@/lib/storage/lessonRepository';
import { readProgressSource } from '@/lib/storage/progressRepository';
import { buildCoverageDocument } from '@/lib/syllabus/coverageDocument';
import {
  createHoliday,
  createNode,
  createPlan,
  createTestLesson,
  createWeeklyGroup,
  NODE_CHAIN,
  openPlanningDatabase,
} from '@/test/support/planning';

const PLAN = createPlan('Middle term', 'Factorising', { objectives: 'Split <b>\nCheck roots' });
const RECORDS = {
  nodes: [...NODE_CHAIN, createNode('Class 9', 'class', null)],
  plans: [PLAN],
  groups: [
    createWeeklyGroup('10 A', [1]),
    { ...createWeeklyGroup('10 B', [2]), rootNodeId: 'Class 10' },
  ],
  holidays: [createHoliday('2027-01-12')],
  lessons: [
    createTestLesson('2027-01-11', 2, { planId: PLAN.id, groupId: '10 A', status: 'taught' }),
  ],
};

/** Validates the body and returns the cell texts of each table. */
function readTables({ body }: PrintableDocument) {
  return richTextSchema
    .parse(body)
    .content.filter((node) => node.type === 'table')
    .map((table) =>
      table.content.map((row) =>
        row.content?.map((cell) => getPlainText(cell).trim().replace(/\s+/g, ' ')),
      ),
    );
}

function readHeadings({ body }: PrintableDocument) {
  return body.content
    .filter((node) => node.type === 'heading')
    .map((node) => getPlainText(node).trim());
}

test('prints the week as a table of days by periods', async () => {
  const week = await readPlannerWeek(await openPlanningDatabase(RECORDS), '2027-01-13');

  const [rows] = readTables(buildWeekDocument(week, { date: '2027-01-13', time: '10:00' }));

  expect(rows?.[0]).toEqual([
    '',
    'Mon 11 Jan',
    'Tue 12 Jan Republic Day',
    'Wed 13 Jan',
    'Thu 14 Jan',
    'Fri 15 Jan',
  ]);
  expect(rows?.[2]).toEqual(['Period 2 8:45 – 9:30', 'Middle term 10 A Taught', '', '', '', '']);
});

test('prints the coverage of each group of one class in its own table', async () => {
  const source = await readProgressSource(await openPlanningDatabase(RECORDS));

  const tables = readTables(buildCoverageDocument(source, 'Class 10', '2027-01-13'));

  expect(tables.map((rows) => rows.at(-1))).toEqual([
    ['Factorising', '4', '1', '25%'],
    ['Factorising', '4', '0', '0%'],
  ]);
});

test('prints the coverage of every class', async () => {
  const source = await readProgressSource(await openPlanningDatabase(RECORDS));

  expect(readHeadings(buildCoverageDocument(source, null, '2027-01-13'))).toEqual([
    'Syllabus coverage',
    'Class 10 · 10 A',
    'Class 10 · 10 B',
    'Class 9',
  ]);
});

describe('a printed lesson plan', () => {
  async function buildPlanDocument() {
    const database = await openPlanningDatabase(RECORDS);
    return buildLessonPlanDocument(
      PLAN,
      await readLessonPlanContext(database, PLAN.id, PLAN.nodeId),
    );
  }

  test('leaves out empty sections', async () => {
    expect(readHeadings(await buildPlanDocument())).toEqual([
      'Middle term',
      'Objectives',
      'Scheduled lessons',
    ]);
  });

  test('keeps the lines of a section as text', async () => {
    expect(getPlainText((await buildPlanDocument()).body)).toContain('Split <b>\nCheck roots');
  });

  test('lists its scheduled lessons', async () => {
    expect(readTables(await buildPlanDocument())).toEqual([
      [['Mon 11 Jan, period 2 · 10 A', 'Taught']],
    ]);
  });
});
