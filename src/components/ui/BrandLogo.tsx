import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../utils/initials';
import { AppText } from './AppText';
import { MediaImage } from './MediaImage';
import { Shape } from './Shape';

interface BrandLogoProps {
  name: string;
  /** A media path from the API; the initials show without one, or when it cannot load. */
  logoUrl?: string | null;
  size?: number;
}

export function BrandLogo({ name, logoUrl, size = 40 }: BrandLogoProps) {
  const [failedUrl, setFailedUrl] = useState<string>();
  const edgeSize = size / 7;
  return (
    <Shape
      aria-hidden
      fill="paper"
      edgeSize={edgeSize}
      style={[styles.logo, { width: size + edgeSize, height: size }]}
    >
      {logoUrl && logoUrl !== failedUrl ? (
        <View style={{ width: size - edgeSize, height: size - edgeSize }}>
          <MediaImage url={logoUrl} size="thumbnail" onError={() => setFailedUrl(logoUrl)} />
        </View>
      ) : (
        <AppText variant="title" size={size * 0.48} color="textOnAccent" allowFontScaling={false}>
          {getInitials(name)}
        </AppText>
      )}
    </Shape>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', justifyContent: 'center' },
});
