import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { formatStyles, spacing, type FormatName } from '../../themes';
import { AppText, EnterView, Icon, Shape, useTiltStyle } from '../ui';

const FORMATS: FormatName[] = ['fortune', 'quiz', 'reveal', 'tap', 'puzzle'];

/** The app's name on a full-width banner, under a row of game tiles. */
export function Wordmark() {
  const isCompact = useIsCompactHeight();
  const tiltStyle = useTiltStyle(-6);
  const tileSize = isCompact ? 38 : 54;
  return (
    <View style={[styles.wordmark, tiltStyle, !isCompact && styles.spacious]}>
      <View aria-hidden style={styles.tiles}>
        {FORMATS.map((format, index) => (
          <EnterView key={format} index={index} style={index % 2 === 1 && styles.lowered}>
            <Shape
              fill={formatStyles[format].color}
              style={[styles.centered, { width: tileSize * 1.2, height: tileSize }]}
            >
              <Icon name={formatStyles[format].icon} size={tileSize * 0.56} color="textOnAccent" />
            </Shape>
          </EnterView>
        ))}
      </View>
      <Shape fill="primary" shadow="secondary" shadowOffset={10} style={[styles.centered, styles.banner]}>
        <AppText
          role="heading"
          variant="title"
          size={isCompact ? 52 : 80}
          color="textOnAccent"
          allowFontScaling={false}
        >
          Perkade
        </AppText>
      </Shape>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {
    gap: spacing.md,
    marginTop: spacing.lg,
    marginBottom: spacing.xl,
  },
  spacious: { gap: spacing.lg, marginTop: 56, marginBottom: 40 },
  tiles: { flexDirection: 'row', justifyContent: 'center' },
  lowered: { paddingTop: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  banner: { marginHorizontal: -64, paddingVertical: spacing.xs },
});
