import { router } from 'expo-router';

export function openPaper(paperId: string): void {
  router.navigate({ pathname: '/papers/[paperId]', params: { paperId } });
}

export function openPaperPreview(paperId: string): void {
  router.navigate({ pathname: '/papers/[paperId]/preview', params: { paperId } });
}

export function openQuestion(paperId: string, questionId: string): void {
  router.navigate({
    pathname: '/papers/[paperId]/questions/[questionId]',
    params: { paperId, questionId },
  });
}

export function openNewQuestion(paperId: string, sectionId: string): void {
  router.navigate({
    pathname: '/papers/[paperId]/questions/[questionId]',
    params: { paperId, questionId: 'new', sectionId },
  });
}
