export { DeviceEditor as default } from '@/components/clients/DeviceEditor';
