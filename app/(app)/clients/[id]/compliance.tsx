export { ComplianceExport as default } from '@/components/export';
