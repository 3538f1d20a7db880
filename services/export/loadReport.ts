import { sealedReport, type Report } from '@/domain/report';
import { draftReport, sealsOf } from '@/domain/seals';
import { fetchFile } from '../media/files';
import { dataset } from '../store';

/**
 * What an export prints: the given seal, else the current one, else the draft.
 * Undefined while the seal's file is neither on this device nor to be had from the server.
 */
export async function loadReport(inspectionId: string, sealId?: string): Promise<Report | undefined> {
  const data = dataset();
  const seal = sealId ? data.require('seal', sealId) : sealsOf(data, inspectionId)[0];
  if (!seal) return draftReport(data, inspectionId);
  const body = await fetchFile(seal.bodyKey);
  return body && sealedReport(new TextDecoder().decode(body), seal.fingerprint);
}
