import {useSyncExternalStore} from 'react';

/** A value that the page and the phone's frame both see, and that survives a reload. */
export class SharedValue<Value extends boolean | string | null> {
  readonly key: string;

  constructor(name: string, private readonly initial: Value) {
    this.key = `countermark-dev:${name}`;
  }

  get = (): Value => {
    const stored = localStorage.getItem(this.key);
    return stored === null ? this.initial : (JSON.parse(stored) as Value);
  };

  set = (value: Value): void => {
    localStorage.setItem(this.key, JSON.stringify(value));
    // The browser tells every window but the one that wrote.
    window.dispatchEvent(new StorageEvent('storage', {key: this.key}));
  };

  subscribe = (onChange: () => void): (() => void) => {
    const onStorage = ({key}: StorageEvent): void => {
      if (key === this.key) {
        onChange();
      }
    };
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  };
}

export function useShared<Value extends boolean | string | null>(
  shared: SharedValue<Value>,
): Value {
  return useSyncExternalStore(shared.subscribe, shared.get);
}
