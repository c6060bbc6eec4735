import type {Message, NewMessage} from '@countermark/contract';
import type {ServerLink} from '../api/ServerLink';

export type Recipients = Omit<NewMessage, 'id' | 'text'>;

export interface SendOutcome {
  message: Message;
  /** The draft changed after a try that got no answer, so `message` may be that earlier try. */
  mayBeEarlierTry: boolean;
}

/** A message keeps its id until the server answers, so trying again cannot reach anyone twice. */
export class MessageDraft {
  text = '';
  private unanswered?: {id: string; versions: Set<string>};

  constructor(private readonly newId: () => string) {}

  async send(link: ServerLink, recipients: Recipients): Promise<SendOutcome> {
    const content = {...recipients, text: this.text.trim()};
    this.unanswered ??= {id: this.newId(), versions: new Set()};
    const {id, versions} = this.unanswered;
    versions.add(JSON.stringify(content));
    const message = await link.request(api =>
      api.messages.send({...content, id}),
    );
    this.unanswered = undefined;
    if (message.text === content.text) {
      this.text = '';
    }
    return {message, mayBeEarlierTry: versions.size > 1};
  }
}
