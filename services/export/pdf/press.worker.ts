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

interface Engine {
  renderer: PdfRenderer;
  /** Grows the engine's memory in one step. Left alone it takes thousands, and each sets off a garbage collection. */
  reserve(bytes: number): void;
}

let engine: Promise<Engine> | undefined;
const registered = new Map<string, Promise<unknown>>();

async function register({ url, ...face }: Order['fonts'][number]): Promise<unknown> {
  const data = await (await fetch(url)).arrayBuffer();
  return (await engine!).renderer.registerFont({ ...face, data });
}

async function start(url: string): Promise<Engine> {
  const { __wbindgen_malloc: take, __wbindgen_free: giveBack } = await startEngine({ module_or_path: url });
  return { renderer: new PdfRenderer(), reserve: (bytes) => giveBack(take(bytes, 1), bytes, 1) };
}

async function work({ engine: url, fonts, rehearsal, job }: Order): Promise<void> {
  engine ??= start(url);
  for (const font of fonts) if (!registered.has(font.url)) registered.set(font.url, register(font));
  await Promise.all(registered.values());
  const { renderer, reserve } = await engine;
  if (rehearsal) await renderer.render(rehearsal.html, rehearsal.options);
  if (!job) return;
  reserve(job.memory);
  const bytes = await renderer.render(job.html, job.options);
  self.postMessage({ bytes } satisfies Outcome, { transfer: [bytes.buffer as ArrayBuffer] });
}

self.onmessage = ({ data }: MessageEvent<Order>) =>
  work(data).catch((error) => self.postMessage({ failure: String(error) } satisfies Outcome));
