import { StyleSheet } from 'react-native';
import { estimateTextWidth } from '../../themes';
import { AppText } from './AppText';
import { Shape } from './Shape';
import { useTiltStyle } from './useTiltStyle';

const TITLE_SIZE = 28;
const MIN_TITLE_SIZE = 15;
const START_PADDING = 20;
const END_PADDING = 32;
const TILT_DEGREES = -2.5;

/** A title that would not fit `maxWidth` is set smaller, and takes two lines at the smallest size. */
export function TitleBanner({ title, maxWidth = Infinity }: { title: string; maxWidth?: number }) {
  const fittingSize = (maxWidth - START_PADDING - END_PADDING) / estimateTextWidth(title);
  const size = Math.max(MIN_TITLE_SIZE, Math.min(TITLE_SIZE, Math.floor(fittingSize)));
  return (
    <Shape kind="arrow" fill="primary" shadow="secondary" style={[styles.banner, useTiltStyle(TILT_DEGREES)]}>
      <AppText
        role="heading"
        variant="title"
        size={size}
        color="textOnAccent"
        shrinksToFit
        numberOfLines={fittingSize < MIN_TITLE_SIZE ? 2 : 1}
      >
        {title}
      </AppText>
    </Shape>
  );
}

export function SectionLabel({ title }: { title: string }) {
  return (
    <Shape
      kind="arrow"
      fill="primary"
      shadow="secondary"
      shadowOffset={3}
      edgeSize={7}
      style={[styles.label, useTiltStyle(TILT_DEGREES)]}
    >
      <AppText role="heading" variant="heading" size={18} color="textOnAccent">
        {title}
      </AppText>
    </Shape>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: 50,
    justifyContent: 'center',
    paddingStart: START_PADDING,
    paddingEnd: END_PADDING,
  },
  label: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: 29,
    justifyContent: 'center',
    paddingStart: 15,
    paddingEnd: 26,
    paddingVertical: 2,
    marginTop: 6,
  },
});
