export { SignReport as default } from '@/components/signing/SignReport';
