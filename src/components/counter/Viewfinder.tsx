import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useDevice } from '../../context/DeviceContext';
import { useTheme } from '../../context/ThemeContext';
import type { ScannerViewProps } from '../../device/types';

const CORNERS_PATH = 'M1 21V1h20M79 1h20v20M99 79v20H79M21 99H1V79';

/** The camera picture inside four corner marks. It shrinks when the panel below needs the height. */
export function Viewfinder({ isCameraOn, ...scannerProps }: ScannerViewProps & { isCameraOn: boolean }) {
  const { ScannerView } = useDevice().camera;
  const { colors } = useTheme();
  return (
    <View style={styles.area}>
      <View style={styles.frame}>
        {isCameraOn && <ScannerView {...scannerProps} style={styles.camera} />}
        <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Path d={CORNERS_PATH} stroke={colors.primary} strokeWidth={2} fill="none" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { flex: 1, maxHeight: 280, aspectRatio: 1 },
  camera: { position: 'absolute', top: '4%', bottom: '4%', start: '4%', end: '4%', overflow: 'hidden' },
});
