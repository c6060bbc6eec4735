import {useSyncExternalStore} from 'react';
import {Observable} from '../services/Observable';

const NEVER_CHANGES = new Observable();

/** Renders again whenever the service changes. */
export function useObserved<Service extends Observable | undefined>(
  service: Service,
): Service {
  const {subscribe, revision} = service ?? NEVER_CHANGES;
  useSyncExternalStore(subscribe, revision);
  return service;
}
