import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Loads the export screen while the inspection is open. `Rehearsal` stands in for it until then. */
export function useExportAhead(inspectionId: string): void {
  useFocusEffect(
    useCallback(() => {
      router.prefetch(`/inspections/${inspectionId}/export`);
    }, [inspectionId]),
  );
}
