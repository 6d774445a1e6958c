import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDirection } from '../../hooks/useDirection';
import { AppText } from './AppText';
import { Shape } from './Shape';

function useTiltStyle() {
  return { transform: [{ rotate: useDirection() === 'rtl' ? '2.5deg' : '-2.5deg' }] };
}

const SHORT_TITLE_LENGTH = 11;

export function TitleBanner({ title }: { title: string }) {
  const baseSize = useWindowDimensions().width < 360 ? 23 : 28;
  const size = title.length > SHORT_TITLE_LENGTH ? baseSize - 5 : baseSize;
  return (
    <Shape kind="arrow" fill="primary" shadow="secondary" style={[styles.banner, useTiltStyle()]}>
      <AppText role="heading" variant="title" size={size} color="textOnAccent" shrinksToFit>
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
      style={[styles.label, useTiltStyle()]}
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
    paddingStart: 20,
    paddingEnd: 34,
  },
  label: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: 29,
    justifyContent: 'center',
    paddingStart: 15,
    paddingEnd: 26,
    marginTop: 6,
  },
});
