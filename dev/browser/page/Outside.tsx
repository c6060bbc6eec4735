import {useState, type ReactElement} from 'react';
import type {World} from '../../api/world';
import type {Sight} from '../shared/controls';
import {Empty} from './Empty';
import {Icon} from './Icon';
import {Inbox} from './Inbox';
import {Pass} from './Pass';
import './Outside.css';

const FOREIGN_CODE: Sight = {
  caption: 'Guest Wi-Fi',
  payload: 'WIFI:T:nopass;S:Larkspur Guest;;',
};

interface Props {
  world: World;
  onHoldUp(sight: Sight): void;
}

export function Outside({world, onHoldUp}: Props): ReactElement {
  const views = {
    'Wallet passes': world.passes,
    Notified: world.passes.filter(pass => pass.notifications.length > 0),
    Inbox: world.mail,
  };
  type View = keyof typeof views;
  const [view, setView] = useState<View>('Wallet passes');

  return (
    <>
      <div className="views">
        {(Object.keys(views) as View[]).map(name => (
          <button
            key={name}
            aria-pressed={name === view}
            onClick={() => setView(name)}>
            {name} <span className="count">{views[name].length}</span>
          </button>
        ))}
        <button className="foreign" onClick={() => onHoldUp(FOREIGN_CODE)}>
          <Icon name="qrcode" /> Try a foreign code
        </button>
      </div>

      <div className="view" key={view}>
        {view === 'Inbox' ? (
          <Inbox mail={world.mail} />
        ) : (
          <ul className="passes">
            {views[view].map(pass => (
              <Pass key={pass.id} pass={pass} onHoldUp={onHoldUp} />
            ))}
          </ul>
        )}
        {view === 'Notified' && views.Notified.length === 0 && (
          <Empty icon="bell-outline" title="No notifications">
            Unlock the phone as the manager or the owner, and send one from
            Messages.
          </Empty>
        )}
      </div>
    </>
  );
}
