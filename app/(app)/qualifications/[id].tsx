export { QualificationEditor as default } from '@/components/clients/QualificationEditor';
