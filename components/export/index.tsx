import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Spinner } from '@/components/ui/Spinner';
import { useImported } from '@/hooks/useImported';

type Screens = typeof import('./screens');

const loadScreens = (): Promise<Screens> => import('./screens');

/** The report templates are imported on demand. */
function onDemand(name: keyof Screens): () => ReactElement | null {
  return function OnDemand() {
    const { module: screens, failure } = useImported(loadScreens);
    const focused = useIsFocused();
    const [opened, setOpened] = useState(false);
    if (focused && !opened) setOpened(true);

    if (!opened) return screens ? <screens.Rehearsal /> : null;
    if (failure) throw failure;
    if (!screens) return <Spinner />;
    const Screen = screens[name];
    return <Screen />;
  };
}

export const InspectionExport = onDemand('InspectionExport');
export const ComplianceExport = onDemand('ComplianceExport');
export const PlanExport = onDemand('PlanExport');
