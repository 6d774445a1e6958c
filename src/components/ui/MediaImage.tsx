import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { resolveMediaUrl, type ImageSize } from '../../services/api/mediaUrl';

/** An uploaded image that covers its parent. `url` is a media path from the API. */
export function MediaImage({ url, size }: { url: string; size?: ImageSize }) {
  const uri = resolveMediaUrl(url, size);
  return (
    <Image
      alt=""
      source={{ uri }}
      recyclingKey={uri}
      contentFit="cover"
      transition={150}
      style={StyleSheet.absoluteFill}
    />
  );
}
