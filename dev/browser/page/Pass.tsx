import {formatProgress} from '@countermark/contract';
import type {ReactElement} from 'react';
import type {WalletPass} from '../../api/world';
import {CAFE} from '../../sample/cafe';
import type {Sight} from '../shared/controls';
import {QrCode} from '../shared/QrCode';
import {ClockTime} from './ClockTime';
import {Icon} from './Icon';
import {outside} from './useWorld';
import './Pass.css';

interface Props {
  pass: WalletPass;
  onHoldUp(sight: Sight): void;
}

export function Pass({pass, onHoldUp}: Props): ReactElement {
  const {serial, customerFirstName, stampCount, pendingRewards} = pass;
  const isBakery = pass.programName === CAFE.programs.bakery.name;
  return (
    <li>
      <button
        className={isBakery ? 'pass bakery' : 'pass'}
        title="Hold up to the scanner"
        onClick={() => onHoldUp({payload: serial, caption: customerFirstName})}>
        <span className="pass-head">
          <strong>{CAFE.name}</strong>
          <small>{pass.programName}</small>
          <b>{formatProgress(stampCount, pass.stampsRequired)}</b>
        </span>
        <span className="stamps">
          {Array.from({length: pass.stampsRequired}, (_, place) => (
            <span key={place}>
              {place < stampCount && (
                <Icon name={isBakery ? 'baguette' : 'coffee'} />
              )}
            </span>
          ))}
        </span>
        <span className="pass-holder">
          <bdi>{customerFirstName}</bdi>
          {pendingRewards > 0 && (
            <span className="reward">
              <Icon name="gift" />
              {pendingRewards > 1 && `${pendingRewards} × `}
              {pass.rewardTitle}
            </span>
          )}
          {!pass.hasPushToken && <small>No push token: gets no updates</small>}
          {pass.updatedAt && (
            <small>
              Updated <ClockTime at={pass.updatedAt} />
            </small>
          )}
        </span>
        <span className="pass-code">
          <QrCode payload={serial} />
          <code>{serial}</code>
        </span>
      </button>

      {pass.notifications.map(({id, text, at}) => (
        <div key={id} className="notification">
          <small>
            <strong>{CAFE.name}</strong> · <ClockTime at={at} />
          </small>
          <p dir="auto">{text}</p>
          <button
            aria-label="Dismiss"
            onClick={() => outside.dismissNotification(id)}>
            <Icon name="close" />
          </button>
        </div>
      ))}
    </li>
  );
}
