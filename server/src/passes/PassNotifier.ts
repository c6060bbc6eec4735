import type {Card} from '@countermark/contract';

/** `skipped_rate` means that the wallet's own limit refused it. */
export const PASS_OUTCOMES = ['sent', 'skipped_rate', 'failed'] as const;
export type PassOutcome = (typeof PASS_OUTCOMES)[number];

/** The bridge to customers' wallets, supplied by the deployer. See docs/pass-notifier.md. */
export interface PassNotifier {
  /** Shows progress, such as "7/10", on the pass. Anything but `sent` is tried again, so it must be safe to repeat. */
  updatePass(cardId: string, text: string): Promise<PassOutcome>;

  /**
   * Puts a message on the pass, so that the wallet shows a notification. Called at most once per message and card.
   * Resolve `failed` only if it surely did not go out; reject if that is not known.
   */
  notify(cardId: string, text: string): Promise<PassOutcome>;
}

export interface PassCard extends Card {
  businessId: string;
  passPushToken: string | null;
  stampsRequired: number;
  rewardTitle: string;
}

export interface PassNotifierContext {
  findCard(cardId: string): Promise<PassCard | undefined>;
}

/** Called once, while the server starts. */
export type PassNotifierFactory = (
  context: PassNotifierContext,
) => PassNotifier | Promise<PassNotifier>;

/** Inject the factory and the notifier it made, or null when the server has none. */
export const PASS_NOTIFIER_FACTORY = Symbol('PassNotifierFactory');
export const PASS_NOTIFIER = Symbol('PassNotifier');
