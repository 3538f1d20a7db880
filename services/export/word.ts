import { create } from 'zustand';
import { imageKeysOf, WORD_TYPE, type WordRequest } from '@/domain/wordRequest';
import { reportFileName } from '@/reports/fileName';
import { callServer } from '../account';
import { ApiError } from '../api';
import { currentLanguage } from '../i18n';
import { getLocal, newId, updateLocal } from '../store';
import { workspace } from '../store/workspace';
import { deliver } from './deliver';
import { loadReport } from './loadReport';
import type { Delivery, OutgoingFile } from './types';

export const WORD_QUEUE = 'word/queue';

const TIMEOUT = 10 * 60_000;
/** No answer, an ended sign-in, or a proxy whose server is down: all pass without the user's help. */
const PASSING = [undefined, 401, 502, 503, 504];

export interface WordTarget {
  inspectionId: string;
  sealId?: string;
}

/** Stays in the queue until its file has been taken, so a restart makes the file again. */
export interface WordJob extends WordTarget {
  id: string;
  skipMissing: boolean;
}

export type WordProgress =
  | { state: 'queued' | 'waitingForPhotos' | 'working' }
  | { state: 'ready'; file: OutgoingFile }
  | { state: 'failed'; error: unknown };

/** By job. A job without an entry is queued. */
export const useWordProgress = create<Record<string, WordProgress | undefined>>(() => ({}));

const running = new Set<string>();
const queue = (): WordJob[] => getLocal<WordJob[]>(WORD_QUEUE) ?? [];
const note = (id: string, progress?: WordProgress) => useWordProgress.setState({ [id]: progress });

export const isFor = (job: WordTarget, { inspectionId, sealId }: WordTarget): boolean =>
  job.inspectionId === inspectionId && job.sealId === sealId;

async function fetchWord(job: WordJob, online: boolean): Promise<WordProgress> {
  const { inspectionId, sealId, skipMissing } = job;
  const { replica, user } = workspace();
  try {
    const report = await loadReport(inspectionId, sealId);
    if (!report) return { state: 'queued' };
    const uploading = imageKeysOf(report).some((key) => replica.tables.upload.get(key));
    if (online && uploading && !skipMissing) return { state: 'waitingForPhotos' };
    const data: WordRequest = { ...report, language: currentLanguage(), country: user.country, skipMissing };
    const bytes = await callServer<ArrayBuffer>({
      method: 'POST',
      url: '/export/docx',
      data,
      responseType: 'arraybuffer',
      timeout: TIMEOUT,
    });
    const name = reportFileName(report.content, 'docx');
    return { state: 'ready', file: { bytes: new Uint8Array(bytes), name, mimeType: WORD_TYPE } };
  } catch (error) {
    if (error instanceof ApiError && error.status === 409) return { state: 'waitingForPhotos' };
    if (error instanceof ApiError && PASSING.includes(error.status)) return { state: 'queued' };
    return { state: 'failed', error };
  }
}

async function run(job: WordJob, online: boolean): Promise<void> {
  running.add(job.id);
  // A job that keeps waiting for a photo does not flicker with every round.
  if (useWordProgress.getState()[job.id]?.state !== 'waitingForPhotos') note(job.id, { state: 'working' });
  const progress = await fetchWord(job, online);
  running.delete(job.id);
  note(job.id, queue().some(({ id }) => id === job.id) ? progress : undefined);
}

/** Queues the report, in place of an earlier request for it, and tries once. Resolves to the job's id. */
export async function requestWord(
  { inspectionId, sealId }: WordTarget,
  skipMissing = false,
): Promise<string> {
  const job: WordJob = { id: newId(), inspectionId, sealId, skipMissing };
  for (const { id } of queue().filter((other) => isFor(other, job))) note(id, undefined);
  note(job.id, { state: 'working' });
  await updateLocal<WordJob[]>(WORD_QUEUE, (jobs = []) => [
    ...jobs.filter((other) => !isFor(other, job)),
    job,
  ]);
  await run(job, false);
  return job.id;
}

/** Tries each waiting job. For when the server has just answered. */
export async function resumeWord(): Promise<void> {
  const waiting = queue().filter(({ id }) => {
    const { state } = useWordProgress.getState()[id] ?? { state: 'queued' };
    return !running.has(id) && (state === 'queued' || state === 'waitingForPhotos');
  });
  await Promise.all(waiting.map((job) => run(job, true)));
}

export async function dropWord(id: string): Promise<void> {
  await updateLocal<WordJob[]>(WORD_QUEUE, (jobs = []) => jobs.filter((job) => job.id !== id));
  note(id, undefined);
}

/** Hands over the job's file, if it is ready. The job stays if the user backs out of saving it. */
export async function takeWord(id: string): Promise<Delivery | undefined> {
  const progress = useWordProgress.getState()[id];
  if (progress?.state !== 'ready') return undefined;
  const delivery = await deliver(progress.file);
  if (delivery !== 'cancelled') await dropWord(id);
  return delivery;
}
