import { useTranslation } from 'react-i18next';
import { useSearchArea } from '../../context/SearchAreaContext';
import { EmptyState, useBottomClearance } from '../ui';
import { CitySearch } from './CitySearch';

/** Sets the area of Nearby and the feed, to a city or to the position of the phone. */
export function AreaSearch({ autoFocus, onSelected }: { autoFocus?: boolean; onSelected?: () => void }) {
  const { t } = useTranslation(['nearby', 'common']);
  const { area, permission, selectCity, selectDevicePosition } = useSearchArea();
  const paddingBottom = useBottomClearance();
  const hasNoFix = permission === 'granted' && !area;

  async function locateDevice() {
    if (await selectDevicePosition()) onSelected?.();
  }

  return (
    <CitySearch
      autoFocus={autoFocus}
      paddingBottom={paddingBottom}
      onSelect={(city) => {
        selectCity(city);
        onSelected?.();
      }}
    >
      <EmptyState
        icon="city-variant"
        title={t('city.prompt')}
        message={t(hasNoFix ? 'city.noFix' : permission === 'blocked' ? 'city.blocked' : 'city.message')}
        action={{
          label: permission === 'blocked' ? t('common:openSettings') : t('city.useLocation'),
          icon: 'crosshairs-gps',
          onPress: () => void locateDevice(),
        }}
      />
    </CitySearch>
  );
}
