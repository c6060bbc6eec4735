import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {correction, REWARD} from '../../server/test/support/shop';
import {serverForSuite} from '../../server/test/support/testServer';
import {businessInMemory, businessOn} from './support/eitherServer';

const EARLIER = '2020-01-01T09:00:00.000Z';
const LATER = '2999-01-01T09:00:00.000Z';

const realServer = serverForSuite();

describe.each([
  ['the in-memory server', businessInMemory],
  ['the real server', () => businessOn(realServer)],
])("%s, through the app's client", (_, openBusiness) => {
  let business;
  let phone;

  async function pair() {
    const stranger = business.connect({});
    const {token} = await stranger.auth.login(business.login);
    const credentials = await stranger.device.register(token, {name: 'Till'});
    const connection = {
      credentials,
      currentStaffId: () => business.staffId,
      onDeviceRefused: vi.fn(),
    };
    return {...connection, ...business.connect(connection)};
  }

  const event = (fields = {}) => ({
    id: randomUUID(),
    cardSerial: 'AB12',
    type: 'stamp',
    delta: 1,
    staffId: business.staffId,
    occurredAt: EARLIER,
    ...fields,
  });
  const send = (fields = {}) => phone.events.send(event(fields));
  const cardOf = async (serial = 'AB12') =>
    (await phone.cards.find(serial)).card;
  async function outcomesOf(...batch) {
    const {results} = await phone.events.sendBatch(batch.map(event));
    return results.map(({state, rejectCode}) => rejectCode ?? state);
  }

  beforeEach(async () => {
    business = await openBusiness();
    await business.addCard('AB12');
    phone = await pair();
  });

  test('answers each event of a batch with the card as it was just after it', async () => {
    const events = [{delta: 13}, correction(2), REWARD].map(event);
    const {results} = await phone.events.sendBatch(events);

    expect(results.map(({id}) => id)).toEqual(events.map(({id}) => id));
    expect(results.map(({card}) => card)).toMatchObject([
      {stampCount: 3, pendingRewards: 1, rewardsRedeemed: 0, version: 1},
      {stampCount: 1, pendingRewards: 1, rewardsRedeemed: 0, version: 2},
      {stampCount: 1, pendingRewards: 0, rewardsRedeemed: 1, version: 3},
    ]);
    expect(await cardOf()).toEqual(results[2].card);
  });

  test('gives a resend its first result: alone, twice in a batch, and from a new pairing', async () => {
    const stamp = event();
    const first = await phone.events.send(stamp);
    await send({delta: 2});
    phone = await pair();

    expect(await phone.events.send({...stamp, cardSerial: ' ab12 '})).toEqual(
      first,
    );
    expect(await phone.events.sendBatch([stamp, stamp])).toEqual({
      results: [first, first],
    });
    expect(await cardOf()).toMatchObject({stampCount: 3});
  });

  test('counts a new id once when a batch repeats it', async () => {
    const stamp = event();
    expect(await outcomesOf(stamp, stamp)).toEqual(['applied', 'applied']);
    expect(await cardOf()).toMatchObject({stampCount: 1});
  });

  test('names the cause of each rejection, and goes on with the batch', async () => {
    const cases = {
      unknown_card: {cardSerial: '0AB12'},
      insufficient_stamps: correction(1),
      no_pending_reward: REWARD,
      unknown_staff: {staffId: randomUUID()},
      unknown_branch: {branchId: randomUUID()},
      invalid_event: {delta: 51},
      applied: {branchId: business.branchId},
    };
    expect(await outcomesOf(...Object.values(cases))).toEqual(
      Object.keys(cases),
    );
    expect(await cardOf()).toMatchObject({stampCount: 1, version: 1});
  });

  test('repeats a rejection, with the card of that time, though the event would now fit', async () => {
    const tooMuch = event(correction(2));
    const first = await phone.events.send(tooMuch);
    await send({delta: 5});

    expect(first).toMatchObject({state: 'rejected', card: {stampCount: 0}});
    expect(await phone.events.send(tooMuch)).toEqual(first);
  });

  test('stores nothing of an invalid event or a conflicting id, and sends no card with either', async () => {
    await business.addCard('CD34');
    const id = randomUUID();
    const refused = rejectCode => ({
      id,
      state: 'rejected',
      rejectCode,
      receivedAt: expect.any(String),
    });

    expect(await send({id, delta: 0})).toEqual(refused('invalid_event'));
    const first = await send({id});
    expect(await send({id, cardSerial: 'CD34'})).toEqual(
      refused('id_conflict'),
    );

    expect(await send({id})).toEqual(first);
    expect(await cardOf()).toMatchObject({stampCount: 1});
    expect(await cardOf('CD34')).toMatchObject({stampCount: 0});
  });

  test("applies a person's events from before they were deactivated, and no later ones", async () => {
    await business.deactivateStaff();
    expect(await outcomesOf({}, {occurredAt: LATER})).toEqual([
      'applied',
      'staff_inactive',
    ]);
  });

  test('refuses only later stamps on an inactive program', async () => {
    await business.deactivateProgram();
    const later = [{}, correction(1), REWARD].map(fields => ({
      ...fields,
      occurredAt: LATER,
    }));
    expect(await outcomesOf({delta: 11}, ...later)).toEqual([
      'applied',
      'program_inactive',
      'applied',
      'applied',
    ]);
  });

  test("lists a card's last five applied events, the latest to arrive first", async () => {
    await send({occurredAt: LATER});
    await outcomesOf(
      {delta: 2},
      {delta: 3},
      {delta: 4},
      correction(5),
      {delta: 5},
      correction(1),
    );

    const {events} = await phone.cards.find('ab12');

    expect(events.map(({delta}) => delta)).toEqual([-1, 5, 4, 3, 2]);
    expect(events[0]).toMatchObject({
      staffName: 'Sam',
      reason: 'double tap',
      deviceId: phone.credentials.deviceId,
    });
  });

  test('finds and stamps any serial that the scanner can read', async () => {
    for (const serial of [
      'https://pass.example/c/7?n=1&m=%20#top',
      '100%',
      'a;b',
      'Καφές 7',
      '🥐'.repeat(256),
    ]) {
      await expect(cardOf(serial)).rejects.toMatchObject({
        code: 'unknown_card',
      });
      await business.addCard(serial);
      await send({cardSerial: serial.toUpperCase()});
      expect(await cardOf(serial.toLowerCase())).toMatchObject({
        serial,
        stampCount: 1,
      });
    }
  });

  test('refuses a request whole if an id is no UUID, or the batch is empty or over 100', async () => {
    for (const batch of [[{}, {id: '7'}], [], Array(101).fill({})]) {
      await expect(outcomesOf(...batch)).rejects.toMatchObject({
        code: 'invalid_request',
      });
    }
    expect(await cardOf()).toMatchObject({stampCount: 0});
  });

  test('refuses a revoked phone, and counts nothing from it', async () => {
    await business.revoke(phone.credentials.deviceId);

    await expect(send()).rejects.toMatchObject({code: 'device_revoked'});
    expect(phone.onDeviceRefused).toHaveBeenCalledWith('device_revoked');
    phone = await pair();
    expect(await cardOf()).toMatchObject({stampCount: 0});
  });
});
