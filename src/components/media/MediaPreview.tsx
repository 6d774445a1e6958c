import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { resolveMediaUrl } from '../../services/api';
import type { MediaKind } from '../../services/media';
import { Icon, MediaImage } from '../ui';

function VideoPreview({ url }: { url: string }) {
  const player = useVideoPlayer(resolveMediaUrl(url));
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
}

interface MediaPreviewProps {
  kind: MediaKind;
  url: string | null;
  isSquare: boolean;
}

export function MediaPreview({ kind, url, isSquare }: MediaPreviewProps) {
  const { colors } = useTheme();
  const frameStyle = url && !isSquare ? styles.wideFrame : styles.squareFrame;
  return (
    <View style={[styles.frame, frameStyle, { backgroundColor: colors.surfaceRaised }]}>
      {url === null && (
        <Icon name={kind === 'image' ? 'image-plus' : 'movie-plus'} size={34} color="primary" />
      )}
      {url !== null && kind === 'image' && <MediaImage url={url} size="list" />}
      {url !== null && kind === 'video' && <VideoPreview url={url} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  wideFrame: { width: '100%', aspectRatio: 16 / 9 },
  squareFrame: { width: 76, height: 76 },
  video: { width: '100%', height: '100%' },
});
