import {z} from 'zod';
import {ROLES} from '../rules/roles';
import {deviceSchema} from './devices';
import {idSchema} from './primitives';

export const MAX_PROGRAM_SIZE = 50;
export const stampsRequiredSchema = z.int().min(2).max(MAX_PROGRAM_SIZE);

export const roleSchema = z.enum(ROLES);

export const staffMemberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  role: roleSchema,
  pinHash: z.string(),
  pinLength: z.int(),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const branchSchema = z.object({id: idSchema, name: z.string()});
export type Branch = z.infer<typeof branchSchema>;

export const programSchema = z.object({
  id: idSchema,
  name: z.string(),
  stampsRequired: stampsRequiredSchema,
  rewardTitle: z.string(),
  active: z.boolean(),
});
export type Program = z.infer<typeof programSchema>;

export const syncReplySchema = z.object({
  business: z.object({id: idSchema, name: z.string(), timezone: z.string()}),
  device: deviceSchema,
  staff: z.array(staffMemberSchema),
  branches: z.array(branchSchema),
  programs: z.array(programSchema),
  canMessage: z.boolean(),
});
export type SyncReply = z.infer<typeof syncReplySchema>;
