import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../themes';
import { AppText, ProgressBar, useAnnouncement } from '../../ui';

interface ProgressCaptionProps {
  text: string;
  doneCount: number;
  totalCount: number;
  color: string;
}

export function ProgressCaption({ text, doneCount, totalCount, color }: ProgressCaptionProps) {
  useAnnouncement(text);
  return (
    <View style={styles.caption}>
      <AppText variant="label" size={15} color={color}>
        {text}
      </AppText>
      <ProgressBar value={doneCount / totalCount} segmentCount={totalCount} color={color} height={10} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: spacing.xs },
});
