import { shuffleWithSeed } from '@/lib/common/seededShuffle';
import { DEFAULT_PAGE_SETUP } from '@/lib/page/pageSetup';
import { MARGIN_PRESETS } from '@/lib/paper/marginPresets';
import { DEFAULT_PAPER_LAYOUT, type Paper } from '@/lib/paper/paper';
import type { Question } from '@/lib/paper/question';
import { formatListNumber } from '@/lib/richText/listLabels';

import { addAnswerLines, createNumberedText, SamplePaperBuilder } from './samplePaperBuilder';

interface NumericProblem {
  stem: string;
  answer: number;
}
type ProblemTemplate = (first: number, second: number) => NumericProblem;

const MATH_TEMPLATES: ProblemTemplate[] = [
  (first, second) => ({
    stem: `The larger root of $x^2-${2 * first + second}x+${first * (first + second)}=0$ is`,
    answer: first + second,
  }),
  (first, second) => ({
    stem: `The value of $\\int_0^{${first}}(2x+${second})\\,dx$ is`,
    answer: first * (first + second),
  }),
  (first, second) => ({
    stem: `The determinant $\\begin{vmatrix}${first}&-2\\\\3&${second}\\end{vmatrix}$ equals`,
    answer: first * second + 6,
  }),
  (first, second) => ({
    stem: `$\\lim_{x\\to ${first}}\\frac{${second}(x^2-${first * first})}{x-${first}}$ equals`,
    answer: 2 * first * second,
  }),
  (first, second) => ({
    stem: `The slope of the tangent to the curve $y=x^3+${second}x$ at $x=${first}$ is`,
    answer: 3 * first * first + second,
  }),
  (first, second) => ({
    stem: `If $\\vec{a}=${first}\\hat{i}+2\\hat{j}$ and $\\vec{b}=3\\hat{i}+${second}\\hat{j}$, then $\\vec{a}\\cdot\\vec{b}$ is`,
    answer: 3 * first + 2 * second,
  }),
];

const TEXT_TEMPLATES: ProblemTemplate[] = [
  (first, second) => ({
    stem: `A hall has ${first + 10} rows of ${second + 10} chairs. How many chairs does it have?`,
    answer: (first + 10) * (second + 10),
  }),
  (first, second) => ({
    stem: `A rectangular field is ${first + second} m long and ${first} m wide. A farmer fences it with three rounds of wire. How many metres of wire does she need?`,
    answer: 6 * (2 * first + second),
  }),
  (first, second) => ({
    stem: `Find the tenth term of the progression whose first term is ${first} and whose common difference is ${second}.`,
    answer: first + 9 * second,
  }),
];

const OPERANDS = [2, 3, 4, 5, 6, 7, 8, 9];
const OPERAND_PAIRS = OPERANDS.flatMap((first) =>
  OPERANDS.map((second) => [first, second] as const),
);
const QUESTIONS_PER_SECTION = 30;

/** Cycles through the templates. A problem repeats only after every operand pair is used. */
function generateProblems(
  templates: ProblemTemplate[],
  count: number,
  seed: string,
): NumericProblem[] {
  const problemsByTemplate = templates.map((template, index) =>
    shuffleWithSeed(OPERAND_PAIRS, `${seed}:${index}`).map((operands) => template(...operands)),
  );
  return Array.from(
    { length: count },
    (_, index) =>
      problemsByTemplate[index % templates.length]?.[
        Math.floor(index / templates.length) % OPERAND_PAIRS.length
      ] ?? [],
  ).flat();
}

function createNumericMcq(
  builder: SamplePaperBuilder,
  { stem, answer }: NumericProblem,
  marks: number,
): Question {
  const values = shuffleWithSeed([answer, answer + 1, answer - 2, 2 * answer], stem);
  return builder.createMcq(stem, values.map(String), values.indexOf(answer), marks);
}

function splitIntoSections(builder: SamplePaperBuilder, questions: Question[]): Paper['sections'] {
  return Array.from({ length: Math.ceil(questions.length / QUESTIONS_PER_SECTION) }, (_, index) =>
    builder.createSection(
      `Section ${formatListNumber(index + 1, 'upperAlpha')}`,
      'Answer every question.',
      questions.slice(index * QUESTIONS_PER_SECTION, (index + 1) * QUESTIONS_PER_SECTION),
    ),
  );
}

/** Ninety MCQs with maths, in two columns. */
export function createCoachingTest(): Paper {
  const builder = new SamplePaperBuilder('coaching-test');
  const questions = generateProblems(MATH_TEMPLATES, 90, 'coaching-test').map((problem) =>
    createNumericMcq(builder, problem, 4),
  );

  return builder.createPaper({
    schoolName: 'Summit Coaching Centre',
    examTitle: 'Entrance Mock Test 3',
    examType: 'practicePaper',
    className: '12',
    durationMin: 180,
    layout: {
      ...DEFAULT_PAPER_LAYOUT,
      columnCount: 2,
      optionLabelStyle: 'lowerAlpha',
      pageSetup: { ...DEFAULT_PAGE_SETUP, fontSizePt: 10, marginsPt: MARGIN_PRESETS.narrow },
    },
    instructions: createNumberedText([
      'Each question has exactly one correct option.',
      'Mark your answers on the OMR sheet.',
    ]),
    sections: splitIntoSections(builder, questions),
  });
}

export interface GeneratedPaperOptions {
  questionCount: number;
  seed: string | number;
  hasEquations?: boolean;
}

/** A paper of MCQs and written questions with the id `generated-SEED`, for tests and benchmarks. */
export function createGeneratedPaper({
  questionCount,
  seed,
  hasEquations = false,
}: GeneratedPaperOptions): Paper {
  const builder = new SamplePaperBuilder(`generated-${seed}`);
  const questions = generateProblems(
    hasEquations ? MATH_TEMPLATES : TEXT_TEMPLATES,
    questionCount,
    String(seed),
  ).map((problem, index) => {
    if (index % 2 === 0) return createNumericMcq(builder, problem, 1);
    const question = builder.createWritten(3, problem.stem, String(problem.answer));
    return index % 4 === 1 ? question : addAnswerLines(2, question);
  });

  return builder.createPaper({
    examTitle: `Practice set ${seed}`,
    durationMin: 90,
    sections: splitIntoSections(builder, questions),
  });
}
