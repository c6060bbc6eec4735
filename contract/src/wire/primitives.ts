import {z} from 'zod';

// PostgreSQL cannot hold NUL or half a surrogate pair, and no screen can show the other controls.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\0-\x08\v\f\x0e-\x1f\x7f-\x9f\ud800-\udfff]/u;

const EARLIEST_INSTANT = Date.parse('1900-01-01T00:00:00Z');
const LATEST_INSTANT = Date.parse('9999-12-31T00:00:00Z');

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Text that a person typed: trimmed, and measured in code points so an emoji counts as one. */
export function textSchema(min: number, max: number): z.ZodString {
  const tooLong = `Use at most ${max} characters.`;
  return z
    .string()
    .trim()
    .max(max * 2, {error: tooLong, abort: true})
    .refine(
      text => countCodePoints(text) >= min,
      min === 1 ? 'This cannot be empty.' : `Use at least ${min} characters.`,
    )
    .refine(text => countCodePoints(text) <= max, tooLong)
    .refine(
      text => !UNPRINTABLE.test(text),
      'Remove the characters that cannot be printed.',
    )
    .meta({minLength: min, maxLength: max});
}

const NAME_MAX_LENGTH = 80;
export const nameSchema = textSchema(1, NAME_MAX_LENGTH);

export const idSchema = z.guid('This must be a UUID.').toLowerCase();

export const countSchema = z.int().nonnegative();

/** An ISO 8601 time, normalised to UTC with milliseconds so that equal times are equal strings. */
export const instantSchema = z.iso
  .datetime({offset: true, abort: true})
  .refine(
    text => {
      const time = Date.parse(text);
      return time >= EARLIEST_INSTANT && time <= LATEST_INSTANT;
    },
    {error: 'Use a time between the years 1900 and 9999.', abort: true},
  )
  .overwrite(text => new Date(text).toISOString());

export const cursorQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
});

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodOptional<z.ZodString>;
}> {
  return z.object({items: z.array(item), nextCursor: z.string().optional()});
}
