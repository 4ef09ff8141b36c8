export { PapersPanel as default } from '@/components/panels/papers/PapersPanel';
