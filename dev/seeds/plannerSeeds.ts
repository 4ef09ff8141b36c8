import { writeLargePlanner } from './planner/largePlanner';
import { writeSamplePlanner, writeSixDayPlanner } from './planner/samplePlanner';
import type { SeedWriters } from './seed';

/** `planning` is the syllabus and planner of `sample` without the other features' records. */
export const plannerSeeds: SeedWriters = {
  sample: writeSamplePlanner,
  planning: writeSamplePlanner,
  'six-day-week': writeSixDayPlanner,
  large: writeLargePlanner,
};
