export { ClientStatusScreen as default } from '@/components/panel/detail/ClientStatusScreen';
