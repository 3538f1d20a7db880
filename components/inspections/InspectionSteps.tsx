import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Steps } from '@/components/ui/Steps';

const STEPS = [
  { key: 'kind.inspection', path: '' },
  { key: 'signing.sign', path: '/sign' },
  { key: 'inspection.export', path: '/export' },
] as const;

interface Props {
  inspectionId: string;
  /** 0 for the inspection, 1 for signing, 2 for the export. */
  current: number;
  /** Every step of a signed report can be visited. */
  signed?: boolean;
}

/** Inspection → Sign → Export. An earlier step leads back to its screen. */
export function InspectionSteps({ inspectionId, current, signed }: Props): ReactElement {
  const { t } = useTranslation();
  const steps = STEPS.map(({ key, path }, index) => {
    const address = `/inspections/${inspectionId}${path}` as const;
    if (index < current) return { label: t(key), onPress: () => router.dismissTo(address) };
    return { label: t(key), onPress: signed ? () => router.push(address) : undefined };
  });
  return <Steps steps={steps} current={current} />;
}
