import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import type { PickedFile } from '../../device/types';
import { spacing } from '../../themes';
import { formatPercent } from '../../utils/numbers';
import { AppText, Button, ProgressBar, Screen, Shape, useAnnouncement, useTiltStyle } from '../ui';
import { StepHeader } from './StepHeader';

/** The part of the bar that the upload fills. */
const UPLOAD_SHARE = 0.15;
const DRAWN_LINE_WIDTHS = ['55%', '40%', '62%', '35%', '50%', '44%'] as const;

interface ProgressStepProps {
  phase: 'uploading' | 'queued' | 'running';
  progress: number;
  photo: PickedFile | undefined;
  onCancel: () => void;
}

function DrawnMenu() {
  const { colors } = useTheme();
  return (
    <View style={styles.drawing}>
      {DRAWN_LINE_WIDTHS.map((width) => (
        <View key={width} style={styles.drawnRow}>
          <Shape fill="outline" edgeSize={3} style={[styles.drawnLine, { width }]} />
          <Shape fill={colors.primary} edgeSize={3} style={[styles.drawnLine, styles.drawnPrice]} />
        </View>
      ))}
    </View>
  );
}

export function ProgressStep({ phase, progress, photo, onCancel }: ProgressStepProps) {
  const { t } = useTranslation(['menuImport', 'common']);
  const { colors } = useTheme();
  const tiltStyle = useTiltStyle(-4);
  const pageHeight = Math.min(280, useWindowDimensions().height * 0.28);
  const totalProgress =
    phase === 'uploading' ? progress * UPLOAD_SHARE : UPLOAD_SHARE + progress * (1 - UPLOAD_SHARE);
  const scanLineStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(totalProgress * pageHeight) }],
  }));
  const status = t(`progress.${phase}`);
  useAnnouncement(status);

  return (
    <Screen
      header={<StepHeader step="reading" onClose={onCancel} />}
      footer={<Button variant="secondary" label={t('common:cancel')} onPress={onCancel} />}
      contentStyle={styles.content}
    >
      <View aria-hidden style={[styles.page, tiltStyle]}>
        <Shape
          kind="cut"
          fill="surfaceRaised"
          shadow="secondary"
          shadowOffset={8}
          style={{ width: pageHeight * 0.78, height: pageHeight }}
        >
          {photo ? (
            <Image source={photo.uri} accessibilityLabel="" contentFit="contain" style={styles.photo} />
          ) : (
            <DrawnMenu />
          )}
        </Shape>
        <Animated.View style={[styles.scanLine, { backgroundColor: colors.primary }, scanLineStyle]} />
      </View>
      <AppText variant="numeral" size={64} color="primary" align="center">
        {formatPercent(Math.round(totalProgress * 100))}
      </AppText>
      <ProgressBar value={totalProgress} label={status} />
      <AppText variant="heading" align="center">
        {status}
      </AppText>
      <AppText color="textMuted" align="center">
        {t('progress.hint')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.sm },
  page: { alignSelf: 'center', marginBottom: spacing.md },
  photo: { flex: 1, margin: spacing.md },
  scanLine: { position: 'absolute', top: 0, start: -spacing.lg, end: -spacing.lg, height: 4 },
  drawing: { flex: 1, justifyContent: 'space-evenly', padding: spacing.lg },
  drawnRow: { flexDirection: 'row', justifyContent: 'space-between' },
  drawnLine: { height: 8 },
  drawnPrice: { width: '18%' },
});
