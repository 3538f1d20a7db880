export { DocumentEditor as default } from '@/components/clients/DocumentEditor';
