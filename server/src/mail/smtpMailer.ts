import {createTransport} from 'nodemailer';
import {SECOND_MS} from '../clock';
import type {SmtpSettings} from '../config/readConfig';
import type {Mailer} from './Mailer';

const TIMEOUT_MS = 10 * SECOND_MS;

export function createSmtpMailer({url, from}: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({...mail, from});
    },
  };
}
