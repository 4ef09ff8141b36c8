export { DocumentsPanel as default } from '@/components/panels/documents/DocumentsPanel';
