import { createRange } from '@/lib/common/createRange';
import { addRecentEquation } from '@/lib/math/keyboard/recentEquations';
import { createEmptyPaper, createEmptySection } from '@/lib/paper/paper';
import { createEmptyQuestion } from '@/lib/paper/question';
import {
  createBlank,
  createEquation,
  createInlineRichText,
  createText,
  type InlineInput,
} from '@/lib/richText/builders';
import type { Transaction } from '@/lib/storage/database';
import { writePaper } from '@/lib/storage/paperRepository';

import { SamplePaperBuilder } from './papers/samplePaperBuilder';
import type { SeedWriters } from './seed';

const STEMS: Record<string, InlineInput> = {
  'long-stem': [
    'If ',
    createEquation('\\sin\\theta=\\frac{3}{5}'),
    ' and the angle is acute, find the other five ratios, and then use them to check that ',
    createEquation('1+\\tan^{2}\\theta=\\sec^{2}\\theta'),
    ' holds.',
  ],
  hindi: ['सूत्र ', createEquation('\\text{चाल}=\\frac{\\text{दूरी}}{\\text{समय}}'), ' समझाइए।'],
  chemistry: [
    createEquation('\\text{CaCO}_{3}\\xrightarrow{\\text{heat}}'),
    ' ',
    createBlank(),
    ' + CO',
    createText('2', 'subscript'),
  ],
  wide: [
    createEquation(
      '(a+b)^{6}=a^{6}+6a^{5}b+15a^{4}b^{2}+20a^{3}b^{3}+15a^{2}b^{4}+6ab^{5}+b^{6}',
      true,
    ),
  ],
  unsupported: ['Name ', createEquation('\\chemfig{H-O-H}'), '.'],
};

async function writeRecentEquations(transaction: Transaction): Promise<void> {
  for (const latex of ['\\frac{22}{7}', 'x^{2}-5x+6', '\\sin\\theta']) {
    await addRecentEquation(transaction, latex);
  }
}

export const mathSeeds: SeedWriters = {
  sample: writeRecentEquations,
  /** Papers of 20 and 200 questions, each question with three equations of its own. */
  async 'equation-rows'(transaction, { getCurrentTime }) {
    for (const questionCount of [20, 200]) {
      const builder = new SamplePaperBuilder(`equation-rows-${questionCount}`);
      const questions = createRange(questionCount).map((index) => {
        const value = questionCount + index;
        const stem = `If $x=\\frac{${value}}{7}$ and $y=\\sqrt{${value}}$, find $x^{2}-${value}y$.`;
        return builder.createWritten(1, stem, 'Substitute.');
      });
      const sections = [builder.createSection('Section A', '', questions)];
      const examTitle = `Algebra in ${questionCount} steps`;
      const paper = builder.createPaper({ examTitle, sections, updatedAt: getCurrentTime() });
      await writePaper(transaction, paper);
    }
  },
  async equations(transaction, { generateId, getCurrentTime }) {
    const items = Object.entries(STEMS).map(([id, stem]) =>
      createEmptyQuestion(generateId, { id, stem: createInlineRichText(stem) }),
    );
    const sections = [createEmptySection(generateId, { id: 'section', title: 'Section A', items })];
    const fields = { id: 'equations', examTitle: 'Revision worksheet', sections };
    await writePaper(transaction, createEmptyPaper(generateId, getCurrentTime(), fields));
    await writeRecentEquations(transaction);
  },
};
