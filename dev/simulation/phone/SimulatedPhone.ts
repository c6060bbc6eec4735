import type {AxiosAdapter} from 'axios';
import {connectHttpApi} from '../../../src/services/api/httpClient';
import type {Clock} from '../../../src/services/clock';
import type {Counter, Host} from '../../../src/services/Counter';
import {Pairing} from '../../../src/services/pairing/Pairing';
import {AppProcess} from './AppProcess';
import {SimulatedDisk} from './SimulatedDisk';

export interface PhoneParts {
  clock: Clock;
  transport: AxiosAdapter;
  newId(): string;
  /** Changes what the services are handed. */
  alterHost?(host: Host): Host;
}

interface RunningApp {
  process: AppProcess;
  pairing: Pairing;
}

/** The app's real services, without screens, on a phone that can be killed and launched again. */
export class SimulatedPhone {
  readonly disk = new SimulatedDisk();
  /** How far the phone's date and time are ahead of the true ones. */
  clockErrorMs = 0;
  /** What the system says of the connection, which need not be true. */
  saysConnected = true;
  app?: RunningApp;

  private readonly listeners = new Set<(isConnected: boolean) => void>();

  constructor(private readonly parts: PhoneParts) {}

  get pairing(): Pairing {
    if (!this.app?.process.isAlive) {
      throw new Error('The app is not running.');
    }
    return this.app.pairing;
  }

  get counter(): Counter {
    const {counter, state} = this.pairing;
    if (!counter) {
      throw new Error(`The phone is not paired: ${JSON.stringify(state)}`);
    }
    return counter;
  }

  /** Kills the app first if it is running. */
  launch(): Promise<void> {
    this.kill();
    const process = new AppProcess(this.parts.clock, () => this.clockErrorMs);
    const host = this.hostFor(process);
    const pairing = new Pairing(this.parts.alterHost?.(host) ?? host);
    this.app = {process, pairing};
    return pairing.start();
  }

  kill(): void {
    this.app?.process.kill();
    this.listeners.clear();
  }

  reportConnection(isConnected: boolean): void {
    this.saysConnected = isConnected;
    this.listeners.forEach(listener => listener(isConnected));
  }

  private hostFor(process: AppProcess): Host {
    const {transport, newId} = this.parts;
    return {
      clock: process,
      connectApi: connection =>
        connectHttpApi(connection, config =>
          process.call(() => transport(config)),
        ),
      platform: {
        ...this.disk.openFor(process),
        newId,
        connectivity: {
          subscribe: listener => {
            this.listeners.add(listener);
            listener(this.saysConnected);
            return () => this.listeners.delete(listener);
          },
        },
      },
    };
  }
}
