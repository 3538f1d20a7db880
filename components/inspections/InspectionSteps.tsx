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
}

/** Inspection → Sign → Export. An earlier step leads back to its screen. */
export function InspectionSteps({ inspectionId, current }: Props): ReactElement {
  const { t } = useTranslation();
  const steps = STEPS.map(({ key, path }, index) => ({
    label: t(key),
    onPress: index < current ? () => router.dismissTo(`/inspections/${inspectionId}${path}`) : undefined,
  }));
  return <Steps steps={steps} current={current} />;
}
