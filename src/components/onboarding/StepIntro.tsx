import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { spacing, type IconName } from '../../themes';
import { AppText, EnterView, Icon, Shape, useTiltStyle } from '../ui';

interface StepIntroProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The heading of an onboarding step. A short screen omits the emblem, so that the field stays above the keyboard. */
export function StepIntro({ icon, title, message, children }: StepIntroProps) {
  const isCompact = useIsCompactHeight();
  const tiltStyle = useTiltStyle(-5);
  return (
    <EnterView style={styles.intro}>
      {!isCompact && (
        <Shape
          fill="primary"
          shadow="secondary"
          shadowOffset={6}
          edgeSize={14}
          style={[styles.emblem, tiltStyle]}
        >
          <Icon name={icon} size={42} color="textOnAccent" />
        </Shape>
      )}
      <AppText role="heading" variant="title" size={isCompact ? 28 : 38}>
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
      {children}
    </EnterView>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, marginBottom: spacing.sm },
  emblem: {
    width: 88,
    height: 70,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
  },
});
