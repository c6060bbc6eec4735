import {connectivity as netInfo} from '../../../src/platform/native/connectivity';
import type {Connectivity} from '../../../src/platform/Platform';
import {switches} from '../shared/controls';

/** Connected while NetInfo's web build says so and the page's Offline switch is off. */
export const connectivity: Connectivity = {
  subscribe(listener) {
    let browserIsOnline = true;
    const report = (): void =>
      listener(browserIsOnline && !switches.offline.get());
    const stops = [
      switches.offline.subscribe(report),
      netInfo.subscribe(isConnected => {
        browserIsOnline = isConnected;
        report();
      }),
    ];
    return () => stops.forEach(stop => stop());
  },
};
