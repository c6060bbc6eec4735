import {z} from 'zod';

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({
  v: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

export const UNREADABLE = 'unreadable';
/** Null is a missing record, which is not the same as one that cannot be understood. */
export type Decoded<Value> = Value | null | typeof UNREADABLE;

export function encodeRecord(data: object): string {
  return JSON.stringify({v: FORMAT_VERSION, data});
}

export function decodeRecord<Value extends object>(
  schema: z.ZodType<Value>,
  text: string | null,
): Decoded<Value> {
  if (text === null) {
    return null;
  }
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return UNREADABLE;
  }
}

export function readableOrNull<Value extends object>(
  record: Decoded<Value>,
): Value | null {
  return record === UNREADABLE ? null : record;
}
