import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { CameraAdapter, ScannerViewProps } from '../types';
import { getPermissionStatus } from './permissions';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function ScannerView({ onScan, isTorchOn = false, style }: ScannerViewProps) {
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const camera: CameraAdapter = {
  getPermission: async () => getPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => getPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  ScannerView,
};
