import { i18n } from '../../src/i18n';
import { getDirection, isLanguage } from '../../src/i18n/languages';
import type { Device } from '../../src/device/types';
import { fakeCardTokenizer } from '../../test/support/fakeCardTokenizer';
import { scriptedPush } from '../scriptedPush';
import { camera } from './camera';
import { DateTimeDialog } from './DateTimeDialog';
import { documents } from './documents';
import { files } from './files';
import { applyLineBreakStrategies } from './lineBreaking';
import { location } from './location';
import { maps } from './maps';
import { notifications } from './notifications';

/** Dialogs are mounted outside the root view, so the document carries the language and direction too. */
function applyDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
  document.documentElement.dir = isLanguage(language) ? getDirection(language) : 'ltr';
}

applyLineBreakStrategies();
applyDocumentLanguage(i18n.language);
i18n.on('languageChanged', applyDocumentLanguage);

export const browserDevice: Device = {
  tokenStorage: {
    getToken: async () => localStorage.getItem('dev:token'),
    setToken: async (token) => localStorage.setItem('dev:token', token),
    removeToken: async () => localStorage.removeItem('dev:token'),
  },
  location,
  maps,
  camera,
  files,
  documents,
  DateTimeDialog,
  display: {
    maximizeBrightness: async () => console.info('A phone raises its brightness here.'),
    restoreBrightness: async () => console.info('A phone restores its brightness here.'),
  },
  notifications,
  push: scriptedPush,
  cardTokenizer: fakeCardTokenizer,
  appleSignIn: null,
  openSettings: async () => console.info('A phone opens its Settings app here.'),
};
