import { router } from 'expo-router';

/** Copies the paper to a new document and opens that in the page editor. */
export function openPaperAsDocument(paperId: string): void {
  router.navigate({ pathname: '/papers/[paperId]/document', params: { paperId } });
}
