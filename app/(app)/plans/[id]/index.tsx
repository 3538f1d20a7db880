export { PlanWizard as default } from '@/components/plans/PlanWizard';
