import {
  NetworkError,
  hasErrorCode,
  type ApiClient,
} from '@countermark/contract';
import {Observable} from '../Observable';

export function isOutage(error: unknown): boolean {
  return error instanceof NetworkError || hasErrorCode(error, 'unavailable');
}

/** The way to the server, and the latest evidence of whether it is open. It never forbids a try. */
export class ServerLink extends Observable {
  isOnline = true;

  constructor(private readonly api: ApiClient) {
    super();
  }

  async request<Reply>(
    call: (api: ApiClient) => Promise<Reply>,
  ): Promise<Reply> {
    try {
      const reply = await call(this.api);
      this.report(true);
      return reply;
    } catch (error) {
      this.report(!isOutage(error));
      throw error;
    }
  }

  report(isOnline: boolean): void {
    if (isOnline !== this.isOnline) {
      this.isOnline = isOnline;
      this.changed();
    }
  }
}
