import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export type MediaSize = 'thumbnail' | 'list';

/** An uploaded image that covers its parent. `url` is a media path from the API. */
export function MediaImage({ url, size }: { url: string; size?: MediaSize }) {
  const uri = size ? `${url}?size=${size}` : url;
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
