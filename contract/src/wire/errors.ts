import {z} from 'zod';

export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_credentials: 401,
  device_unknown: 401,
  device_revoked: 403,
  forbidden: 403,
  unknown_card: 404,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  too_many_requests: 429,
  internal: 500,
  unavailable: 503,
  notifier_missing: 503,
  mail_missing: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
});

/** A refusal in the server's own words. The server throws it and the client rethrows it. */
export class ApiError extends Error {
  constructor(readonly code: ErrorCode, message: string) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
