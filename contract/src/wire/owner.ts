import {z} from 'zod';
import {pinSchema} from '../rules/pins';
import {serialSchema} from '../rules/serials';
import {cardSchema} from './cards';
import {deviceSchema, deviceStatusReplySchema} from './devices';
import {eventTypeSchema} from './events';
import {
  cursorQuerySchema,
  idSchema,
  instantSchema,
  nameSchema,
  textSchema,
} from './primitives';
import {roleSchema, staffMemberSchema, stampsRequiredSchema} from './sync';

export const MAX_NEW_CARDS = 1000;
const PUSH_TOKEN_MAX_LENGTH = 1024;

export const deviceRecordSchema = deviceSchema.extend({
  status: deviceStatusReplySchema.shape.status,
  lastSeenAt: instantSchema,
});
export type DeviceRecord = z.infer<typeof deviceRecordSchema>;

export const newBranchSchema = z.object({name: nameSchema});
export type NewBranch = z.infer<typeof newBranchSchema>;

export const newProgramSchema = z.object({
  name: nameSchema,
  stampsRequired: stampsRequiredSchema,
  rewardTitle: nameSchema,
  active: z.boolean().optional(),
});
export type NewProgram = z.infer<typeof newProgramSchema>;

export const programChangeSchema = newProgramSchema.partial();
export type ProgramChange = z.infer<typeof programChangeSchema>;

export const staffRecordSchema = staffMemberSchema
  .pick({id: true, displayName: true, role: true})
  .extend({active: z.boolean()});
export type StaffRecord = z.infer<typeof staffRecordSchema>;

export const newStaffSchema = z.object({
  displayName: nameSchema,
  role: roleSchema,
  pin: pinSchema,
  active: z.boolean().optional(),
});
export type NewStaff = z.infer<typeof newStaffSchema>;

export const staffChangeSchema = newStaffSchema.partial();
export type StaffChange = z.infer<typeof staffChangeSchema>;

export const cardRecordSchema = cardSchema.extend({
  passPushToken: z.string().nullable(),
  createdAt: instantSchema,
});
export type CardRecord = z.infer<typeof cardRecordSchema>;

const cardHolderSchema = z.object({
  customerFirstName: nameSchema,
  passPushToken: textSchema(1, PUSH_TOKEN_MAX_LENGTH).nullish(),
});

export const newCardSchema = cardHolderSchema.extend({
  programId: idSchema,
  serial: serialSchema
    // HTTP clients read these as path steps, so no phone could look the card up.
    .refine(
      serial => !/^\.\.?$/.test(serial),
      'A serial cannot be "." or "..".',
    )
    .optional(),
});
export type NewCard = z.infer<typeof newCardSchema>;

export const newCardsSchema = z.object({
  cards: z
    .array(newCardSchema)
    .min(1, 'Give at least one card.')
    .max(MAX_NEW_CARDS, `Add at most ${MAX_NEW_CARDS} cards at a time.`),
});
export type NewCards = z.infer<typeof newCardsSchema>;

export const newCardsReplySchema = z.object({cards: z.array(cardSchema)});
export type NewCardsReply = z.infer<typeof newCardsReplySchema>;

export const cardChangeSchema = cardHolderSchema.partial();
export type CardChange = z.infer<typeof cardChangeSchema>;

export const eventLogQuerySchema = cursorQuerySchema.extend({
  type: eventTypeSchema.optional(),
});
export type EventLogQuery = z.infer<typeof eventLogQuerySchema>;
