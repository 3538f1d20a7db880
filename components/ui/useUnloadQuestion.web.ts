import { useEffect } from 'react';

export function useUnloadQuestion(atStake: boolean): void {
  useEffect(() => {
    if (!atStake) return;
    const ask = (event: BeforeUnloadEvent) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [atStake]);
}
