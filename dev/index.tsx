import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { configureHttp } from '../src/services/api/http';
import { getDevApiUrl } from './apiUrl';
import { DemoLogins } from './DemoLogins';

// `require` evaluates one side only: react-native-maps throws on import in a browser, and a phone has no DOM.
const device =
  Platform.OS === 'web'
    ? (require('./browser') as typeof import('./browser')).browserDevice
    : (require('./phoneDevice') as typeof import('./phoneDevice')).phoneDevice;

configureHttp(getDevApiUrl());

registerRootComponent(() => <App device={device} signInFooter={<DemoLogins />} />);
