import {z} from 'zod';
import {countSchema, idSchema} from './primitives';

export const cardSchema = z.object({
  id: idSchema,
  serial: z.string(),
  programId: idSchema,
  customerFirstName: z.string(),
  stampCount: countSchema,
  pendingRewards: countSchema,
  rewardsRedeemed: countSchema,
  version: countSchema,
});
export type Card = z.infer<typeof cardSchema>;

export type CardCounts = Pick<
  Card,
  'stampCount' | 'pendingRewards' | 'rewardsRedeemed'
>;
