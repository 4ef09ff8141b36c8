import {
  calculatePercent,
  calculateProgress,
  getNodeProgress,
  type TaughtCount,
} from '@/lib/syllabus/progress';
import { formatPercent } from '@/lib/syllabus/progressLabels';
import { buildSyllabusTree } from '@/lib/syllabus/syllabusTree';
import { createNode, createWeeklyGroup } from '@/test/support/planning';

function calculateChapterProgress(ownPeriods: number, taughtCounts: TaughtCount[], groupId = '') {
  const tree = buildSyllabusTree([
    createNode('Circles', 'chapter', null, ownPeriods),
    createNode('Chords', 'topic', 'Circles', 3),
    createNode('Tangents', 'topic', 'Circles', 5),
  ]);
  const groups = [
    createWeeklyGroup('A', []),
    createWeeklyGroup('B', []),
    { ...createWeeklyGroup('C', []), rootNodeId: 'Circles' },
  ];
  return getNodeProgress(
    calculateProgress({ tree, taughtCounts, groups }, { Circles: groupId }),
    'Circles',
  );
}

test('sums the planned periods of the children when a node has none', () => {
  expect(calculateChapterProgress(0, []).plannedPeriods).toBe(8);
});

test("prefers a node's own planned periods", () => {
  expect(calculateChapterProgress(6, []).plannedPeriods).toBe(6);
});

test('counts the lessons taught on a node and on its descendants', () => {
  const taughtCounts = [
    { nodeId: 'Circles', groupId: null, lessonCount: 1 },
    { nodeId: 'Chords', groupId: null, lessonCount: 2 },
  ];

  expect(calculateChapterProgress(0, taughtCounts).taughtPeriods).toBe(3);
});

describe('with groups', () => {
  const taughtCounts = [
    { nodeId: 'Chords', groupId: 'A', lessonCount: 1 },
    { nodeId: 'Chords', groupId: 'B', lessonCount: 2 },
  ];

  test.each([
    ['A', 1],
    ['B', 2],
    ['C', 0],
  ])('counts only the lessons of group %s', (groupId, expectedCount) => {
    expect(calculateChapterProgress(0, taughtCounts, groupId).taughtPeriods).toBe(expectedCount);
  });

  test('shows the first group when the selected one no longer exists', () => {
    expect(calculateChapterProgress(0, taughtCounts, 'deleted').taughtPeriods).toBe(1);
  });

  test('counts a lesson without a group for the selected group too', () => {
    const sharedCount = { nodeId: 'Tangents', groupId: null, lessonCount: 1 };

    expect(calculateChapterProgress(0, [...taughtCounts, sharedCount], 'B').taughtPeriods).toBe(3);
  });
});

test.each([
  [1, 4, 25],
  [2, 3, 67],
  [299, 300, 99],
  [4, 4, 100],
  [9, 4, 100],
])('shows %i of %i periods as %i percent', (taughtPeriods, plannedPeriods, expectedPercent) => {
  expect(calculatePercent({ taughtPeriods, plannedPeriods })).toBe(expectedPercent);
});

test('shows "No plan" without planned periods, even after a taught lesson', () => {
  expect(formatPercent({ taughtPeriods: 1, plannedPeriods: 0 })).toBe('No plan');
});
