import {useId, type ReactElement} from 'react';
import {
  SLOW_REPLY_SECONDS,
  switches,
  type SwitchName,
} from '../shared/controls';
import {useShared} from '../shared/SharedValue';
import {Icon} from './Icon';
import {outside} from './useWorld';
import './Switches.css';

interface SwitchProps {
  name: SwitchName;
  label: string;
  effect: string;
}

function Switch({name, label, effect}: SwitchProps): ReactElement {
  const isOn = useShared(switches[name]);
  const effectId = useId();
  return (
    <label className="control">
      <input
        type="checkbox"
        role="switch"
        aria-label={label}
        aria-describedby={effectId}
        checked={isOn}
        onChange={event => switches[name].set(event.target.checked)}
      />
      <strong>{label}</strong>
      <small id={effectId}>{effect}</small>
    </label>
  );
}

export function Switches({deviceId}: {deviceId?: string}): ReactElement {
  return (
    <div className="panel switches">
      <Switch name="offline" label="Offline" effect="Stamps have to wait" />
      <Switch
        name="slow"
        label="Slow"
        effect={`Replies take ${SLOW_REPLY_SECONDS} s`}
      />
      <Switch
        name="loseNextReply"
        label="Lose the next reply"
        effect="To a stamp or message"
      />
      <Switch
        name="webcam"
        label="Use the webcam"
        effect="Scan a real QR code"
      />
      <button
        className="control sign-out"
        disabled={!deviceId}
        onClick={() => outside.signPhoneOut(deviceId!)}>
        <Icon name="cellphone-remove" />
        <strong>Sign this phone out</strong>
        <small>{deviceId ? 'Wipes at next request' : 'It is not paired'}</small>
      </button>
    </div>
  );
}
