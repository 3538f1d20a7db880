export { TeamSettings as default } from '@/components/account/TeamSettings';
