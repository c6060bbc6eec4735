import {textSchema} from '../wire/primitives';

const SERIAL_MAX_LENGTH = 256;

/** The whole QR payload, trimmed. It stays text: leading zeros count. */
export const serialSchema = textSchema(1, SERIAL_MAX_LENGTH).refine(
  serial => !/[\t\n\r\u2028\u2029]/.test(serial),
  'A serial is one line of text.',
);

/** Two serials name the same card when their keys are equal. */
export function serialKey(serial: string): string {
  // Upper case, because lower-casing a Greek sigma depends on its place in the word.
  return serial.toUpperCase();
}
