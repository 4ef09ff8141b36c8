import { SAMPLE_FIGURES } from '@/dev/seeds/sampleFigures';
import type { Section } from '@/lib/paper/paper';

import { centerFigure, type SamplePaperBuilder } from './samplePaperBuilder';

const ASSERTION_OPTIONS = [
  'Both A and R are true, and R explains A.',
  'Both A and R are true, but R does not explain A.',
  'A is true, but R is false.',
  'A is false, but R is true.',
];

export function createObjectiveSection(builder: SamplePaperBuilder): Section {
  return builder.createSection('Section A', 'Choose the correct option.', [
    builder.createMcq(
      'The HCF of $2^3\\times 3^2\\times 5$ and $2^2\\times 3^3\\times 7$ is',
      ['12', '18', '36', '72'],
      2,
    ),
    builder.createMcq(
      'The sum of the zeroes of $3x^2-12x+5$ is',
      ['$4$', '$-4$', '$\\frac{5}{3}$', '$12$'],
      0,
    ),
    builder.createMcq(
      'The lines $4x+6y=9$ and $2x+3y=6$',
      [
        'meet at exactly one point',
        'are parallel and distinct',
        'coincide at every point',
        'are perpendicular',
      ],
      1,
    ),
    builder.createMcq(
      'The equation $x^2-10x+k=0$ has equal roots when $k$ is',
      ['5', '10', '20', '25'],
      3,
    ),
    builder.createMcq(
      'Which term of the progression 7, 13, 19, … is 127?',
      ['19th', '20th', '21st', '22nd'],
      2,
    ),
    builder.createMcq(
      'The distance between the points $(-2,3)$ and $(4,-5)$ is',
      ['8 units', '10 units', '$2\\sqrt{2}$ units', '14 units'],
      1,
    ),
    builder.createMcq(
      'If $\\sin\\theta=\\frac{8}{17}$ and $\\theta$ is acute, then $\\cot\\theta$ equals',
      ['$\\frac{15}{8}$', '$\\frac{8}{15}$', '$\\frac{15}{17}$', '$\\frac{17}{8}$'],
      0,
    ),
    builder.createMcq(
      'The midpoint of the segment joining $(5,-1)$ and $(-3,7)$ is',
      ['$(4,-4)$', '$(2,6)$', '$(3,1)$', '$(1,3)$'],
      3,
    ),
    builder.createMcq(
      [
        'The graph of $y=p(x)$ is shown below. The zeroes of $p(x)$ are',
        centerFigure(SAMPLE_FIGURES.parabola),
      ],
      ['$1,-3$', '$-1,3$', '$0,-3$', '$1,-4$'],
      1,
    ),
    builder.createMcq(
      'If $\\triangle ABC\\sim\\triangle PQR$, $AB=6$ cm, $PQ=9$ cm and $BC=8$ cm, then $QR$ is',
      ['10 cm', '11 cm', '12 cm', '14 cm'],
      2,
    ),
    builder.createMcq(
      'The value of $4\\cos^2 60^\\circ+\\tan^2 60^\\circ$ is',
      ['4', '3', '2', '6'],
      0,
    ),
    builder.createMcq(
      'A point is 25 cm from the centre of a circle of radius 7 cm. The length of a tangent from that point is',
      ['18 cm', '32 cm', '26 cm', '24 cm'],
      3,
    ),
    builder.createMcq(
      'An arc subtends $90^\\circ$ at the centre of a circle of radius 14 cm. Its length is',
      ['11 cm', '22 cm', '44 cm', '154 cm'],
      1,
    ),
    builder.createMcq(
      'The radius of a sphere is doubled. Its volume is multiplied by',
      ['2', '4', '8', '16'],
      2,
    ),
    builder.createMcq(
      'A cone has radius 5 cm and height 12 cm. Its curved surface area, in cm², is',
      ['$65\\pi$', '$60\\pi$', '$90\\pi$', '$100\\pi$'],
      0,
    ),
    builder.createMcq(
      'A distribution has mean 24 and median 26. By the empirical relation, its mode is',
      ['22', '25', '28', '30'],
      3,
    ),
    builder.createMcq(
      'Two fair dice are thrown. The probability that the numbers add up to 9 is',
      ['$\\frac{1}{12}$', '$\\frac{1}{9}$', '$\\frac{1}{6}$', '$\\frac{1}{4}$'],
      1,
    ),
    builder.createMcq(
      'Which of these cannot be the probability of an event?',
      ['0.02', '35%', '1.2', 'None of these'],
      2,
    ),
    builder.createDirections(
      'Directions: Each of the next two questions has an assertion (A) and a reason (R). Choose the option that describes them.',
    ),
    builder.createMcq(
      'Assertion (A): The number $12^n$ never ends in 0 for a natural number $n$.\nReason (R): A number that ends in 0 has 5 as a prime factor.',
      ASSERTION_OPTIONS,
      0,
    ),
    builder.createMcq(
      'Assertion (A): The equation $x^2+9=0$ has two real roots.\nReason (R): A quadratic equation has at most two roots.',
      ASSERTION_OPTIONS,
      3,
    ),
  ]);
}
