export { BackupPanel as default } from '@/components/panels/backup/BackupPanel';
