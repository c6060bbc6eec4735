import type {
  PassCard,
  PassNotifier,
  PassOutcome,
} from '../../server/src/passes/PassNotifier';
import type {PassNotification} from '../api/world';

export interface PassCall {
  kind: keyof PassNotifier;
  text: string;
  outcome: PassOutcome;
}

/** A pass in a customer's wallet, which knows only what it was last sent. */
export interface HeldPass {
  card: PassCard;
  updatedAt?: string;
  notifications: PassNotification[];
  calls: PassCall[];
}

/** Stands in for the wallets on customers' phones, in memory. */
export class LocalPassNotifier implements PassNotifier {
  private readonly passes = new Map<string, HeldPass>();

  constructor(
    private readonly findCard: (id: string) => Promise<PassCard | undefined>,
  ) {}

  updatePass(cardId: string, text: string): Promise<PassOutcome> {
    return this.push('updatePass', cardId, text, (pass, card) => {
      if (card.version > pass.card.version) {
        pass.card = card;
        pass.updatedAt = new Date().toISOString();
      }
    });
  }

  notify(cardId: string, text: string): Promise<PassOutcome> {
    return this.push('notify', cardId, text, pass => {
      const at = new Date().toISOString();
      pass.notifications.unshift({id: crypto.randomUUID(), text, at});
    });
  }

  /** A pass that is not in a wallet yet, as after a restart, is added with its card's counts. */
  async passFor(cardId: string): Promise<HeldPass> {
    return this.passes.get(cardId) ?? this.hold(await this.getCard(cardId));
  }

  dismiss(notificationId: string): void {
    for (const pass of this.passes.values()) {
      pass.notifications = pass.notifications.filter(
        ({id}) => id !== notificationId,
      );
    }
  }

  forgetAll(): void {
    this.passes.clear();
  }

  private async push(
    kind: PassCall['kind'],
    cardId: string,
    text: string,
    deliver: (pass: HeldPass, card: PassCard) => void,
  ): Promise<PassOutcome> {
    const card = await this.getCard(cardId);
    const pass = this.hold(card);
    const outcome = card.passPushToken ? 'sent' : 'failed';
    pass.calls.push({kind, text, outcome});
    if (outcome === 'sent') {
      deliver(pass, card);
    }
    return outcome;
  }

  private async getCard(cardId: string): Promise<PassCard> {
    const card = await this.findCard(cardId);
    if (!card) {
      throw new Error(`There is no card ${cardId}.`);
    }
    return card;
  }

  private hold(card: PassCard): HeldPass {
    const pass = this.passes.get(card.id) ?? {
      card,
      notifications: [],
      calls: [],
    };
    this.passes.set(card.id, pass);
    return pass;
  }
}
