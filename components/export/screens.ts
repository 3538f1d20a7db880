export { ComplianceExport } from './ComplianceExport';
export { InspectionExport } from './InspectionExport';
export { PlanExport } from './PlanExport';
export { Rehearsal } from './Rehearsal';
