/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles an asset when it is required. */
import { Asset } from 'expo-asset';
import type { Family } from '@/reports/fonts';
import { fontFiles } from './fontFiles';
import { manuscriptOf } from './manuscript';
import type { Order, Outcome } from './press.worker';
import type { OpenPress, WarmPress } from './types';

const SPARE_MILLISECONDS = 5 * 60_000;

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

/** takumi-pdf runs in a worker for each PDF: the screen stays alive, and ending it frees all its memory. */
function startWorker() {
  const worker = new Worker(new URL('./press.worker', window.location.href));
  let end!: (outcome: Outcome) => void;
  const outcome = new Promise<Outcome>((resolve) => (end = resolve)).finally(() => worker.terminate());
  worker.onmessage = ({ data }: MessageEvent<Outcome>) => end(data);
  worker.onerror = ({ message }) => end({ failure: message });
  return { worker, outcome, stop: () => end({ failure: 'Stopped' }) };
}

/** A warm worker that the next export takes over. */
let spare: ReturnType<typeof startWorker> | undefined;

export const warmPress: WarmPress = (sample) => {
  if (spare) return;
  const warm = (spare = startWorker());
  const order: Order = { ...toolsFor(sample.families), rehearsal: manuscriptOf(sample, new Map()) };
  warm.worker.postMessage(order);
  setTimeout(() => spare === warm && warm.stop(), SPARE_MILLISECONDS);
  void warm.outcome.then(() => spare === warm && (spare = undefined));
};

export const openPress: OpenPress = (families, signal) => {
  const { worker, outcome, stop } = spare ?? startWorker();
  spare = undefined;
  signal.addEventListener('abort', stop);
  worker.postMessage(toolsFor(families));

  return async (setting, pictures) => {
    const order: Order = { ...toolsFor(setting.families), job: manuscriptOf(setting, pictures) };
    worker.postMessage(
      order,
      [...pictures.values()].map((bytes) => bytes.buffer as ArrayBuffer),
    );
    const result = await outcome;
    if ('failure' in result) throw new Error(result.failure);
    return result;
  };
};
