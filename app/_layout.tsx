export { Root as default } from '@/components/navigation/Root';
export { Crash as ErrorBoundary } from '@/components/navigation/Crash';
