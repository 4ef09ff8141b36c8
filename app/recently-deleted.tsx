export { RecentlyDeletedPanel as default } from '@/components/panels/backup/RecentlyDeletedPanel';
