import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import appConfig from '../app.config';

const { name, slug, scheme, orientation, userInterfaceStyle, backgroundColor, extra } = appConfig;

// Expo Go and the browser preview run no config plugins, so only the runtime fields are inherited.
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  extra,
  icon: '../assets/icon.png',
  platforms: ['ios', 'android', 'web'],
};

export default config;
