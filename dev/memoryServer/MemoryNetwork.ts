import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import {delay, type Clock} from '../../src/services/clock';
import type {MemoryReply, MemoryRequest, MemoryServer} from './MemoryServer';

export const MEMORY_SERVER_URL = 'https://memory.invalid';

/** What happens to one request. An empty trip is instant and faultless. */
export interface Trip {
  outMs?: number;
  backMs?: number;
  loses?: 'request' | 'reply';
  /** Arrives in place of what was lost, as from a proxy. Without it the connection breaks. */
  instead?: MemoryReply;
}

export function loginPage(status: number): MemoryReply {
  return {status, text: '<!doctype html><h1>Sign in to use this Wi-Fi</h1>'};
}

function toRequest(config: InternalAxiosRequestConfig): MemoryRequest {
  const headers = Object.entries(config.headers.toJSON(true));
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    headers: Object.fromEntries(
      headers.map(([name, value]) => [name.toLowerCase(), String(value)]),
    ),
    body: config.data ? JSON.parse(config.data) : undefined,
  };
}

/** One phone's way to a MemoryServer. It is an axios transport, so the app's own HTTP client runs above it. */
export class MemoryNetwork {
  plan: (request: MemoryRequest) => Trip = () => ({});

  constructor(public server: MemoryServer, private readonly clock: Clock) {}

  readonly adapter: AxiosAdapter = config =>
    new Promise((resolve, reject) => {
      const {timeout, transitional} = config;
      const code = transitional?.clarifyTimeoutError
        ? AxiosError.ETIMEDOUT
        : AxiosError.ECONNABORTED;
      // Giving up does not call the request back: it may still arrive.
      const cancelTimeout = timeout
        ? this.clock.after(timeout, () =>
            reject(new AxiosError('Timed out', code, config)),
          )
        : undefined;
      this.exchange(config).then(resolve, reject).finally(cancelTimeout);
    });

  private async exchange(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse<string>> {
    const request = toRequest(config);
    const {outMs, backMs, loses, instead} = this.plan(request);
    await (outMs && delay(this.clock, outMs));
    const answer =
      loses === 'request' ? undefined : this.server.handle(request);
    await (backMs && delay(this.clock, backMs));

    const reply = loses ? instead : answer;
    if (!reply) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const {status, text} = reply;
    const response = {status, statusText: '', data: text, headers: {}, config};
    if (config.validateStatus?.(status) === false) {
      const code = AxiosError.ERR_BAD_RESPONSE;
      throw new AxiosError(`Status ${status}`, code, config, null, response);
    }
    return response;
  }
}
