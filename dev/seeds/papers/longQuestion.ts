import type { Paper } from '@/lib/paper/paper';

import { SamplePaperBuilder } from './samplePaperBuilder';

const LINE_COUNT = 90;

/** One question that is taller than two pages. */
export function createLongQuestionPaper(): Paper {
  const builder = new SamplePaperBuilder('long-question');
  const lines = Array.from({ length: LINE_COUNT }, (_, index) => `Line ${index + 1}`);

  return builder.createPaper({
    examTitle: 'One long question',
    examType: 'worksheet',
    className: '8',
    subject: 'English',
    sections: [builder.createSection('Section A', '', [builder.createWritten(10, lines, '')])],
  });
}
