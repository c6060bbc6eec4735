import type {EventContent} from '@countermark/contract';
import moment from 'moment-timezone';
import {BusinessesService} from '../../server/src/businesses/businesses.service';
import {dashboardFor} from '../backend/ownerAccess';
import type {Backend} from '../backend/startBackend';
import {CAFE} from './cafe';
import {CUSTOMERS} from './customers';
import {historyOf} from './history';

/** Sets the café up through the real API, so its counts and history obey the real rules. */
export async function seedCafe(
  backend: Backend,
  ownerEmail: string,
): Promise<void> {
  const {server, clock, wallets} = backend;
  const now = new Date();
  const lastWeek = moment(now).subtract(1, 'week').hour(9).toDate();
  const {staffId: ownerId} = await server.app.get(BusinessesService).create({
    name: CAFE.name,
    timezone: moment.tz.guess(),
    ownerName: CAFE.owner.displayName,
    ownerEmail,
    password: CAFE.login.password,
    pin: CAFE.owner.pin,
  });

  const dashboard = dashboardFor(backend, ownerEmail);
  const phone = await dashboard.pairPhone('Old counter phone');
  const [team, branches, coffee, bakery] = await Promise.all([
    Promise.all(CAFE.employees.map(person => dashboard.addPerson(person))),
    Promise.all(CAFE.branches.map(name => dashboard.addBranch(name))),
    dashboard.addProgram(CAFE.programs.coffee),
    dashboard.addProgram(CAFE.programs.bakery),
  ]);

  const events: EventContent[] = [];
  const regulars: string[] = [];
  for (const [index, customer] of CUSTOMERS.entries()) {
    const {joinedAt, visits} = historyOf(customer, index, now);
    const serial = `LK${String(417 + 263 * index).padStart(5, '0')}`;
    clock.moveTo(joinedAt);
    const [card] = await dashboard.issueCards([
      {
        serial,
        programId: {coffee, bakery}[customer.program].id,
        customerFirstName: customer.name,
        passPushToken: customer.noPushToken ? undefined : crypto.randomUUID(),
      },
    ]);
    if (joinedAt < lastWeek) {
      regulars.push(card!.id);
    }
    for (const [visit, actions] of visits.entries()) {
      const counter = {
        cardSerial: serial,
        staffId: team[(index + visit) % team.length]!.id,
        branchId: branches[index % 3 === 2 ? 1 : 0]!.id,
      };
      events.push(...actions.map(action => ({...action, ...counter})));
    }
  }

  clock.moveTo(lastWeek);
  await phone.sendMessage(ownerId, regulars, CAFE.lastWeeksMessage);
  clock.reset();
  await phone.record(
    events.toSorted((a, b) => a.occurredAt.localeCompare(b.occurredAt)),
  );
  await phone.unpair(ownerId);
  // Customers dismissed last week's message long ago.
  wallets.forgetAll();
}
