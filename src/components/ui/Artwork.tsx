import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { ImageSize } from '../../services/api/mediaUrl';
import { categoryStyles, type CategoryName, type IconName } from '../../themes';
import { Icon } from './Icon';
import { MediaImage } from './MediaImage';
import { useMirrorStyle } from './useMirrorStyle';

interface ArtworkProps {
  category: CategoryName;
  /** A media path from the API. The drawing shows without one, and while it loads. */
  imageUrl?: string | null;
  imageSize?: ImageSize;
  /** Replaces the category's colours, with an entry of `formatStyles` for example. */
  tones?: { color: string; shade: string };
  icon?: IconName;
  width?: number | '100%';
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** The picture of a campaign or an item, or a two-tone drawing in its place. */
export function Artwork({
  category,
  imageUrl,
  tones,
  icon,
  height,
  width = height,
  imageSize,
  style,
}: ArtworkProps) {
  const { colors } = useTheme();
  const { color, shade } = tones ?? categoryStyles[category];
  return (
    <View aria-hidden style={[styles.artwork, { width, height, backgroundColor: shade }, style]}>
      <View style={[StyleSheet.absoluteFill, useMirrorStyle()]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Polygon points="0,0 34,0 0,78" fill={color} />
          <Polygon points="34,0 38,0 0,87 0,78" fill={colors.paper} opacity={0.85} />
        </Svg>
      </View>
      <View style={styles.icon}>
        <Icon name={icon ?? categoryStyles[category].icon} size={height * 0.52} />
      </View>
      {imageUrl ? (
        <MediaImage url={imageUrl} size={imageSize ?? (height <= 72 ? 'thumbnail' : 'list')} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  icon: { transform: [{ rotate: '8deg' }] },
});
