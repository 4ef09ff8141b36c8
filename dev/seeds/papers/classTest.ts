import type { Paper } from '@/lib/paper/paper';

import { addAnswerLines, createNumberedText, SamplePaperBuilder } from './samplePaperBuilder';

/** Two A4 pages with all six question types. */
export function createClassTest(): Paper {
  const builder = new SamplePaperBuilder('class-test');

  return builder.createPaper({
    customTitle: 'Algebra and trigonometry',
    examTitle: 'Class Test 3',
    durationMin: 60,
    examDate: '2027-01-18',
    instructions: createNumberedText([
      'All questions are compulsory.',
      'Calculators are not allowed. Take $\\pi=\\tfrac{22}{7}$ where needed.',
    ]),
    sections: [
      builder.createSection('Section A', 'Choose the correct option.', [
        builder.createMcq(
          'The roots of $x^2-7x+12=0$ are',
          ['$3,4$', '$-3,4$', '$2,6$', '$-2,-6$'],
          0,
        ),
        builder.createMcq(
          'If $\\cos\\theta=\\frac{12}{13}$ and $\\theta$ is acute, then $\\tan\\theta$ equals',
          ['$\\frac{5}{13}$', '$\\frac{5}{12}$', '$\\frac{12}{5}$', '$\\frac{13}{12}$'],
          1,
        ),
        builder.createMcq(
          'The lines $3x-y=5$ and $6x-2y=7$',
          [
            'meet at exactly one point',
            'coincide at every point',
            'are parallel and distinct',
            'are perpendicular',
          ],
          2,
        ),
        builder.createMcq(
          'Which statement about a quadratic equation with real coefficients is correct?',
          [
            'It has two distinct real roots whenever its discriminant is zero.',
            'It has no real roots whenever its constant term is negative.',
            'It has exactly one real root whenever its discriminant is positive.',
            'It has no real roots whenever its discriminant is negative.',
          ],
          3,
        ),
      ]),
      builder.createSection('Section B', 'Answer as directed.', [
        builder.createFillBlank(
          'The common difference of the progression 11, 8, 5, 2, … is ____.',
          '$-3$',
        ),
        builder.createFillBlank(
          'For every acute angle $A$, the value of $\\sec^2A-\\tan^2A$ is ____.',
          '1',
        ),
        builder.createTrueFalse('The sum of two irrational numbers is always irrational.', false),
        builder.createMatch(2, 'Match each ratio with its value.', [
          ['$\\sin 30^\\circ$', '$0.5$'],
          ['$\\tan 45^\\circ$', '$1$'],
          ['$\\sec 60^\\circ$', '$2$'],
          ['$\\cot 30^\\circ$', '$\\sqrt{3}$'],
        ]),
      ]),
      builder.createSection('Section C', 'Show your working.', [
        addAnswerLines(
          3,
          builder.createWritten(
            1.5,
            'Find the 15th term of the progression 4, 9, 14, …',
            '$a_{15}=4+14\\times 5=74$',
          ),
        ),
        addAnswerLines(
          4,
          builder.createWritten(
            2.5,
            'Solve for $x$: $\\frac{1}{x}+\\frac{1}{x+3}=\\frac{1}{2}$',
            '$x^2-x-6=0$, so $x=3$ or $x=-2$.',
          ),
        ),
        addAnswerLines(
          8,
          builder.createWritten(
            5,
            'A school garden is a rectangle whose length is 7 m more than its breadth. A straight path along its diagonal is 17 m long. Find the sides of the garden, and the cost of fencing it at ₹120 per metre.',
            '$b^2+(b+7)^2=17^2$ gives $b=8$, so the sides are 8 m and 15 m.\nThe perimeter is 46 m, and the fence costs ₹5,520.',
          ),
        ),
      ]),
    ],
  });
}
