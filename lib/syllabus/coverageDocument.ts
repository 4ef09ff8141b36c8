import { joinDetails } from '@/lib/common/joinDetails';
import { i18n } from '@/lib/i18n';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import { createReportCell, createReportDocument } from '@/lib/page/reportDocument';
import { formatDateRange } from '@/lib/planner/labels';
import type { GroupSummary } from '@/lib/planner/plannerSetup';
import { createHeading, createParagraph, createTable } from '@/lib/richText/builders';
import type { TableCellNode, TopLevelNode } from '@/lib/richText/types';

import {
  calculatePercent,
  calculateProgress,
  getNodeProgress,
  type ProgressSource,
  type SyllabusProgress,
} from './progress';
import { formatPercent } from './progressLabels';
import type { SyllabusNode } from './syllabusNode';
import { flattenTree, type SyllabusTree } from './syllabusTree';

const FONT_SIZE_PT = 10;
const INDENT_PER_LEVEL_PT = 12;
const COLUMN_WEIGHTS = [5, 1, 1, 1];

function buildRow(name: string, values: string[], isBold: boolean, depth = 0): TableCellNode[] {
  return [
    createReportCell(name, isBold, { indentPt: depth * INDENT_PER_LEVEL_PT }),
    ...values.map((value) => createReportCell(value, isBold, { align: 'end' })),
  ];
}

function buildNodeRows(tree: SyllabusTree, syllabusProgress: SyllabusProgress): TableCellNode[][] {
  // A translation takes longer than building the rest of its row.
  const labelsByPercent = new Map<number | null, string>();
  return flattenTree(tree, () => true).map(({ node, depth, hasChildren }) => {
    const progress = getNodeProgress(syllabusProgress, node.id);
    const percent = calculatePercent(progress);
    const percentLabel = labelsByPercent.get(percent) ?? formatPercent(progress);
    labelsByPercent.set(percent, percentLabel);
    const values = [String(progress.plannedPeriods), String(progress.taughtPeriods), percentLabel];
    return buildRow(node.name, values, hasChildren, depth);
  });
}

function selectRoot(tree: SyllabusTree, root: SyllabusNode): SyllabusTree {
  return { ...tree, childrenByParentId: new Map(tree.childrenByParentId).set(null, [root]) };
}

function buildGroupSection(
  source: ProgressSource,
  root: SyllabusNode,
  group: GroupSummary | null,
): TopLevelNode[] {
  const t = i18n.getFixedT(null, 'syllabus', 'coverage');
  const tree = selectRoot(source.tree, root);
  const progress = calculateProgress({ ...source, tree }, group ? { [root.id]: group.id } : {});
  const rows = [
    buildRow(t('item'), [t('planned'), t('taught'), t('covered')], true),
    ...buildNodeRows(tree, progress),
  ];
  return [
    createHeading(2, joinDetails([root.name, group?.name])),
    createTable(rows, { columnWeights: COLUMN_WEIGHTS }),
  ];
}

/** Builds one table for each group of the root `rootId`, or of every root when it is `null`. */
export function buildCoverageDocument(
  source: ProgressSource,
  rootId: string | null,
  today: string,
): PrintableDocument {
  const title = i18n.t('syllabus:coverage.title');
  const sections = calculateProgress(source)
    .roots.filter(({ root }) => rootId === null || root.id === rootId)
    .flatMap(({ root, groups }) =>
      (groups.length > 0 ? groups : [null]).flatMap((group) =>
        buildGroupSection(source, root, group),
      ),
    );
  const dateLine = i18n.t('syllabus:coverage.asOf', { date: formatDateRange([today]) });
  return createReportDocument(
    title,
    [createHeading(1, title), createParagraph(dateLine), ...sections],
    FONT_SIZE_PT,
  );
}
