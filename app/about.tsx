export { AboutPanel as default } from '@/components/panels/backup/AboutPanel';
