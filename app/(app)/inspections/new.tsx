export { NewInspection as default } from '@/components/inspections/NewInspection';
