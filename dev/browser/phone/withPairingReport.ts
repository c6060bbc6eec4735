import type {ConnectApi} from '@countermark/contract';
import {pairedDeviceId} from '../shared/controls';

/** Tells the page which device the app last connected as. */
export function withPairingReport(connect: ConnectApi): ConnectApi {
  return connection => {
    if (connection.credentials) {
      pairedDeviceId.set(connection.credentials.deviceId);
    }
    return connect(connection);
  };
}
