import { SAMPLE_FIGURES } from '@/dev/seeds/sampleFigures';
import type { Section } from '@/lib/paper/paper';

import { centerFigure, createSampleTable, type SamplePaperBuilder } from './samplePaperBuilder';

export function createTwoMarkSection(builder: SamplePaperBuilder): Section {
  return builder.createSection('Section B', 'Very short answer questions.', [
    builder.createAlternatives(
      builder.createWritten(
        2,
        'Find the LCM of 84 and 126 by prime factorisation.',
        '$2^2\\times 3^2\\times 7=252$',
      ),
      builder.createWritten(
        2,
        'Two bells ring every 18 and 24 minutes. They ring together at 9:00 a.m. When do they next ring together?',
        'After 72 minutes, at 10:12 a.m.',
      ),
    ),
    builder.createWritten(
      2,
      'Find a quadratic polynomial whose zeroes are $2+\\sqrt{3}$ and $2-\\sqrt{3}$.',
      '$x^2-4x+1$',
    ),
    builder.createWritten(
      2,
      [
        '$PA$ and $PB$ are tangents to the circle with centre $O$. Find $\\angle AOB$.',
        centerFigure(SAMPLE_FIGURES.tangents),
      ],
      '$\\angle AOB=180^\\circ-50^\\circ=130^\\circ$',
    ),
    builder.createAlternatives(
      builder.createWritten(
        2,
        'Evaluate $\\frac{\\sin 30^\\circ+\\tan 45^\\circ}{\\sec 60^\\circ}$.',
        '$\\frac{3}{4}$',
      ),
      builder.createWritten(
        2,
        'If $\\sin(A+B)=1$ and $\\tan(A-B)=\\frac{1}{\\sqrt{3}}$, find the acute angles $A$ and $B$.',
        '$A=60^\\circ$, $B=30^\\circ$',
      ),
    ),
    builder.createWritten(
      2,
      'Find the point that divides the segment from $(-4,1)$ to $(6,11)$ internally in the ratio $3:2$.',
      '$(2,7)$',
    ),
  ]);
}

export function createThreeMarkSection(builder: SamplePaperBuilder): Section {
  return builder.createSection('Section C', 'Short answer questions.', [
    builder.createWritten(
      3,
      'Given that $\\sqrt{7}$ is irrational, prove that $4-3\\sqrt{7}$ is irrational.',
      'If $4-3\\sqrt{7}=r$ were rational, so would be $\\sqrt{7}=\\frac{4-r}{3}$, a contradiction.',
    ),
    builder.createAlternatives(
      builder.createWritten(3, 'Solve the equations $5x+2y=19$ and $3x-4y=1$.', '$x=3$, $y=2$'),
      builder.createWritten(
        3,
        'Four notebooks and three pens cost ₹205. Two notebooks and five pens cost ₹155. Find the price of each.',
        'A notebook costs ₹40 and a pen ₹15.',
      ),
    ),
    builder.createWritten(
      3,
      'Prove that $\\frac{1}{1-\\sin\\theta}-\\frac{1}{1+\\sin\\theta}=2\\tan\\theta\\sec\\theta$.',
      'The left side is $\\frac{2\\sin\\theta}{\\cos^2\\theta}=2\\tan\\theta\\sec\\theta$.',
    ),
    builder.createWritten(
      3,
      [
        'Find the area and the perimeter of the shaded sector.',
        centerFigure(SAMPLE_FIGURES.shadedSector),
      ],
      'Area 231 cm²; perimeter 64 cm.',
    ),
    builder.createAlternatives(
      builder.createWritten(
        3,
        'Two concentric circles have radii 17 cm and 8 cm. Find the length of a chord of the larger circle that touches the smaller one.',
        '$2\\sqrt{17^2-8^2}=30$ cm',
      ),
      builder.createWritten(
        3,
        'A circle touches all four sides of $ABCD$, in which $AB=9$ cm, $BC=11$ cm and $CD=8$ cm. Find $AD$, giving reasons.',
        '$AB+CD=BC+AD$, so $AD=6$ cm.',
      ),
    ),
    builder.createWritten(
      3,
      'A card is drawn from cards numbered 1 to 40. Find the probabilities that its number is a perfect square, a prime, and a multiple of 7.',
      '$\\frac{3}{20}$, $\\frac{3}{10}$ and $\\frac{1}{8}$',
    ),
  ]);
}

export function createFiveMarkSection(builder: SamplePaperBuilder): Section {
  const journeyTimes = createSampleTable([
    ['Minutes', '0–10', '10–20', '20–30', '30–40', '40–50'],
    ['Pupils', '6', '10', '18', '12', '4'],
  ]);

  return builder.createSection('Section D', 'Long answer questions.', [
    builder.createAlternatives(
      builder.createWritten(
        5,
        'A bus covers 240 km at a uniform speed. At 12 km/h more, it would take one hour less. Find its speed.',
        '$v^2+12v-2880=0$, so the speed is 48 km/h.',
      ),
      builder.createWritten(
        5,
        'The squares of two consecutive odd natural numbers add up to 514. Find the numbers.',
        '15 and 17',
      ),
    ),
    builder.createWritten(
      5,
      'In $\\triangle ABC$, points $D$ and $E$ lie on $AB$ and $AC$, and $DE\\parallel BC$. Prove that $\\triangle ADE\\sim\\triangle ABC$. Find $BC$ when $AD=4$ cm, $DB=6$ cm and $DE=5$ cm.',
      'Corresponding angles are equal, so the triangles are similar (AA).\n$BC=12.5$ cm',
    ),
    builder.createAlternatives(
      builder.createWritten(
        5,
        'A grain store is a cylinder of radius 3 m and height 5 m under a hemispherical roof. Find its volume and its curved surface area.',
        'Volume 198 m³; curved surface area $48\\pi\\approx 150.9$ m².',
      ),
      builder.createWritten(
        5,
        'A cone of the same base and height is carved out of a wooden cylinder of radius 7 cm and height 24 cm. Find the volume and the total surface area of the wood that is left.',
        'Volume 2,464 cm³; surface area 1,760 cm².',
      ),
    ),
    builder.createWritten(
      5,
      [
        'The table shows how long 50 pupils take to reach school. Find the mean and the median.',
        journeyTimes,
      ],
      'Mean 24.6 minutes; median 25 minutes.',
    ),
  ]);
}
