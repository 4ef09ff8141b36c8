export { AppRoot as default } from '@/components/panels/app/AppRoot';
