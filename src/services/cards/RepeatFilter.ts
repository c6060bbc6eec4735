import type {Clock} from '../clock';

const REPEAT_WINDOW_MS = 3000;

/** The camera reports a code on every frame; this lets one through per window. */
export class RepeatFilter {
  private readonly acceptedAt = new Map<string, number>();

  constructor(private readonly clock: Clock) {}

  accepts(payload: string): boolean {
    const now = this.clock.steady();
    for (const [code, time] of this.acceptedAt) {
      if (now - time >= REPEAT_WINDOW_MS) {
        this.acceptedAt.delete(code);
      }
    }
    if (this.acceptedAt.has(payload)) {
      return false;
    }
    this.acceptedAt.set(payload, now);
    return true;
  }

  /** For the return to the Scanner, when the customer's phone is still in view. */
  restartWindow(): void {
    for (const code of this.acceptedAt.keys()) {
      this.acceptedAt.set(code, this.clock.steady());
    }
  }
}
