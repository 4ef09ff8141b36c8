import { i18n } from '@/lib/i18n';
import { createTextMatcher } from '@/lib/storage/textSearch';

export const PLAN_SECTIONS = ['objectives', 'activities', 'materials', 'homework'] as const;

export interface LessonPlan extends Record<(typeof PLAN_SECTIONS)[number], string> {
  id: string;
  nodeId: string | null;
  /** When blank, the name of the topic is shown. */
  title: string;
  plannedPeriods: number;
  updatedAt: number;
}

export interface LessonPlanSummary extends Pick<LessonPlan, 'id' | 'title' | 'plannedPeriods'> {
  topicName: string | null;
  /** The class that the topic is in. */
  rootNodeId: string | null;
  rootName: string | null;
  plannedLessonCount: number;
  taughtLessonCount: number;
}

export function createLessonPlan(
  id: string,
  updatedAt: number,
  fields: Partial<LessonPlan> = {},
): LessonPlan {
  return {
    nodeId: null,
    title: '',
    objectives: '',
    activities: '',
    materials: '',
    homework: '',
    plannedPeriods: 1,
    ...fields,
    id,
    updatedAt,
  };
}

export function getPlanTitle(title: string, topicName: string | null): string {
  return title.trim() || topicName || i18n.t('planner:plans.untitled');
}

export function searchLessonPlans(plans: LessonPlanSummary[], query: string): LessonPlanSummary[] {
  const isMatch = createTextMatcher(query);
  return plans.filter((plan) => isMatch([plan.title, plan.topicName, plan.rootName].join(' ')));
}
