import {z} from 'zod';
import {idSchema, nameSchema} from './primitives';

export const DEVICE_ID_HEADER = 'x-device-id';
export const STAFF_ID_HEADER = 'x-staff-id';

export const newDeviceSchema = z.object({name: nameSchema});
export type NewDevice = z.infer<typeof newDeviceSchema>;

export const deviceCredentialsSchema = z.object({
  deviceId: idSchema,
  deviceSecret: z.string(),
});
export type DeviceCredentials = z.infer<typeof deviceCredentialsSchema>;

export const deviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  branchId: idSchema.nullable(),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceChangeSchema = z.object({
  branchId: idSchema.nullish(),
  name: nameSchema.optional(),
});
export type DeviceChange = z.infer<typeof deviceChangeSchema>;

export const deviceStatusReplySchema = z.object({
  status: z.enum(['active', 'revoked', 'unpaired']),
});
export type DeviceStatusReply = z.infer<typeof deviceStatusReplySchema>;
export type DeviceStatus = DeviceStatusReply['status'];
