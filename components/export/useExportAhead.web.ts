import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Loads the export screen and warms up its print engine while an export is the `likely` next step. */
export function useExportAhead(inspectionId: string, likely: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (likely) router.prefetch(`/inspections/${inspectionId}/export`);
    }, [inspectionId, likely]),
  );
}
