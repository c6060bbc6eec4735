import type {ConnectApi, DeviceRefusal} from '@countermark/contract';
import type {Platform} from '../platform/Platform';
import {succeeds} from '../utils/succeeds';
import {ServerLink} from './api/ServerLink';
import {CardCache} from './cards/CardCache';
import {CardLookup} from './cards/CardLookup';
import type {Clock} from './clock';
import {Directory} from './pairing/Directory';
import {PairingRecords, type PairingSecrets} from './pairing/PairingRecords';
import {StatusCheck} from './pairing/StatusCheck';
import {EventIntent} from './queue/EventIntent';
import {EventQueue} from './queue/EventQueue';
import {EventSender} from './queue/EventSender';
import {WaitingEvents} from './queue/WaitingEvents';
import {PinGuard, type PinTries} from './staff/PinGuard';
import {StaffSession} from './staff/StaffSession';
import type {RecordStore} from './storage/RecordStore';
import {TodayFigures} from './TodayFigures';

/** What the services need from whatever runs them. */
export interface Host {
  platform: Pick<Platform, 'storage' | 'keychain' | 'connectivity' | 'newId'>;
  connectApi: ConnectApi;
  clock: Clock;
}

interface CounterStart {
  secrets: PairingSecrets;
  pinTries: PinTries;
  onDeviceRefused(refusal: DeviceRefusal): void;
}

/** The services of a paired phone. Each pairing gets a new set, so nothing in memory outlives it. */
export class Counter {
  readonly clock: Clock;
  readonly link: ServerLink;
  readonly directory: Directory;
  readonly session: StaffSession;
  readonly pins: PinGuard;
  readonly queue: EventQueue;
  readonly sender: EventSender;
  readonly cards: CardLookup;
  readonly today: TodayFigures;
  readonly statusCheck: StatusCheck;

  private readonly stopWatchingConnection: () => void;

  constructor(
    private readonly host: Host,
    private readonly store: RecordStore,
    {secrets, pinTries, onDeviceRefused}: CounterStart,
  ) {
    const {platform, connectApi, clock} = host;
    const link = new ServerLink(
      connectApi({
        serverUrl: secrets.serverUrl,
        credentials: secrets.credentials,
        currentStaffId: () => this.session.staff?.id,
        onDeviceRefused,
      }),
    );
    const records = new PairingRecords(store, platform.keychain);
    const directory = new Directory(secrets, records, link);
    const waiting = new WaitingEvents();
    const cache = new CardCache(store, waiting, clock);

    this.clock = clock;
    this.link = link;
    this.directory = directory;
    this.session = new StaffSession(directory, clock);
    this.pins = new PinGuard(pinTries, store, clock);
    this.queue = new EventQueue(store, waiting, cache, clock);
    this.sender = new EventSender(this.queue, link, clock);
    this.cards = new CardLookup(cache, this.queue, directory, link, clock);
    this.today = new TodayFigures(link, store, clock);
    this.statusCheck = new StatusCheck(link, directory, store, clock, () => {
      void this.sender.wake();
      void succeeds(cache.trim());
    });

    this.resume();
    this.stopWatchingConnection = platform.connectivity.subscribe(
      isConnected => {
        link.report(isConnected);
        if (isConnected) {
          this.resume();
        }
      },
    );
  }

  beginIntent(): EventIntent {
    const id = this.host.platform.newId();
    return new EventIntent(id, this.queue, this.session, this.directory);
  }

  /** Rejects if the server could not be asked. Events that could not be sent go on waiting. */
  async syncNow(): Promise<void> {
    await Promise.all([this.sender.wake(), this.statusCheck.run()]);
  }

  /** For launch, reconnection and the return to the foreground. */
  resume(): void {
    this.session.endIfIdle();
    void succeeds(this.syncNow());
  }

  close(): void {
    this.store.close();
    this.sender.stop();
    this.statusCheck.stop();
    this.stopWatchingConnection();
    this.session.end();
  }
}
