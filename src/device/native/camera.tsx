import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { CameraAdapter, ScannerViewProps } from '../types';
import { getPermissionStatus } from './permissions';

const BARCODE_SETTINGS: Record<NonNullable<ScannerViewProps['codeKind']>, BarcodeSettings> = {
  qr: { barcodeTypes: ['qr'] },
  barcode: { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] },
};

function ScannerView({ onScan, codeKind = 'qr', isTorchOn = false, style }: ScannerViewProps) {
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS[codeKind]}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const camera: CameraAdapter = {
  getPermission: async () => getPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => getPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  ScannerView,
};
