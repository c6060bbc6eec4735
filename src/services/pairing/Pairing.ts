import {
  computeBackoffMs,
  hasErrorCode,
  type DeviceRefusal,
  type LoginRequest,
} from '@countermark/contract';
import {Mutex} from 'async-mutex';
import {succeeds} from '../../utils/succeeds';
import {isOutage} from '../api/ServerLink';
import {Timer} from '../clock';
import {Counter, type Host} from '../Counter';
import {Observable} from '../Observable';
import {readStoredEvents} from '../queue/eventRecords';
import {readPinTries} from '../staff/PinGuard';
import {readableOrNull} from '../storage/recordFormat';
import {RecordStore} from '../storage/RecordStore';
import {
  PairingRecords,
  markerOf,
  type PairingEnding,
  type PairingMarker,
  type PairingSecrets,
} from './PairingRecords';

const FAILED_STARTS_BEFORE_SETUP = 3;

/** Why the phone is not paired. After `device_unknown` and `secret_missing` its queue is kept. */
export type SetupReason =
  | PairingEnding
  | {cause: 'first_launch' | 'device_unknown' | 'secret_missing'};

type PairingState =
  | {phase: 'starting' | 'start_failed'}
  | {phase: 'setup'; reason: SetupReason}
  | {phase: 'paired'; counter: Counter};

export interface PairingRequest extends LoginRequest {
  serverUrl: string;
  deviceName: string;
}

/** Nothing was discarded. To go ahead, call again with this count as the owner's confirmation. */
export class WouldDiscardError extends Error {
  constructor(readonly count: number) {
    super(`This would discard ${count} events.`);
  }
}

/** Whose phone this is: it opens, replaces and ends the pairing. */
export class Pairing extends Observable {
  state: PairingState = {phase: 'starting'};
  /** The current or last pairing. */
  marker: PairingMarker | null = null;

  private readonly store: RecordStore;
  private readonly records: PairingRecords;
  private readonly transitions = new Mutex();
  private readonly retryTimer: Timer;
  private startFailures = 0;

  constructor(readonly host: Host) {
    super();
    this.store = new RecordStore(host.platform.storage);
    this.records = new PairingRecords(this.store, host.platform.keychain);
    this.retryTimer = new Timer(host.clock);
  }

  get counter(): Counter | undefined {
    return this.state.phase === 'paired' ? this.state.counter : undefined;
  }

  /** Picks up from what is stored. A failure changes nothing and is tried again. */
  start(): Promise<void> {
    return this.transitions.runExclusive(async () => {
      if (this.counter || (await succeeds(this.restore()))) {
        this.retryTimer.cancel();
        this.startFailures = 0;
        return;
      }
      if (this.state.phase !== 'setup') {
        this.enter({phase: 'start_failed'});
      }
      this.startFailures += 1;
      this.retryTimer.set(
        computeBackoffMs(this.startFailures),
        () => void this.start(),
      );
    });
  }

  stop(): Promise<void> {
    return this.transitions.runExclusive(() => {
      this.retryTimer.cancel();
      this.enter({phase: 'starting'});
    });
  }

  /** The password and the owner's token live no longer than this call. */
  async pair(
    {serverUrl, deviceName, email, password}: PairingRequest,
    confirmedDiscards: number = 0,
  ): Promise<void> {
    const {connectApi} = this.host;
    const api = connectApi({serverUrl});
    const owner = await api.auth.login({email, password});
    this.marker ??= readableOrNull(await this.records.readMarker());
    if (this.holdsAnotherBusiness(owner.businessId)) {
      await this.refuseToDiscardMoreThan(confirmedDiscards);
    }
    const credentials = await api.device.register(owner.token, {
      name: deviceName,
    });
    const directory = await connectApi({serverUrl, credentials}).device.sync();
    await this.transition(async () => {
      if (this.counter) {
        this.enter({phase: 'starting'});
      }
      if (this.marker && this.holdsAnotherBusiness(owner.businessId)) {
        this.marker.ending = await this.endingByOwner(confirmedDiscards, false);
      }
      await this.adopt({serverUrl, credentials, directory}, owner.staffId);
    });
  }

  /** Sends what it can first. It works offline too, since the server may be gone for good. */
  async unpair(confirmedDiscards: number = 0): Promise<void> {
    const {counter} = this;
    await counter?.sender.wake();
    if (!counter || counter !== this.counter) {
      return;
    }
    await this.refuseToDiscardMoreThan(confirmedDiscards);
    let wasServerTold = true;
    try {
      await counter.link.request(api => api.device.unpair());
    } catch (error) {
      if (!isOutage(error) && !hasErrorCode(error, 'device_unknown')) {
        throw error;
      }
      wasServerTold = !isOutage(error);
    }
    await this.end(counter, () =>
      this.endingByOwner(confirmedDiscards, wasServerTold),
    );
  }

  private async restore(): Promise<void> {
    // An ending that could not be stored yet still stands.
    const stored = this.marker?.ending
      ? this.marker
      : await this.records.readMarker();
    this.marker = readableOrNull(stored);
    if (this.marker?.ending) {
      const reason = this.marker.ending;
      return this.records
        .wipe(this.marker)
        .finally(() => this.enter({phase: 'setup', reason}));
    }
    if (stored === null) {
      // The iOS keychain outlives an uninstall.
      await succeeds(this.host.platform.keychain.clear());
      return this.enter({phase: 'setup', reason: {cause: 'first_launch'}});
    }
    const offerSetup = (): void =>
      this.enter({phase: 'setup', reason: {cause: 'secret_missing'}});
    const secrets = await this.records.readSecrets().catch((error: unknown) => {
      // A keychain can fail for good, and then only pairing again gets the queue sent.
      if (this.startFailures >= FAILED_STARTS_BEFORE_SETUP) {
        offerSetup();
      }
      throw error;
    });
    return secrets ? this.open(secrets) : offerSetup();
  }

  private async adopt(secrets: PairingSecrets, ownerId: string): Promise<void> {
    if (this.marker?.ending) {
      await this.records.wipe(this.marker);
    }
    await this.records.writeSecrets(secrets);
    await this.records.writeMarker(markerOf(secrets));
    await this.open(secrets, ownerId);
  }

  private async open(secrets: PairingSecrets, ownerId?: string): Promise<void> {
    const counter: Counter = new Counter(this.host, this.store.lease(), {
      secrets,
      pinTries: await readPinTries(this.store),
      onDeviceRefused: refusal => this.handleRefusal(counter, refusal),
    });
    if (ownerId) {
      counter.session.begin(ownerId, true);
    }
    this.marker = markerOf(secrets);
    this.enter({phase: 'paired', counter});
  }

  private handleRefusal(counter: Counter, refusal: DeviceRefusal): void {
    if (counter !== this.counter) {
      return;
    }
    if (refusal === 'device_unknown') {
      return this.enter({phase: 'setup', reason: {cause: refusal}});
    }
    const {queue} = counter;
    this.enter({phase: 'starting'});
    void this.end(counter, async () => ({
      cause: 'revoked',
      lostEvents: (await succeeds(queue.load()))
        ? queue.waiting.size + queue.unreadableIds.size
        : null,
    }));
  }

  private end(
    counter: Counter,
    describeEnding: () => Promise<PairingEnding>,
  ): Promise<void> {
    return this.transition(async () => {
      const wasPairedAgain = this.counter && this.counter !== counter;
      if (!wasPairedAgain) {
        this.enter({phase: 'starting'});
        const ending = await describeEnding();
        this.marker = {...markerOf(counter.directory.secrets), ending};
      }
    });
  }

  /** If the change leaves the pairing closed, even by failing, this picks up from what is stored. */
  private async transition(change: () => Promise<void>): Promise<void> {
    try {
      await this.transitions.runExclusive(change);
    } finally {
      if (this.state.phase === 'starting') {
        await this.start();
      }
    }
  }

  private holdsAnotherBusiness(businessId: string): boolean {
    const {marker} = this;
    return !!marker && !marker.ending && marker.businessId !== businessId;
  }

  /** Counts again once the counter is closed, since it could stamp while the server was being asked. */
  private async endingByOwner(
    confirmedDiscards: number,
    wasServerTold: boolean,
  ): Promise<PairingEnding> {
    await this.refuseToDiscardMoreThan(confirmedDiscards);
    return {cause: 'unpaired', wasServerTold};
  }

  private async refuseToDiscardMoreThan(confirmed: number): Promise<void> {
    const {queued, rejected, unreadableIds} = await readStoredEvents(
      this.store,
    );
    const count = queued.length + rejected.length + unreadableIds.length;
    if (count > confirmed) {
      throw new WouldDiscardError(count);
    }
  }

  private enter(state: PairingState): void {
    this.counter?.close();
    this.state = state;
    this.changed();
  }
}
