import { useEffect } from 'react';
import { View } from 'react-native';
import type { CameraAdapter, ScannerViewProps } from '../../src/device/types';
import { createBrowserPermission } from './permissions';

/** Shows no picture. To scan, run `dispatchEvent(new CustomEvent('dev:scan', { detail: text }))` in the page. */
function ScannerView({ onScan, isTorchOn, style }: ScannerViewProps) {
  useEffect(() => {
    const handleScan = (event: Event) => onScan((event as CustomEvent<string>).detail);
    window.addEventListener('dev:scan', handleScan);
    return () => window.removeEventListener('dev:scan', handleScan);
  }, [onScan]);

  return (
    <View testID="scanner-view" style={[{ backgroundColor: isTorchOn ? '#2a2a36' : '#07070f' }, style]} />
  );
}

export const camera: CameraAdapter = { ...createBrowserPermission('camera'), ScannerView };
