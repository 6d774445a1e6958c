import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useDevice } from '../../context/DeviceContext';
import { useTheme } from '../../context/ThemeContext';
import type { ScannerViewProps } from '../../device/types';

const MIN_VISIBLE_SIZE = 64;
const QR_GLYPH_PATH =
  'M26 26h14v14H26zM60 26h14v14H60zM26 60h14v14H26zM50 30v12M24 50h6M36 50h14v12M60 50h6M70 52v8M50 74h10V64h6M70 72h6';
const CORNERS_PATH = 'M1 21V1h20M79 1h20v20M99 79v20H79M21 99H1V79';

/** The camera picture inside four corner marks. It shrinks when the panel below needs the height. */
export function Viewfinder({ isCameraOn, ...scannerProps }: ScannerViewProps & { isCameraOn: boolean }) {
  const { ScannerView } = useDevice().camera;
  const { colors } = useTheme();
  const [isTooSmall, setIsTooSmall] = useState(false);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) => setIsTooSmall(nativeEvent.layout.height < MIN_VISIBLE_SIZE)}
    >
      <View style={[styles.frame, isTooSmall && styles.hidden]}>
        {isCameraOn && <ScannerView {...scannerProps} style={styles.camera} />}
        <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Path d={CORNERS_PATH} stroke={colors.primary} strokeWidth={2} fill="none" />
          <Path d={QR_GLYPH_PATH} stroke={colors.text} strokeOpacity={0.14} strokeWidth={5} fill="none" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { flex: 1, maxHeight: 280, aspectRatio: 1 },
  // Transparent and not unmounted, so that the camera keeps running.
  hidden: { opacity: 0 },
  camera: { position: 'absolute', top: '4%', bottom: '4%', start: '4%', end: '4%', overflow: 'hidden' },
});
