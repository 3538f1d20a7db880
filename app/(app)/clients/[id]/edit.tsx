export { ClientEditor as default } from '@/components/clients/ClientEditor';
