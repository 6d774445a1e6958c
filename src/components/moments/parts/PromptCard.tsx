import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { formatStyles, spacing, type FormatName } from '../../../themes';
import { FormatBanner } from '../../feed/FormatBanner';
import { AppText, EnterView, Panel, Shape } from '../../ui';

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
  const { color, shade, icon } = formatStyles[format];
  const hasBanner = !useIsCompactHeight() && bannerContent !== undefined;
  const largeSize = text.length <= MAX_SHORT_TEXT_LENGTH ? 24 : 20;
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
        <Shape kind="cut" fill="paper" shadow={shade} shadowOffset={6} style={styles.grow}>
          <FormatBanner format={format} icon={icon} style={styles.banner}>
            <View aria-hidden style={styles.bannerContent}>
              {bannerContent}
            </View>
          </FormatBanner>
          <View style={styles.text}>{content}</View>
        </Shape>
      ) : (
        <Panel fill="paper" accent={color} shadow={shade} style={[styles.grow, styles.plain]}>
          {content}
        </Panel>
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
  plain: { justifyContent: 'center', gap: spacing.sm, paddingVertical: 10 },
});
