import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { formatStyles, spacing, type FormatName } from '../../../themes';
import { FormatBanner } from '../../feed/FormatBanner';
import { AppText, EnterView, Icon, Shape } from '../../ui';

const MAX_SHORT_TEXT_LENGTH = 60;

interface PromptCardProps {
  format: FormatName;
  text: string;
  /** Fills the bright side of a banner above the text. Without it, and on a short screen, the card has no banner. */
  bannerContent?: ReactNode;
  children?: ReactNode;
}

/** A question or a hint. It grows into the free space, which moves the controls within reach of the thumb. */
export function PromptCard({ format, text, bannerContent, children }: PromptCardProps) {
  const { color } = formatStyles[format];
  // The play symbol of Watch would be taken for a button.
  const icon = format === 'watch' ? 'chat-question' : formatStyles[format].icon;
  const hasBanner = !useIsCompactHeight() && bannerContent !== undefined;
  const largeSize = text.length <= MAX_SHORT_TEXT_LENGTH ? 26 : 20;
  const content = (
    <>
      <AppText role="heading" variant="bodyBold" size={hasBanner ? largeSize : 17} color="textOnAccent">
        {text}
      </AppText>
      {children}
    </>
  );
  return (
    <EnterView style={styles.card}>
      {hasBanner ? (
        <Shape kind="cut" fill="paper" shadow="secondary" shadowOffset={6} style={styles.grow}>
          <FormatBanner format={format} icon={icon} style={styles.banner}>
            <View aria-hidden style={styles.bannerContent}>
              {bannerContent}
            </View>
          </FormatBanner>
          <View style={styles.text}>{content}</View>
        </Shape>
      ) : (
        <Shape kind="cut" fill="paper" shadow="secondary" shadowOffset={6} style={[styles.grow, styles.row]}>
          <Shape kind="wedge" fill={color} edgeSize={14} style={styles.emblem}>
            <Icon name={icon} size={32} color="textOnAccent" />
          </Shape>
          <View style={styles.rowText}>{content}</View>
        </Shape>
      )}
    </EnterView>
  );
}

const styles = StyleSheet.create({
  // The margins keep the shadow inside a scroll view's clipping.
  card: { flexGrow: 1, marginEnd: 6, marginBottom: 6 },
  grow: { flexGrow: 1 },
  banner: { flexGrow: 2, minHeight: 112, justifyContent: 'center' },
  bannerContent: { width: '52%', alignItems: 'flex-start', paddingStart: spacing.screen },
  text: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.screen },
  row: { flexDirection: 'row' },
  emblem: { width: 62, alignItems: 'center', justifyContent: 'center', paddingEnd: spacing.sm },
  rowText: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
});
