import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { MARKER_HEIGHT } from '../../device/maps';
import { categoryStyles, MIN_TOUCH_SIZE, type CategoryName } from '../../themes';
import { Icon, useMirrorStyle } from '../ui';

const PIN_POINTS = '8,5 41,5 36,36 28,36 22,46 17,36 3,36';

interface StorePinProps {
  category: CategoryName;
  isSelected?: boolean;
  hasOffers?: boolean;
}

export function StorePin({ category, isSelected = false, hasOffers = false }: StorePinProps) {
  const { colors } = useTheme();
  const mirrorStyle = useMirrorStyle();
  const { color, icon } = categoryStyles[category];
  return (
    <View style={styles.pin}>
      <Svg width={MIN_TOUCH_SIZE} height={MARKER_HEIGHT} style={[StyleSheet.absoluteFill, mirrorStyle]}>
        <Polygon
          points={PIN_POINTS}
          fill={isSelected ? colors.paper : color}
          stroke={colors.background}
          strokeWidth={2}
        />
        {hasOffers && (
          <Circle cx={37} cy={7} r={5.5} fill={colors.primary} stroke={colors.background} strokeWidth={2} />
        )}
      </Svg>
      <Icon name={icon} size={20} color="textOnAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: MIN_TOUCH_SIZE,
    height: MARKER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 7,
  },
});
