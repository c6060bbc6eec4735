import {ApiError, NetworkError} from '@countermark/contract';

const NETWORK_FAILURES: Record<NetworkError['kind'], string> = {
  unreachable: 'Cannot reach the server. Check the connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  foreign_reply:
    'Something other than a Countermark server answered. If this Wi-Fi has a login page, open it first.',
};

export function describeFailure(error: unknown): string {
  if (error instanceof NetworkError) {
    return NETWORK_FAILURES[error.kind];
  }
  // Whatever is neither the server's nor the network's came from storage or the keychain.
  return error instanceof ApiError
    ? error.message
    : 'The phone could not use its storage. Free up some space and try again.';
}
