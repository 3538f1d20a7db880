// Import values from takumi-pdf only: a module shared with the app is moved out of the worker's bundle.
import startEngine, { PdfRenderer } from 'takumi-pdf/no-init';
import type { Manuscript } from './manuscript';

/** Without a job, the worker only loads the engine and the fonts. */
export interface Order {
  engine: string;
  fonts: { name: string; weight: number; url: string }[];
  /** Rendered and thrown away: browsers optimise WebAssembly only once it has run. */
  rehearsal?: Manuscript;
  job?: Manuscript;
}

export type Outcome = { bytes: Uint8Array } | { failure: string };

let engine: Promise<PdfRenderer> | undefined;
const registered = new Map<string, Promise<unknown>>();

async function register({ url, ...face }: Order['fonts'][number]): Promise<unknown> {
  const data = await (await fetch(url)).arrayBuffer();
  return (await engine!).registerFont({ ...face, data });
}

async function work({ engine: url, fonts, rehearsal, job }: Order): Promise<void> {
  engine ??= startEngine({ module_or_path: url }).then(() => new PdfRenderer());
  for (const font of fonts) if (!registered.has(font.url)) registered.set(font.url, register(font));
  await Promise.all(registered.values());
  const renderer = await engine;
  if (rehearsal) await renderer.render(rehearsal.html, rehearsal.options);
  if (!job) return;
  const bytes = await renderer.render(job.html, job.options);
  self.postMessage({ bytes } satisfies Outcome, { transfer: [bytes.buffer as ArrayBuffer] });
}

self.onmessage = ({ data }: MessageEvent<Order>) =>
  work(data).catch((error) => self.postMessage({ failure: String(error) } satisfies Outcome));
