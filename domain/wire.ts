import type { Instant } from './dates';
import type { AnyRecord, Entity } from './records';

/** A delete is stamped just after the version that its device knew, so it loses to any edit it never saw. */
export interface Tombstone {
  updatedAt: Instant;
  /** On a part that went with its owner: the stamp of the owner's delete. It returns if the owner does. */
  withOwner?: Instant;
}

export type Change = { entity: Entity; entityId: string } & (
  | {
      op: 'upsert';
      payload: AnyRecord;
      /** From the server: someone tried to delete this record, and it stayed. */
      kept?: true;
    }
  | { op: 'delete'; payload: Tombstone }
);

export type OutboxOp = Change & { id: string; createdAt: Instant };

export interface PushAnswer {
  rejected: { id: string; reason: string }[];
  /** The server's version of each pushed record that did not end up as it was sent. */
  changes: Change[];
}

export interface PullAnswer {
  changes: Change[];
  since: Instant;
  more: boolean;
  now: Instant;
  epoch: string;
}
