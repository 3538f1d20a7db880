import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf, type Day } from '@/domain/dates';

/** Timers stand still while a device sleeps, and its clock or zone can be changed. */
const LONGEST_WAIT = 30_000;

function subscribe(changed: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    changed();
    timer = setTimeout(tick, Math.min(LONGEST_WAIT, startOfTomorrow().getTime() - Date.now()));
  };
  tick();
  const waking = AppState.addEventListener('change', changed);
  return () => {
    clearTimeout(timer);
    waking?.remove();
  };
}

/** The device's local day. It moves at midnight. */
export const useToday = (): Day => useSyncExternalStore(subscribe, () => dayOf(new Date()));
