import {
  ApiError,
  DEVICE_ID_HEADER,
  ERROR_STATUS,
  NetworkError,
  STAFF_ID_HEADER,
  audiencePageSchema,
  batchReplySchema,
  cardReplySchema,
  deviceCredentialsSchema,
  deviceSchema,
  deviceStatusReplySchema,
  errorBodySchema,
  eventResultSchema,
  loginReplySchema,
  messagePageSchema,
  messageSchema,
  resetCodeReplySchema,
  resetReplySchema,
  syncReplySchema,
  todayStatsSchema,
  type ApiClient,
  type ApiConnection,
} from '@countermark/contract';
import axios, {
  type AxiosAdapter,
  type AxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import type {z} from 'zod';

const TIMEOUT_MS = 15_000;

function toFailure({code, response}: AxiosError): ApiError | NetworkError {
  if (!response) {
    return new NetworkError(code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
  }
  // A Wi-Fi login page or a proxy can answer with any status, so the body must be ours too.
  const body = errorBodySchema.safeParse(response.data).data;
  return body && ERROR_STATUS[body.code] === response.status
    ? new ApiError(body.code, body.message)
    : new NetworkError('foreign_reply');
}

function createInstance(
  {serverUrl, credentials, currentStaffId, onDeviceRefused}: ApiConnection,
  adapter?: AxiosAdapter,
): AxiosInstance {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
    adapter,
  });
  http.interceptors.request.use(request => {
    if (credentials) {
      request.headers.set({
        Authorization: `Bearer ${credentials.deviceSecret}`,
        [DEVICE_ID_HEADER]: credentials.deviceId,
        [STAFF_ID_HEADER]: currentStaffId?.() ?? null,
      });
    }
    return request;
  });
  http.interceptors.response.use(undefined, (error: AxiosError) => {
    const failure = toFailure(error);
    const code = failure instanceof ApiError && failure.code;
    if (code === 'device_revoked' || code === 'device_unknown') {
      onDeviceRefused?.(code);
    }
    throw failure;
  });
  return http;
}

async function parse<Reply>(
  schema: z.ZodType<Reply>,
  request: Promise<AxiosResponse<unknown>>,
): Promise<Reply> {
  const reply = schema.safeParse((await request).data);
  if (!reply.success) {
    throw new NetworkError('foreign_reply');
  }
  return reply.data;
}

/** `adapter` replaces the transport, and defaults to the host's own. */
export function connectHttpApi(
  connection: ApiConnection,
  adapter?: AxiosAdapter,
): ApiClient {
  const http = createInstance(connection, adapter);
  return {
    auth: {
      login: body => parse(loginReplySchema, http.post('/auth/login', body)),
      requestResetCode: body =>
        parse(resetCodeReplySchema, http.post('/auth/reset-code', body)),
      resetPassword: body =>
        parse(resetReplySchema, http.post('/auth/reset', body)),
    },
    device: {
      register: (ownerToken, body) =>
        parse(
          deviceCredentialsSchema,
          http.post('/devices', body, {
            headers: {Authorization: `Bearer ${ownerToken}`},
          }),
        ),
      status: () => parse(deviceStatusReplySchema, http.get('/device/status')),
      sync: () => parse(syncReplySchema, http.get('/sync')),
      change: body => parse(deviceSchema, http.patch('/device', body)),
      unpair: () => parse(deviceStatusReplySchema, http.delete('/device')),
    },
    cards: {
      find: serial =>
        parse(
          cardReplySchema,
          http.get(`/cards/${encodeURIComponent(serial)}`),
        ),
    },
    events: {
      send: event => parse(eventResultSchema, http.post('/events', event)),
      sendBatch: events =>
        parse(batchReplySchema, http.post('/events/batch', {events})),
    },
    stats: {
      today: () => parse(todayStatsSchema, http.get('/stats/today')),
    },
    messages: {
      audience: params =>
        parse(audiencePageSchema, http.get('/audience', {params})),
      send: body => parse(messageSchema, http.post('/messages', body)),
      history: cursor =>
        parse(messagePageSchema, http.get('/messages', {params: {cursor}})),
    },
  };
}
