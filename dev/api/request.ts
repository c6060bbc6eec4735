import {ApiError, errorBodySchema} from '@countermark/contract';

export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

/** One JSON call. A refusal rejects with an ApiError. */
export async function request<Reply>(
  method: Method,
  url: string,
  body?: unknown,
  headers: Record<string, string> = {},
): Promise<Reply> {
  const response = await fetch(url, {
    method,
    headers: body ? {...headers, 'content-type': 'application/json'} : headers,
    body: JSON.stringify(body),
  });
  const reply: unknown = await response.json();
  if (!response.ok) {
    const {code, message} = errorBodySchema.parse(reply);
    throw new ApiError(code, message);
  }
  return reply as Reply;
}
