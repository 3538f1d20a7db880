import { erase, type Command } from './edits';
import { eraseInspection } from './inspections';
import { remove } from './records';

/** Deletes the client with all of its records that this device knows, signed reports included. */
export const deleteClient =
  (id: string): Command =>
  (data, context) => {
    const client = data.get('client', id);
    if (!client) return [];
    return [
      ...data.where('inspection', 'clientId', id).flatMap((inspection) => eraseInspection(data, inspection)),
      ...(['document', 'device', 'qualification', 'plan'] as const).flatMap((entity) =>
        data.where(entity, 'clientId', id).flatMap((record) => remove(entity, record.id)(data, context)),
      ),
      erase('client', client),
    ];
  };
