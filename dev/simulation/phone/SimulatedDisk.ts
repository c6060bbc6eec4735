import type {Platform} from '../../../src/platform/Platform';
import {delay} from '../../../src/services/clock';
import type {AppProcess} from './AppProcess';

export interface DiskCall {
  place: 'storage' | 'keychain';
  action: 'read' | 'write' | 'remove';
  keys: string[];
  /** The keys and values that a storage write holds, in UTF-8. */
  bytes?: number;
}

export type DiskFault = 'fails' | 'landsButFails' | 'killBefore' | 'killAfter';

/** What happens to one call. An empty fate is instant and faultless. */
export interface DiskFate {
  beforeMs?: number;
  afterMs?: number;
  fault?: DiskFault;
}

/** A phone's storage and keychain, which outlive the app. */
export class SimulatedDisk {
  readonly records = new Map<string, string>();
  secret: string | null = null;
  plan: (call: DiskCall) => DiskFate = () => ({});

  openFor(app: AppProcess): Pick<Platform, 'storage' | 'keychain'> {
    const {records} = this;
    const inStorage = <Result>(
      call: Omit<DiskCall, 'place'>,
      effect: () => Result,
    ): Promise<Result> => this.run(app, {...call, place: 'storage'}, effect);
    const inKeychain = <Result>(
      action: DiskCall['action'],
      effect: () => Result,
    ): Promise<Result> =>
      this.run(app, {place: 'keychain', action, keys: []}, effect);

    return {
      storage: {
        getAllKeys: () =>
          // By key, as SQLite lists them, so nothing can lean on the order of writing.
          inStorage({action: 'read', keys: []}, () =>
            [...records.keys()].sort(),
          ),
        getMany: keys =>
          inStorage({action: 'read', keys}, () =>
            Object.fromEntries(
              keys.map(key => [key, records.get(key) ?? null]),
            ),
          ),
        setMany: texts => {
          const entries = Object.entries(texts);
          const bytes = Buffer.byteLength(entries.flat().join(''));
          const keys = Object.keys(texts);
          return inStorage({action: 'write', keys, bytes}, () =>
            entries.forEach(([key, text]) => records.set(key, text)),
          );
        },
        removeMany: keys =>
          inStorage({action: 'remove', keys}, () =>
            keys.forEach(key => records.delete(key)),
          ),
      },
      keychain: {
        read: () => inKeychain('read', () => this.secret),
        write: text => inKeychain('write', () => void (this.secret = text)),
        clear: () => inKeychain('remove', () => void (this.secret = null)),
      },
    };
  }

  private run<Result>(
    app: AppProcess,
    call: DiskCall,
    effect: () => Result,
  ): Promise<Result> {
    return app.call(async () => {
      const {beforeMs, afterMs, fault} = this.plan(call);
      const stopOn = (kill: DiskFault, failure: DiskFault): void => {
        if (fault === kill) {
          app.kill();
        }
        if (fault === failure || !app.isAlive) {
          throw new Error(`The ${call.place} could not ${call.action}.`);
        }
      };
      await (beforeMs && delay(app, beforeMs));
      stopOn('killBefore', 'fails');
      const result = effect();
      await (afterMs && delay(app, afterMs));
      stopOn('killAfter', 'landsButFails');
      return result;
    });
  }
}
