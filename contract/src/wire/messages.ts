import {z} from 'zod';
import {
  countSchema,
  cursorQuerySchema,
  idSchema,
  instantSchema,
  pageSchema,
  textSchema,
} from './primitives';
import {MAX_PROGRAM_SIZE} from './sync';

export const MESSAGE_MAX_LENGTH = 120;
export const MAX_RECIPIENTS = 50_000;
export const TOO_MANY_RECIPIENTS =
  'One message can go to at most 50,000 customers. Narrow the selection.';

export const messageTextSchema = textSchema(1, MESSAGE_MAX_LENGTH);

const NOT_A_STAMP_COUNT = `Enter a whole number from 0 to ${MAX_PROGRAM_SIZE}.`;
const stampBoundSchema = z
  .int(NOT_A_STAMP_COUNT)
  .min(0, NOT_A_STAMP_COUNT)
  .max(MAX_PROGRAM_SIZE, NOT_A_STAMP_COUNT);

const audienceFilterSchema = z.object({
  programId: idSchema.optional(),
  maxToReward: stampBoundSchema.optional(),
  minStamps: stampBoundSchema.optional(),
  maxStamps: stampBoundSchema.optional(),
});
export type AudienceFilter = z.infer<typeof audienceFilterSchema>;

const typedStampBoundSchema = z
  .string()
  .trim()
  .regex(/^\d*$/, NOT_A_STAMP_COUNT)
  .transform(digits => (digits === '' ? undefined : Number(digits)))
  .pipe(stampBoundSchema.optional())
  .optional();

/** The filter as text, the way a form or a query string holds it. Blank means no bound. */
export const typedAudienceFilterSchema = audienceFilterSchema.extend({
  maxToReward: typedStampBoundSchema,
  minStamps: typedStampBoundSchema,
  maxStamps: typedStampBoundSchema,
});

export const audienceQuerySchema = typedAudienceFilterSchema.extend(
  cursorQuerySchema.shape,
);
export type AudienceQuery = z.infer<typeof audienceQuerySchema>;

const audienceMemberSchema = z.object({
  cardId: idSchema,
  serial: z.string(),
  customerFirstName: z.string(),
  stampCount: countSchema,
  stampsRequired: countSchema,
  hasPass: z.boolean(),
  nextEligibleAt: instantSchema.nullable(),
});
export type AudienceMember = z.infer<typeof audienceMemberSchema>;

export const audiencePageSchema = pageSchema(audienceMemberSchema).extend({
  total: countSchema,
});
export type AudiencePage = z.infer<typeof audiencePageSchema>;

const cardIdsSchema = z
  .array(idSchema)
  .max(MAX_RECIPIENTS, TOO_MANY_RECIPIENTS);

export const newMessageSchema = z
  .object({
    id: idSchema,
    text: messageTextSchema,
    filter: audienceFilterSchema,
    cardIds: cardIdsSchema.min(1, 'Pick at least one customer.').optional(),
    exceptCardIds: cardIdsSchema.optional(),
  })
  .refine(
    ({cardIds, exceptCardIds}) => !cardIds !== !exceptCardIds,
    'Give either cardIds, or exceptCardIds for everyone who matches the filter.',
  );
export type NewMessage = z.infer<typeof newMessageSchema>;

export const messageSchema = z.object({
  id: idSchema,
  authorName: z.string(),
  text: z.string(),
  createdAt: instantSchema,
  sentCount: countSchema,
  skippedCount: countSchema,
  failedCount: countSchema,
  pendingCount: countSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const messagePageSchema = pageSchema(messageSchema);
