import {
  DEVICE_ID_HEADER,
  MAX_BATCH_SIZE,
  STAFF_ID_HEADER,
  type BatchReply,
  type DeviceCredentials,
  type EventContent,
  type EventResult,
  type Message,
} from '@countermark/contract';
import {inChunks} from './inChunks';
import {request, type Method} from './request';

/** A paired device without the app, for giving cards a history. */
export class ScriptedPhone {
  constructor(
    private readonly apiUrl: string,
    readonly credentials: DeviceCredentials,
  ) {}

  /** Rejects unless every event is applied. */
  async record(contents: EventContent[]): Promise<EventResult[]> {
    const results = await inChunks(contents, MAX_BATCH_SIZE, async chunk => {
      const events = chunk.map(event => ({...event, id: crypto.randomUUID()}));
      const reply = await this.call<BatchReply>('POST', '/events/batch', {
        body: {events},
      });
      return reply.results;
    });
    const rejected = results.find(({state}) => state === 'rejected');
    if (rejected) {
      throw new Error(`A scripted event was rejected: ${rejected.rejectCode}`);
    }
    return results;
  }

  sendMessage(
    staffId: string,
    cardIds: string[],
    text: string,
  ): Promise<Message> {
    return this.call('POST', '/messages', {
      staffId,
      body: {id: crypto.randomUUID(), text, filter: {}, cardIds},
    });
  }

  async unpair(ownerId: string): Promise<void> {
    await this.call('DELETE', '/device', {staffId: ownerId});
  }

  private call<Reply>(
    method: Method,
    path: string,
    {staffId, body}: {staffId?: string; body?: unknown},
  ): Promise<Reply> {
    return request(method, this.apiUrl + path, body, {
      authorization: `Bearer ${this.credentials.deviceSecret}`,
      [DEVICE_ID_HEADER]: this.credentials.deviceId,
      ...(staffId && {[STAFF_ID_HEADER]: staffId}),
    });
  }
}
