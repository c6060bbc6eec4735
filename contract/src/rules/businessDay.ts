import moment from 'moment-timezone';

export interface BusinessDay {
  /** YYYY-MM-DD in the business's time zone. */
  date: string;
  start: Date;
  /** The next day's start. */
  end: Date;
}

export function businessDay(at: Date, timezone: string): BusinessDay {
  const local = moment.tz(at, timezone);
  return {
    date: local.format('YYYY-MM-DD'),
    start: local.clone().startOf('day').toDate(),
    // Stepping from noon, since a clock change can remove the hour on either side of midnight.
    end: local.clone().hour(12).add(1, 'day').startOf('day').toDate(),
  };
}
