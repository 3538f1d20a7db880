import { useMemo } from 'react';
import { dateOf, plusDays, type Day } from '@/domain/dates';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

/** Nearer than this, a date that is known to be past, or known to be ahead, is clear without its year. */
const NEAR_DAYS = 300;

export function useShortDay(): (day: Day) => string {
  const format = useFormat();
  const today = useToday();
  return useMemo(() => {
    const short = new Intl.DateTimeFormat(format.locale, { day: 'numeric', month: 'short' });
    const [first, last] = [plusDays(today, -NEAR_DAYS), plusDays(today, NEAR_DAYS)];
    return (day) => (day >= first && day <= last ? short.format(dateOf(day)) : format.day(day));
  }, [format, today]);
}
