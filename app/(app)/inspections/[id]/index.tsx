export { InspectionEditor as default } from '@/components/inspections/InspectionEditor';
