import {
  applyToCounts,
  isSameEvent,
  judgeEvent,
  stampEventSchema,
} from '@countermark/contract';
import fc from 'fast-check';
import {onPaper} from '../../dev/simulation/paperCard';

fc.configureGlobal({seed: 1, numRuns: 300});

const ID = 'abcdef00-0000-4000-8000-000000000001';
const OTHER_ID = 'abcdef00-0000-4000-8000-000000000002';
const NOON = '2027-01-07T12:00:00.000Z';

const counts = (stampCount, pendingRewards = 0, rewardsRedeemed = 0) => ({
  stampCount,
  pendingRewards,
  rewardsRedeemed,
});
const event = (fields = {}) => ({
  id: ID,
  cardSerial: 'AB12',
  type: 'stamp',
  delta: 1,
  staffId: ID,
  occurredAt: NOON,
  ...fields,
});

describe('on a card of ten', () => {
  test.each([
    ['the tenth stamp earns a reward', counts(9), 'stamp', 1, counts(0, 1)],
    ['13 stamps leave a reward and 3', counts(0), 'stamp', 13, counts(3, 1)],
    [
      'a correction takes only stamps',
      counts(2, 1),
      'correction',
      -2,
      counts(0, 1),
    ],
    [
      'a reward given is redeemed',
      counts(3, 2, 1),
      'reward_given',
      0,
      counts(3, 1, 2),
    ],
  ])('%s', (_, before, type, delta, after) => {
    expect(applyToCounts(before, {type, delta}, 10)).toEqual({
      applied: true,
      counts: after,
    });
  });

  test.each([
    [
      'a correction cannot dip into a reward',
      counts(2, 1),
      'correction',
      -3,
      'insufficient_stamps',
    ],
    [
      'a reward cannot be given early',
      counts(9),
      'reward_given',
      0,
      'no_pending_reward',
    ],
  ])('%s', (_, before, type, delta, rejectCode) => {
    expect(applyToCounts(before, {type, delta}, 10)).toEqual({
      applied: false,
      rejectCode,
    });
  });
});

describe('on a card of any size', () => {
  const sizes = fc.integer({min: 2, max: 50});
  const changeOf = (type, min, max) =>
    fc.integer({min, max}).map(delta => ({type, delta}));
  const stamps = changeOf('stamp', 1, 50);
  const changes = fc.oneof(
    stamps,
    changeOf('correction', -5, -1),
    changeOf('reward_given', 0, 0),
  );

  test('every event does what it would to a paper card', () => {
    fc.assert(
      fc.property(
        sizes,
        fc.array(changes, {maxLength: 40}),
        (size, history) => {
          let card = counts(0);
          for (const change of history) {
            const after = applyToCounts(card, change, size).counts ?? null;
            expect(after).toEqual(onPaper(card, change, size));
            card = after ?? card;
          }
        },
      ),
    );
  });

  test('stamps from phones that reconnect in either order add up the same, with none lost', () => {
    fc.assert(
      fc.property(sizes, fc.array(stamps), (size, given) => {
        const add = (card, change) => applyToCounts(card, change, size).counts;
        const card = given.reduce(add, counts(0));
        expect(given.reduceRight(add, counts(0))).toEqual(card);
        expect(card.pendingRewards * size + card.stampCount).toBe(
          given.reduce((sum, {delta}) => sum + delta, 0),
        );
      }),
    );
  });
});

describe('judging an event', () => {
  const since = (ms: number) => ({
    deactivatedAt: new Date(Date.parse(NOON) + ms),
  });
  const cardOf = (program = {deactivatedAt: null}) => ({
    counts: counts(4, 1),
    program: {stampsRequired: 10, ...program},
  });
  const ended = {card: cardOf(since(0))};

  test.each([
    ['on no card', {}, {card: undefined}, 'unknown_card'],
    ['by a stranger', {}, {staff: undefined}, 'unknown_staff'],
    ['from just before its giver left', {}, {staff: since(1)}, 'applied'],
    [
      'from the instant its giver left',
      {},
      {staff: since(0)},
      'staff_inactive',
    ],
    ['with no branch', {branchId: null}, {}, 'applied'],
    ['at a known branch', {branchId: ID}, {branchExists: true}, 'applied'],
    ['at an unknown branch', {branchId: ID}, {}, 'unknown_branch'],
    [
      'from just before its program ended',
      {},
      {card: cardOf(since(1))},
      'applied',
    ],
    ['that stamps an ended program', {}, ended, 'program_inactive'],
    [
      'that corrects an ended program',
      {type: 'correction', delta: -1},
      ended,
      'applied',
    ],
    [
      "that gives an ended program's reward",
      {type: 'reward_given', delta: 0},
      ended,
      'applied',
    ],
  ])('%s', (_, fields, subjects, outcome) => {
    const verdict = judgeEvent(event(fields), {
      card: cardOf(),
      staff: {deactivatedAt: null},
      branchExists: false,
      ...subjects,
    });
    expect(verdict.applied ? 'applied' : verdict.rejectCode).toBe(outcome);
  });
});

describe('a resend', () => {
  const isResend = fields =>
    isSameEvent(
      stampEventSchema.parse(event()),
      stampEventSchema.parse(event(fields)),
    );

  test.each([
    {cardSerial: ' ab12\n'},
    {staffId: ID.toUpperCase()},
    {occurredAt: '2027-01-07T13:00:00+01:00'},
    {reason: null, branchId: null},
  ])('is recognised when spelled %j', fields => {
    expect(isResend(fields)).toBe(true);
  });

  test.each([
    {cardSerial: '0AB12'},
    {delta: 2},
    {type: 'reward_given', delta: 0},
    {reason: 'birthday'},
    {staffId: OTHER_ID},
    {branchId: OTHER_ID},
    {occurredAt: '2027-01-07T12:00:00.001Z'},
  ])('is told apart from an event with %j', fields => {
    expect(isResend(fields)).toBe(false);
  });
});

describe('the event schema', () => {
  const correction = {type: 'correction', delta: -5, reason: 'oops'};

  test.each([
    ['50 stamps', true, {delta: 50}],
    ['51 stamps', false, {delta: 51}],
    ['a negative stamp', false, {delta: -1}],
    ['5 taken back', true, correction],
    ['6 taken back', false, {...correction, delta: -6}],
    ['a correction that adds', false, {...correction, delta: 1}],
    ['a correction with no reason', false, {...correction, reason: null}],
    [
      'a reason of 2 letters and spaces',
      false,
      {...correction, reason: ' no '},
    ],
    ['a reason of 140 emoji', true, {...correction, reason: '😅'.repeat(140)}],
    [
      'a reason of 141 letters',
      false,
      {...correction, reason: 'x'.repeat(141)},
    ],
    [
      'a reason with half an emoji',
      false,
      {...correction, reason: 'oops\ud83d'},
    ],
    ['a reward with stamps', false, {type: 'reward_given', delta: 1}],
    [
      'a phone whose clock says 1970',
      true,
      {occurredAt: '1970-01-01T00:00:00Z'},
    ],
    ['a time with no zone', false, {occurredAt: '2027-01-07T12:00:00'}],
  ])('admits %s: %s', (_, isAdmitted, fields) => {
    expect(stampEventSchema.safeParse(event(fields)).success).toBe(isAdmitted);
  });

  test('leaves an event unchanged when it is stored and read again', () => {
    const text = fc.string({unit: 'grapheme', minLength: 3});
    fc.assert(
      fc.property(text, text, (cardSerial, reason) => {
        const {data} = stampEventSchema.safeParse(event({cardSerial, reason}));
        fc.pre(data !== undefined);
        expect(
          stampEventSchema.parse(JSON.parse(JSON.stringify(data))),
        ).toEqual(data);
      }),
    );
  });
});
