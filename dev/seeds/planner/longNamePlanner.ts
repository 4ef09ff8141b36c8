import type { SeedServices } from '@/dev/seeds/seed';
import type { Transaction } from '@/lib/storage/database';

import { writeSixDayPlanner } from './samplePlanner';

/** The six-day planner with long and Hindi names. */
export async function writeLongNamePlanner(
  transaction: Transaction,
  services: SeedServices,
): Promise<void> {
  await writeSixDayPlanner(transaction, services);
  await transaction.execAsync(`
    UPDATE syllabus_nodes
      SET name = 'Solving quadratic equations by factorisation and by completing the square, part 1'
      WHERE id = 'factorising';
    UPDATE syllabus_nodes SET name = 'कक्षा 9 (हिंदी माध्यम)' WHERE id = 'class-9';
    UPDATE syllabus_nodes SET name = 'रेखाएँ और कोण' WHERE id = 'lines-and-angles';
    UPDATE syllabus_nodes SET name = 'त्रिभुजों की सर्वांगसमता' WHERE id = 'triangles';
    UPDATE lesson_plans SET title = '';
    UPDATE teaching_groups SET name = 'X-A Mathematics (standard), morning batch, new building'
      WHERE id = 'group-10a';
    UPDATE teaching_groups SET name = 'कक्षा 9 अ गणित' WHERE id = 'group-9a';
    UPDATE holidays SET name = 'Annual inter-house athletics meet and prize distribution ceremony';
  `);
}
