import { useEvent } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { resolveMediaUrl } from '../../../services/api';
import { formatStyles, spacing } from '../../../themes';
import { AppText, Button, Icon, Spinner, useAnnouncement } from '../../ui';
import { useHardShadow } from './useHardShadow';

const TIME_UPDATE_INTERVAL_SEC = 0.2;

export interface MomentVideo {
  player: VideoPlayer;
  status: VideoPlayer['status'];
  reloadVideo: () => void;
}

const MomentVideoContext = createContext<MomentVideo | null>(null);

/** Null in a moment that has no video. */
export function useMomentVideo(): MomentVideo | null {
  return useContext(MomentVideoContext);
}

/** Holds one player for the introduction and the game, so that what buffered before the clock started is kept. */
export function MomentVideoProvider({ url, children }: { url: string; children: ReactNode }) {
  const uri = resolveMediaUrl(url);
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const reloadVideo = () => void player.replaceAsync(uri);
  return <MomentVideoContext value={{ player, status, reloadVideo }}>{children}</MomentVideoContext>;
}

function VideoError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['moments', 'common']);
  const isCompact = useIsCompactHeight();
  useAnnouncement(t('watch.failed'));
  return (
    <View role="alert" style={styles.error}>
      {!isCompact && <Icon name="video-off" size={96} color="error" />}
      <AppText variant="bodyBold" align="center">
        {t('watch.failed')}
      </AppText>
      <Button size="small" icon="refresh" label={t('common:retry')} onPress={onRetry} />
    </View>
  );
}

/** The picture without controls, so that nothing can be skipped. */
export function VideoFrame({ video, children }: { video: MomentVideo; children?: ReactNode }) {
  const { t } = useTranslation('moments');
  const { colors } = useTheme();
  const backgroundColor = video.status === 'error' ? colors.surface : formatStyles.watch.shade;
  const boxShadow = useHardShadow('secondary');
  return (
    <View style={[styles.frame, { backgroundColor, boxShadow }]}>
      <VideoView
        aria-label={t('watch.video')}
        player={video.player}
        nativeControls={false}
        // iOS would offer Live Text on the frame that is paused at each checkpoint.
        allowsVideoFrameAnalysis={false}
        contentFit="contain"
        playsInline
        style={styles.video}
      />
      {video.status === 'loading' && <Spinner size="large" />}
      {video.status === 'error' && <VideoError onRetry={video.reloadVideo} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 110, alignItems: 'center', justifyContent: 'center' },
  video: { position: 'absolute', width: '100%', height: '100%' },
  error: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
});
