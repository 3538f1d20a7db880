import { useEffect } from 'react';
import { rehearse } from '@/services/export/pdf';
import { useReportLocale } from './usePdf';

/** Stands in for an export screen that is loaded ahead but not open yet, and warms up the print engine. */
export function Rehearsal(): null {
  const locale = useReportLocale();
  useEffect(() => rehearse(locale), [locale]);
  return null;
}
