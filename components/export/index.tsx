import { lazy, Suspense, type ReactElement } from 'react';
import { Spinner } from '@/components/ui/Spinner';

// What several routes import is bundled with the first screen. One dynamic import keeps the templates out of it.
function onDemand(name: keyof typeof import('./screens')): () => ReactElement {
  const Screen = lazy(async () => ({ default: (await import('./screens'))[name] }));
  return function OnDemand() {
    return (
      <Suspense fallback={<Spinner />}>
        <Screen />
      </Suspense>
    );
  };
}

export const InspectionExport = onDemand('InspectionExport');
export const ComplianceExport = onDemand('ComplianceExport');
export const PlanExport = onDemand('PlanExport');
