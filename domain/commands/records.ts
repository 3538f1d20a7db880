import type { Dataset } from '../dataset';
import { COMPANY_ID, type Photo } from '../records';
import { erase, insert, keepBooks, patch, type Command, type Context, type Edit, type Fields } from './edits';

/** Records that signing puts no rule on. */
type Plain = 'client' | 'document' | 'device' | 'qualification' | 'plan' | 'findingTemplate';

/** A picked file whose bytes are already stored on the device. */
export type StoredFile = Pick<Photo, 'remoteKey' | 'printKey' | 'fileName' | 'mimeType'> &
  Partial<Pick<Photo, 'width' | 'height'>>;

/** Creates the record, or changes the given fields of it. Pass an existing record only what the user changed. */
export const save =
  <E extends Plain>(entity: E, id: string, fields: Fields<E>): Command =>
  (data, context) => {
    const record = data.get(entity, id);
    if (record) return patch(entity, record, fields, context);
    if ('clientId' in fields) data.require('client', String(fields.clientId));
    return [
      insert(entity, id, entity === 'client' ? { createdAt: context.now, ...fields } : fields, context),
    ];
  };

/** Saves a document or plan together with a newly picked file. Null removes a document's attachment. */
export const saveWithFile =
  <E extends 'document' | 'plan'>(
    entity: E,
    id: string,
    fields: Fields<E>,
    file: StoredFile | null,
  ): Command =>
  (data, context) => {
    const fileId = file && context.newId();
    return [
      ...(fileId ? [insert('photo', fileId, { ...file, ownerType: entity, ownerId: id }, context)] : []),
      ...save(entity, id, { ...fields, [entity === 'plan' ? 'photoId' : 'fileId']: fileId })(data, context),
      ...eraseFiles(data, id),
    ];
  };

/** The file that a document or plan names, and any that lost a conflict and still name their owner. */
function eraseFiles(data: Dataset, ownerId: string): Edit[] {
  const named = data.get(
    'photo',
    data.get('plan', ownerId)?.photoId ?? data.get('document', ownerId)?.fileId,
  );
  const files = new Set([...(named ? [named] : []), ...data.where('photo', 'ownerId', ownerId)]);
  return [...files].map((photo) => erase('photo', photo));
}

export const remove =
  (entity: Exclude<Plain, 'client'>, id: string): Command =>
  (data) => {
    const record = data.get(entity, id);
    if (!record) return [];
    return [
      erase(entity, record),
      ...(entity === 'document' || entity === 'plan' ? eraseFiles(data, id) : []),
    ];
  };

export const saveCompany =
  (fields: Fields<'company'>): Command =>
  (data: Dataset, context: Context) => {
    const company = data.get('company', COMPANY_ID);
    return company
      ? patch('company', company, fields, context)
      : [insert('company', COMPANY_ID, fields, context)];
  };

export const countTemplateUse =
  (id: string): Command =>
  (data) => {
    const template = data.get('findingTemplate', id);
    return template ? [keepBooks('findingTemplate', template, { useCount: template.useCount + 1 })] : [];
  };
