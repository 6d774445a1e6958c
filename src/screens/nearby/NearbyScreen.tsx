import { useTranslation } from 'react-i18next';
import { AreaButton } from '../../components/feed/AreaButton';
import { AreaSearch } from '../../components/nearby/AreaSearch';
import { NearbySkeleton, NearbyStores } from '../../components/nearby/NearbyStores';
import { ScanButton } from '../../components/nearby/ScanButton';
import { Screen, ScreenHeader } from '../../components/ui';
import { useSearchArea } from '../../context/SearchAreaContext';

export function NearbyScreen() {
  const { t } = useTranslation();
  const { area, isLocating } = useSearchArea();
  if (area)
    return (
      <NearbyStores
        // Another city resets the map, which would otherwise stay on the last pressed pin.
        key={area.source === 'city' ? `${area.lat},${area.lng}` : area.source}
        area={area}
        title={<ScreenHeader title={t('tabs.Nearby')} trailing={<AreaButton />} />}
      />
    );
  return (
    <Screen layout="list" header={<ScreenHeader title={t('tabs.Nearby')} trailing={<ScanButton />} />}>
      {isLocating ? <NearbySkeleton /> : <AreaSearch />}
    </Screen>
  );
}
