import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatStyles, spacing, type FormatName, type IconName } from '../../themes';
import { Icon, MediaImage, Shape, useTiltStyle } from '../ui';

// A wider diagonal would reach the reward's subject in OfferHero on a 320 px screen.
const DIAGONAL_WIDTH = 48;

interface FormatBannerProps {
  format: FormatName;
  /** Drawn when there is no image, and while it loads. */
  icon: IconName;
  imageUrl?: string | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A diagonal split in the format's two tones: `children` on the bright side, a picture on the dark side. */
export function FormatBanner({ format, icon, imageUrl, style, children }: FormatBannerProps) {
  const { width } = useWindowDimensions();
  const tiltStyle = useTiltStyle(9);
  const { color, shade } = formatStyles[format];
  return (
    <View style={[styles.banner, { backgroundColor: shade }, style]}>
      <View style={styles.picture}>
        <View style={[styles.icon, tiltStyle]}>
          <Icon name={icon} size={Math.min(104, width * 0.25)} />
        </View>
        {imageUrl ? <MediaImage url={imageUrl} size="list" /> : null}
      </View>
      <Shape kind="wedge" fill={color} edgeSize={DIAGONAL_WIDTH} style={[styles.band, { end: '31%' }]} />
      <Shape kind="wedge" fill="paper" edgeSize={DIAGONAL_WIDTH} style={[styles.band, { end: '32.5%' }]} />
      <Shape kind="wedge" fill={color} edgeSize={DIAGONAL_WIDTH} style={[styles.band, { end: '35%' }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden' },
  picture: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    width: '56%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  icon: { marginEnd: spacing.lg },
  band: { position: 'absolute', top: 0, bottom: 0, start: 0 },
});
