import { create } from 'zustand';
import type { OfflineApp } from './offlineApp';

/** Lets the first screen load before the rest of the app is fetched. */
const AFTER_START = 500;

export const useOfflineApp = create<OfflineApp>(() => ({ ready: false }));

async function install(workers: ServiceWorkerContainer): Promise<void> {
  void workers.ready.then(() => useOfflineApp.setState({ ready: true }));
  const registration = await workers.register('/sw.js');
  const offer = (): void => {
    const { waiting, active } = registration;
    if (!waiting || !active) return;
    workers.oncontrollerchange = () => window.location.reload();
    useOfflineApp.setState({ update: () => waiting.postMessage({ type: 'SKIP_WAITING' }) });
  };
  const follow = (): void => registration.installing?.addEventListener('statechange', offer);
  registration.addEventListener('updatefound', follow);
  follow();
  offer();
}

if ('serviceWorker' in navigator && !__DEV__) {
  // Registering fails while offline, and the next start tries again.
  setTimeout(() => install(navigator.serviceWorker).catch(() => undefined), AFTER_START);
}
