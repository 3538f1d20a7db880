import { ValidationError } from 'yup';
import { limits } from '@/config/limits';
import { instantAt } from './dates';
import { RuleError, type RuleCode } from './errors';
import { schemas, type Entity, type Records } from './records';

export const STAMPS = ['updatedAt', 'restoredAt', 'movedAt'];
const TYPE_ERRORS = ['typeError', 'nullable'];

/**
 * The record with its defaults filled in and its stamps in comparable form, or a `RuleError` that names
 * the field. Fields that this release does not know are kept.
 */
export function parseRecord<E extends Entity>(entity: E, input: object): Records[E] {
  const json = JSON.stringify(input);
  if (json.length > limits.recordLength) throw new RuleError('tooBig');
  const schema = schemas[entity];
  const record = JSON.parse(json) as Record<string, unknown>;
  for (const [field, value] of Object.entries(schema.getDefault())) {
    if (value !== undefined) record[field] ??= value;
  }
  try {
    schema.validateSync(record, { strict: true, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const code = TYPE_ERRORS.includes(error.type ?? '') ? 'invalid' : (error.message as RuleCode);
    throw new RuleError(code, { field: error.path });
  }
  for (const field of STAMPS) {
    const stamp = record[field];
    if (field in schema.fields && typeof stamp === 'string') record[field] = instantAt(Date.parse(stamp));
  }
  return record as Records[E];
}
