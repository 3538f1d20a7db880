import { limits } from '@/config/limits';
import type { Dataset } from '../dataset';
import { RuleError } from '../errors';
import { currentFinding, findingsOf, followUpsOf, photosOf, riskLevelsOf, type Tracked } from '../findings';
import { moved } from '../order';
import type { Finding } from '../records';
import { guardDraft, guardEditable, guardSignatures, isSigned } from '../seals';
import { changedFields, erase, insert, keepBooks, patch, renumber } from './edits';
import type { Command, Context, Edit } from './edits';
import type { StoredFile } from './records';

export type FindingFields = Partial<Tracked & Pick<Finding, 'description' | 'location' | 'action'>>;

/** A new finding starts at the middle level, or the milder of two. */
export function defaultRiskLevelId(data: Dataset): string | undefined {
  const levels = riskLevelsOf(data);
  return levels[Math.floor((levels.length - 1) / 2)]?.id;
}

function newFinding(
  data: Dataset,
  inspectionId: string,
  id: string,
  fields: Partial<Finding>,
  context: Context,
): Edit {
  const { clientId } = data.require('inspection', inspectionId);
  guardEditable(data, inspectionId);
  const siblings = data.where('finding', 'inspectionId', inspectionId);
  if (siblings.length >= limits.findingsPerInspection) throw new RuleError('findingLimit');
  const order = Math.max(0, ...siblings.map((sibling) => sibling.order)) + 1;
  const riskLevelId = data.get('riskLevel', fields.riskLevelId)?.id ?? defaultRiskLevelId(data);
  return insert('finding', id, { ...fields, inspectionId, clientId, riskLevelId, order }, context);
}

function newFollowUp(
  data: Dataset,
  finding: Finding,
  fields: Partial<Tracked>,
  note: string,
  context: Context,
): Edit[] {
  const changes = changedFields(currentFinding(data, finding), fields);
  if (Object.keys(changes).length === 0 && !note) return [];
  const followUp = { ...changes, findingId: finding.id, clientId: finding.clientId, by: context.userName };
  const last = followUpsOf(data, finding.id).at(-1);
  return [
    insert('followUp', context.newId(), { ...followUp, note: note || undefined }, context, last?.updatedAt),
  ];
}

/** Once a finding is signed or has a follow-up, a change to a tracked field is another follow-up. */
export function reviseFinding(
  data: Dataset,
  finding: Finding,
  fields: FindingFields,
  context: Context,
): Edit[] {
  const { description, location, action, ...tracked } = fields;
  const followed =
    isSigned(data, finding.inspectionId) || data.where('followUp', 'findingId', finding.id).length > 0;
  const edits = patch('finding', finding, followed ? { description, location, action } : fields, context);
  if (edits.length > 0) guardDraft(data, finding.inspectionId);
  return followed ? [...edits, ...newFollowUp(data, finding, tracked, '', context)] : edits;
}

/** Creates the finding, or changes the given fields of it. */
export const saveFinding =
  (inspectionId: string, id: string, fields: FindingFields): Command =>
  (data, context) => {
    const finding = data.get('finding', id);
    if (!finding) return [newFinding(data, inspectionId, id, fields, context)];
    if (fields.riskLevelId) data.require('riskLevel', fields.riskLevelId);
    const edits = reviseFinding(data, finding, fields, context);
    if (edits.length > 0) guardSignatures(data, [finding.inspectionId]);
    return edits;
  };

/** Closes, reopens, postpones or reassigns findings, signed or not, leaving their reports as they are. */
export const followUp =
  (findingIds: readonly string[], fields: Partial<Tracked>, note = ''): Command =>
  (data, context) => {
    if (fields.riskLevelId) data.require('riskLevel', fields.riskLevelId);
    const findings = findingIds.map((id) => data.require('finding', id));
    const changing = findings.filter(
      (one) => Object.keys(changedFields(currentFinding(data, one), fields)).length > 0,
    );
    guardSignatures(
      data,
      changing.map((finding) => finding.inspectionId),
    );
    return findings.flatMap((finding) => newFollowUp(data, finding, fields, note.trim(), context));
  };

/** Creates the finding if it does not exist yet. A photo whose id is already attached is skipped. */
export const addPhotos =
  (inspectionId: string, findingId: string, picked: readonly (StoredFile & { id: string })[]): Command =>
  (data, context) => {
    const finding = data.get('finding', findingId);
    const fresh = picked.filter(({ id }) => !finding?.photoIds.includes(id));
    if (fresh.length === 0) return [];
    const held = finding ? photosOf(data, finding).length : 0;
    if (held + fresh.length > limits.photosPerFinding) throw new RuleError('photoLimit');
    if (finding) guardEditable(data, finding.inspectionId);
    const photoIds = [...(finding?.photoIds ?? []), ...fresh.map(({ id }) => id)];
    return [
      finding
        ? keepBooks('finding', finding, { photoIds })
        : newFinding(data, inspectionId, findingId, { photoIds }, context),
      ...fresh.map(({ id, ...file }) =>
        insert('photo', id, { ...file, ownerType: 'finding', ownerId: findingId }, context),
      ),
    ];
  };

export const removePhoto =
  (findingId: string, photoId: string): Command =>
  (data) => {
    guardEditable(data, data.require('finding', findingId).inspectionId);
    const photo = data.get('photo', photoId);
    return photo ? [erase('photo', photo)] : [];
  };

/** A negative step moves it towards the top. */
export const moveFinding =
  (id: string, step: number): Command =>
  (data, context) => {
    const { inspectionId } = data.require('finding', id);
    guardEditable(data, inspectionId);
    const stored = moved(findingsOf(data, inspectionId), id, step).map((one) =>
      data.require('finding', one.id),
    );
    return renumber('finding', stored, context);
  };

/** Parts come before their owner, so the server never sees a part without it. */
export const eraseFinding = (data: Dataset, finding: Finding): Edit[] => [
  ...data.where('followUp', 'findingId', finding.id).map((part) => erase('followUp', part, finding)),
  ...[...new Set([...photosOf(data, finding), ...data.where('photo', 'ownerId', finding.id)])].map((part) =>
    erase('photo', part, finding),
  ),
  erase('finding', finding),
];

export const deleteFinding =
  (id: string): Command =>
  (data) => {
    const finding = data.get('finding', id);
    if (!finding) return [];
    guardEditable(data, finding.inspectionId);
    return eraseFinding(data, finding);
  };
