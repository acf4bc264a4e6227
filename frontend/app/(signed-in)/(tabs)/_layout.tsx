export { TabShell as default } from '@/src/components/shell/TabShell';
