import type { Dataset } from './dataset';
import type { Inspection } from './records';
import type { Change } from './wire';

type Changed = Pick<Change, 'entity' | 'entityId'>;

function inspectionIdOf(data: Dataset, { entity, entityId }: Changed): string | undefined {
  switch (entity) {
    case 'inspection':
      return entityId;
    case 'finding':
    case 'signature':
    case 'seal':
      return data.get(entity, entityId)?.inspectionId;
    case 'followUp':
      return data.get('finding', data.get(entity, entityId)?.findingId)?.inspectionId;
    case 'photo':
      return data.get('finding', data.get(entity, entityId)?.ownerId)?.inspectionId;
    default:
      return undefined;
  }
}

/** The inspections that any of these changed records or files belong to, newest first. */
export function inspectionsWith(
  data: Dataset,
  records: readonly Changed[],
  files: readonly string[],
): Inspection[] {
  const holders = files.flatMap((key): Changed[] => [
    ...[...data.where('photo', 'remoteKey', key), ...data.where('photo', 'printKey', key)].map(({ id }) => ({
      entity: 'photo' as const,
      entityId: id,
    })),
    ...data.where('seal', 'bodyKey', key).map(({ id }) => ({ entity: 'seal' as const, entityId: id })),
  ]);
  const ids = new Set([...records, ...holders].map((record) => inspectionIdOf(data, record)));
  return [...ids]
    .flatMap((id) => data.get('inspection', id) ?? [])
    .sort((a, b) => b.date.localeCompare(a.date));
}
