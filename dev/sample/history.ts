import type {EventContent} from '@countermark/contract';
import moment from 'moment-timezone';
import {CAFE} from './cafe';
import type {Customer} from './customers';

const OPENING_HOUR = 7;
const OPEN_MINUTES = 10 * 60;
const SECONDS_BETWEEN_TAPS = 40;

type Action = Pick<EventContent, 'type' | 'delta' | 'reason'>;

const ONE_STAMP: Action = {type: 'stamp', delta: 1};
const TWO_STAMPS: Action = {type: 'stamp', delta: 2};
const REWARD: Action = {type: 'reward_given', delta: 0};
const TAKE_BACK: Action = {
  type: 'correction',
  delta: -1,
  reason: 'Gave two for one order',
};

/** What happened at each visit, oldest first, to leave the card as it is now. */
function actionsByVisit(customer: Customer): Action[][] {
  const {stamps, rewardsWaiting = 0, rewardsGiven = 0} = customer;
  const {stampsRequired} = CAFE.programs[customer.program];
  const total = stamps + (rewardsWaiting + rewardsGiven) * stampsRequired;
  const visits: Action[][] = [];
  let collected = 0;
  let given = 0;
  while (collected < total) {
    const bringsFriend = visits.length % 3 === 1 && total - collected > 2;
    const stamp = bringsFriend ? TWO_STAMPS : ONE_STAMP;
    collected += stamp.delta;
    const isMistaken = customer.hadStampTakenBack && collected === total;
    const actions = isMistaken ? [TWO_STAMPS, TAKE_BACK] : [stamp];
    if (given < rewardsGiven && collected >= (given + 1) * stampsRequired) {
      actions.push(REWARD);
      given += 1;
    }
    visits.push(actions);
  }
  return visits;
}

interface History {
  joinedAt: Date;
  visits: (Action & {occurredAt: string})[][];
}

/** Every other customer last came today. `index` spreads their habits; nothing is random. */
export function historyOf(
  customer: Customer,
  index: number,
  now: Date,
): History {
  const daysBetweenVisits = 2 + (index % 5);
  const latest = moment.max(
    moment(now).subtract(5 + 7 * index, 'minutes'),
    moment(now).subtract(5, 'minutes').startOf('day'),
  );
  const timeOfVisit = (visitsAgo: number): moment.Moment => {
    const daysAgo = (visitsAgo + (index % 2)) * daysBetweenVisits;
    return daysAgo === 0
      ? latest.clone()
      : moment(now)
          .subtract(daysAgo, 'days')
          .hour(OPENING_HOUR)
          .minute((83 * index + 47 * visitsAgo) % OPEN_MINUTES);
  };

  const visits = actionsByVisit(customer);
  return {
    joinedAt: timeOfVisit(Math.max(visits.length - 1, 0)).toDate(),
    visits: visits.map((actions, visit) =>
      actions.map((action, tap) => ({
        ...action,
        occurredAt: timeOfVisit(visits.length - 1 - visit)
          .add((tap + 1) * SECONDS_BETWEEN_TAPS, 'seconds')
          .toISOString(),
      })),
    ),
  };
}
