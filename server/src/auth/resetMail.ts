import {RESET_CODE_MINUTES} from '@countermark/contract';
import type {Mail} from '../mail/Mailer';

export function resetMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Your Countermark reset code',
    text: [
      `Your code is ${code}`,
      `Enter it in the Countermark app to choose a new password.\nIt works once, for ${RESET_CODE_MINUTES} minutes.`,
      'If you did not ask for it, ignore this e-mail.\nYour password has not changed.',
    ].join('\n\n'),
  };
}
