import {z} from 'zod';
import {serialSchema} from '../rules/serials';
import {cardSchema} from './cards';
import {idSchema, instantSchema, textSchema} from './primitives';
import {MAX_PROGRAM_SIZE} from './sync';

export const MAX_CORRECTION = 5;
export const MAX_BATCH_SIZE = 100;
export const CARD_HISTORY_LENGTH = 5;
export const REASON_MAX_LENGTH = 140;

export const reasonSchema = textSchema(3, REASON_MAX_LENGTH);

export const eventTypeSchema = z.enum(['stamp', 'correction', 'reward_given']);
export type EventType = z.infer<typeof eventTypeSchema>;

const eventBaseSchema = z.object({
  id: idSchema,
  cardSerial: serialSchema,
  reason: reasonSchema.nullish(),
  staffId: idSchema,
  branchId: idSchema.nullish(),
  occurredAt: instantSchema,
});

export const stampEventSchema = z.discriminatedUnion('type', [
  eventBaseSchema.extend({
    type: z.literal('stamp'),
    delta: z.int().min(1).max(MAX_PROGRAM_SIZE),
  }),
  eventBaseSchema.extend({
    type: z.literal('correction'),
    delta: z.int().min(-MAX_CORRECTION).max(-1),
    reason: reasonSchema,
  }),
  eventBaseSchema.extend({
    type: z.literal('reward_given'),
    delta: z.literal(0),
  }),
]);
export type StampEvent = z.infer<typeof stampEventSchema>;

/** All that a request must get right: with an id, an event is answered even if the rest is invalid. */
export const submittedEventSchema = z.looseObject({id: idSchema});
export type SubmittedEvent = z.infer<typeof submittedEventSchema>;

export const eventBatchSchema = z.object({
  events: z.array(submittedEventSchema).min(1).max(MAX_BATCH_SIZE),
});
export type EventBatch = z.infer<typeof eventBatchSchema>;

export type RejectCode =
  | 'unknown_card'
  | 'insufficient_stamps'
  | 'no_pending_reward'
  | 'unknown_staff'
  | 'staff_inactive'
  | 'unknown_branch'
  | 'program_inactive'
  | 'invalid_event'
  | 'id_conflict';

const settledStateSchema = z.enum(['applied', 'rejected']);

export const eventResultSchema = z.object({
  id: idSchema,
  state: settledStateSchema,
  // Any string, so that an old phone accepts a code added later.
  rejectCode: z.string().optional(),
  receivedAt: instantSchema,
  card: cardSchema.optional(),
});
export type EventResult = z.infer<typeof eventResultSchema>;

export const batchReplySchema = z.object({results: z.array(eventResultSchema)});
export type BatchReply = z.infer<typeof batchReplySchema>;

export const loggedEventSchema = z.object({
  id: idSchema,
  cardSerial: z.string(),
  type: eventTypeSchema,
  delta: z.int(),
  reason: z.string().nullable(),
  staffId: idSchema,
  staffName: z.string().nullable(),
  deviceId: idSchema,
  branchId: idSchema.nullable(),
  occurredAt: instantSchema,
  state: settledStateSchema,
  rejectCode: z.string().nullable(),
});
export type LoggedEvent = z.infer<typeof loggedEventSchema>;

export const cardReplySchema = z.object({
  card: cardSchema,
  events: z.array(loggedEventSchema),
});
export type CardReply = z.infer<typeof cardReplySchema>;
