import type { Href } from 'expo-router';

/** The editor of a finding, which need not exist yet. */
export const findingAddress = (inspectionId: string, findingId: string): Href =>
  `/findings/${findingId}?inspection=${inspectionId}`;
