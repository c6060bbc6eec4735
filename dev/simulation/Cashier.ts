import type {CardView} from '../../src/services/cards/cardView';
import {delay} from '../../src/services/clock';
import type {Counter} from '../../src/services/Counter';
import type {Pairing} from '../../src/services/pairing/Pairing';
import type {EventDraft} from '../../src/services/queue/EventIntent';
import {succeeds} from '../../src/utils/succeeds';
import type {Dice} from './Dice';
import {TEAM_PIN, type Shop} from './Shop';
import type {Attempt} from './Tally';

const MISTYPED_SERIAL = '00471';

/** Anything that the screens would allow. */
function chooseDraft(dice: Dice, view: CardView): EventDraft {
  const cardSerial = view.serial;
  if (view.details?.givableRewards && dice.chance(0.4)) {
    return {cardSerial, type: 'reward_given', delta: 0};
  }
  if (view.maxCorrection > 0 && dice.chance(0.3)) {
    const delta = -dice.between(1, view.maxCorrection);
    return {cardSerial, type: 'correction', delta, reason: 'Wrong card'};
  }
  return {cardSerial, type: 'stamp', delta: dice.between(1, view.maxStamps)};
}

/** Uses one run of one phone's services as the screens do, and tells the tally what it sees. */
export class Cashier {
  constructor(
    private readonly shop: Shop,
    private readonly phoneNumber: number,
    readonly counter: Counter,
    pairing: Pairing,
  ) {
    const lookAway = counter.cards.subscribe(() => this.lookAtCards());
    // The screens of a pairing close with it.
    pairing.subscribe(() => pairing.counter === counter || lookAway());
  }

  async serveCustomer(): Promise<void> {
    const {dice} = this.shop;
    const {cards, queue} = this.counter;
    await this.unlock();
    const {serial: printed} = dice.pick(this.shop.cards);
    const payload = dice.chance(0.05)
      ? MISTYPED_SERIAL
      : dice.pick([printed, printed, ` ${printed.toLowerCase()}\r\n`]);
    const serial = await cards.open(payload);
    if (serial !== null && (await succeeds(queue.load()))) {
      this.lookAtCards();
      await this.act(serial);
    }
    if (dice.chance(0.1)) {
      this.counter.resume();
    }
  }

  private async unlock(): Promise<void> {
    const {dice, team} = this.shop;
    const {session, pins} = this.counter;
    session.noteActivity();
    if (!session.staff || dice.chance(0.1)) {
      const person = dice.pick(team);
      if (await pins.accepts(person, TEAM_PIN)) {
        session.begin(person.id);
      }
    }
  }

  private async act(serial: string): Promise<void> {
    const {dice, tally, totals} = this.shop;
    const {cards, clock, session} = this.counter;
    const intent = this.counter.beginIntent();
    const attempt: Attempt = {phone: this.phoneNumber, run: this.counter};
    tally.attempts.set(intent.id, attempt);
    do {
      await delay(clock, dice.between(50, 1500));
      const draft = chooseDraft(dice, cards.view(serial));
      const staffId = session.staff?.id;
      attempt.wasRefused = false;
      const taps = Array.from({length: dice.pick([1, 1, 1, 2])}, () =>
        intent.save(draft),
      );
      if (await succeeds(Promise.any(taps))) {
        attempt.saved = {...draft, staffId};
      }
      attempt.wasRefused = !attempt.saved;
      totals.count(attempt.saved ? `saved: ${draft.type}` : 'not saved');
    } while (attempt.wasRefused && dice.chance(0.6));
    void intent.end();
  }

  private lookAtCards(): void {
    const {cards, queue} = this.counter;
    if (queue.status !== 'ready') {
      return;
    }
    for (const card of this.shop.cards) {
      const waiting = queue.waiting.forCard(card.serial);
      const events = waiting.map(({event}) => event);
      this.shop.tally.checkScreen(card, cards.view(card.serial), events);
      this.shop.totals.count('screens checked');
    }
  }
}
