import { withFollowUps } from './findings';
import type { Entity, Entry, FollowUp, RecordRef } from './records';

const to = (entity: Entity, id: string | null | undefined): RecordRef[] => (id ? [{ entity, id }] : []);

/** The record that this one is a part of. A part that was deleted with its owner returns with it. */
export function ownerOf({ entity, record }: Entry): RecordRef | undefined {
  if (entity === 'followUp') return to('finding', record.findingId)[0];
  if (entity === 'photo' && record.ownerType === 'finding') return to('finding', record.ownerId)[0];
  if (entity === 'seal' || entity === 'signature') return to('inspection', record.inspectionId)[0];
  return undefined;
}

/** The records that must exist while this one does. A finding needs only its current risk level. */
export function referencesOf(entry: Entry, followUps: readonly FollowUp[]): RecordRef[] {
  const owner = ownerOf(entry);
  const { entity, record } = entry;
  switch (entity) {
    case 'finding':
      return [
        ...to('client', record.clientId),
        ...to('inspection', record.inspectionId),
        ...to('riskLevel', withFollowUps(record, followUps).riskLevelId),
      ];
    case 'seal':
      return [
        ...to('inspection', record.inspectionId),
        ...record.findings.flatMap(({ id }) => to('finding', id)),
        ...record.photoIds.flatMap((id) => to('photo', id)),
      ];
    case 'document':
      return [...to('client', record.clientId), ...to('photo', record.fileId)];
    case 'plan':
      return [...to('client', record.clientId), ...to('photo', record.photoId)];
    case 'inspection':
    case 'device':
    case 'qualification':
      return to('client', record.clientId);
    case 'findingTemplate':
      return to('riskLevel', record.riskLevelId);
    default:
      return owner ? [owner] : [];
  }
}

/** The files behind a record, smallest first. */
export function mediaOf({ entity, record }: Entry): string[] {
  const keys =
    entity === 'photo'
      ? [record.printKey, record.remoteKey]
      : entity === 'seal'
        ? [record.bodyKey, record.logoKey]
        : entity === 'company'
          ? [record.logo?.key]
          : [];
  return [...new Set(keys.flatMap((key) => key ?? []))];
}
