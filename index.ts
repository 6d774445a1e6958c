import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { nativeDevice } from './src/device/native';
import { configureHttp } from './src/services/api/http';
import { requireHttpsUrl } from './src/services/api/productionUrl';

configureHttp(requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { device: nativeDevice }));
