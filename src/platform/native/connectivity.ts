import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../Platform';

// Left on, the reachability check polls a Google host. Only our own server matters.
NetInfo.configure({reachabilityShouldRun: () => false});

export const connectivity: Connectivity = {
  subscribe(listener) {
    let reported: boolean | undefined;
    // NetInfo also calls for details, such as the signal, that are no reconnect.
    return NetInfo.addEventListener(state => {
      const isConnected = state.isConnected !== false;
      if (isConnected !== reported) {
        reported = isConnected;
        listener(isConnected);
      }
    });
  },
};
