import type {ReactElement} from 'react';
import type {ReceivedMail} from '../../api/world';
import {ClockTime} from './ClockTime';
import {Empty} from './Empty';

export function Inbox({mail}: {mail: ReceivedMail[]}): ReactElement {
  if (mail.length === 0) {
    return (
      <Empty icon="email-outline" title="No mail for the owner">
        Before pairing, tap “Forgot your password?” in the app, and the code
        arrives here.
      </Empty>
    );
  }
  return (
    <div className="inbox">
      {mail.map(({id, to, subject, text, at}) => (
        <article key={id} className="panel">
          <h2>{subject}</h2>
          <p className="muted">
            To {to} · <ClockTime at={at} />
          </p>
          <p className="mail-text">{text}</p>
        </article>
      ))}
      <p className="muted">
        The sample password comes back when <code>npm run dev</code> next
        starts.
      </p>
    </div>
  );
}
