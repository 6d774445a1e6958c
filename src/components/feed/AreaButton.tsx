import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useNearestCity } from '../../services/cities';
import { MIN_TOUCH_SIZE, spacing } from '../../themes';
import { AppText, Icon, Touchable } from '../ui';

/** Names the area that the feed covers, and opens the city search. */
export function AreaButton() {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const { area, isLocating } = useSearchArea();
  const unnamedArea = t(area || isLocating ? 'area.nearYou' : 'area.choose');
  const nearestCity = useNearestCity(area?.source === 'device' ? area : null).data;
  const name = area?.source === 'city' ? area.name : (nearestCity?.name ?? unnamedArea);
  return (
    <Touchable
      aria-label={t('area.change', { area: name })}
      onPress={() => navigation.navigate('CitySearch')}
      style={styles.button}
    >
      <Icon name="map-marker" size={20} />
      <AppText variant="label" size={14} numberOfLines={2} style={styles.name}>
        {name}
      </AppText>
      <Icon name="chevron-down" size={16} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
