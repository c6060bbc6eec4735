import {
  deviceCredentialsSchema,
  idSchema,
  syncReplySchema,
} from '@countermark/contract';
import {z} from 'zod';
import type {Keychain} from '../../platform/Platform';
import {succeeds} from '../../utils/succeeds';
import {
  decodeRecord,
  encodeRecord,
  readableOrNull,
  type Decoded,
} from '../storage/recordFormat';
import type {RecordStore} from '../storage/RecordStore';

const MARKER_KEY = 'pairing';

const secretsSchema = z.object({
  serverUrl: z.string(),
  credentials: deviceCredentialsSchema,
  // It holds the PIN hashes.
  directory: syncReplySchema,
});
export type PairingSecrets = z.infer<typeof secretsSchema>;

const endingSchema = z.discriminatedUnion('cause', [
  // The count is null if the queue could not be read.
  z.object({cause: z.literal('revoked'), lostEvents: z.int().nullable()}),
  z.object({cause: z.literal('unpaired'), wasServerTold: z.boolean()}),
]);
export type PairingEnding = z.infer<typeof endingSchema>;

const markerSchema = z.object({
  serverUrl: z.string(),
  deviceName: z.string(),
  businessId: idSchema,
  ending: endingSchema.optional(),
});
/** Says whose data is in storage and, with an ending, that it must go. */
export type PairingMarker = z.infer<typeof markerSchema>;

export function markerOf({
  serverUrl,
  directory,
}: PairingSecrets): PairingMarker {
  const {device, business} = directory;
  return {serverUrl, deviceName: device.name, businessId: business.id};
}

/** A pairing's secrets in the keychain, and its marker in storage. */
export class PairingRecords {
  constructor(
    private readonly store: RecordStore,
    private readonly keychain: Keychain,
  ) {}

  readMarker(): Promise<Decoded<PairingMarker>> {
    return this.store.read(markerSchema, MARKER_KEY);
  }

  writeMarker(marker: PairingMarker): Promise<void> {
    return this.store.write({[MARKER_KEY]: marker});
  }

  async readSecrets(): Promise<PairingSecrets | null> {
    const text = await this.keychain.read();
    return readableOrNull(decodeRecord(secretsSchema, text));
  }

  writeSecrets(secrets: PairingSecrets): Promise<void> {
    return this.store.inTurn(() => this.keychain.write(encodeRecord(secrets)));
  }

  /** Leaves only the ended marker. It goes first, so the next launch finishes what a kill cut short. */
  async wipe(ended: PairingMarker): Promise<void> {
    // A full disk must not stop the wipe that would make room.
    const isMarked = await succeeds(this.writeMarker(ended));
    try {
      const keys = await this.store.keys();
      await this.store.remove(keys.filter(key => key !== MARKER_KEY));
      if (!isMarked) {
        await this.writeMarker(ended);
      }
    } finally {
      await this.store.inTurn(() => this.keychain.clear());
    }
  }
}
