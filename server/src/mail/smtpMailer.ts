import {createTransport} from 'nodemailer';
import {SECOND_MS} from '../clock';
import type {SmtpSettings} from '../config/readConfig';
import type {Mailer} from './Mailer';

const TIMEOUT_MS = 10 * SECOND_MS;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export function createSmtpMailer({url, from}: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    // Otherwise anyone on the path could turn STARTTLS off and read a reset code.
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(url).hostname),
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
