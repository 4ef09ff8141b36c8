import { writeLargePlanner } from './planner/largePlanner';
import { writeLongNamePlanner } from './planner/longNamePlanner';
import { writeSamplePlanner, writeSixDayPlanner } from './planner/samplePlanner';
import type { SeedWriters } from './seed';

/** `planning` is the syllabus and planner of `sample` without the other features' records. */
export const plannerSeeds: SeedWriters = {
  sample: writeSamplePlanner,
  planning: writeSamplePlanner,
  'six-day-week': writeSixDayPlanner,
  'long-planning': writeLongNamePlanner,
  'unreadable-planning': (transaction) => transaction.execAsync('DROP TABLE scheduled_lessons'),
  'unwritable-planning': (transaction) =>
    transaction.execAsync(
      `CREATE TRIGGER storage_full BEFORE INSERT ON syllabus_nodes
       BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`,
    ),
  large: writeLargePlanner,
};
