import { instantAt, justAfter, laterOf, type Instant } from '@/domain/dates';
import { SYNC_MARK, syncMark, type Device } from '../store/device';

/** Below this, a difference is the network's delay and not the clock's fault. */
const TOLERANCE = 1000;

/**
 * Learns the clock's error from an answer that the server gave at `now`. Unsent edits whose time cannot
 * have been true, being in the future or before the last contact, are stamped again.
 */
export async function correctClock(
  device: Device,
  now: Instant,
  asked: number,
  answered: number,
): Promise<void> {
  const { replica } = device;
  const clockOffset = Math.round(Date.parse(now) - (asked + answered) / 2);
  if (Math.abs(clockOffset - syncMark(replica).clockOffset) <= Math.max(TOLERANCE, answered - asked)) return;

  await replica.write((batch) => {
    const mark = syncMark(replica);
    const shift = clockOffset - mark.clockOffset;
    const present = instantAt(device.clock() + clockOffset);
    for (const op of replica.tables.op.all()) {
      const record = replica.data.get(op.entity, op.entityId);
      if (!op.edit || record?.updatedAt !== op.edit.stamp) continue;
      if (mark.checkedAt && op.edit.at >= mark.checkedAt && op.edit.at <= present) continue;
      const at = instantAt(Math.min(Date.parse(op.edit.at) + shift, Date.parse(present)));
      const stamp = laterOf(at, justAfter(op.edit.after));
      batch.put(op.entity, { ...record, updatedAt: stamp });
      batch.put('op', { ...op, edit: { ...op.edit, at, stamp } });
    }
    batch.setLocal(SYNC_MARK, { ...mark, clockOffset, checkedAt: now });
  });
}
