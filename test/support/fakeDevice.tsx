import { Pressable, View } from 'react-native';
import type { MapViewProps } from '../../src/device/maps';
import type { Device, PermissionStatus, PickedFile, ScannerViewProps } from '../../src/device/types';
import { fakeCardTokenizer } from './fakeCardTokenizer';

/** A permission that starts as `status` and becomes `answer` when it is requested. */
export function createFakePermission(status: PermissionStatus, answer: PermissionStatus = status) {
  let currentStatus = status;
  return {
    getPermission: async () => currentStatus,
    requestPermission: jest.fn(async () => (currentStatus = answer)),
  };
}

export function createFakeLocation(status: PermissionStatus = 'granted', answer = status) {
  return {
    ...createFakePermission(status, answer),
    getPosition: jest.fn(async () => ({ lat: 36.878, lng: 10.325 })),
  };
}

/** To scan: `fireEvent(screen.getByTestId('scanner-view'), 'scan', text)`. */
export function createFakeCamera(status: PermissionStatus = 'granted', answer = status) {
  const ScannerView = (props: ScannerViewProps) => <View testID="scanner-view" {...props} />;
  return { ...createFakePermission(status, answer), ScannerView };
}

export function createFakeNotifications(status: PermissionStatus = 'granted', answer = status) {
  return {
    ...createFakePermission(status, answer),
    replaceReminders: jest.fn(async () => {}),
    onReminderPress: () => () => {},
  };
}

/** To tap the map: `fireEvent(screen.getByTestId('map-view'), 'press', position)`. */
function FakeMapView(props: MapViewProps) {
  return (
    <View testID="map-view" {...props}>
      {props.markers.map(({ id, label }) => (
        <Pressable key={id} role="button" aria-label={label} onPress={() => props.onMarkerPress?.(id)} />
      ))}
    </View>
  );
}

export function createFakeFile(name: string, type: string): PickedFile {
  const uri = `file:///cache/${name}`;
  return { uri, name, sizeBytes: 1024, formPart: { uri, name, type } };
}

export function createFakeDevice(overrides: Partial<Device> = {}): Device {
  let storedToken: string | null = null;
  return {
    tokenStorage: {
      getToken: async () => storedToken,
      setToken: async (token) => void (storedToken = token),
      removeToken: async () => void (storedToken = null),
    },
    location: createFakeLocation(),
    maps: { MapView: FakeMapView, openDirections: jest.fn(async () => {}) },
    camera: createFakeCamera(),
    files: {
      pickPhotos: jest.fn(async () => [createFakeFile('photo.jpeg', 'image/jpeg')]),
      pickVideo: jest.fn(async () => createFakeFile('video.mp4', 'video/mp4')),
      pickPdf: jest.fn(async () => createFakeFile('menu.pdf', 'application/pdf')),
    },
    documents: {
      printHtml: jest.fn(async () => {}),
      shareHtmlAsPdf: jest.fn(async () => {}),
      shareTextFile: jest.fn(async () => {}),
    },
    DateTimeDialog: (props) => <View testID="date-time-dialog" {...props} />,
    display: { maximizeBrightness: jest.fn(async () => {}), restoreBrightness: jest.fn(async () => {}) },
    notifications: createFakeNotifications(),
    push: null,
    cardTokenizer: fakeCardTokenizer,
    appleSignIn: null,
    openSettings: jest.fn(async () => {}),
    ...overrides,
  };
}
