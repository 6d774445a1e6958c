import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { getErrorMessage } from '../../services/api';
import type { Offer } from '../../services/offers';
import { formatStyles, spacing } from '../../themes';
import { PlayButton } from '../feed/PlayButton';
import { Sunburst } from '../result/Sunburst';
import {
  AppText,
  Badge,
  Banner,
  Button,
  EnterView,
  Icon,
  InfoLine,
  Panel,
  Screen,
  ScreenHeader,
  Shape,
  Spinner,
  useTiltStyle,
} from '../ui';
import { useMomentVideo, VideoFrame } from './parts/MomentVideo';
import { OddsLine } from './parts/OddsLine';
import { PrizeHeading } from './parts/PrizeHeading';

interface MomentIntroProps {
  offer: Offer;
  isPreview: boolean;
  isResuming: boolean;
  isStarting: boolean;
  error: Error | null;
  onStart: () => void;
}

/** Explains the game before the clock starts. */
export function MomentIntro({ offer, isPreview, isResuming, isStarting, error, onStart }: MomentIntroProps) {
  const { t } = useTranslation(['moments', 'ui']);
  const navigation = useNavigation();
  const video = useMomentVideo();
  const tiltStyle = useTiltStyle(-6);
  const isCompact = useIsCompactHeight();
  const emblemSize = isCompact ? 64 : 170;
  const { color, shade, icon } = formatStyles[offer.format];
  const isBuffering = video !== null && video.status !== 'readyToPlay';
  // A player is idle until its first response arrives.
  const isVideoLoading = video?.status === 'idle' || video?.status === 'loading';
  const buttonProps = {
    label: t(isResuming ? 'resume' : 'start'),
    isLoading: isStarting,
    disabled: isBuffering,
    onPress: onStart,
  };

  return (
    <Screen
      backdrop={<Sunburst color={shade} centerPercent={isCompact ? 23 : 34} />}
      header={<ScreenHeader title={t(`ui:formats.${offer.format}`)} onClose={navigation.goBack} />}
      footer={
        <>
          {error && <Banner message={getErrorMessage(error)} />}
          <OddsLine offer={offer} />
          {isPreview || isResuming ? (
            <Button icon="play" {...buttonProps} />
          ) : (
            <PlayButton offer={offer} {...buttonProps} />
          )}
        </>
      }
    >
      {isPreview && <Badge icon="eye" label={t('previewBadge')} />}
      {video ? (
        <VideoFrame video={video}>{video.status === 'idle' && <Spinner size="large" />}</VideoFrame>
      ) : (
        <EnterView style={styles.stage}>
          <Shape
            fill={color}
            shadow={shade}
            shadowOffset={emblemSize / 16}
            edgeSize={emblemSize / 6}
            style={[styles.emblem, tiltStyle, { width: emblemSize * 1.2, height: emblemSize }]}
          >
            <Icon name={icon} size={emblemSize * 0.66} color="textOnAccent" />
          </Shape>
        </EnterView>
      )}
      <PrizeHeading offer={offer} />
      <Panel accent={color} style={styles.howTo}>
        <View>
          <AppText role="heading" variant="heading" color={color}>
            {t('howToPlay')}
          </AppText>
          <AppText size={isCompact ? 14 : 16}>{t(`${offer.format}.howTo`)}</AppText>
        </View>
        <InfoLine
          icon="timer-outline"
          color={color}
          text={isVideoLoading ? t('watch.buffering') : t('duration', { seconds: offer.durationSec })}
        />
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.xs },
  emblem: { alignItems: 'center', justifyContent: 'center' },
  howTo: { gap: spacing.sm },
});
