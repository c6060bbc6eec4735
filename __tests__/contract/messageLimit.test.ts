import {businessDay, nextEligibleAt} from '@countermark/contract';
import fc from 'fast-check';

const ZONE = 'America/Santiago';
const MINUTE = 60_000;

const at = (time: string | null) => time && new Date(`2026-09-06T${time}Z`);

test.each([
  ['never messaged can be now', null, 0, '12:00', null],
  ['messaged 5 minutes ago waits 5 more', '11:55', 1, '12:00', '12:05'],
  ['messaged 10 minutes ago can be now', '11:50', 2, '12:00', null],
  [
    'with three today waits for a day with no midnight to start',
    '03:00',
    3,
    '03:59',
    '04:00',
  ],
  [
    'whose third came just before the day ended still waits 10 minutes',
    '03:55',
    3,
    '03:59',
    '04:05',
  ],
])('a customer %s', (_, lastSent, sentToday, now, eligible) => {
  const recent = {lastSentAt: at(lastSent), sentToday};
  expect(nextEligibleAt(recent, at(now), businessDay(at(now), ZONE))).toEqual(
    at(eligible),
  );
});

test('however often a manager tries, the time given is the first at which a message can go', () => {
  const gaps = fc.array(fc.integer({min: 0, max: 90}), {
    maxLength: 30,
    size: 'max',
  });
  fc.assert(
    fc.property(gaps, minutes => {
      const sent: Date[] = [];
      const ask = (time: number) => {
        const today = businessDay(new Date(time), ZONE);
        const sentToday = sent.filter(one => one >= today.start).length;
        return nextEligibleAt(
          {lastSentAt: sent.at(-1) ?? null, sentToday},
          new Date(time),
          today,
        );
      };
      let now = +at('00:00');
      for (const gap of minutes) {
        now += gap * MINUTE;
        const eligible = ask(now);
        if (eligible) {
          expect([ask(+eligible - 1), ask(+eligible)]).toEqual([
            eligible,
            null,
          ]);
        } else {
          expect(now - +(sent.at(-1) ?? 0)).toBeGreaterThanOrEqual(10 * MINUTE);
          sent.push(new Date(now));
        }
      }
    }),
    {seed: 1, numRuns: 30},
  );
});
