export { SyncDetails as default } from '@/components/account/SyncDetails';
