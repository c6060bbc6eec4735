import {
  emailSchema,
  nameSchema,
  pinSchema,
  resetRequestSchema,
} from '@countermark/contract';
import moment from 'moment-timezone';
import {z} from 'zod';

function findTimezone(typed: string): string | undefined {
  const wanted = typed
    .trim()
    .replace(/\s*\/\s*/g, '/')
    .replace(/\s+/g, '_')
    .toLowerCase();
  return moment.tz.names().find(name => name.toLowerCase() === wanted);
}

export const newBusinessSchema = z.object({
  name: nameSchema,
  timezone: z
    .string()
    .transform(findTimezone)
    .pipe(z.string('Use an IANA time zone, such as Europe/Lisbon.')),
  ownerName: nameSchema,
  ownerEmail: emailSchema,
  password: resetRequestSchema.shape.password,
  pin: pinSchema,
});
export type NewBusiness = z.input<typeof newBusinessSchema>;
