export { PlanExport as default } from '@/components/export';
