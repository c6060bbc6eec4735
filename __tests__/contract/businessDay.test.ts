import {businessDay} from '@countermark/contract';
import fc from 'fast-check';

const dayAt = (instant: string, zone: string) =>
  businessDay(new Date(instant), zone);

test('in Santiago on 2026-09-06, which has no midnight, 03:59Z and 04:00Z are different days', () => {
  expect(dayAt('2026-09-06T03:59Z', 'America/Santiago')).toEqual({
    date: '2026-09-05',
    start: new Date('2026-09-05T04:00Z'),
    end: new Date('2026-09-06T04:00Z'),
  });
  expect(dayAt('2026-09-06T04:00Z', 'America/Santiago')).toEqual({
    date: '2026-09-06',
    start: new Date('2026-09-06T04:00Z'),
    end: new Date('2026-09-07T03:00Z'),
  });
});

test('in Havana on 2024-11-03, which has two midnights, the day starts at the first', () => {
  expect(dayAt('2024-11-03T18:00Z', 'America/Havana')).toEqual({
    date: '2024-11-03',
    start: new Date('2024-11-03T04:00Z'),
    end: new Date('2024-11-04T05:00Z'),
  });
});

test.each([
  'America/Santiago',
  'Asia/Beirut',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/London',
  'Pacific/Kiritimati',
])(
  "a day in %s starts and ends exactly where Intl's date changes",
  timeZone => {
    const {format} = new Intl.DateTimeFormat('sv-SE', {timeZone});
    // Past years, on which every copy of the zone data agrees.
    const instants = fc.integer({
      min: Date.UTC(2020, 0),
      max: Date.UTC(2023, 0),
    });
    fc.assert(
      fc.property(instants, at => {
        const {date, start, end} = businessDay(new Date(at), timeZone);
        const edges = [+start - 1, +start, at, +end - 1, +end];
        expect(edges.map(edge => format(edge) === date)).toEqual([
          false,
          true,
          true,
          true,
          false,
        ]);
      }),
      {seed: 1},
    );
  },
);
