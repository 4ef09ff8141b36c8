import type { AsyncValue } from '@/hooks/app/useAsyncValue';
import { useRecordSummaries } from '@/hooks/storage/useRecordSummaries';
import type { DocumentSummary } from '@/lib/document/documentSummary';
import { DOCUMENT_RECORD, listDocumentSummaries } from '@/lib/storage/documentRepository';

export function useDocumentSummaries(): AsyncValue<DocumentSummary[]> {
  return useRecordSummaries(DOCUMENT_RECORD, listDocumentSummaries);
}
