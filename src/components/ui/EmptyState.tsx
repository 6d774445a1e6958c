import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { spacing, type IconName, type ThemeColor } from '../../themes';
import { AppText } from './AppText';
import { Button } from './Button';
import { EnterView } from './EnterView';
import { Icon } from './Icon';
import { Shape } from './Shape';
import { useTiltStyle } from './useTiltStyle';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  color?: ThemeColor;
  /** The next step. */
  action?: { label: string; icon?: IconName; onPress: () => void; isLoading?: boolean };
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, color = 'primary', action, children }: EmptyStateProps) {
  const isCompact = useIsCompactHeight();
  const emblemSize = isCompact ? 84 : 144;
  return (
    <EnterView style={[styles.state, !isCompact && styles.spacious]}>
      <Shape
        fill="surfaceRaised"
        shadow="secondary"
        shadowOffset={emblemSize / 18}
        edgeSize={emblemSize / 6}
        style={[styles.emblem, useTiltStyle(-5), { width: emblemSize * 1.15, height: emblemSize }]}
      >
        <Icon name={icon} size={emblemSize * 0.58} color={color} />
      </Shape>
      <AppText role="heading" variant="title" size={isCompact ? 23 : 28} align="center" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textMuted" align="center" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </EnterView>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  spacious: { paddingVertical: spacing.xxl, gap: spacing.md },
  emblem: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
  },
  text: { maxWidth: 300 },
  action: { minWidth: 220, maxWidth: '100%', marginTop: spacing.md },
});
