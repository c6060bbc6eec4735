import {createRoot} from 'react-dom/client';
import App from '../../../App';
import {connectHttpApi} from '../../../src/services/api/httpClient';
import {loadIconFont} from '../shared/iconFont';
import {browserPlatform} from './browserPlatform';
import {withFaults} from './withFaults';
import {withPairingReport} from './withPairingReport';

const root = createRoot(document.getElementById('app')!);
const connectApi = withPairingReport(withFaults(connectHttpApi));

loadIconFont();
root.render(
  <p className="elsewhere">
    This phone is open in another tab. Close that tab to use it here.
  </p>,
);
// Tabs share one storage, and the app counts on being its only writer, as it is on a phone.
void navigator.locks.request('countermark-phone', () => {
  root.render(<App platform={browserPlatform} connectApi={connectApi} />);
  return new Promise(() => {});
});
