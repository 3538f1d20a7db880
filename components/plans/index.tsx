import type { ReactElement } from 'react';
import { Spinner } from '@/components/ui/Spinner';
import { useImported } from '@/hooks/useImported';

const loadWizard = () => import('./PlanWizard');

/** Imported on demand, since no other screen needs the gesture library on web. */
export function PlanScreen(): ReactElement {
  const { module, failure } = useImported(loadWizard);
  if (failure) throw failure;
  return module ? <module.PlanWizard /> : <Spinner />;
}
