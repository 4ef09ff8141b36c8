export { OmrListPanel as default } from '@/components/panels/omr/OmrListPanel';
