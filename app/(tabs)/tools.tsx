export { ToolsPanel as default } from '@/components/panels/tools/ToolsPanel';
