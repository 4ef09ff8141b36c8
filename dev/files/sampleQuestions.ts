import { createRange } from '@/lib/common/createRange';

/** A paper as a teacher types it, with two points that the review flags. */
export const TYPED_PAPER = String.raw`Riverside Public School
Unit Test 2
Class: 10    Subject: Mathematics
Time: 40 min    Max. marks: 14

General instructions:
1. All questions are compulsory.
2. Calculators are not allowed.

Section A    4 × 1 = 4
1. The roots of $x^2 - 5x + 6 = 0$ are
(a) 2, 3   (b) -2, 3   (c) 1, 6   (d) -1, -6
Ans: a
2. If $\sin\theta = \frac{3}{5}$, then $\tan\theta$ equals
(a) $\frac{4}{5}$  (b) $\frac{3}{4}$  (c) $\frac{4}{3}$  (d) $\frac{5}{3}$
Ans: b or c
3. A tangent meets a circle in ______ point.
Ans: one
4. Every integer is a rational number. (True/False)
Ans: True

Section B
5. Prove that $\sqrt{3}$ is irrational. [3]
OR
Find the HCF of 96 and 404.
6. A ladder 10 m long reaches a window
8 m above the ground.
(a) Draw a figure. [1]
(b) How far is its foot from the wall? [2]
Solution: $\sqrt{100 - 64} = 6$ m
8. Match the following. [4]
(a) Cube      (i) $\pi r^2 h$
(b) Cylinder  (ii) $a^3$
Ans: a-ii, b-i`;

export const TYPED_OUTLINE = `Class 9
  Mathematics
    Unit 1: Geometry
      Triangles (15)
        Congruence (8)
        Inequalities in a triangle (7)
      Circles (12)
    Unit 2: Statistics
      Bar graphs and histograms - 6 periods`;

/** Numbered MCQs with maths, marks and answers, as a chat assistant writes them. */
export function createMcqText(questionCount: number): string {
  return createRange(questionCount, 1)
    .map(
      (
        number,
      ) => String.raw`**${number}.** If $\frac{x}{2} = ${number}$, what is the value of \(x^2\)? (1 mark)
A) $${number}$
B) $${4 * number ** 2}$
C) $\sqrt{${number + 1}}$
D) None of these
**Answer:** B
Explanation: Doubling gives $x = ${2 * number}$.`,
    )
    .join('\n\n');
}

export function createMcqRows(questionCount: number): string[][] {
  return [
    ['No.', 'Question', 'Option A', 'Option B', 'Option C', 'Option D', 'Answer', 'Marks'],
    ...createRange(questionCount, 1).map((number) =>
      [number, `What is $${number} + ${number}$?`, number, 2 * number, 3 * number, 0, 'B', 2].map(
        String,
      ),
    ),
  ];
}
