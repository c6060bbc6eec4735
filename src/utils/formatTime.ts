import moment from 'moment-timezone';

/** The time alone for today, and with its date otherwise. */
export function formatTime(
  at: string | number,
  now: number,
  timezone: string,
): string {
  const local = moment.tz(at, timezone);
  if (local.isSame(now, 'day')) {
    return local.format('HH:mm');
  }
  return local.format(
    local.isSame(now, 'year') ? 'D MMM, HH:mm' : 'D MMM YYYY, HH:mm',
  );
}

export function formatDate(isoDate: string): string {
  return moment.utc(isoDate).format('dddd D MMMM');
}
