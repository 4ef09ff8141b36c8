export const SYLLABUS_LEVELS = ['class', 'subject', 'unit', 'chapter', 'topic'] as const;
export type SyllabusLevel = (typeof SYLLABUS_LEVELS)[number];

export const MAX_PLANNED_PERIODS = 999;

export interface NodeFields {
  level: SyllabusLevel;
  name: string;
  /** When 0, the sum of the children's planned periods applies. */
  plannedPeriods: number;
}

export interface SyllabusNode extends NodeFields {
  id: string;
  parentId: string | null;
}

/** A node that is not yet stored, with its descendants. */
export interface SubtreeDraft extends NodeFields {
  children: SubtreeDraft[];
}

/** Returns the levels allowed under `parentLevel`, or at the root for `null`. Any may be skipped. */
export function getChildLevels(parentLevel: SyllabusLevel | null): SyllabusLevel[] {
  return SYLLABUS_LEVELS.slice(parentLevel ? SYLLABUS_LEVELS.indexOf(parentLevel) + 1 : 0);
}
