import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Spinner } from '@/components/ui/Spinner';

type Screens = typeof import('./screens');

let loaded: Screens | undefined;

/**
 * What several routes import is bundled with the first screen, so the templates are imported on demand.
 * `lazy` would do, but React holds back what it reveals for 300 ms.
 */
function onDemand(name: keyof Screens): () => ReactElement | null {
  return function OnDemand() {
    const [screens, setScreens] = useState(loaded);
    const [failure, setFailure] = useState<unknown>();
    useEffect(() => {
      import('./screens').then((module) => setScreens((loaded = module)), setFailure);
    }, []);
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
