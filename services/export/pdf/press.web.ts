import { Asset } from 'expo-asset';
import type { Family } from '@/reports/fonts';
import { fontFiles } from './fontFiles';
import { manuscriptOf } from './manuscript';
import type { Order, Outcome } from './press.worker';
import type { OpenPress } from './types';

const addressOf = (asset: number): string => new URL(Asset.fromModule(asset).uri, window.location.href).href;

const toolsFor = (families: readonly Family[]): Order => ({
  engine: addressOf(require('takumi-pdf/takumi_pdf_wasm_bg.wasm')),
  fonts: families.flatMap((name) =>
    Object.entries(fontFiles[name]).map(([weight, asset]) => ({
      name,
      weight: Number(weight),
      url: addressOf(asset),
    })),
  ),
});

/** takumi-pdf in a worker of its own, so that the screen stays alive and ending it frees all its memory. */
export const openPress: OpenPress = (families, signal) => {
  const worker = new Worker(new URL('./press.worker', window.location.href));
  const outcome = new Promise<Outcome>((resolve) => {
    worker.onmessage = ({ data }: MessageEvent<Outcome>) => resolve(data);
    worker.onerror = ({ message }) => resolve({ failure: message });
    signal.addEventListener('abort', () => resolve({ failure: 'Cancelled' }));
  }).finally(() => worker.terminate());
  worker.postMessage(toolsFor(families));

  return async (setting, pictures) => {
    const order: Order = {
      ...toolsFor(setting.families),
      job: manuscriptOf(setting, pictures),
    };
    worker.postMessage(
      order,
      [...pictures.values()].map((bytes) => bytes.buffer as ArrayBuffer),
    );
    const result = await outcome;
    if ('failure' in result) throw new Error(result.failure);
    return result;
  };
};
