import type {Mail, Mailer} from '../../server/src/mail/Mailer';
import type {ReceivedMail} from '../api/world';

export class LocalMailer implements Mailer {
  private readonly inbox: ReceivedMail[] = [];

  async send(mail: Mail): Promise<void> {
    const at = new Date().toISOString();
    this.inbox.push({...mail, id: crypto.randomUUID(), at});
  }

  mailTo(address: string): ReceivedMail[] {
    return this.inbox.filter(({to}) => to === address);
  }
}
