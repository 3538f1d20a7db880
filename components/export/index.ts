import { lazy } from 'react';

// What several routes import is bundled with the first screen. One dynamic import keeps the templates out of it.
const screen = (name: keyof typeof import('./screens')) =>
  lazy(async () => ({ default: (await import('./screens'))[name] }));

export const InspectionExport = screen('InspectionExport');
export const ComplianceExport = screen('ComplianceExport');
export const PlanExport = screen('PlanExport');
