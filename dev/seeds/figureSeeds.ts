import { calculateColumnWidthPt, DEFAULT_PAGE_SETUP } from '@/lib/page/pageSetup';
import type { Paper } from '@/lib/paper/paper';
import { STORED_LONG_EDGE_PX } from '@/lib/picture/pictureSize';
import { createParagraph } from '@/lib/richText/builders';
import { defineDraftSetting } from '@/lib/storage/figureRepository';
import { writePaper } from '@/lib/storage/paperRepository';
import { writeSetting } from '@/lib/storage/settingRepository';

import { centerFigure, SamplePaperBuilder } from './papers/samplePaperBuilder';
import {
  createSampleFigure,
  SAMPLE_FIGURES,
  writeSampleFigures,
  type SampleFigureName,
} from './sampleFigures';
import { drawSamplePhoto } from './samplePhoto';
import type { SeedWriters } from './seed';

const PHOTO_COUNT = 10;
const PHOTO_ASPECT_RATIO = 4 / 3;

const GEOMETRY_QUESTIONS: [SampleFigureName, marks: number, stem: string, answer: string][] = [
  [
    'triangleWithAltitude',
    3,
    'In $\\triangle ABC$, $AD\\perp BC$ and $BD=5$ cm. Find $AD$ and the area of the triangle.',
    '$AD=12$ cm; the area is $84\\text{ cm}^2$.',
  ],
  [
    'tangents',
    2,
    '$PA$ and $PB$ are tangents to a circle with centre $O$. Find $\\angle AOB$.',
    '$130^\\circ$',
  ],
  [
    'shadedSector',
    3,
    'Find the area of the shaded sector. Take $\\pi=\\frac{22}{7}$.',
    '$231\\text{ cm}^2$',
  ],
  [
    'parallelLines',
    2,
    'In the figure, $AB\\parallel CD$. Find $x$, giving a reason.',
    '$x=55^\\circ$ (alternate angles)',
  ],
  [
    'parabola',
    3,
    'The graph of a quadratic polynomial $p(x)$ is shown. Write its zeroes, and find $p(x)$.',
    '$-1$ and $3$; $p(x)=x^2-2x-3$',
  ],
  ['numberLine', 2, 'Find the distance between $P$ and $Q$ on the number line.', '5.5 units'],
];

function createGeometryPaper(updatedAt: number): Paper {
  const builder = new SamplePaperBuilder('geometry');
  const questions = GEOMETRY_QUESTIONS.map(([figureName, marks, stem, answer]) =>
    builder.createWritten(marks, [stem, centerFigure(SAMPLE_FIGURES[figureName])], answer),
  );
  const sections = [builder.createSection('Section A', 'Answer all the questions.', questions)];
  return builder.createPaper({ examTitle: 'Geometry Test', durationMin: 40, sections, updatedAt });
}

/** Each photo fills the width of its question, which is the worst case for the size of the export. */
function createPhotoPaper(filePaths: string[], updatedAt: number): Paper {
  const builder = new SamplePaperBuilder('photos');
  const widthPt = Math.floor(0.85 * calculateColumnWidthPt(DEFAULT_PAGE_SETUP, 1));
  const size = { widthPt, heightPt: widthPt / PHOTO_ASPECT_RATIO, wrap: 'inline' } as const;
  const questions = filePaths.map((filePath) => {
    const photo = createParagraph([{ type: 'picture', attrs: { filePath, ...size } }]);
    return builder.createWritten(
      2,
      ['Describe the image that is formed.', photo],
      'Real, inverted',
    );
  });
  const sections = [builder.createSection('Section A', '', questions)];
  return builder.createPaper({ examTitle: 'Light', subject: 'Science', sections, updatedAt });
}

export const figureSeeds: SeedWriters = {
  sample: writeSampleFigures,
  large: writeSampleFigures,
  async geometry(transaction, { getCurrentTime }) {
    await writeSampleFigures(transaction);
    await writePaper(transaction, createGeometryPaper(getCurrentTime()));
  },
  /** The geometry paper, with a new drawing that a killed process left unsaved. */
  async 'figure-draft'(transaction, { getCurrentTime }) {
    await writeSampleFigures(transaction);
    await writePaper(transaction, createGeometryPaper(getCurrentTime()));
    await writeSetting(transaction, defineDraftSetting(null), createSampleFigure('cone'));
  },
  /** The geometry paper without the records of its figures. */
  'missing-figures': (transaction, { getCurrentTime }) =>
    writePaper(transaction, createGeometryPaper(getCurrentTime())),
  /** Ten photos at the stored size. Every fifth is a PNG, as a screenshot of a photo would be. */
  async photos(transaction, { fileStore, getCurrentTime }) {
    const size = { width: STORED_LONG_EDGE_PX, height: STORED_LONG_EDGE_PX / PHOTO_ASPECT_RATIO };
    const filePaths: string[] = [];
    for (let seed = 1; seed <= PHOTO_COUNT; seed++) {
      const format = seed % 5 === 0 ? 'png' : 'jpeg';
      const filePath = `pictures/photo-${seed}.${format}`;
      const dataUrl = drawSamplePhoto({ ...size, seed, mimeType: `image/${format}` });
      await fileStore.copyFile(dataUrl, filePath);
      filePaths.push(filePath);
    }
    await writePaper(transaction, createPhotoPaper(filePaths, getCurrentTime()));
  },
};
