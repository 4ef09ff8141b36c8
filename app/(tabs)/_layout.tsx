export { TabNavigator as default } from '@/components/panels/app/TabNavigator';
