import {z} from 'zod';

// React Native's URL class does not validate, so the address is matched here.
const ADDRESS =
  /^https?:\/\/([^\s/?#@:[\]\\]+|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/;

function normalise(typed: string): string {
  return (typed.includes('://') ? typed : `https://${typed}`)
    .replace(/^[^/]*\/\/[^/]*/, origin => origin.toLowerCase())
    .replace(/\/+$/, '');
}

export function serverAddressSchema(allowsPlainHttp: boolean): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite(normalise)
    .regex(ADDRESS, {
      error: 'Enter an address like https://stamps.example.com.',
      abort: true,
    })
    .refine(
      address => allowsPlainHttp || address.startsWith('https://'),
      'The address must start with https://, so the password stays private.',
    );
}
