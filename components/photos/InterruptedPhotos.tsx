import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { findingAddress } from '@/components/inspections/openFinding';
import { attempt } from '@/components/ui/errors';
import { interruptedImages } from '@/services/media/pick';
import { useAttach } from './useAttach';

/** Android may end the app while its camera is open. This returns to that finding and attaches the photo. */
export function InterruptedPhotos(): null {
  const attach = useAttach();
  const resume = useEffectEvent(async () => {
    const interrupted = await interruptedImages();
    if (!interrupted) return;
    const { target, files } = interrupted;
    router.navigate(findingAddress(target.inspectionId, target.findingId));
    await attach(target, files);
  });
  useEffect(() => void attempt(() => resume()), []);
  return null;
}
