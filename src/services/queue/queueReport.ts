import type {EventQueue} from './EventQueue';
import type {EventRecord} from './eventRecords';
import type {EventSender} from './EventSender';

export interface QueueRow {
  id: string;
  state: 'queued' | 'sending' | 'blocked' | 'rejected' | 'unreadable';
  /** Missing only from an unreadable row. */
  record?: EventRecord;
}

interface QueueParts {
  queue: EventQueue;
  sender: EventSender;
}

interface QueueReport<Measure> {
  waiting: Measure;
  needsAttention: Measure;
}

export function countQueue({queue, sender}: QueueParts): QueueReport<number> {
  const blocked = sender.blockedCards.list().length;
  return {
    waiting: queue.waiting.size - blocked,
    needsAttention: blocked + queue.rejected.size + queue.unreadableIds.size,
  };
}

export function listQueue({
  queue,
  sender,
}: QueueParts): QueueReport<QueueRow[]> {
  const waiting: QueueRow[] = [];
  const needsAttention: QueueRow[] = [];
  const blocks = sender.blockedCards.list();
  const blockedIds = new Set(blocks.map(({event}) => event.id));
  for (const [id, record] of queue.rejected) {
    needsAttention.push({id, state: 'rejected', record});
  }
  for (const record of queue.waiting.all()) {
    const {id} = record.event;
    if (blockedIds.has(id)) {
      needsAttention.push({id, state: 'blocked', record});
    } else {
      const state = sender.sendingIds.has(id) ? 'sending' : 'queued';
      waiting.push({id, state, record});
    }
  }
  for (const id of queue.unreadableIds) {
    needsAttention.push({id, state: 'unreadable'});
  }
  return {waiting, needsAttention};
}
