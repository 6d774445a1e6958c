import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { CardTokenizer } from './cardTokenizer';
import type { MapsAdapter } from './maps';
import type { NotificationAdapter, PushGateway } from './notificationTypes';

/** Everything that needs a phone. The entry point passes one implementation to <App>; read it with `useDevice()`. */
export interface Device {
  tokenStorage: TokenStorage;
  location: LocationAdapter;
  maps: MapsAdapter;
  camera: CameraAdapter;
  files: FilePicker;
  documents: DocumentAdapter;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
  display: DisplayAdapter;
  notifications: NotificationAdapter;
  /** Null until a push vendor is chosen. */
  push: PushGateway | null;
  /** Null until a payment vendor is chosen. */
  cardTokenizer: CardTokenizer | null;
  appleSignIn: AppleSignInAdapter | null;
  openSettings: () => Promise<void>;
}

export interface TokenStorage {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  removeToken: () => Promise<void>;
}

/** `blocked` means that the system no longer shows its prompt; only Settings can grant the permission. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionAdapter {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

export interface Position {
  lat: number;
  lng: number;
}

export interface LocationAdapter extends PermissionAdapter {
  /** Rejects when location services are off or no fix arrives in time. */
  getPosition: () => Promise<Position>;
}

export interface ScannerViewProps {
  /** Called for every camera frame that holds a code, so one code arrives many times. */
  onScan: (text: string) => void;
  /** Default `qr`. `barcode` reads the EAN and UPC codes of products. */
  codeKind?: 'qr' | 'barcode';
  isTorchOn?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface CameraAdapter extends PermissionAdapter {
  /** The live preview. Mount it only while the permission is granted and the screen is focused. */
  ScannerView: ComponentType<ScannerViewProps>;
}

export interface DisplayAdapter {
  /** Also keeps the screen awake, until `restoreBrightness`. */
  maximizeBrightness: () => Promise<void>;
  restoreBrightness: () => Promise<void>;
}

export interface PickedFile {
  /** A local address that `Image` and the video player can show. */
  uri: string;
  name: string;
  sizeBytes: number;
  /** What `FormData.append` takes for this file. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export interface PhotoOptions {
  source: 'library' | 'camera';
  /** Default 1. The camera always returns one photo. */
  maxCount?: number;
  /** The longest side in pixels after downscaling; default 2048. */
  maxDimension?: number;
}

/** A cancelled picker resolves to an empty array or null. A denied camera rejects with code `camera_denied`. */
export interface FilePicker {
  pickPhotos: (options: PhotoOptions) => Promise<PickedFile[]>;
  pickVideo: () => Promise<PickedFile | null>;
  pickPdf: () => Promise<PickedFile | null>;
}

export interface DocumentAdapter {
  printHtml: (html: string) => Promise<void>;
  shareHtmlAsPdf: (document: { html: string; fileName: string }) => Promise<void>;
  shareTextFile: (file: { text: string; fileName: string; mimeType: string }) => Promise<void>;
}

/** The platform's date and time picker, open for as long as it is mounted. */
export interface DateTimeDialogProps {
  title: string;
  initialDate: Date;
  minimumDate: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The value whose SHA-256 digest the identity token carries. */
  nonce: string;
  displayName: string | undefined;
}

export interface AppleSignInAdapter {
  /** Apple's own button, which the App Store requires. */
  Button: ComponentType<{ onPress: () => void }>;
  /** Resolves to null when the user cancels. */
  requestCredential: () => Promise<AppleCredential | null>;
}
