import {ApiError} from '@countermark/contract';

// Fatal, so that a name in another encoding is refused and not stored garbled.
const UTF8 = new TextDecoder('utf-8', {fatal: true});

/** Every body is JSON, whatever its Content-Type. Many clients also send that header with no body at all. */
export async function parseJsonBody(
  _request: unknown,
  body: Buffer,
): Promise<unknown> {
  try {
    return body.length > 0 ? JSON.parse(UTF8.decode(body)) : undefined;
  } catch {
    throw new ApiError('invalid_request', 'Send the body as JSON, in UTF-8.');
  }
}
