import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { formatStyles } from '../../../themes';
import type { Reward } from '../../../utils/rewards';
import type { Wedge } from '../../../utils/wheel';
import { RewardValue } from '../../rewards/RewardValue';
import { Icon } from '../../ui';

const FACE_RADIUS = 88;
const BULB_RADIUS = 94;
const BULB_ANGLES = Array.from({ length: 24 }, (_, index) => index * 15);
const MIN_LABELLED_SWEEP = 28;
const MIN_ICON_SWEEP = 12;

function getPoint(angle: number, radius: number) {
  const radians = (angle * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

function getWedgePath({ startAngle, sweepAngle }: Wedge): string {
  const start = getPoint(startAngle, FACE_RADIUS);
  const end = getPoint(startAngle + sweepAngle, FACE_RADIUS);
  return `M0 0L${start.x} ${start.y}A${FACE_RADIUS} ${FACE_RADIUS} 0 0 1 ${end.x} ${end.y}Z`;
}

function WedgeLabel({ wedge, reward, size }: { wedge: Wedge; reward: Reward; size: number }) {
  if (wedge.sweepAngle < MIN_ICON_SWEEP) return null;
  if (!wedge.isWinning) return <Icon name="refresh" size={size * 0.08} color="outline" />;
  if (wedge.sweepAngle < MIN_LABELLED_SWEEP)
    return <Icon name="star" size={size * 0.06} color="textOnAccent" />;
  return (
    <RewardValue
      reward={reward}
      color="textOnAccent"
      size={size * 0.1}
      maxWidth={size * wedge.sweepAngle * 0.0048}
    />
  );
}

export function WheelFace({ wedges, reward, size }: { wedges: Wedge[]; reward: Reward; size: number }) {
  const { colors } = useTheme();
  const { color } = formatStyles.fortune;
  const winningWedges = wedges.filter((wedge) => wedge.isWinning);

  function getFill(wedge: Wedge) {
    if (!wedge.isWinning) return colors.surface;
    return winningWedges.indexOf(wedge) % 2 === 0 ? color : colors.primary;
  }

  return (
    <>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Circle r={100} fill={colors.surfaceRaised} />
        {wedges.map((wedge) => (
          <Path
            key={wedge.startAngle}
            d={getWedgePath(wedge)}
            fill={getFill(wedge)}
            stroke={colors.background}
            strokeWidth={1.2}
          />
        ))}
        {BULB_ANGLES.map((angle, index) => {
          const { x, y } = getPoint(angle, BULB_RADIUS);
          return <Circle key={angle} cx={x} cy={y} r={2} fill={index % 2 === 0 ? color : colors.paper} />;
        })}
      </Svg>
      {wedges.map((wedge) => (
        <View
          key={wedge.startAngle}
          style={[
            styles.label,
            {
              paddingTop: size * 0.13,
              transform: [{ rotate: `${wedge.startAngle + wedge.sweepAngle / 2}deg` }],
            },
          ]}
        >
          <WedgeLabel wedge={wedge} reward={reward} size={size} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: '100%', height: '100%', alignItems: 'center' },
});
