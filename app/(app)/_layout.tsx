export { Workspace as default } from '@/components/navigation/Workspace';
export { Crash as ErrorBoundary } from '@/components/navigation/Crash';
