import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { isSigned } from '@/domain/seals';
import { useDataset } from '@/hooks/useDataset';
import { rehearse } from '@/services/export/pdf';
import { useReportLocale } from './usePdf';

/** Stands in for an export screen that is loaded ahead. Once the report is signed, it warms up the print engine. */
export function Rehearsal(): null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const signed = isSigned(useDataset(), id);
  const locale = useReportLocale();
  useEffect(() => {
    if (signed) rehearse(locale);
  }, [signed, locale]);
  return null;
}
