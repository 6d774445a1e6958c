import { Linking, Platform } from 'react-native';
import type { Device } from '../types';
import { appleSignIn } from './appleSignIn';
import { camera } from './camera';
import { DateTimeDialog } from './DateTimeDialog';
import { display } from './display';
import { documents } from './documents';
import { files } from './files';
import { location } from './location';
import { maps } from './maps';
import { notifications } from './notifications';
import { tokenStorage } from './tokenStorage';

export const nativeDevice: Device = {
  tokenStorage,
  location,
  maps,
  camera,
  files,
  documents,
  DateTimeDialog,
  display,
  notifications,
  push: null,
  cardTokenizer: null,
  appleSignIn: Platform.OS === 'ios' ? appleSignIn : null,
  openSettings: () => Linking.openSettings(),
};
