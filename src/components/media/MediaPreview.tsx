import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { resolveMediaUrl } from '../../services/api';
import type { MediaKind } from '../../services/media';
import { Icon, MediaImage } from '../ui';

interface VideoPreviewProps {
  url: string;
  onDurationLoad?: (durationSec: number) => void;
}

function VideoPreview({ url, onDurationLoad }: VideoPreviewProps) {
  const player = useVideoPlayer(resolveMediaUrl(url));
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') onDurationLoad?.(player.duration);
  });
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
}

interface MediaPreviewProps extends Pick<VideoPreviewProps, 'onDurationLoad'> {
  kind: MediaKind;
  url: string | null;
  isSquare: boolean;
}

export function MediaPreview({ kind, url, isSquare, onDurationLoad }: MediaPreviewProps) {
  const { colors } = useTheme();
  const frameStyle = url && !isSquare ? styles.wideFrame : styles.squareFrame;
  return (
    <View style={[styles.frame, frameStyle, { backgroundColor: colors.surfaceRaised }]}>
      {url === null && (
        <Icon name={kind === 'image' ? 'image-plus' : 'movie-plus'} size={34} color="primary" />
      )}
      {url !== null && kind === 'image' && <MediaImage url={url} size="list" />}
      {url !== null && kind === 'video' && <VideoPreview url={url} onDurationLoad={onDurationLoad} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  wideFrame: { width: '100%', aspectRatio: 16 / 9 },
  squareFrame: { width: 76, height: 76 },
  video: { width: '100%', height: '100%' },
});
