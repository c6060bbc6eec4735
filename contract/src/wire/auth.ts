import {z} from 'zod';
import {idSchema} from './primitives';

export const PASSWORD_MIN_LENGTH = 10;
const PASSWORD_MAX_LENGTH = 256;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_MINUTES = 15;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, {error: 'Use at most 254 characters.', abort: true})
  .regex(z.regexes.html5Email, 'Enter an e-mail like name@example.com.');

const passwordSchema = z
  .string()
  .max(PASSWORD_MAX_LENGTH, `Use at most ${PASSWORD_MAX_LENGTH} characters.`);

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter the password.'),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const loginReplySchema = z.object({
  token: z.string(),
  staffId: idSchema,
  businessId: idSchema,
});
export type LoginReply = z.infer<typeof loginReplySchema>;

export const resetCodeRequestSchema = z.object({email: emailSchema});
export type ResetCodeRequest = z.infer<typeof resetCodeRequestSchema>;

export const resetCodeReplySchema = z.object({expiresInMinutes: z.int()});
export type ResetCodeReply = z.infer<typeof resetCodeReplySchema>;

export const resetRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite(code => code.replace(/[\s-]/g, ''))
    .regex(
      new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`),
      `Enter the ${RESET_CODE_LENGTH} digits from the e-mail.`,
    ),
  password: passwordSchema.min(
    PASSWORD_MIN_LENGTH,
    `Use at least ${PASSWORD_MIN_LENGTH} characters.`,
  ),
});
export type ResetRequest = z.infer<typeof resetRequestSchema>;

export const resetReplySchema = z.object({passwordChanged: z.literal(true)});
export type ResetReply = z.infer<typeof resetReplySchema>;
