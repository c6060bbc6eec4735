import type {LoginRequest} from '@countermark/contract';
import type {ReactElement} from 'react';
import {TEAM} from '../../sample/cafe';
import {CopyButton} from './CopyButton';
import {Icon} from './Icon';
import './Steps.css';

interface Props {
  login: LoginRequest;
  isPaired: boolean;
}

export function Steps({login, isPaired}: Props): ReactElement {
  return (
    <ol className="steps">
      <li>
        <h2>
          Pair the phone
          {isPaired && (
            <span className="done">
              <Icon name="check" /> Paired
            </span>
          )}
        </h2>
        <p>Sign in as the owner (click to copy), then tap Start stamping.</p>
        <div className="panel stacked">
          <CopyButton value={login.email}>E-mail</CopyButton>
          <CopyButton value={login.password}>Password</CopyButton>
        </div>
      </li>
      <li>
        <h2>Unlock it</h2>
        <p>Pick a name and tap in the PIN.</p>
        <div className="panel">
          {TEAM.map(({displayName, role, pin}) => (
            <CopyButton key={displayName} value={pin}>
              {displayName.split(' ')[0]} <span className="muted">{role}</span>
            </CopyButton>
          ))}
        </div>
      </li>
      <li>
        <h2>Stamp a card</h2>
        <p>
          Click a wallet pass to hold it up to the scanner, then tap Give. The
          pass updates a moment later.
        </p>
        <p>
          The scanner ignores the card it has just read for 3 seconds, since a
          real one would still be in view.
        </p>
      </li>
    </ol>
  );
}
