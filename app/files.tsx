export { RecentFilesPanel as default } from '@/components/panels/reader/RecentFilesPanel';
