import type { Command } from './commands/edits';
import { defaultRiskLevelId, deleteFinding } from './commands/findings';
import type { Dataset } from './dataset';
import { findingsOf, photosOf } from './findings';
import { byStamp } from './order';
import { personKey } from './panel/worklist';

/** The people most lately made responsible at a client, each once however the name was typed. */
export function recentPeople(data: Dataset, clientId: string, most: number): string[] {
  const mentions = [
    ...data.where('finding', 'clientId', clientId),
    ...data.where('followUp', 'clientId', clientId),
  ];
  const latest = new Map<string, (typeof mentions)[number]>();
  for (const mention of mentions) {
    const key = personKey(mention.responsible ?? '');
    if (!key) continue;
    const known = latest.get(key);
    if (!known || byStamp(known, mention) < 0) latest.set(key, mention);
  }
  return [...latest.values()]
    .sort((a, b) => byStamp(b, a))
    .slice(0, most)
    .map((mention) => mention.responsible!.trim());
}

/** Deletes a finding in which nothing is written, chosen or photographed. */
export const dropIfBlank =
  (id: string): Command =>
  (data, context) => {
    const finding = data.get('finding', id);
    if (!finding || photosOf(data, finding).length > 0) return [];
    const { description, responsible, location, action, deadline } = finding;
    const written = [description, responsible, location, action, deadline].some((value) => value?.trim());
    const chosen = finding.riskLevelId !== defaultRiskLevelId(data) || finding.status !== 'open';
    return written || chosen ? [] : deleteFinding(id)(data, context);
  };

/** A finding's number in its report. One that does not exist yet comes last. */
export function numberOf(data: Dataset, inspectionId: string, findingId: string): number {
  const findings = findingsOf(data, inspectionId);
  return findings.findIndex(({ id }) => id === findingId) + 1 || findings.length + 1;
}
