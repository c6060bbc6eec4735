import {z} from 'zod';
import {countSchema, idSchema} from './primitives';

// Stamps are net of corrections, so a day can be negative.
const totalsSchema = z.object({stamps: z.int(), rewardsGiven: countSchema});

export const todayStatsSchema = totalsSchema.extend({
  date: z.iso.date(),
  newCards: countSchema,
  branches: z.array(totalsSchema.extend({branchId: idSchema.nullable()})),
});
export type TodayStats = z.infer<typeof todayStatsSchema>;
