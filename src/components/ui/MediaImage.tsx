import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { resolveMediaUrl, type ImageSize } from '../../services/api/mediaUrl';

interface MediaImageProps {
  /** A media path from the API. */
  url: string;
  size?: ImageSize;
  onError?: () => void;
}

/** An uploaded image that covers its parent. */
export function MediaImage({ url, size, onError }: MediaImageProps) {
  const uri = resolveMediaUrl(url, size);
  return (
    <Image
      alt=""
      source={{ uri }}
      recyclingKey={uri}
      contentFit="cover"
      transition={150}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
