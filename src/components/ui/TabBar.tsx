import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { IconName } from '../../themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useTabBarHeight } from './useBottomClearance';

const ARCH_RISE = 26;
const OUTER_TAB_DROP = 10;
const ACTIVE_DISC_SIZE = 50;

interface TabProps {
  label: string;
  icon: IconName;
  isActive: boolean;
  drop: number;
  onPress: () => void;
}

function Tab({ label, icon, isActive, drop, onPress }: TabProps) {
  const { colors } = useTheme();
  const discStyle = { backgroundColor: colors.primary, boxShadow: `0 0 18px ${colors.primary}80` };
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      pressedScale={0.9}
      style={[styles.tab, { paddingTop: drop }]}
    >
      <View style={[styles.disc, isActive ? [styles.activeDisc, discStyle] : styles.inactiveDisc]}>
        <Icon name={icon} size={26} color={isActive ? 'textOnAccent' : 'textMuted'} />
      </View>
      <AppText
        variant="label"
        size={12}
        color={isActive ? 'primary' : 'textMuted'}
        align="center"
        shrinksToFit
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** The `tabBar` of a bottom-tabs navigator. Each tab's label is its `title` option. */
export function TabBar({
  state,
  descriptors,
  navigation,
  icons,
}: BottomTabBarProps & { icons: Record<string, IconName> }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const height = useTabBarHeight();
  const arch = `M0 ${ARCH_RISE + 2} Q${width / 2} ${2 - ARCH_RISE} ${width} ${ARCH_RISE + 2}`;
  const middleIndex = (state.routes.length - 1) / 2;
  return (
    <View role="tablist" style={[styles.bar, { height }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          <Path d={`${arch} V${height} H0 Z`} fill={colors.surface} />
          <Path d={arch} fill="none" stroke={colors.secondary} strokeWidth={2.5} />
        </Svg>
      </View>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          label={descriptors[route.key]?.options.title ?? route.name}
          icon={icons[route.name] ?? 'circle'}
          isActive={index === state.index}
          drop={OUTER_TAB_DROP * ((index - middleIndex) / middleIndex) ** 2}
          onPress={() => {
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (index !== state.index && !event.defaultPrevented)
              navigation.navigate(route.name, route.params);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', bottom: 0, width: '100%', flexDirection: 'row', paddingHorizontal: 4 },
  tab: { flex: 1, alignItems: 'center' },
  disc: { width: ACTIVE_DISC_SIZE, alignItems: 'center', justifyContent: 'center' },
  activeDisc: {
    height: ACTIVE_DISC_SIZE,
    borderRadius: ACTIVE_DISC_SIZE / 2,
    marginTop: -6,
    marginBottom: 2,
  },
  inactiveDisc: { height: 32, marginTop: 14 },
  label: { maxWidth: '100%', letterSpacing: 0 },
});
