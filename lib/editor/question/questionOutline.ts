import type { LabelLanguage } from '@/lib/paper/paper';
import { formatPartLabel } from '@/lib/paper/print/itemLabels';
import { getChildQuestions, type Question } from '@/lib/paper/question';
import { MAX_PART_DEPTH } from '@/lib/paper/questionEdits';

import { t } from './formText';

/** A question, part or alternative with its position in the tree. */
export interface OutlineNode {
  question: Question;
  /** "Part (ii)" or "Choice 2"; empty for the root. */
  title: string;
  /** The titles from the root down: "Part (c), Choice 2". */
  path: string;
  /** 1 inside a part and 2 inside a sub-part. */
  partDepth: number;
  labelLanguage: LabelLanguage;
  isFirst: boolean;
  isLast: boolean;
}

/** Prefixes `label` with the path of `node`, so that labels stay unique across parts. */
export function qualifyLabel({ path }: OutlineNode, label: string): string {
  return path ? `${path}, ${label}` : label;
}

export function createRootNode(question: Question, labelLanguage: LabelLanguage): OutlineNode {
  return {
    question,
    title: '',
    path: '',
    partDepth: 0,
    labelLanguage,
    isFirst: true,
    isLast: true,
  };
}

export function listChildNodes(parent: OutlineNode): OutlineNode[] {
  const { partDepth, labelLanguage } = parent;
  const isAlternative = parent.question.alternatives.length > 0;
  return getChildQuestions(parent.question).map((question, index, siblings) => {
    const title = isAlternative
      ? t('structure.alternativeTitle', { number: index + 1 })
      : t('structure.partTitle', { label: formatPartLabel(index, partDepth, labelLanguage) });
    return {
      question,
      title,
      path: qualifyLabel(parent, title),
      partDepth: partDepth + (isAlternative ? 0 : 1),
      labelLanguage,
      isFirst: index === 0,
      isLast: index === siblings.length - 1,
    };
  });
}

function flattenNode(node: OutlineNode): OutlineNode[] {
  return [node, ...listChildNodes(node).flatMap(flattenNode)];
}

/** Falls back to the root when `questionId` has been removed. */
export function findOutlineNode(
  root: Question,
  questionId: string,
  labelLanguage: LabelLanguage,
): OutlineNode {
  const rootNode = createRootNode(root, labelLanguage);
  return flattenNode(rootNode).find(({ question }) => question.id === questionId) ?? rootNode;
}

export function canAddPart({ question, partDepth }: OutlineNode): boolean {
  return question.alternatives.length === 0 && partDepth < MAX_PART_DEPTH;
}

export function getAddPartLabel({ partDepth }: OutlineNode): string {
  return t(partDepth === 0 ? 'structure.addPart' : 'structure.addSubPart');
}
