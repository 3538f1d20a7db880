export { InspectionExport as default } from '@/components/export';
