import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useThemeColor } from '../../context/ThemeContext';
import type { ThemeColor } from '../../themes';
import { useMirrorStyle } from './useMirrorStyle';

/** `slant`: parallelogram. `arrow`: slanted start, pointed end. `cut`: bottom end corner cut off. `wedge`: slanted end. */
type ShapeKind = 'slant' | 'arrow' | 'cut' | 'wedge';

interface ShapeProps extends ViewProps {
  kind?: ShapeKind;
  fill?: ThemeColor;
  /** Colour of the hard offset shadow; none by default. */
  shadow?: ThemeColor;
  shadowOffset?: number;
  /** Width of the slant, or size of the cut. */
  edgeSize?: number;
  ref?: Ref<View>;
}

const EDGE_POINTS = { start: '1,0 1,1 0,1', end: '0,0 1,0 0,1', tip: '0,0 1,0.5 0,1' };
const TIP_WIDTH_RATIO = 2.6;

function Edge({ points, width, color }: { points: string; width: number; color: string }) {
  return (
    <View style={[{ width }, useMirrorStyle()]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Polygon points={points} fill={color} />
      </Svg>
    </View>
  );
}

interface LayerProps {
  kind: ShapeKind;
  fill: ThemeColor;
  edgeSize: number;
  offset: number;
}

// A layer is a plain view between stretched SVG edges. It needs no measurement, so it draws on the
// first frame, and its bitmaps stay a few pixels wide in a list.
function Layer({ kind, fill, edgeSize, offset }: LayerProps) {
  const color = useThemeColor(fill);
  const frame = { top: offset, bottom: -offset, start: offset, end: -offset };
  const hasSlantedStart = kind === 'slant' || kind === 'arrow';
  return (
    <View aria-hidden style={[styles.layer, frame]}>
      {kind === 'cut' && <View style={[styles.upperBody, { backgroundColor: color }]} />}
      <View style={[styles.row, kind === 'cut' ? { height: edgeSize } : styles.fill]}>
        {hasSlantedStart && <Edge points={EDGE_POINTS.start} width={edgeSize} color={color} />}
        <View style={[styles.body, hasSlantedStart && styles.startOverlap, { backgroundColor: color }]} />
        <Edge
          points={kind === 'arrow' ? EDGE_POINTS.tip : EDGE_POINTS.end}
          width={kind === 'arrow' ? edgeSize * TIP_WIDTH_RATIO : edgeSize}
          color={color}
        />
      </View>
    </View>
  );
}

/** Draws a slanted or cut background behind upright children, mirrored in a right-to-left layout. */
export function Shape({
  kind = 'slant',
  fill = 'surface',
  shadow,
  shadowOffset = 4,
  edgeSize = kind === 'cut' ? 18 : 10,
  children,
  ...viewProps
}: ShapeProps) {
  return (
    <View collapsable={false} {...viewProps}>
      {shadow !== undefined && <Layer kind={kind} fill={shadow} edgeSize={edgeSize} offset={shadowOffset} />}
      <Layer kind={kind} fill={fill} edgeSize={edgeSize} offset={0} />
      {children}
    </View>
  );
}

// The overlap hides the anti-aliased seam between a body and its edges.
const OVERLAP = -1;

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  upperBody: { flex: 1, marginBottom: OVERLAP },
  body: { flex: 1, marginEnd: OVERLAP },
  startOverlap: { marginStart: OVERLAP },
});
