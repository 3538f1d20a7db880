export { Workspace as default } from '@/components/navigation/Workspace';
