import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {nativePlatform} from './src/platform/native';
import {connectHttpApi} from './src/services/api/httpClient';

function PhoneApp() {
  return <App platform={nativePlatform} connectApi={connectHttpApi} />;
}

AppRegistry.registerComponent(name, () => PhoneApp);
