import { router } from 'expo-router';

export function openDocument(documentId: string): void {
  router.navigate({ pathname: '/documents/[documentId]', params: { documentId } });
}

export function openDocumentPreview(documentId: string): void {
  router.navigate({ pathname: '/documents/[documentId]/preview', params: { documentId } });
}
