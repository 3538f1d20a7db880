export { ClientFile as default } from '@/components/clients/ClientFile';
