import { SAMPLE_FIGURES } from '@/dev/seeds/sampleFigures';
import type { Paper, Section } from '@/lib/paper/paper';

import { createObjectiveSection } from './boardExamObjective';
import {
  createFiveMarkSection,
  createThreeMarkSection,
  createTwoMarkSection,
} from './boardExamWritten';
import { centerFigure, createNumberedText, SamplePaperBuilder } from './samplePaperBuilder';

function createCaseStudySection(builder: SamplePaperBuilder): Section {
  return builder.createSection('Section E', 'Case studies.', [
    builder.createParts(
      'An open-air theatre has 18 seats in its first row. Each later row has 4 seats more than the row before it.',
      [
        builder.createWritten(1, 'How many seats are in the 8th row?', '46'),
        builder.createWritten(1, 'Which row has 74 seats?', 'The 15th'),
        builder.createAlternatives(
          builder.createWritten(2, 'How many seats are in the first 20 rows?', '1,120'),
          builder.createWritten(2, 'How many rows are needed to seat 360 people?', '10'),
        ),
      ],
    ),
    builder.createParts(
      [
        'A surveyor at $C$ stands 12 m from the foot of a tower $AB$. The angle of elevation of its top is $30^\\circ$.',
        centerFigure(SAMPLE_FIGURES.rightTriangle),
      ],
      [
        builder.createWritten(1, 'Find the height of the tower.', '$4\\sqrt{3}$ m'),
        builder.createWritten(1, 'Find the distance $AC$.', '$8\\sqrt{3}$ m'),
        builder.createAlternatives(
          builder.createWritten(
            2,
            'How far must she walk towards the tower for the angle to become $60^\\circ$?',
            '8 m',
          ),
          builder.createWritten(
            2,
            'From $C$, the top of a mast on the tower is at $45^\\circ$. Find the length of the mast.',
            '$12-4\\sqrt{3}$ m',
          ),
        ),
      ],
    ),
    builder.createParts(
      'On a town map in kilometres, the school is at $S(1,2)$, the library at $L(7,10)$ and the clinic at $C(7,2)$.',
      [
        builder.createWritten(1, 'How far is the library from the school?', '10 km'),
        builder.createWritten(
          1,
          'A bus stop is midway between the school and the library. Find its coordinates.',
          '$(4,6)$',
        ),
        builder.createAlternatives(
          builder.createWritten(
            2,
            'Show that the three buildings form a right triangle.',
            '$SC^2+CL^2=36+64=SL^2$',
          ),
          builder.createWritten(
            2,
            'Find the point on the $x$-axis that is equally far from the school and the library.',
            '$(12,0)$',
          ),
        ),
      ],
    ),
  ]);
}

/** Original questions in the CBSE class 10 pattern: 38 questions and 80 marks, in four sets. */
export function createBoardExam(): Paper {
  const builder = new SamplePaperBuilder('board-exam');

  return builder.createPaper({
    examTitle: 'Pre-Board Examination',
    examType: 'schoolExam',
    durationMin: 180,
    examDate: '2027-01-25',
    targetMarks: 80,
    variantCount: 4,
    instructions: createNumberedText([
      'This paper has 38 questions in five sections. Answer all of them.',
      'Where a question offers a choice, answer only one alternative.',
      'Draw neat figures where they help. Calculators are not allowed.',
      'Take $\\pi=\\tfrac{22}{7}$ unless a question says otherwise.',
    ]),
    sections: [
      createObjectiveSection(builder),
      createTwoMarkSection(builder),
      createThreeMarkSection(builder),
      createFiveMarkSection(builder),
      createCaseStudySection(builder),
    ],
  });
}
