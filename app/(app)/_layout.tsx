export { Workspace as default } from '@/components/navigation/Workspace';
export { ScreenCrash as ErrorBoundary } from '@/components/navigation/Crash';
