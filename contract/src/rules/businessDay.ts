import moment from 'moment-timezone';

const DATE_FORMAT = 'YYYY-MM-DD';

export interface BusinessDay {
  /** YYYY-MM-DD in the business's time zone. */
  date: string;
  start: Date;
  /** The next day's start. */
  end: Date;
}

export function businessDay(at: Date, timezone: string): BusinessDay {
  const date = moment.tz(at, timezone).format(DATE_FORMAT);
  const nextDate = moment.utc(date).add(1, 'day').format(DATE_FORMAT);
  // Unlike `startOf`, parsing a date is right on a day with two midnights or none.
  return {
    date,
    start: moment.tz(date, timezone).toDate(),
    end: moment.tz(nextDate, timezone).toDate(),
  };
}
