import { addAnswerLines, SamplePaperBuilder } from '@/dev/seeds/papers/samplePaperBuilder';
import { DEFAULT_PAPER_LAYOUT, type Paper } from '@/lib/paper/paper';
import { createBlank, createParagraph } from '@/lib/richText/builders';
import type { BlockNode, PictureNode } from '@/lib/richText/types';

import { createWorksheetPicture, type WorksheetPictureName } from './worksheetPictures';

function createPictureText(name: WorksheetPictureName): BlockNode[] {
  return [createParagraph([createWorksheetPicture(name)])];
}

function repeatPicture(name: WorksheetPictureName, count: number): PictureNode[] {
  return Array.from({ length: count }, () => createWorksheetPicture(name, 30));
}

/** A class 1 worksheet with pictures in stems, options, parts and a match list. */
export function createPrimaryWorksheet(): Paper {
  const builder = new SamplePaperBuilder('primary-worksheet');
  const { pageSetup } = DEFAULT_PAPER_LAYOUT;
  const createSum = (name: WorksheetPictureName, first: number, second: number): BlockNode =>
    createParagraph([
      ...repeatPicture(name, first),
      ' + ',
      ...repeatPicture(name, second),
      ' = ',
      createBlank(),
    ]);

  return builder.createPaper({
    examType: 'worksheet',
    schoolName: 'Little Oaks Primary School',
    examTitle: 'Revision Worksheet',
    className: '1',
    subject: 'English and Maths',
    layout: {
      ...DEFAULT_PAPER_LAYOUT,
      pageSetup: { ...pageSetup, font: 'sans', fontSizePt: 14 },
      optionLabelStyle: 'lowerAlpha',
      showsMarks: false,
    },
    sections: [
      builder.createSection('Words', 'Look at each picture carefully.', [
        builder.createMcq(
          'Circle the one that lives in water.',
          (['kite', 'fish', 'tree', 'house'] as const).map(createPictureText),
          1,
        ),
        builder.createMatch(4, 'Draw a line from each picture to its name.', [
          [createPictureText('apple'), 'apple'],
          [createPictureText('boat'), 'boat'],
          [createPictureText('star'), 'star'],
          [createPictureText('tree'), 'tree'],
        ]),
        builder.createFillBlank(
          [createParagraph([createWorksheetPicture('kite'), ' I can fly a ', createBlank(), '.'])],
          'kite',
        ),
        builder.createTrueFalse('A fish can climb a tree.', false),
        addAnswerLines(
          3,
          builder.createWritten(
            2,
            [
              createParagraph([
                'Write two sentences about this picture.',
                createWorksheetPicture('house', 100),
              ]),
            ],
            'This is a house. It has one door.',
          ),
        ),
      ]),
      builder.createSection('Numbers', '', [
        builder.createParts('Count and add.', [
          builder.createFillBlank([createSum('apple', 2, 3)], '5'),
          builder.createFillBlank([createSum('star', 4, 2)], '6'),
        ]),
        builder.createFillBlank('Fill in the missing numbers: 11, ____, 13, ____, 15', '12, 14'),
      ]),
    ],
  });
}
