import 'react-native-get-random-values';
import uuid from 'react-native-uuid';

declare const crypto: {getRandomValues(bytes: Uint8Array): Uint8Array};

export function newId(): string {
  // Without these bytes the library would use Math.random.
  return uuid.v4({random: [...crypto.getRandomValues(new Uint8Array(16))]});
}
