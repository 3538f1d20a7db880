export { FindingEditor as default } from '@/components/inspections/FindingEditor';
