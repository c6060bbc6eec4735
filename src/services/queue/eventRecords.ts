import {stampEventSchema} from '@countermark/contract';
import {z} from 'zod';
import type {RecordStore} from '../storage/RecordStore';
import {UNREADABLE} from '../storage/recordFormat';

const KEY_PREFIX = 'event:';

// `sending` is never stored, so an event that was in flight at a kill is `queued` at the next launch.
const eventRecordSchema = z.object({
  state: z.enum(['queued', 'applied', 'rejected']),
  event: stampEventSchema,
  // Kept here because the team list drops a person who is deactivated.
  staffName: z.string(),
  rejectCode: z.string().optional(),
});
export type EventRecord = z.infer<typeof eventRecordSchema>;

export function eventKey(id: string): string {
  return KEY_PREFIX + id;
}

interface StoredEvents extends Record<EventRecord['state'], EventRecord[]> {
  unreadableIds: string[];
}

function byOccurrence(
  {event: a}: EventRecord,
  {event: b}: EventRecord,
): number {
  return a.occurredAt < b.occurredAt ? -1 : Number(a.occurredAt > b.occurredAt);
}

/** Every event on the phone by state, oldest first. */
export async function readStoredEvents(
  store: RecordStore,
): Promise<StoredEvents> {
  const stored: StoredEvents = {
    queued: [],
    applied: [],
    rejected: [],
    unreadableIds: [],
  };
  const keys = await store.keys(KEY_PREFIX);
  for (const [key, record] of await store.readMany(eventRecordSchema, keys)) {
    const id = key.slice(KEY_PREFIX.length);
    if (record === UNREADABLE || (record && record.event.id !== id)) {
      stored.unreadableIds.push(id);
    } else if (record) {
      stored[record.state].push(record);
    }
  }
  stored.queued.sort(byOccurrence);
  stored.rejected.sort(byOccurrence);
  return stored;
}
