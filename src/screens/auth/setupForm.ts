import {NetworkError, hasErrorCode} from '@countermark/contract';
import {describeFailure} from '../../utils/describeFailure';

export const ADDRESS_FIELD = {
  name: 'serverUrl',
  label: 'Server address',
  placeholder: 'https://stamps.example.com',
  inputMode: 'url',
} as const;

export const EMAIL_FIELD = {
  name: 'email',
  label: "Owner's e-mail",
  inputMode: 'email',
  autoComplete: 'email',
} as const;

/** Before pairing, a mistyped address is likelier than a bad connection. */
export function describeSetupFailure(error: unknown): string {
  return error instanceof NetworkError || hasErrorCode(error, 'not_found')
    ? "No Countermark server answered at that address. Check the address and this phone's connection."
    : describeFailure(error);
}
