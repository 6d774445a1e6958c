import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import permissionTexts from './src/i18n/locales/en/permissions.json';

const LANGUAGES = ['en', 'fr', 'ar', 'es', 'de', 'ru', 'zh'];
const BACKGROUND_COLOR = '#081426';

const applicationId = process.env.APPLICATION_ID ?? 'com.perkade.app';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
// Table QR codes hold https://<API host>/c/<slug>, which opens the app where it is installed.
const linkHost = process.env.EXPO_PUBLIC_API_URL
  ? new URL(process.env.EXPO_PUBLIC_API_URL).hostname
  : undefined;

const config: ExpoConfig = {
  name: 'Perkade',
  slug: 'perkade',
  scheme: 'perkade',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./src/i18n/locales/${language}/permissions.json`]),
  ),
  ios: {
    bundleIdentifier: applicationId,
    usesAppleSignIn: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: applicationId,
    // The cache holds coupon codes, which must not be restored onto another device.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BACKGROUND_COLOR },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.WRITE_SETTINGS'],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/c/' }],
          },
        ]
      : [],
  },
  plugins: [
    'expo-apple-authentication',
    'expo-font',
    'expo-image',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#1FD8FF' }],
    'expo-video',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportsRTL: false, supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.ios.NSCameraUsageDescription,
        photosPermission: permissionTexts.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

// AsyncStorage's default of 6 MB on Android would cap the offline wallet, which is stored twice while it is rewritten.
export default withGradleProperties(config, (gradleConfig) => {
  const key = 'AsyncStorage_db_size_in_MB';
  gradleConfig.modResults = [
    ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
    { type: 'property', key, value: '100' },
  ];
  return gradleConfig;
});
