/** Where the server gets the time. Nothing else reads it, SQL included. */
export interface Clock {
  now(): Date;
}

export const CLOCK = Symbol('Clock');

export const systemClock: Clock = {now: () => new Date()};

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export function addMs(time: Date, ms: number): Date {
  return new Date(time.getTime() + ms);
}
