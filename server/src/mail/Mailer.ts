export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Delivers password reset codes. */
export interface Mailer {
  /** Resolves once the mail is accepted for delivery. A rejection is logged and not retried. */
  send(mail: Mail): Promise<void>;
}

/** Injects the Mailer, or null when the server has none. */
export const MAILER = Symbol('Mailer');
