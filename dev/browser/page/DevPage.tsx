import {useEffect, useRef, useState, type ReactElement} from 'react';
import {pairedDeviceId, switches, type Sight} from '../shared/controls';
import {PHONE_PATH} from '../shared/paths';
import {useShared} from '../shared/SharedValue';
import {holdUp} from './holdUp';
import {Outside} from './Outside';
import {Steps} from './Steps';
import {Switches} from './Switches';
import {useWorld} from './useWorld';

const HINT_MS = 5000;

function wayToScanner(isPaired: boolean): string {
  if (!isPaired) {
    return 'Pair and unlock the phone first: steps 1 and 2.';
  }
  return switches.webcam.get()
    ? 'Go to Scan and allow it, or switch off “Use the webcam”.'
    : 'It runs while the phone is unlocked and on the Scan screen.';
}

export function DevPage(): ReactElement {
  const {world, isCutOff} = useWorld();
  const lastDeviceId = useShared(pairedDeviceId);
  const deviceId = world?.activeDeviceIds.find(id => id === lastDeviceId);
  const isPaired = deviceId !== undefined;
  const phone = useRef<HTMLIFrameElement>(null);
  const [hint, setHint] = useState<{text: string}>();

  useEffect(() => {
    const timer = setTimeout(() => setHint(undefined), HINT_MS);
    return () => clearTimeout(timer);
  }, [hint]);

  const show = (sight: Sight): void => {
    const text = `The camera is off. ${wayToScanner(isPaired)}`;
    setHint(holdUp(phone.current!.contentWindow!, sight) ? undefined : {text});
  };

  return (
    <div className="bench">
      <header className="guide">
        <h1>Countermark</h1>
        <p className="muted">
          The counter app on its real server, with a sample café around it.
        </p>
        {world && <Steps login={world.login} isPaired={isPaired} />}
      </header>

      <section className="phone" aria-label="The counter phone">
        <iframe ref={phone} title="The app" src={PHONE_PATH} />
        <div role="status">{hint && <p className="hint">{hint.text}</p>}</div>
      </section>

      <aside className="beside" aria-label="The world outside the app">
        <Switches deviceId={deviceId} />
        {isCutOff && (
          <p className="cut-off" role="alert">
            The server is not answering. Check that <code>npm run dev</code> and
            PostgreSQL are running.
          </p>
        )}
        {world && <Outside world={world} onHoldUp={show} />}
        {!world && !isCutOff && <p className="muted">Loading the café…</p>}
      </aside>
    </div>
  );
}
