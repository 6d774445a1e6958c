import { registerRootComponent } from 'expo';
import { Platform, View } from 'react-native';
import { App } from '../App';
import { useDirection } from '../src/hooks/useDirection';
import { useLanguage } from '../src/hooks/useLanguage';
import { configureHttp } from '../src/services/api/http';
import { getDevApiUrl } from './apiUrl';
import { DemoLogins } from './DemoLogins';

// `require` evaluates one side only: react-native-maps throws on import in a browser, and a phone has no DOM.
const device =
  Platform.OS === 'web'
    ? (require('./browser') as typeof import('./browser')).browserDevice
    : (require('./phoneDevice') as typeof import('./phoneDevice')).phoneDevice;

configureHttp(getDevApiUrl());

function DevApp() {
  // react-native-web resolves start and end from these props, which a phone ignores.
  const localeProps = { dir: useDirection(), lang: useLanguage() };
  return (
    <View {...localeProps} style={{ flex: 1 }}>
      <App device={device} signInFooter={<DemoLogins />} />
    </View>
  );
}

registerRootComponent(DevApp);
